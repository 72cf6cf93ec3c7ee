import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../../ui/index.ts';

const PROMPT = 'What shall we watch tonight?';

export function RouletteButton(): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label="Roulette"
      accessibilityHint={PROMPT}
      onPress={() => router.push('/roulette')}
      style={styles.button}
    >
      <View style={styles.emblem}>
        <Icon name="dices" size={26} color="onAccent" />
      </View>
      <Column isFlexible>
        <Text variant="title">Roulette</Text>
        <Text variant="label" color="accentText">
          {PROMPT}
        </Text>
      </Column>
      <Icon name="chevron-right" color="accentText" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.accentSoft,
  },
  emblem: {
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
    transform: [{ rotate: '-6deg' }],
  },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './icon-set.ts';
import { Glyph } from './Icon.tsx';
import { palettes, radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface PosterButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** An icon button that is legible on any artwork. Its touch target is larger than its disc. */
export function PosterButton({ label, icon, onPress }: PosterButtonProps): ReactElement {
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Glyph name={icon} size={18} color={palettes.dark.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: palettes.dark.scrim },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
  role = isSelected === undefined ? 'button' : 'checkbox',
  onPress,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'onAccent' : 'text';
  const pill = (
    <View style={[styles.pill, onPress && styles.pressablePill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant={onPress ? 'label' : 'caption'} color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  pressablePill: { minHeight: 36 },
  selectedPill: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

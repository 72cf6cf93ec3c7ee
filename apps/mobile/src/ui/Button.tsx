import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './Badge.tsx';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { radii, sizes, spacing, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; foreground: ColorName }> = {
  primary: { fill: 'accent', foreground: 'onAccent' },
  secondary: { fill: 'surfaceRaised', foreground: 'text' },
  ghost: { foreground: 'accentText' },
  danger: { fill: 'danger', foreground: 'onDanger' },
};

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Replaces `label` for screen readers, where several buttons share one visible label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconName;
  /** Drawn on the corner when above zero. Name the count in `label` too. */
  badgeCount?: number;
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'ghost',
  badgeCount = 0,
  isDisabled,
  isBusy,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill } = VARIANT_COLORS[variant];
  const foreground = variant === 'ghost' ? 'text' : VARIANT_COLORS[variant].foreground;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.iconButton, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    // A pill on one line, whose corners stay clear of a label that wraps.
    borderRadius: radii.xl,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: 2, right: 0 },
});

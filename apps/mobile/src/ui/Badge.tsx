import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './icon-set.ts';
import { Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { radii, spacing, stickerColors } from './tokens.ts';
import { fonts } from './typography.ts';

export type BadgeTone = keyof typeof stickerColors;

interface BadgeProps {
  label?: string;
  icon?: IconName;
  tone?: BadgeTone;
  /** Tilts the badge and gives it a shadow, for use on a poster. */
  isSticker?: boolean;
}

const SOLID_ICONS: IconName[] = ['star', 'bookmark', 'play', 'pause', 'heart'];
const MAX_DISPLAYED_COUNT = 99;

export const Badge = memo(function Badge({
  label,
  icon,
  tone = 'accent',
  isSticker,
}: BadgeProps): ReactElement {
  const { fill, foreground } = stickerColors[tone];
  return (
    <View
      style={[
        styles.badge,
        label !== undefined && styles.labelled,
        isSticker && styles.sticker,
        { backgroundColor: fill },
      ]}
    >
      {icon && (
        <Glyph
          name={icon}
          size={12}
          color={foreground}
          strokeWidth={3}
          fill={SOLID_ICONS.includes(icon) ? foreground : 'none'}
        />
      )}
      {label !== undefined && (
        <Text
          maxFontSizeMultiplier={isSticker ? 1.3 : undefined}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
      )}
    </View>
  );
});

/** Hidden from screen readers: the control that carries it names the count. */
export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View aria-hidden style={styles.count}>
      <Text maxFontSizeMultiplier={1.3} style={styles.countLabel}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 22,
    minHeight: 22,
    maxWidth: '100%',
    borderRadius: radii.pill,
  },
  labelled: { paddingHorizontal: spacing.sm },
  sticker: { transform: [{ rotate: '-6deg' }], boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)' },
  label: { flexShrink: 1, fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: stickerColors.danger.fill,
  },
  countLabel: {
    fontFamily: fonts.heavy,
    fontSize: 11,
    lineHeight: 18,
    color: stickerColors.danger.foreground,
  },
});

import { MAX_RATING } from '@tracker/core/library';
import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS } from './icon-set.ts';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { spacing } from './tokens.ts';

const POINTS_PER_STAR = 2;
const STAR_INDEXES = range(MAX_RATING / POINTS_PER_STAR);

/** Each star is centred in a fifth of the available width. */
export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.stars}>
      {STAR_INDEXES.map((starIndex) => {
        const filledFraction = clamp(rating / POINTS_PER_STAR - starIndex, 0, 1);
        return (
          <View key={starIndex} style={{ width: size, height: size }}>
            {filledFraction < 1 && (
              <ICONS.star size={size} strokeWidth={1.25} color={colors.outline} />
            )}
            {filledFraction > 0 && (
              <View style={[styles.starFill, { width: size * filledFraction }]}>
                <ICONS.star
                  size={size}
                  strokeWidth={1.25}
                  color={colors.accentGraphic}
                  fill={colors.accent}
                />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** A read-only rating of 1 to 10, as five stars with the number beside them. */
export function StarRating({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} out of ${MAX_RATING}`}
      style={styles.readOnly}
    >
      <Stars rating={rating} size={size} />
      <Text variant="label" color="accentText">
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'space-around' },
  starFill: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  readOnly: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

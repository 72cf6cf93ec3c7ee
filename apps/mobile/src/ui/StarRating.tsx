import { MAX_RATING } from '@tracker/core/library';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { spacing } from './tokens.ts';

const POINTS_PER_STAR = 2;
const STAR_INDEXES = range(MAX_RATING / POINTS_PER_STAR);

function Star({ filledFraction, size }: { filledFraction: number; size: number }): ReactElement {
  const { colors } = useTheme();
  const starProps = { name: 'star', size, strokeWidth: 1.25 } as const;
  const emptyStar = <Glyph {...starProps} color={colors.outline} />;
  const filledStar = <Glyph {...starProps} color={colors.accentGraphic} fill={colors.accent} />;
  if (filledFraction <= 0) return emptyStar;
  if (filledFraction >= 1) return filledStar;
  return (
    <View>
      {emptyStar}
      <View style={[styles.starFill, { width: size * filledFraction }]}>{filledStar}</View>
    </View>
  );
}

/** Each star is centred in a fifth of the available width. */
export function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
  return (
    <View aria-hidden style={styles.stars}>
      {STAR_INDEXES.map((starIndex) => (
        <Star key={starIndex} filledFraction={rating / POINTS_PER_STAR - starIndex} size={size} />
      ))}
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

import { MAX_RATING, MIN_RATING } from '@tracker/core/library';
import { clamp, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { playHaptic } from './haptics.ts';
import { ICONS } from './icon-set.ts';
import { createKeyHandlerProps } from './key-handlers.ts';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import { sizes, spacing } from './tokens.ts';

const POINTS_PER_STAR = 2;
const STAR_INDEXES = range(MAX_RATING / POINTS_PER_STAR);
const RATINGS = range(MIN_RATING, MAX_RATING + 1);
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Stars({ rating, size }: { rating: number; size: number }): ReactElement {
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

interface StarRatingInputProps {
  label: string;
  rating: number | null;
  onChange: (rating: number) => void;
}

/** One slider for screen readers and keyboards. Each half star sets a whole number. */
export function StarRatingInput({ label, rating, onChange }: StarRatingInputProps): ReactElement {
  const currentRating = rating ?? 0;
  function selectRating(nextRating: number): void {
    playHaptic('selection');
    onChange(clamp(nextRating, MIN_RATING, MAX_RATING));
  }
  function increaseRating(): void {
    selectRating(Math.floor(currentRating) + 1);
  }
  function decreaseRating(): void {
    if (rating !== null) selectRating(Math.ceil(rating) - 1);
  }
  return (
    <View style={styles.input}>
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={Math.round(currentRating)}
        aria-valuetext={rating === null ? 'Not rated' : `${rating} out of ${MAX_RATING}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'increment') increaseRating();
          if (nativeEvent.actionName === 'decrement') decreaseRating();
        }}
        {...createKeyHandlerProps({
          ArrowRight: increaseRating,
          ArrowUp: increaseRating,
          ArrowLeft: decreaseRating,
          ArrowDown: decreaseRating,
          Home: () => selectRating(MIN_RATING),
          End: () => selectRating(MAX_RATING),
        })}
      >
        <Stars rating={currentRating} size={sizes.touchTarget} />
      </View>
      <View aria-hidden style={styles.halfStars}>
        {RATINGS.map((halfStarRating) => (
          <Pressable
            key={halfStarRating}
            testID={`rating-${halfStarRating}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => selectRating(halfStarRating)}
            style={styles.halfStar}
          />
        ))}
      </View>
      <Text aria-hidden variant="title" color="accentText">
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  starFill: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  readOnly: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  halfStars: { position: 'absolute', top: 0, bottom: 0, left: 0, flexDirection: 'row' },
  halfStar: { width: sizes.touchTarget / POINTS_PER_STAR },
});

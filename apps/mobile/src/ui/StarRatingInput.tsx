import { MAX_RATING, MIN_RATING } from '@tracker/core/library';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableCallback } from '../platform/stable-callback.ts';
import { Button } from './Button.tsx';
import { HalfStarTargets } from './HalfStarTargets.tsx';
import { playHaptic } from './haptics.ts';
import { createKeyHandlerProps } from './key-handlers.ts';
import { Stars } from './StarRating.tsx';
import { Text } from './Text.tsx';
import { sizes, spacing } from './tokens.ts';

const STAR_SIZE = 48;
const MAX_STARS_WIDTH = 380;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StarRatingInputProps {
  label: string;
  /** Names the Clear button for screen readers. */
  clearLabel: string;
  rating: number | null;
  onChange: (rating: number) => void;
  onClear: () => void;
}

/** One slider for screen readers and keyboards. Each half star sets a whole number. */
export function StarRatingInput({
  label,
  clearLabel,
  rating,
  onChange,
  onClear,
}: StarRatingInputProps): ReactElement {
  const currentRating = rating ?? 0;
  const [previewRating, setPreviewRating] = useState<number | null>(null);
  // A stable `selectRating` keeps a tap from rendering the targets and rebuilding their gesture.
  const selectRating = useStableCallback((nextRating: number) => {
    playHaptic('selection');
    onChange(clamp(nextRating, MIN_RATING, MAX_RATING));
  });

  function increaseRating(): void {
    selectRating(Math.floor(currentRating) + 1);
  }
  function decreaseRating(): void {
    if (rating !== null) selectRating(Math.ceil(rating) - 1);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text aria-hidden variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        <Text aria-hidden variant="title" color="accentText" style={styles.value}>
          {previewRating ?? rating}
        </Text>
        {rating !== null && (
          <Button
            label="Clear"
            accessibilityLabel={clearLabel}
            variant="ghost"
            size="small"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
      <View style={styles.stars}>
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
          style={styles.slider}
        >
          <Stars rating={previewRating ?? currentRating} size={STAR_SIZE} />
        </View>
        <HalfStarTargets onPreview={setPreviewRating} onSelect={selectRating} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1, marginRight: spacing.sm },
  value: { flexGrow: 1, flexShrink: 0 },
  clearButton: { marginRight: -spacing.lg },
  stars: { maxWidth: MAX_STARS_WIDTH, marginHorizontal: -spacing.sm },
  slider: { paddingBottom: spacing.md },
});

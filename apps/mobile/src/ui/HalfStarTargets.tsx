import { MAX_RATING, MIN_RATING } from '@tracker/core/library';
import { clamp, range } from 'es-toolkit';
import { memo, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { playHaptic } from './haptics.ts';
import { spacing } from './tokens.ts';

const RATINGS = range(MIN_RATING, MAX_RATING + 1);

interface HalfStarTargetsProps {
  /** Receives the rating under a dragging finger, and null when the drag ends. */
  onPreview: (rating: number | null) => void;
  /** Runs once for a tap, or for the release of a drag. */
  onSelect: (rating: number) => void;
}

/** An invisible layer over a row of stars. It leaves vertical drags to the scroll view. */
export const HalfStarTargets = memo(function HalfStarTargets({
  onPreview,
  onSelect,
}: HalfStarTargetsProps): ReactElement {
  const widthRef = useRef(0);
  const draggedRatingRef = useRef<number | null>(null);

  function getRatingAt(x: number): number {
    return clamp(Math.ceil((x / widthRef.current) * MAX_RATING), MIN_RATING, MAX_RATING);
  }

  function previewRating({ x }: { x: number }): void {
    const rating = getRatingAt(x);
    if (rating === draggedRatingRef.current) return;
    draggedRatingRef.current = rating;
    playHaptic('selection');
    onPreview(rating);
  }

  function endDrag({ x }: { x: number }, isReleased: boolean): void {
    if (isReleased) onSelect(getRatingAt(x));
    onPreview(null);
    // Releasing a mouse drag also presses the target where it began, before this timer runs.
    setTimeout(() => {
      draggedRatingRef.current = null;
    });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.sm, spacing.sm])
    .failOffsetY([-spacing.md, spacing.md])
    .onStart(previewRating)
    .onUpdate(previewRating)
    .onEnd(endDrag);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => {
          widthRef.current = nativeEvent.layout.width;
        }}
        style={[StyleSheet.absoluteFill, styles.targets]}
      >
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            testID={`rating-${rating}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => {
              if (draggedRatingRef.current === null) onSelect(rating);
            }}
            style={styles.target}
          />
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});

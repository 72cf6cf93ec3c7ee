import { clamp, range } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Easing,
  interpolate,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Carousel, type CarouselItemAnimation } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import {
  playHaptic,
  POSTER_HEIGHT_RATIO,
  Row,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  useScreenLayout,
} from '../../../ui/index.ts';
import { Confetti } from './Confetti.tsx';
import type { Reel } from './reel.ts';
import { ReelPoster, WINNER_SCALE } from './ReelPoster.tsx';
import { Spotlight } from './Spotlight.tsx';

interface RouletteReelProps {
  reel: Reel;
  /** While true, the reel animates to its position, and then calls `onStop`. */
  isTurning: boolean;
  hasWinner: boolean;
  onStop: () => void;
}

const MIN_POSTER_WIDTH = 104;
const MAX_POSTER_WIDTH = 190;
const POSTER_WIDTH_PER_WINDOW_HEIGHT = 0.19;
/** The reel runs this fraction of a poster past the winner, then rocks back. */
const OVERSHOOT = 0.3;
const TURN_TIMING = { duration: 2800, easing: Easing.bezier(0.2, 0.1, 0.1, 1) };
const SETTLE_TIMING = { duration: 300, easing: Easing.inOut(Easing.quad) };

function useReelLayout(): { width: number; height: number; posterWidth: number } {
  const preferredWidth = Math.round(useWindowDimensions().height * POSTER_WIDTH_PER_WINDOW_HEIGHT);
  // Constant while mounted: a new item size makes the carousel centre a different slot.
  const [posterWidth] = useState(clamp(preferredWidth, MIN_POSTER_WIDTH, MAX_POSTER_WIDTH));
  return {
    width: useScreenLayout().contentWidth + 2 * sizes.gutter,
    height: Math.round(posterWidth * POSTER_HEIGHT_RATIO * WINNER_SCALE) + spacing.xl,
    posterWidth,
  };
}

export function ReelSkeleton(): ReactElement {
  const { height, posterWidth } = useReelLayout();
  return (
    <SkeletonGroup>
      <Row justify="center" style={{ height }}>
        <Skeleton width={posterWidth} height={posterWidth * POSTER_HEIGHT_RATIO} radius="md" />
      </Row>
    </SkeletonGroup>
  );
}

/** Hidden from screen readers: the text below it gives the pool's size and the pick. */
export function RouletteReel({
  reel: { slots, position },
  isTurning,
  hasWinner,
  onStop,
}: RouletteReelProps): ReactElement {
  const { width, height, posterWidth } = useReelLayout();
  const offset = useSharedValue(0);
  const tickedPositionRef = useRef(0);
  // The carousel resets its offset when `data` changes, so it gets indexes instead of titles.
  const slotIndexes = useMemo(() => range(slots.length), [slots.length]);
  const centreIndex = position % slots.length;

  useEffect(() => {
    const restingOffset = -position * posterWidth;
    if (!isTurning) {
      offset.set(restingOffset);
      return;
    }
    offset.set(
      withSequence(
        withTiming(restingOffset - OVERSHOOT * posterWidth, TURN_TIMING),
        withTiming(restingOffset, SETTLE_TIMING, () => scheduleOnRN(onStop)),
      ),
    );
  }, [isTurning, offset, onStop, position, posterWidth]);

  const arrangeOnArc = useCallback<CarouselItemAnimation>(
    (relativePosition) => {
      'worklet';
      const distance = Math.abs(relativePosition);
      const shift = Math.sign(relativePosition) * interpolate(distance, [0, 1, 3], [0, 0.98, 2.4]);
      return {
        zIndex: Math.round(100 - 10 * distance),
        opacity: interpolate(distance, [1, 2, 2.6], [1, 0.6, 0], 'clamp'),
        transform: [
          { translateX: (width - posterWidth) / 2 + shift * posterWidth },
          { translateY: 0.07 * posterWidth * distance ** 2 },
          { rotate: `${7 * relativePosition}deg` },
          { scale: interpolate(distance, [0, 1, 3], [1, 0.72, 0.36], 'clamp') },
        ],
      };
    },
    [posterWidth, width],
  );

  function playTick(progress: number): void {
    const nearestPosition = Math.round(progress);
    if (isTurning && nearestPosition !== tickedPositionRef.current) playHaptic('selection');
    tickedPositionRef.current = nearestPosition;
  }

  function renderSlot({ item: slotIndex }: { item: number }): ReactElement {
    const title = slots[slotIndex];
    if (!title) return <View />;
    return (
      <ReelPoster
        title={title}
        width={posterWidth}
        isWinner={hasWinner && slotIndex === centreIndex}
        isDimmed={hasWinner && slotIndex !== centreIndex}
      />
    );
  }

  return (
    <View aria-hidden testID="roulette-reel" style={styles.stage}>
      <Spotlight />
      {hasWinner && <Confetti radius={posterWidth * 0.85} />}
      <Carousel
        data={slotIndexes}
        loop
        scrollEnabled={false}
        itemSize={posterWidth}
        scrollOffsetValue={offset}
        itemAnimation={arrangeOnArc}
        onProgressChange={playTick}
        renderItem={renderSlot}
        style={{ width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: -sizes.gutter, pointerEvents: 'none' },
});

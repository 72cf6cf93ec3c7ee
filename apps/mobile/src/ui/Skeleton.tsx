import { range } from 'es-toolkit';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from './Flex.tsx';
import { POSTER_HEIGHT_RATIO } from './Poster.tsx';
import { useTheme } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = 'sm',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.surfaceRaised }}
    />
  );
}

/** Pulses its Skeleton children, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.lg, overflow: 'hidden' }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  leading?: 'poster' | 'avatar' | 'none';
}

export function ListSkeleton({
  rowCount = 5,
  leading = 'poster',
}: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {range(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {leading === 'poster' && (
            <Skeleton
              width={sizes.posterThumbnail}
              height={sizes.posterThumbnail * POSTER_HEIGHT_RATIO}
            />
          )}
          {leading === 'avatar' && (
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
          )}
          <Column isFlexible gap="sm">
            <Skeleton width="65%" />
            <Skeleton width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

export function PosterRowSkeleton(): ReactElement {
  const rowWidth = Math.min(useWindowDimensions().width, sizes.wideContent);
  return (
    <SkeletonGroup>
      <Row gap="md">
        {range(Math.ceil(rowWidth / sizes.posterCard)).map((posterIndex) => (
          <Column key={posterIndex} gap="sm">
            <Skeleton
              width={sizes.posterCard}
              height={sizes.posterCard * POSTER_HEIGHT_RATIO}
              radius="md"
            />
            <Skeleton width="70%" height={12} />
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Badge, Poster, spacing } from '../../../ui/index.ts';

interface ReelPosterProps {
  title: TitleSummary;
  width: number;
  isWinner: boolean;
  isDimmed: boolean;
}

export const WINNER_SCALE = 1.08;
const DIMMED_SCALE = 0.92;
const DIMMED_OPACITY = 0.25;
const BOUNCE = { duration: 500, dampingRatio: 0.45 };

export function ReelPoster({ title, width, isWinner, isDimmed }: ReelPosterProps): ReactElement {
  const restingScale = isDimmed ? DIMMED_SCALE : 1;
  const emphasisStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1),
    transform: [{ scale: withSpring(isWinner ? WINNER_SCALE : restingScale, BOUNCE) }],
  }));
  return (
    <Animated.View style={[styles.slot, emphasisStyle]}>
      <Poster title={title} width={width}>
        {isWinner && (
          <View style={styles.sticker}>
            <Badge icon="sparkles" label="Tonight" isSticker />
          </View>
        )}
      </Poster>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, justifyContent: 'center' },
  sticker: { position: 'absolute', top: spacing.md, right: -spacing.md },
});

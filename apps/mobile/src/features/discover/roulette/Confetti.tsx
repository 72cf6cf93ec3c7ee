import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme, type ColorName } from '../../../ui/index.ts';

interface ParticleProps {
  index: number;
  radius: number;
  progress: SharedValue<number>;
}

const PARTICLE_COUNT = 28;
const PARTICLE_COLORS: ColorName[] = ['accent', 'film', 'accent', 'series', 'book'];
const BURST_TIMING = { duration: 1200, easing: Easing.out(Easing.cubic) };
const FALL_DISTANCE = 24;

function Particle({ index, radius, progress }: ParticleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'accent'];
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  // Three rings, so that the burst does not read as one circle.
  const finalDistance = radius * (1 + (index % 3) / 5);
  const flightStyle = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), [0, 1], [radius / 2, finalDistance]);
    return {
      opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * progress.get() ** 4 },
        { rotate: `${index + 2 * Math.PI * progress.get()}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor }, flightStyle]} />;
}

/** One burst from the centre of its parent. Under reduced motion it ends at once. */
export function Confetti({ radius }: { radius: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST_TIMING)), [progress]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.burst]}>
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 6, height: 12, borderRadius: 2 },
});

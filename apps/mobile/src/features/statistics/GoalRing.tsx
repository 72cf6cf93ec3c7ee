import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Text, useTheme } from '../../ui/index.ts';

const SIZE = 76;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Decorative: the text beside it states the progress. `percent` may exceed 100. */
export function GoalRing({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {percent > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors.book}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {percent >= 100 ? (
        <Icon name="trophy" size={26} color="book" />
      ) : (
        <Text variant="strong" maxFontSizeMultiplier={1.3}>{`${Math.floor(percent)}%`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../ui/index.ts';

/** A glow that fills its parent. */
export function Spotlight(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="spotlight">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
          <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#spotlight)" />
    </Svg>
  );
}

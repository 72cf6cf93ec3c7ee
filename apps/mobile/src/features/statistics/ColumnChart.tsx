import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, Text, useFontScale, useTheme, type ColorName } from '../../ui/index.ts';

export interface ChartPoint {
  /** "March". */
  name: string;
  value: number;
  /** "4 films". */
  valueText: string;
}

export interface ColumnPoint extends ChartPoint {
  /** "M". */
  axisLabel: string;
}

interface ColumnChartProps {
  label: string;
  points: ColumnPoint[];
  color: ColorName;
}

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 40;
const VALUE_CHARACTER_WIDTH = 7;
const AXIS_CHARACTER_WIDTH = 8;

/** "950", "1.2k", "12k". */
function abbreviateNumber(value: number): string {
  return value < 1000 ? String(value) : `${Number((value / 1000).toPrecision(2))}k`;
}

function estimateLabelWidth({ axisLabel, value }: ColumnPoint): number {
  return Math.max(
    axisLabel.length * AXIS_CHARACTER_WIDTH,
    abbreviateNumber(value).length * VALUE_CHARACTER_WIDTH,
  );
}

/** One image for screen readers, whose label lists every value. It scrolls sideways if needed. */
export function ColumnChart({ label, points, color }: ColumnChartProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const width = fontScale * Math.max(...points.map(estimateLabelWidth));
  const maxValue = Math.max(1, ...points.map(({ value }) => value));
  const description = points.map(({ name, valueText }) => `${name}: ${valueText}`).join(', ');
  return (
    <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
      <View accessible role="img" aria-label={`${label}. ${description}`} style={styles.chart}>
        {points.map(({ name, axisLabel, value }) => (
          <View key={name} style={[styles.column, { width }]}>
            {value > 0 && (
              <Text
                variant="caption"
                color={value === maxValue ? 'text' : 'textMuted'}
                style={styles.value}
              >
                {abbreviateNumber(value)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue),
                  backgroundColor: colors[value > 0 ? color : 'border'],
                },
              ]}
            />
            <Text variant="caption" color="textMuted">
              {axisLabel}
            </Text>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  chart: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    minHeight: MAX_BAR_HEIGHT + spacing.xxxl,
  },
  column: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  value: { fontSize: 11 },
  bar: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
  },
});

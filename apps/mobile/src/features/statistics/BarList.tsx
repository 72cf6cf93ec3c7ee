import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  radii,
  Row,
  spacing,
  Text,
  useTheme,
  type ColorName,
} from '../../ui/index.ts';
import type { ChartPoint } from './ColumnChart.tsx';

/** Each point as a line of text above a horizontal bar. */
export function BarList({
  points,
  color,
}: {
  points: ChartPoint[];
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxValue = Math.max(1, ...points.map(({ value }) => value));
  return (
    <Column role="list" gap="md">
      {points.map(({ name, value, valueText }) => (
        <Column key={name} accessible role="listitem" aria-label={`${name}: ${valueText}`} gap="xs">
          <Row justify="space-between" isWrapping>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="textMuted">
              {valueText}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * value) / maxValue}%`, backgroundColor: colors[color] },
              ]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: spacing.sm, borderRadius: radii.pill },
}));

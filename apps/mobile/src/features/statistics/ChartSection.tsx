import { useState, type ReactElement, type ReactNode } from 'react';
import { Card, Section, type ColorName } from '../../ui/index.ts';
import { BarList } from './BarList.tsx';
import { ColumnChart, type ColumnPoint } from './ColumnChart.tsx';

interface ChartSectionProps {
  title: string;
  summary: string;
  points: ColumnPoint[];
  color: ColorName;
  /** Shown above the chart. */
  controls?: ReactNode;
}

/** A column chart that can be switched to its exact figures as text. */
export function ChartSection({
  title,
  summary,
  points,
  color,
  controls,
}: ChartSectionProps): ReactElement {
  const [isText, setIsText] = useState(false);
  const label = isText ? 'Chart' : 'Figures';
  const action = {
    label,
    accessibilityLabel: `${label}: ${title}`,
    onPress: () => setIsText(!isText),
  };
  return (
    <Section title={title} subtitle={summary} action={action}>
      <Card>
        {controls}
        {isText ? (
          <BarList points={points} color={color} />
        ) : (
          <ColumnChart label={title} points={points} color={color} />
        )}
      </Card>
    </Section>
  );
}

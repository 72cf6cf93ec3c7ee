import type { Totals } from '@tracker/core/statistics';
import { maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ChipPicker, formatCount } from '../../ui/index.ts';
import { ChartSection } from './ChartSection.tsx';
import { MEASURES, type Measure } from './measures.ts';

export interface TimelinePeriod {
  name: string;
  axisLabel: string;
  totals: Totals;
}

interface TimelineSectionProps {
  title: string;
  periods: TimelinePeriod[];
}

/** Offers the measures that have a value in some period, and is absent when none has. */
export function TimelineSection({ title, periods }: TimelineSectionProps): ReactElement | null {
  const [chosenMeasure, setChosenMeasure] = useState<Measure>();
  const measures = Object.values<Measure>(MEASURES).filter(({ getValue }) =>
    periods.some(({ totals }) => getValue(totals) > 0),
  );
  const measure = measures.find((candidate) => candidate === chosenMeasure) ?? measures[0];
  if (!measure) return null;

  const points = periods.map(({ totals, ...labels }) => {
    const value = measure.getValue(totals);
    return { ...labels, value, valueText: formatCount(value, measure.unit) };
  });
  const peak = maxBy(points, ({ value }) => value);
  return (
    <ChartSection
      title={title}
      summary={peak ? `Busiest: ${peak.name}, with ${peak.valueText}` : ''}
      points={points}
      color={measure.color}
      controls={
        <ChipPicker
          label="Measure"
          options={measures.map((value) => ({ value, label: value.label }))}
          value={measure}
          onChange={setChosenMeasure}
        />
      }
    />
  );
}

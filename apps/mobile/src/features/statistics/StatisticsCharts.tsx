import { getGenreLabel } from '@tracker/core/catalogue';
import type { Statistics } from '@tracker/core/statistics';
import { sum } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Card, formatCount, MONTH_NAMES, Section } from '../../ui/index.ts';
import { BarList } from './BarList.tsx';
import { ChartSection } from './ChartSection.tsx';
import { TimelineSection } from './TimelineSection.tsx';

const COLLAPSED_GENRE_COUNT = 6;

interface StatisticsProps {
  statistics: Statistics;
}

function RatingsSection({ statistics }: StatisticsProps): ReactElement | null {
  const { ratingCounts, meanRating } = statistics;
  if (meanRating === null) return null;
  const points = ratingCounts.map((count, index) => ({
    name: `Rated ${index + 1}`,
    axisLabel: String(index + 1),
    value: count,
    valueText: formatCount(count, 'title'),
  }));
  const summary = `${meanRating.toFixed(1)} on average, over ${formatCount(sum(ratingCounts), 'title')}`;
  return <ChartSection title="Ratings" summary={summary} points={points} color="accentGraphic" />;
}

function GenresSection({ statistics: { genres } }: StatisticsProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (genres.length === 0) return null;
  const points = genres.map(({ genre, titleCount }) => ({
    name: getGenreLabel(genre),
    value: titleCount,
    valueText: formatCount(titleCount, 'title'),
  }));
  const action = {
    label: isExpanded ? 'Fewer genres' : 'All genres',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title="Genres" action={points.length > COLLAPSED_GENRE_COUNT ? action : undefined}>
      <Card>
        <BarList
          points={isExpanded ? points : points.slice(0, COLLAPSED_GENRE_COUNT)}
          color="accentGraphic"
        />
      </Card>
    </Section>
  );
}

export function StatisticsCharts({ statistics }: StatisticsProps): ReactElement {
  const years = statistics.years.map(({ year, totals }) => ({
    name: String(year),
    axisLabel: `’${String(year).slice(2)}`,
    totals,
  }));
  const months = statistics.months.map((totals, index) => {
    const name = MONTH_NAMES[index] ?? '';
    return { name, axisLabel: name.charAt(0), totals };
  });
  return (
    <>
      {years.length > 1 && <TimelineSection title="By year" periods={years} />}
      <TimelineSection title="By month" periods={months} />
      <RatingsSection statistics={statistics} />
      <GenresSection statistics={statistics} />
    </>
  );
}

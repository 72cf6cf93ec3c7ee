import { getYear } from '@tracker/core/common';
import { listDiaryPeriods } from '@tracker/core/diary';
import { UNKNOWN_DATE } from '@tracker/core/library';
import { computeStatistics } from '@tracker/core/statistics';
import { sum, uniq, without } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { ChipPicker, Column, EmptyState, Screen } from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { SEARCH_ACTION } from '../profile/index.ts';
import { useLibraryEntries, useToday } from '../sync/index.ts';
import { ReadingGoalSection } from './ReadingGoalSection.tsx';
import { StatisticsCharts } from './StatisticsCharts.tsx';
import { TotalsSummary } from './TotalsSummary.tsx';

function StatisticsContent(): ReactElement {
  const entries = useLibraryEntries();
  const currentYear = getYear(useToday());
  const historyYears = useMemo(
    () => without(listDiaryPeriods(entries), UNKNOWN_DATE).map(Number),
    [entries],
  );
  const [year, setYear] = useState<number | null>(currentYear);
  const statistics = useMemo(() => computeStatistics(entries, year), [entries, year]);

  const options = uniq([null, currentYear, ...historyYears]).map((value) => ({
    value,
    label: String(value ?? 'All time'),
  }));
  const isEmpty =
    sum(Object.values(statistics.titleCounts)) === 0 && statistics.meanRating === null;
  return (
    <>
      <Column gap="md">
        <ChipPicker label="Period" options={options} value={year} onChange={setYear} />
        {isEmpty ? (
          <EmptyState
            icon="chart-column"
            title={year === null ? 'Nothing to count yet' : `Nothing logged in ${year}`}
            message="Finish a film or a book, or tick an episode. History without a date counts under All time."
            action={SEARCH_ACTION}
          />
        ) : (
          <TotalsSummary statistics={statistics} />
        )}
      </Column>
      {year !== null && <ReadingGoalSection year={year} bookCount={statistics.totals.books} />}
      <StatisticsCharts statistics={statistics} />
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  return (
    <Screen title="Statistics" backHref="/profile">
      <FirstSyncGate needsWholeLibrary>
        <StatisticsContent />
      </FirstSyncGate>
    </Screen>
  );
}

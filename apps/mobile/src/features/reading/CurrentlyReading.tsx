import type { LibraryEntry } from '@tracker/core/library';
import { getPageCount, getReadingPosition, listBooksBeingRead } from '@tracker/core/reading';
import { useState, type ReactElement } from 'react';
import { formatCount, formatNumber, Section } from '../../ui/index.ts';
import { ProgressCard, ProgressShelf } from '../library/index.ts';
import { useLibrarySelection } from '../sync/index.ts';
import { describeReadingProgress } from './reading-text.ts';
import { ReadingProgressSheet } from './ReadingProgressSheet.tsx';

function getHeadline(entry: LibraryEntry): string {
  const progress = entry.record.reading_progress?.value;
  return progress?.unit === 'page'
    ? `Page ${formatNumber(progress.amount)}`
    : describeReadingProgress(entry);
}

function describeRemainingPages(entry: LibraryEntry): string {
  const pageCount = getPageCount(entry);
  const { page } = getReadingPosition(entry);
  if (pageCount === null || page === null) return 'No page count';
  return `${formatCount(Math.max(0, pageCount - page), 'page')} left`;
}

export function CurrentlyReading(): ReactElement | null {
  const entries = useLibrarySelection(listBooksBeingRead);
  const [updatedEntry, setUpdatedEntry] = useState<LibraryEntry>();
  if (entries.length === 0) return null;
  return (
    <Section title="Currently reading">
      <ProgressShelf
        items={entries}
        getKey={({ title }) => title.id}
        renderCard={(entry, width) => (
          <ProgressCard
            title={entry.title}
            width={width}
            headline={getHeadline(entry)}
            caption={describeRemainingPages(entry)}
            percent={getReadingPosition(entry).percent}
            action={{
              label: `Update progress in ${entry.title.title}`,
              icon: 'pencil',
              onPress: () => setUpdatedEntry(entry),
            }}
          />
        )}
      />
      {updatedEntry && (
        <ReadingProgressSheet entry={updatedEntry} onClose={() => setUpdatedEntry(undefined)} />
      )}
    </Section>
  );
}

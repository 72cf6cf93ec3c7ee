import type { TrackedTitle } from '@tracker/core/catalogue';
import { getReadingPosition } from '@tracker/core/reading';
import { useState, type ReactElement } from 'react';
import { Button, Card, ProgressBar, Row, Text } from '../../ui/index.ts';
import { useLibraryEntry } from '../sync/index.ts';
import { describeReadingProgress } from './reading-text.ts';
import { ReadingProgressSheet } from './ReadingProgressSheet.tsx';

/** Shown on Title Detail while a book is being read or is paused. */
export function ReadingProgressCard({ title }: { title: TrackedTitle }): ReactElement | null {
  const storedEntry = useLibraryEntry(title.id);
  const [isUpdating, setIsUpdating] = useState(false);
  const isStarted = storedEntry?.status === 'in_progress' || storedEntry?.status === 'paused';
  if (title.type !== 'book' || !isStarted) return null;

  // The details can have a page count that the stored summary still lacks.
  const entry = { ...storedEntry, title };
  const { percent } = getReadingPosition(entry);
  const isInPages = entry.record.reading_progress?.value?.unit === 'page';
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="strong">{describeReadingProgress(entry)}</Text>
        {isInPages && percent !== null && (
          <Text variant="label" color="accentText">{`${percent}%`}</Text>
        )}
      </Row>
      {percent !== null && <ProgressBar label="Reading progress" percent={percent} />}
      <Button
        label="Update progress"
        icon="bookmark"
        variant="secondary"
        size="small"
        onPress={() => setIsUpdating(true)}
      />
      {isUpdating && <ReadingProgressSheet entry={entry} onClose={() => setIsUpdating(false)} />}
    </Card>
  );
}

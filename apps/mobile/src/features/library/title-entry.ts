import type { TrackedTitle } from '@tracker/core/catalogue';
import { createLibraryEntry, type LibraryEntry } from '@tracker/core/library';
import { useMemo } from 'react';
import { useLibraryEntry, useToday } from '../sync/index.ts';

/** The member's entry, derived from `title`, whose schedule may not have been synced yet. */
export function useTitleEntry(title: TrackedTitle): LibraryEntry | undefined {
  const record = useLibraryEntry(title.id)?.record;
  const today = useToday();
  return useMemo(() => record && createLibraryEntry(record, title, today), [record, title, today]);
}

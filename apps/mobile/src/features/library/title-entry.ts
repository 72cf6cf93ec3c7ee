import type { TrackedTitle } from '@tracker/core/catalogue';
import { createLibraryEntry, type LibraryEntry } from '@tracker/core/library';
import { useMemo } from 'react';
import { useLibraryEntry, useToday } from '../sync/index.ts';

/** The member's entry, derived from `title`, whose schedule may not have been synced yet. */
export function useTitleEntry(title: TrackedTitle): LibraryEntry | undefined {
  const storedEntry = useLibraryEntry(title.id);
  const today = useToday();
  return useMemo(() => {
    if (!storedEntry) return undefined;
    // Progress is a scan of every episode, and several components of a screen call this hook.
    return title.schedule === storedEntry.title.schedule
      ? { ...storedEntry, title }
      : createLibraryEntry(storedEntry.record, title, today);
  }, [storedEntry, title, today]);
}

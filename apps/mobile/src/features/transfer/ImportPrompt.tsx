import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, ListRow } from '../../ui/index.ts';
import { useIsFirstSyncComplete, useHasLibraryEntries } from '../sync/index.ts';
import { IMPORT_HREF } from './hrefs.ts';

/** Renders only while the library is empty. */
export function ImportPrompt(): ReactElement | null {
  const isLibraryKnown = useIsFirstSyncComplete();
  const hasEntries = useHasLibraryEntries();
  if (!isLibraryKnown || hasEntries) return null;
  return (
    <Card variant="rows">
      <ListRow
        icon="download"
        title="Import your history"
        subtitle="From Letterboxd, Goodreads, StoryGraph, IMDb, Trakt or TV Time"
        onPress={() => router.push(IMPORT_HREF)}
      />
    </Card>
  );
}

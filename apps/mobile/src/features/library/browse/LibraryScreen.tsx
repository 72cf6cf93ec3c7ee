import { queryLibrary } from '@tracker/core/library';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Column,
  EmptyState,
  IconButton,
  PosterGrid,
  Screen,
  SearchField,
  spacing,
} from '../../../ui/index.ts';
import { useHeldTitleKeys } from '../../media-servers/index.ts';
import { useLibraryEntries, useSyncNow } from '../../sync/index.ts';
import { TitleCard } from '../cards/TitleCard.tsx';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { updateLibraryView, useLibraryViewStore } from './library-view-store.ts';
import { LibraryFilters } from './LibraryFilters.tsx';
import { LibraryList } from './LibraryList.tsx';

/** `links` lead to the library's other views, and sit above the search field. */
export function LibraryScreen({ links }: { links?: ReactNode }): ReactElement {
  // Deferred, so that an edited row is painted before the library is sorted again.
  const entries = useDeferredValue(useLibraryEntries());
  const syncNow = useSyncNow();
  const { type, status, sort, layout, isOnMyServersOnly } = useLibraryViewStore();
  const heldTitleKeys = useHeldTitleKeys();
  const [text, setText] = useState('');
  const queriedEntries = useMemo(
    () => queryLibrary(entries, { type, status, sort, text }),
    [entries, type, status, sort, text],
  );
  const matchingEntries = useMemo(
    () =>
      isOnMyServersOnly
        ? queriedEntries.filter(({ title }) => heldTitleKeys.has(title.id))
        : queriedEntries,
    [queriedEntries, isOnMyServersOnly, heldTitleKeys],
  );

  function clearFilters(): void {
    setText('');
    updateLibraryView({ type: null, status: null, isOnMyServersOnly: false });
  }

  if (entries.length === 0) {
    return (
      <Screen variant="tab" title="Library" onRefresh={syncNow}>
        {links}
        <EmptyLibrary />
      </Screen>
    );
  }

  const isGrid = layout === 'grid';
  const header = (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      {links}
      <SearchField label="Search your library" value={text} onChangeText={setText} />
      <LibraryFilters matchCount={matchingEntries.length} />
      {matchingEntries.length === 0 && (
        <EmptyState
          icon="search"
          title="No titles match"
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      )}
    </Column>
  );
  const layoutButton = (
    <IconButton
      label={isGrid ? 'Show as list' : 'Show as grid'}
      icon={isGrid ? 'list' : 'layout-grid'}
      onPress={() => updateLibraryView({ layout: isGrid ? 'list' : 'grid' })}
    />
  );
  return (
    <Screen
      variant="tab"
      title="Library"
      isScrollable={false}
      onRefresh={syncNow}
      actions={layoutButton}
    >
      {isGrid ? (
        <PosterGrid
          items={matchingEntries}
          header={header}
          getKey={({ title }) => title.id}
          renderItem={({ title }, posterWidth) => <TitleCard title={title} width={posterWidth} />}
        />
      ) : (
        <LibraryList entries={matchingEntries} header={header} />
      )}
    </Screen>
  );
}

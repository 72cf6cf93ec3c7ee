import type { TrackedTitle } from '@tracker/core/catalogue';
import { STATUSES, type LibraryEntry } from '@tracker/core/library';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { Column, IconButton, RowList, SwipeRow } from '../../../ui/index.ts';
import { TitleRow } from '../cards/TitleRow.tsx';
import { EntryMenu } from '../editing/EntryMenu.tsx';
import { RemovalDialog, useEntryRemoval } from '../editing/RemovalDialog.tsx';
import { formatNextEpisode } from '../episodes/episode-text.ts';

interface LibraryRowProps {
  entry: LibraryEntry;
  onOpenMenu: (title: TrackedTitle) => void;
  onRemove: (entry: LibraryEntry) => void;
}

const LibraryRow = memo(function LibraryRow({
  entry,
  onOpenMenu,
  onRemove,
}: LibraryRowProps): ReactElement {
  const { title, status, progress } = entry;
  const nextEpisode = status === 'in_progress' && progress?.nextEpisode;
  return (
    <SwipeRow actionLabel="Remove" onAction={() => onRemove(entry)}>
      <TitleRow
        title={title}
        caption={nextEpisode ? formatNextEpisode(nextEpisode) : undefined}
        trailing={
          <IconButton
            label={`Options for ${title.title}`}
            icon="ellipsis"
            onPress={() => onOpenMenu(title)}
          />
        }
      />
    </SwipeRow>
  );
});

export function LibraryList({
  entries,
  header,
}: {
  entries: LibraryEntry[];
  header: ReactElement;
}): ReactElement {
  const { requestRemoval, dialogProps } = useEntryRemoval();
  const [menu, setMenu] = useState<{ title: TrackedTitle; isOpen: boolean }>();
  const openMenu = useCallback((title: TrackedTitle) => setMenu({ title, isOpen: true }), []);
  return (
    <Column isFlexible>
      <RowList
        items={entries}
        getKey={({ title }) => title.id}
        getItemType={({ title }) => title.type}
        header={header}
        renderItem={(entry) => (
          <LibraryRow entry={entry} onOpenMenu={openMenu} onRemove={requestRemoval} />
        )}
      />
      {menu && (
        <EntryMenu
          {...menu}
          statuses={STATUSES}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onRemove={requestRemoval}
        />
      )}
      <RemovalDialog {...dialogProps} />
    </Column>
  );
}

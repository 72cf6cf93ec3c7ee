import type { TitleKey } from '@tracker/core/catalogue';
import { moveInTopTen, removeFromTopTen, type LibraryEntry } from '@tracker/core/library';
import { useMemo, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState, playHaptic, Screen, showUndoToast } from '../../ui/index.ts';
import { FirstSyncGate, SortableTitleList } from '../library/index.ts';
import { useLibraryEditor, useTopTen } from '../sync/index.ts';
import { SEARCH_ACTION } from './search-action.ts';

function SortableTopTen({ entries }: { entries: LibraryEntry[] }): ReactElement {
  const { editMember } = useLibraryEditor();
  const titles = useMemo(() => entries.map(({ title }) => title), [entries]);

  function moveTitle(titleKey: TitleKey, targetIndex: number): void {
    if (entries[targetIndex]?.title.id === titleKey) return;
    editMember((context) => moveInTopTen(context, titleKey, targetIndex));
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`Moved to number ${targetIndex + 1}`);
  }

  function removeTitle(titleKey: TitleKey): void {
    const undoEdit = editMember((context) => removeFromTopTen(context, titleKey));
    showUndoToast('Removed from your Top 10', undoEdit);
  }

  return (
    <SortableTitleList
      listName="Top 10"
      titles={titles}
      onMove={moveTitle}
      onRemove={removeTitle}
    />
  );
}

export function TopTenEditorScreen(): ReactElement {
  const topTen = useTopTen();
  return (
    <Screen title="My Top 10" backHref="/profile" isScrollable={false}>
      <FirstSyncGate needsWholeLibrary>
        {topTen.length > 0 ? (
          <SortableTopTen entries={topTen} />
        ) : (
          <EmptyState
            icon="trophy"
            title="Your Top 10 is empty"
            message="Open a favourite and choose Add to Top 10."
            action={SEARCH_ACTION}
          />
        )}
      </FirstSyncGate>
    </Screen>
  );
}

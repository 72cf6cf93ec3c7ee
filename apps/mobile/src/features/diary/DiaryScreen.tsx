import { TITLE_TYPES, type TitleType } from '@tracker/core/catalogue';
import { listDiaryPeriods, type DiaryItem, type DiaryPeriod } from '@tracker/core/diary';
import { UNKNOWN_DATE, type LibraryEntry } from '@tracker/core/library';
import { startTransition, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import {
  Chip,
  ChipPicker,
  EmptyState,
  ListSkeleton,
  OptionSheet,
  Screen,
  TITLE_TYPE_DISPLAY,
  type Option,
} from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { SEARCH_ACTION } from '../profile/index.ts';
import { useLibraryEntries } from '../sync/index.ts';
import { DiaryList } from './DiaryList.tsx';
import { EpisodeDateSheet } from './EpisodeDateSheet.tsx';
import { ViewingSheet } from './ViewingSheet.tsx';

function getTypeLabel(type: TitleType | null): string {
  return type ? TITLE_TYPE_DISPLAY[type].pluralLabel : 'Everything';
}

const TYPE_OPTIONS = [null, ...TITLE_TYPES].map((value) => ({ value, label: getTypeLabel(value) }));

function createPeriodOption(period: DiaryPeriod): Option<DiaryPeriod> {
  return { value: period, label: period === UNKNOWN_DATE ? 'Undated' : period };
}

export function DiaryScreen(): ReactElement {
  // Null in the first render. The navigation does not wait for the rows.
  const libraryEntries = useDeferredValue<LibraryEntry[] | null>(useLibraryEntries(), null);
  const [type, setType] = useState<TitleType | null>(null);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [chosenPeriod, setChosenPeriod] = useState<DiaryPeriod>();
  const [editedItem, setEditedItem] = useState<DiaryItem>();

  const entries = useMemo(
    () => (libraryEntries ?? []).filter(({ title }) => type === null || title.type === type),
    [libraryEntries, type],
  );
  const periods = useMemo(() => listDiaryPeriods(entries), [entries]);
  const period = periods.find((candidate) => candidate === chosenPeriod) ?? periods[0];
  const closeEditor = (): void => setEditedItem(undefined);

  const typeChip = (
    <Chip
      label={getTypeLabel(type)}
      accessibilityLabel={`Show: ${getTypeLabel(type)}`}
      trailingIcon="chevron-down"
      onPress={() => setIsChoosingType(true)}
    />
  );
  return (
    <Screen title="Diary" backHref="/library" isScrollable={false} actions={typeChip}>
      {libraryEntries === null && <ListSkeleton rowCount={3} />}
      {libraryEntries !== null && period === undefined && (
        <FirstSyncGate>
          <EmptyState
            icon="notebook-pen"
            title={
              type ? `No ${getTypeLabel(type).toLowerCase()} in your diary` : 'Your diary is empty'
            }
            message="Finish a film or a book, or tick an episode, and it is logged here."
            action={SEARCH_ACTION}
          />
        </FirstSyncGate>
      )}
      {period !== undefined && (
        <>
          <ChipPicker
            label="Year"
            options={periods.map(createPeriodOption)}
            value={period}
            onChange={(nextPeriod) => startTransition(() => setChosenPeriod(nextPeriod))}
          />
          <DiaryList
            key={`${type}/${period}`}
            entries={entries}
            period={period}
            onEdit={setEditedItem}
          />
        </>
      )}
      <OptionSheet
        title="Show"
        isOpen={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      {editedItem?.kind === 'viewing' && (
        <ViewingSheet
          title={editedItem.title}
          viewingId={editedItem.viewingId}
          onClose={closeEditor}
        />
      )}
      {editedItem?.kind === 'episodes' && (
        <EpisodeDateSheet item={editedItem} onClose={closeEditor} />
      )}
    </Screen>
  );
}

import { queryLibrary } from '@tracker/core/library';
import { isOnList } from '@tracker/core/lists';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  Checkbox,
  joinDetails,
  Notice,
  Poster,
  SearchField,
  Sheet,
  TITLE_TYPE_DISPLAY,
} from '../../ui/index.ts';
import { useLibraryEntries } from '../sync/index.ts';
import { useSetListMembership } from './list-hooks.ts';

const MAX_RESULT_COUNT = 25;
const POSTER_WIDTH = 32;

export function AddTitlesSheet({
  listId,
  onClose,
}: {
  listId: string;
  onClose: () => void;
}): ReactElement {
  const entries = useLibraryEntries();
  const setListMembership = useSetListMembership();
  const [typedText, setTypedText] = useState('');
  const text = useDeferredValue(typedText);
  const matchingEntries = useMemo(
    () => queryLibrary(entries, { type: null, status: null, sort: 'added', text }),
    [entries, text],
  );
  const hint =
    matchingEntries.length > MAX_RESULT_COUNT
      ? 'Type a name to find the rest of your library.'
      : 'Not in your library? Open it from Search and choose Add to list.';
  return (
    <Sheet
      title="Add titles"
      isOpen
      isScrollable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField label="Search your library" value={typedText} onChangeText={setTypedText} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {matchingEntries.slice(0, MAX_RESULT_COUNT).map(({ title, record }) => (
          <Checkbox
            key={title.id}
            label={title.title}
            subtitle={joinDetails([TITLE_TYPE_DISPLAY[title.type].label, title.year])}
            leading={<Poster title={title} width={POSTER_WIDTH} />}
            isChecked={isOnList(record, listId)}
            onChange={(isListed) => setListMembership(title, listId, isListed)}
          />
        ))}
        <Notice icon="search" message={hint} />
      </ScrollView>
    </Sheet>
  );
}

import {
  getViewingDateError,
  listItemEpisodes,
  setEpisodeDates,
  type EpisodesItem,
} from '@tracker/core/diary';
import { formatEpisodeRanges } from '@tracker/core/library';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Text } from '../../ui/index.ts';
import { useUndoableEdit } from '../library/index.ts';
import { useToday } from '../sync/index.ts';
import { ViewingDateField } from './ViewingDateField.tsx';

interface EpisodeDateSheetProps {
  item: EpisodesItem;
  onClose: () => void;
}

export function EpisodeDateSheet({ item, onClose }: EpisodeDateSheetProps): ReactElement {
  const today = useToday();
  const editWithUndo = useUndoableEdit();
  const [date, setDate] = useState(item.date);
  const episodes = listItemEpisodes(item);

  function saveDate(): void {
    onClose();
    if (date === item.date) return;
    editWithUndo(item.title, (context) => setEpisodeDates(context, episodes, date), 'Date changed');
  }

  const hasError = getViewingDateError(date, today) !== undefined;
  return (
    <Sheet
      title={item.title.title}
      isOpen
      onClose={onClose}
      footer={<Button label="Save date" isDisabled={hasError} onPress={saveDate} />}
    >
      <Text color="textMuted" numberOfLines={3}>
        {formatEpisodeRanges(episodes)}
      </Text>
      <ViewingDateField label="Watched on" date={date} onChange={setDate} />
    </Sheet>
  );
}

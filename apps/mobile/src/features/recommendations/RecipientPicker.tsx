import type { Friend } from '@tracker/core/account';
import type { TitleSummary, TitleType } from '@tracker/core/catalogue';
import { normalizeText } from '@tracker/core/common';
import type { FriendEntry } from '@tracker/core/friends';
import { getStatusLabel } from '@tracker/core/library';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Avatar, Checkbox, Column, joinDetails, SearchField, Text } from '../../ui/index.ts';
import { useFriendEntries } from '../friends/index.ts';

/** Keeps the note field within reach, however many friends there are. */
const MAX_MATCH_COUNT = 12;

interface RecipientPickerProps {
  title: TitleSummary;
  friends: Friend[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function describeEntry({ status, rating }: FriendEntry, type: TitleType): string {
  const doneLabel = type === 'book' ? 'Already read' : 'Already seen';
  const label = status === 'done' ? doneLabel : getStatusLabel(status, type);
  return joinDetails([
    status === 'watchlist' ? 'On their watchlist' : label,
    rating && `Rated ${rating}`,
  ]);
}

export function RecipientPicker({
  title,
  friends,
  selectedIds,
  onChange,
}: RecipientPickerProps): ReactElement {
  const { data: entries = [] } = useFriendEntries(title.id);
  const [filterText, setFilterText] = useState('');
  const matches = friends.filter(({ display_name, handle }) =>
    normalizeText(`${display_name} ${handle}`).includes(normalizeText(filterText)),
  );
  const firstMatches = matches.slice(0, MAX_MATCH_COUNT);
  const listedFriends = friends.filter(
    (friend) => firstMatches.includes(friend) || selectedIds.includes(friend.id),
  );

  return (
    <Column>
      {friends.length > MAX_MATCH_COUNT && (
        <SearchField label="Search friends" value={filterText} onChangeText={setFilterText} />
      )}
      {listedFriends.map((friend) => {
        const entry = entries.find((candidate) => candidate.friend.id === friend.id);
        return (
          <Checkbox
            key={friend.id}
            label={friend.display_name}
            subtitle={entry ? describeEntry(entry, title.type) : `@${friend.handle}`}
            leading={<Avatar name={friend.display_name} url={friend.avatar_url} />}
            isChecked={selectedIds.includes(friend.id)}
            onChange={() => onChange(xor(selectedIds, [friend.id]))}
          />
        );
      })}
      {matches.length === 0 && <Text color="textMuted">No friend has that name.</Text>}
      {matches.length > MAX_MATCH_COUNT && (
        <Text variant="caption" color="textMuted">
          Search to find your other friends.
        </Text>
      )}
    </Column>
  );
}

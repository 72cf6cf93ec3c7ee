import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ErrorState, formatCount, Section } from '../../ui/index.ts';
import { ListCard } from './ListCard.tsx';
import { useSharedLists } from './shared-list-queries.ts';

const INITIAL_LIST_COUNT = 3;
const LIST_COUNT_INCREMENT = 10;

/** Absent from the profile of a friend who shares no list. */
export function SharedListsSection({ friendId }: { friendId: string }): ReactElement | null {
  const { data: lists, error, refetch } = useSharedLists(friendId);
  const [shownCount, setShownCount] = useState(INITIAL_LIST_COUNT);
  if (!lists && error) {
    return (
      <Section title="Lists">
        <ErrorState isCompact error={error} onRetry={() => void refetch()} />
      </Section>
    );
  }
  if (!lists?.length) return null;
  return (
    <Section title="Lists">
      {lists.slice(0, shownCount).map((list) => (
        <ListCard
          key={list.id}
          name={list.name}
          caption={formatCount(list.title_count, 'title')}
          coverTitles={list.cover_titles}
          onPress={() => router.push(`/lists/shared/${friendId}/${list.id}`)}
        />
      ))}
      {lists.length > shownCount && (
        <Button
          label="More lists"
          variant="secondary"
          size="small"
          onPress={() => setShownCount(shownCount + LIST_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}

import { listRatedTitles } from '@tracker/core/profile';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, PosterGrid, Screen } from '../../ui/index.ts';
import { FirstSyncGate } from '../library/index.ts';
import { useLibraryEntries } from '../sync/index.ts';
import { RatedTitleCard } from './RatedTitleCard.tsx';
import { SEARCH_ACTION } from './search-action.ts';

export function MyRatingsScreen(): ReactElement {
  const entries = useLibraryEntries();
  const ratings = useMemo(() => listRatedTitles(entries), [entries]);
  return (
    <Screen title="My ratings" backHref="/profile" isScrollable={false} isWide>
      {ratings.length > 0 ? (
        <PosterGrid
          items={ratings}
          getKey={({ title }) => title.id}
          renderItem={(ratedTitle, width) => <RatedTitleCard {...ratedTitle} width={width} />}
        />
      ) : (
        <FirstSyncGate>
          <EmptyState
            icon="star"
            title="No ratings yet"
            message="Open a title and tap its stars."
            action={SEARCH_ACTION}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}

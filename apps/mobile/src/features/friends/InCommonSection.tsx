import type { TitlesInCommon } from '@tracker/core/friends';
import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  ErrorState,
  formatCount,
  joinDetails,
  Notice,
  PosterRow,
  PosterRowSkeleton,
  Section,
} from '../../ui/index.ts';
import { TitleCard } from '../library/index.ts';
import { useTitlesInCommon } from './queries.ts';

function describeOverlap({ title_count, mean_rating_difference }: TitlesInCommon): string {
  return joinDetails([
    title_count > 0 && formatCount(title_count, 'title'),
    mean_rating_difference !== null &&
      `Your ratings differ by ${round(mean_rating_difference, 1)} on average`,
  ]);
}

function CommonTitles({ items }: Pick<TitlesInCommon, 'items'>): ReactElement {
  if (items.length === 0) return <Notice icon="heart" message="No titles in common yet." />;
  return (
    <PosterRow
      items={items}
      getKey={({ title }) => title.id}
      renderItem={({ title, own_rating, friend_rating }, width) => (
        <TitleCard
          title={title}
          width={width}
          caption={joinDetails([
            own_rating && `You ${own_rating}`,
            friend_rating && `Them ${friend_rating}`,
          ])}
        />
      )}
    />
  );
}

export function InCommonSection({ friendId }: { friendId: string }): ReactElement {
  const { data, error, isPending, refetch } = useTitlesInCommon(friendId);
  return (
    <Section title="In common" subtitle={data && describeOverlap(data)}>
      {isPending && <PosterRowSkeleton />}
      {data && <CommonTitles items={data.items} />}
      {!data && error && <ErrorState isCompact error={error} onRetry={() => void refetch()} />}
    </Section>
  );
}

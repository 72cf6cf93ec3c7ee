import type { RatedTitle } from '@tracker/core/profile';
import type { ReactElement } from 'react';
import { PosterRow } from '../../ui/index.ts';
import { RatedTitleCard } from './RatedTitleCard.tsx';

export function RatingsRow({ ratings }: { ratings: readonly RatedTitle[] }): ReactElement {
  return (
    <PosterRow
      items={ratings}
      getKey={({ title }) => title.id}
      renderItem={({ title, rating }, width) => (
        <RatedTitleCard title={title} rating={rating} width={width} />
      )}
    />
  );
}

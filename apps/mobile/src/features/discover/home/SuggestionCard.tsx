import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { PosterButton, usePosterScale } from '../../../ui/index.ts';
import { AddToWatchlistButton, TitleCard } from '../../library/index.ts';

export interface ShelfItem {
  title: TitleSummary;
  caption: string;
}

const CARD_WIDTH = 136;

export function SuggestionCard({
  title,
  caption,
  onDismiss,
}: ShelfItem & { onDismiss: () => void }): ReactElement {
  const width = CARD_WIDTH * usePosterScale();
  const actions = (
    <>
      <AddToWatchlistButton title={title} isOnPoster />
      <PosterButton label={`Not interested in ${title.title}`} icon="x" onPress={onDismiss} />
    </>
  );
  return <TitleCard title={title} width={width} caption={caption} actions={actions} />;
}

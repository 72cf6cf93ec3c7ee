import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { IconButton } from '../../../ui/index.ts';
import { useAddToWatchlist } from '../editing/edit-hooks.ts';

export function AddToWatchlistButton({ title }: { title: TitleSummary }): ReactElement {
  const addToWatchlist = useAddToWatchlist();
  const name = title.year ? `${title.title} (${title.year})` : title.title;
  return (
    <IconButton
      label={`Add ${name} to watchlist`}
      icon="bookmark-plus"
      variant="secondary"
      onPress={() => addToWatchlist(title)}
    />
  );
}

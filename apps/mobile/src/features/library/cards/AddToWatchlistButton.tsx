import type { TitleSummary } from '@tracker/core/catalogue';
import type { ReactElement } from 'react';
import { IconButton, PosterButton } from '../../../ui/index.ts';
import { useAddToWatchlist } from '../editing/edit-hooks.ts';

interface AddToWatchlistButtonProps {
  title: TitleSummary;
  isOnPoster?: boolean;
}

export function AddToWatchlistButton({
  title,
  isOnPoster,
}: AddToWatchlistButtonProps): ReactElement {
  const addToWatchlist = useAddToWatchlist();
  const name = title.year ? `${title.title} (${title.year})` : title.title;
  const buttonProps = {
    label: `Add ${name} to watchlist`,
    icon: 'bookmark-plus',
    onPress: () => addToWatchlist(title),
  } as const;
  return isOnPoster ? (
    <PosterButton {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} variant="secondary" />
  );
}

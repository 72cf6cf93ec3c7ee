import { getGenreLabel, type Genre, type TitleSummary } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import type { PickReason } from '@tracker/core/discover';
import { formatDate, formatList, joinDetails } from '../../ui/index.ts';

function formatGenre(genre: Genre): string {
  return getGenreLabel(genre).toLowerCase();
}

function describeGenre(genre: Genre | null): string {
  return genre ? `Because you like ${formatGenre(genre)}` : 'Suggested for you';
}

function describeGroupReason(reason: Extract<PickReason, { kind: 'group' }>): string {
  const { is_on_own_watchlist: isOnOwnWatchlist, friend_names: friendNames, genre } = reason;
  if (isOnOwnWatchlist) return `${formatList(['You', ...friendNames])} want to watch it`;
  if (friendNames.length > 0) {
    return `${formatList(friendNames)} ${friendNames.length === 1 ? 'wants' : 'want'} to watch it`;
  }
  return genre ? `Because you all like ${formatGenre(genre)}` : 'Suggested for your group';
}

/** Why a title is suggested, or why the roulette picked it. */
export function describeReason(
  { title, reason }: { title: TitleSummary; reason: PickReason },
  today: LocalDate,
): string {
  switch (reason.kind) {
    case 'watchlist':
      return 'From your watchlist';
    case 'list':
      return 'From your list';
    case 'group':
      return describeGroupReason(reason);
    case 'friends':
      return `Liked by ${formatList(reason.friend_names)}`;
    case 'genre':
      return describeGenre(reason.genre);
    case 'upcoming':
      return joinDetails([
        title.release_date && `Out ${formatDate(title.release_date, today)}`,
        describeGenre(reason.genre),
      ]);
  }
}

import { orderBy, partition, uniqBy } from 'es-toolkit';
import type { TitleKey } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import type { Status } from '../library/index.ts';
import {
  isWatchable,
  POOL_SUGGESTION_COUNT,
  WATCHLIST_WEIGHT,
  type Candidate,
  type PoolTitle,
} from './pool.ts';
import { GENRE_WEIGHT } from './score.ts';
import { computeGenreOverlap, type Taste } from './taste.ts';

/** Makes a title that one participant has no taste for unlikely, but not impossible. */
const MIN_INTEREST = 0.05;
/** Assumed for a participant with no visible liked title. */
const UNKNOWN_TASTE_OVERLAP = 0.5;
const EXCLUDED_STATUSES = new Set<Status | undefined>(['done', 'paused', 'dropped']);

/** For a friend, every field derives from entries that the host may see. */
export interface Participant {
  /** Null for the host. */
  friendName: string | null;
  statusesByKey: ReadonlyMap<TitleKey, Status>;
  taste: Taste;
}

function hasOnWatchlist({ statusesByKey }: Participant, title: PoolTitle): boolean {
  return statusesByKey.get(title.id) === 'watchlist';
}

function computeInterest(participant: Participant, title: PoolTitle): number {
  if (hasOnWatchlist(participant, title)) return WATCHLIST_WEIGHT;
  const { taste } = participant;
  const overlap = taste.size > 0 ? computeGenreOverlap(title.genres, taste) : UNKNOWN_TASTE_OVERLAP;
  return Math.max(GENRE_WEIGHT * overlap, MIN_INTEREST);
}

/**
 * The weight is the product of the participants' interests. So each watchlist that holds the title
 * at least doubles it, and it never exceeds the lowest interest.
 */
function createGroupCandidate(title: PoolTitle, participants: readonly Participant[]): Candidate {
  const owners = participants.filter((participant) => hasOnWatchlist(participant, title));
  const interests = participants.map((participant) => computeInterest(participant, title));
  const sharedGenre = title.genres.find((genre) =>
    participants.every(({ taste }) => taste.has(genre)),
  );
  return {
    title,
    weight: interests.reduce((product, interest) => product * interest, 1),
    reason: {
      kind: 'group',
      is_on_own_watchlist: owners.some(({ friendName }) => friendName === null),
      friend_names: owners.flatMap(({ friendName }) => friendName ?? []),
      genre: sharedGenre ?? null,
    },
  };
}

/** Holds `chosenTitles` (the watchlists, or a list), and the group's best `suggestedTitles`. */
export function createGroupPool(
  participants: readonly Participant[],
  chosenTitles: readonly PoolTitle[],
  suggestedTitles: readonly PoolTitle[],
  today: LocalDate,
): Candidate[] {
  const isExcluded = ({ id }: PoolTitle): boolean =>
    participants.some(({ statusesByKey }) => EXCLUDED_STATUSES.has(statusesByKey.get(id)));
  const candidates = uniqBy([...chosenTitles, ...suggestedTitles], (title) => title.id)
    .filter((title) => isWatchable(title, today) && !isExcluded(title))
    .map((title) => createGroupCandidate(title, participants));

  const chosenKeys = new Set(chosenTitles.map((title) => title.id));
  const [chosen, suggested] = partition(candidates, ({ title }) => chosenKeys.has(title.id));
  return [...chosen, ...orderBy(suggested, ['weight'], ['desc']).slice(0, POOL_SUGGESTION_COUNT)];
}

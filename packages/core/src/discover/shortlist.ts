import { compact, uniq, zip } from 'es-toolkit';
import type { TitleKey } from '../catalogue/index.ts';
import type { Neighbour } from './co-occurrence.ts';
import { getLikeStrength } from './taste.ts';

/** Per title type. The score formula ranks a longer shortlist worse. */
export const SHORTLIST_SIZE = 16;
/** The slots that friends' favourites get even when co-occurrence could fill the shortlist. */
const RESERVED_FRIEND_SLOT_COUNT = 2;
const SEED_DECAY = 0.95;

/** The ratings of 7 or more that a member's friends gave to one title. */
export interface FriendLikes {
  title_key: TitleKey;
  friend_count: number;
  mean_rating: number;
}

/** Each list is ranked, best first, and holds only titles that may be suggested. */
export interface ShortlistSources {
  neighbourKeys: TitleKey[];
  friendKeys: TitleKey[];
  similarKeys: TitleKey[];
  popularKeys: TitleKey[];
  /** The current suggestions, which fill the slots that a catalogue outage leaves empty. */
  previousKeys: TitleKey[];
}

function rankByWeight(weightedKeys: [TitleKey, number][]): TitleKey[] {
  return weightedKeys.sort((first, second) => second[1] - first[1]).map(([titleKey]) => titleKey);
}

/** `seedKeys` are newest first, and each counts less than the one before it. */
export function rankNeighbours(
  seedKeys: readonly TitleKey[],
  neighboursByKey: ReadonlyMap<TitleKey, readonly Neighbour[]>,
): TitleKey[] {
  const weightsByKey = new Map<TitleKey, number>();
  seedKeys.forEach((seedKey, rank) => {
    const seedWeight = SEED_DECAY ** rank;
    for (const [titleKey, weight] of neighboursByKey.get(seedKey) ?? []) {
      weightsByKey.set(titleKey, (weightsByKey.get(titleKey) ?? 0) + seedWeight * weight);
    }
  });
  return rankByWeight([...weightsByKey]);
}

export function rankFriendFavourites(friendLikes: readonly FriendLikes[]): TitleKey[] {
  return rankByWeight(
    friendLikes.map(({ title_key, friend_count, mean_rating }) => [
      title_key,
      friend_count * getLikeStrength(mean_rating),
    ]),
  );
}

/** Takes one key from each list in turn. */
export function interleaveKeys(lists: TitleKey[][]): TitleKey[] {
  return lists.length === 0 ? [] : uniq(compact(zip(...lists).flat()));
}

export function createShortlist(sources: ShortlistSources): TitleKey[] {
  const friendKeys = sources.friendKeys.slice(0, SHORTLIST_SIZE);
  return uniq([
    ...friendKeys.slice(0, RESERVED_FRIEND_SLOT_COUNT),
    ...sources.neighbourKeys.slice(0, SHORTLIST_SIZE),
    ...interleaveKeys([[...sources.similarKeys, ...sources.popularKeys], friendKeys]),
    ...sources.previousKeys,
  ]).slice(0, SHORTLIST_SIZE);
}

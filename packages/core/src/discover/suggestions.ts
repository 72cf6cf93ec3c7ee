import { orderBy } from 'es-toolkit';
import {
  getTitleType,
  type Genre,
  type TitleKey,
  type TitleSummary,
  type TitleType,
} from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import type { Neighbour } from './co-occurrence.ts';
import { scoreTitle, type TitleScore } from './score.ts';
import {
  createShortlist,
  interleaveKeys,
  rankFriendFavourites,
  rankNeighbours,
  SHORTLIST_SIZE,
  type FriendLikes,
  type ShortlistSources,
} from './shortlist.ts';
import { computeTaste, rankGenres, type RatedTitle, type Taste } from './taste.ts';

const NEIGHBOUR_SEED_COUNT = 30;
const SIMILAR_SEED_COUNT = 3;
const POPULAR_GENRE_COUNT = 3;

export interface LikedTitle extends RatedTitle {
  id: TitleKey;
}

export interface SuggestionRequest {
  /** The member's titles rated 7 or more, newest first. */
  likedTitles: readonly LikedTitle[];
  friendLikes: readonly FriendLikes[];
  excludedKeys: ReadonlySet<TitleKey>;
  previousKeys: readonly TitleKey[];
  types: readonly TitleType[];
  today: LocalDate;
}

/** The two list methods ask the catalogue, and resolve to an empty list when it is unavailable. */
export interface SuggestionSources {
  readNeighbours(titleKeys: TitleKey[]): Promise<ReadonlyMap<TitleKey, readonly Neighbour[]>>;
  readTitles(titleKeys: TitleKey[]): Promise<ReadonlyMap<TitleKey, TitleSummary>>;
  listSimilarKeys(titleKey: TitleKey): Promise<TitleKey[]>;
  listPopularKeys(type: TitleType, genre: Genre | null): Promise<TitleKey[]>;
}

export interface ScoredTitle extends TitleScore {
  title: TitleSummary;
}

async function fetchCatalogueKeys(
  sources: SuggestionSources,
  type: TitleType,
  likedKeys: TitleKey[],
  taste: Taste,
): Promise<Pick<ShortlistSources, 'similarKeys' | 'popularKeys'>> {
  const seedKeys = likedKeys.filter((key) => getTitleType(key) === type);
  const genres = rankGenres(taste).slice(0, POPULAR_GENRE_COUNT);
  const [similarLists, popularLists] = await Promise.all([
    Promise.all(seedKeys.slice(0, SIMILAR_SEED_COUNT).map((key) => sources.listSimilarKeys(key))),
    Promise.all(genres.map((genre) => sources.listPopularKeys(type, genre))),
  ]);
  return { similarKeys: interleaveKeys(similarLists), popularKeys: interleaveKeys(popularLists) };
}

/** One shortlist per type. The catalogue is asked only where co-occurrence cannot fill it. */
async function listCandidateKeys(
  { likedTitles, friendLikes, excludedKeys, previousKeys, types }: SuggestionRequest,
  sources: SuggestionSources,
  taste: Taste,
): Promise<TitleKey[]> {
  const likedKeys = likedTitles.map((title) => title.id);
  const seedKeys = likedKeys.slice(0, NEIGHBOUR_SEED_COUNT);
  const rankedNeighbourKeys = rankNeighbours(seedKeys, await sources.readNeighbours(seedKeys));
  const rankedFriendKeys = rankFriendFavourites(friendLikes);

  async function createTypeShortlist(type: TitleType): Promise<TitleKey[]> {
    const filterKeys = (titleKeys: readonly TitleKey[] = []): TitleKey[] =>
      titleKeys.filter((key) => getTitleType(key) === type && !excludedKeys.has(key));
    const neighbourKeys = filterKeys(rankedNeighbourKeys);
    const catalogueKeys =
      neighbourKeys.length < SHORTLIST_SIZE
        ? await fetchCatalogueKeys(sources, type, likedKeys, taste)
        : undefined;
    return createShortlist({
      neighbourKeys,
      friendKeys: filterKeys(rankedFriendKeys),
      similarKeys: filterKeys(catalogueKeys?.similarKeys),
      popularKeys: filterKeys(catalogueKeys?.popularKeys),
      previousKeys: filterKeys(previousKeys),
    });
  }

  return (await Promise.all(types.map(createTypeShortlist))).flat();
}

/** Shortlists candidates, then ranks them by the score formula, best first. */
export async function computeSuggestions(
  request: SuggestionRequest,
  sources: SuggestionSources,
): Promise<ScoredTitle[]> {
  const { likedTitles, friendLikes, today } = request;
  if (likedTitles.length === 0 && friendLikes.length === 0) return [];

  const taste = computeTaste(likedTitles);
  const candidateKeys = await listCandidateKeys(request, sources, taste);
  const titlesByKey = await sources.readTitles(candidateKeys);
  const ratingsByKey = new Map(friendLikes.map((likes) => [likes.title_key, likes.mean_rating]));
  const scoredTitles = candidateKeys.flatMap((titleKey) => {
    const title = titlesByKey.get(titleKey);
    const meanFriendRating = ratingsByKey.get(titleKey) ?? null;
    const titleScore = title && scoreTitle(title, { taste, meanFriendRating, today });
    return titleScore ? [{ ...titleScore, title }] : [];
  });
  return orderBy(scoredTitles, ['score'], ['desc']);
}

import {
  parseImdbId,
  parseLibraryName,
  parseNumericId,
  parseYear,
  serverItemIdSchema,
  type ServerTitle,
  type WatchedItem,
} from '@tracker/core/media-servers';
import { mapKeys, range } from 'es-toolkit';
import { z } from 'zod';

/** A longer range comes from a misread file name, such as "S01E01-1080". */
const MAX_EPISODES_PER_FILE = 30;

const optionalTextSchema = z.string().nullish().catch(null);
const optionalIntegerSchema = z.int().min(0).nullable().default(null).catch(null);

export const jellyfinItemSchema = z.object({
  Id: serverItemIdSchema,
  Type: z.string(),
  Name: z.string().catch(''),
  OriginalTitle: optionalTextSchema,
  ProductionYear: optionalIntegerSchema,
  LocationType: optionalTextSchema,
  ProviderIds: z.record(z.string(), z.unknown()).nullish().catch(null),
  UserData: z
    .object({ Played: z.boolean(), LastPlayedDate: optionalTextSchema })
    .nullish()
    .catch(null),
  /** Of an episode: its series, its season number, and the episode numbers that its file covers. */
  SeriesId: optionalTextSchema,
  ParentIndexNumber: optionalIntegerSchema,
  IndexNumber: optionalIntegerSchema,
  IndexNumberEnd: optionalIntegerSchema,
});
export type JellyfinItem = z.infer<typeof jellyfinItemSchema>;

/** `item` is a Movie or a Series. */
export function convertJellyfinItem(item: JellyfinItem): ServerTitle {
  const providerIds = mapKeys(item.ProviderIds ?? {}, (_id, provider) => provider.toLowerCase());
  const year = parseYear(item.ProductionYear);
  const originalTitle = item.OriginalTitle === item.Name ? null : item.OriginalTitle;
  return {
    serverItemId: item.Id,
    type: item.Type === 'Movie' ? 'film' : 'series',
    tmdbId: parseNumericId(providerIds.tmdb),
    imdbId: parseImdbId(providerIds.imdb),
    tvdbId: parseNumericId(providerIds.tvdb),
    name: parseLibraryName(item.Name, year),
    alternativeName: originalTitle ? parseLibraryName(originalTitle, year) : null,
  };
}

export function getWatchedAt(item: JellyfinItem): number | null {
  // Jellyfin writes seven fraction digits, and Date.parse is only specified for three.
  const date = item.UserData?.LastPlayedDate?.replace(/(\.\d{3})\d+/, '$1');
  const timestamp = Date.parse(date ?? '');
  return timestamp > 0 ? timestamp : null;
}

/** The episodes in an Episode item's file. Empty when the item has no numbers. */
export function listEpisodes(item: JellyfinItem): NonNullable<WatchedItem['episode']>[] {
  const { ParentIndexNumber: season, IndexNumber: firstEpisode } = item;
  if (season === null || firstEpisode === null) return [];
  const listedCount = (item.IndexNumberEnd ?? firstEpisode) - firstEpisode + 1;
  const episodeCount = listedCount >= 1 && listedCount <= MAX_EPISODES_PER_FILE ? listedCount : 1;
  return range(firstEpisode, firstEpisode + episodeCount).map((episode) => ({ season, episode }));
}

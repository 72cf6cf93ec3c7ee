import { compact, groupBy, uniqBy } from 'es-toolkit';
import {
  getLocalDate,
  normalizeText,
  removeUnstorableCharacters,
  timestampSchema,
  truncateText,
  type LocalDate,
} from '../common/index.ts';
import type { ItemName, ServerTitle, WatchedItem } from '../media-servers/index.ts';
import {
  createImportItem,
  importedImdbIdSchema,
  importEpisodeSchema,
  type ImportItem,
} from './import-item.ts';
import { IMPORT_LIMITS } from './limits.ts';

const MAX_WATCHED_NAME_LENGTH = 200;

function cleanName({ title }: ItemName): string {
  return truncateText(removeUnstorableCharacters(title), MAX_WATCHED_NAME_LENGTH);
}

/** The same at every sync, and for two copies of a title. A server's own item ids are neither. */
export function getWatchedItemKey({ type, ids, title, year }: ImportItem): string {
  if (ids.tmdb) return `${type}:tmdb:${ids.tmdb}`;
  if (ids.imdb) return `${type}:imdb:${ids.imdb}`;
  if (ids.tvdb) return `${type}:tvdb:${ids.tvdb}`;
  return `${type}:name:${year}:${truncateText(normalizeText(title), MAX_WATCHED_NAME_LENGTH)}`;
}

/** `item` with the viewings and episodes of `addedItems` that it lacks. Each counts as one row. */
export function mergeWatchedItems(item: ImportItem, addedItems: ImportItem[]): ImportItem {
  const items = [item, ...addedItems];
  const allViewings = items.flatMap(({ viewings }) => viewings);
  const datedViewings = allViewings.filter(({ viewed_on }) => viewed_on !== null);
  const viewings = uniqBy(datedViewings, ({ viewed_on }) => viewed_on);
  const episodes = uniqBy(
    items.flatMap(({ episodes }) => episodes),
    ({ season, episode }) => `${season}:${episode}`,
  );
  viewings.splice(IMPORT_LIMITS.viewingsPerTitle);
  episodes.splice(IMPORT_LIMITS.episodesPerTitle);
  return { ...item, viewings, episodes, row_count: Math.max(1, viewings.length + episodes.length) };
}

function getIds({ type, tmdbId, imdbId, tvdbId }: ServerTitle): ImportItem['ids'] {
  return {
    tmdb: tmdbId ?? undefined,
    imdb: importedImdbIdSchema.safeParse(imdbId).data,
    // The catalogue holds TVDB ids for series only.
    tvdb: type === 'series' ? (tvdbId ?? undefined) : undefined,
  };
}

function getWatchDate({ watchedAt }: WatchedItem, timeZone: string): LocalDate | null {
  const timestamp = timestampSchema.safeParse(watchedAt).data;
  return timestamp ? getLocalDate(timestamp, timeZone) : null;
}

/** Null for an episode whose numbers are out of range, so that it cannot fail the whole upload. */
function convertWatchedItem(watchedItem: WatchedItem, timeZone: string): ImportItem | null {
  const { title, episode } = watchedItem;
  const date = getWatchDate(watchedItem, timeZone);
  const identity = {
    type: title.type,
    title: cleanName(title.name),
    alternative_titles: compact([title.alternativeName]).map(cleanName),
    year: title.name.year,
    ids: getIds(title),
  };
  if (!episode) {
    const viewings = [{ viewed_on: date, rating: null, note: null }];
    return createImportItem({ ...identity, status: 'done', viewings });
  }
  const importEpisode = importEpisodeSchema.safeParse({ ...episode, watched_on: date }).data;
  if (!importEpisode) return null;
  return createImportItem({ ...identity, status: 'in_progress', episodes: [importEpisode] });
}

/** One item per film or series of a media server's watched state. */
export function convertWatchedItems(watchedItems: WatchedItem[], timeZone: string): ImportItem[] {
  const items = compact(watchedItems.map((item) => convertWatchedItem(item, timeZone)));
  return Object.values(groupBy(items, getWatchedItemKey)).flatMap(([item, ...otherItems]) =>
    item ? [mergeWatchedItems(item, otherItems)] : [],
  );
}

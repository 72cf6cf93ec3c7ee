import type { LocalRequest } from '../local-server.ts';
import {
  createListCache,
  numberItems,
  type MediaItem,
  type NumberedItem,
} from './media-library.ts';

type Query = LocalRequest['query'];

interface ItemRow extends Record<string, unknown> {
  Id: string;
  Type: string;
  LocationType?: string;
  UserData?: { Played: boolean; LastPlayedDate?: string };
}

const getCachedRows = createListCache<ItemRow>();

function formatJellyfinId(id: number): string {
  return id.toString(16).padStart(32, '0');
}

function buildUserData(watchedAt: number | undefined): ItemRow['UserData'] {
  if (watchedAt === undefined) return { Played: false };
  return { Played: true, LastPlayedDate: new Date(watchedAt).toISOString().replace('Z', '0000Z') };
}

function buildTitleRow(item: NumberedItem, query: Query): ItemRow {
  if (item.collection && query.collapseBoxSetItems !== 'false') {
    return {
      Id: Buffer.from(item.collection).toString('hex'),
      Type: 'BoxSet',
      Name: item.collection,
    };
  }
  const providerIds = {
    TmdbCollection: item.collection && '726871',
    Tmdb: item.tmdbId?.toString(),
    Imdb: item.imdbId,
    Tvdb: item.tvdbId?.toString(),
  };
  return {
    Id: formatJellyfinId(item.id),
    Type: item.type === 'film' ? 'Movie' : 'Series',
    Name: item.name,
    OriginalTitle: query.fields?.includes('OriginalTitle') ? item.originalName : undefined,
    ProviderIds: query.fields?.includes('ProviderIds') ? providerIds : undefined,
    ProductionYear: item.year,
    LocationType: 'FileSystem',
    UserData: buildUserData(item.watchedAt),
  };
}

function buildEpisodeRows(series: NumberedItem): ItemRow[] {
  return (series.episodes ?? []).map((episode, index) => ({
    Id: formatJellyfinId(series.id * 1_000_000 + index),
    Type: 'Episode',
    Name: `Episode ${episode.episode}`,
    SeriesId: formatJellyfinId(series.id),
    ParentIndexNumber: episode.season,
    IndexNumber: episode.episode,
    IndexNumberEnd: episode.lastEpisode,
    LocationType: episode.isMissing ? 'Virtual' : 'FileSystem',
    UserData: buildUserData(episode.watchedAt),
  }));
}

function isRequested(row: ItemRow, query: Query): boolean {
  return (
    (query.includeItemTypes?.split(',').includes(row.Type) ?? true) &&
    (row.LocationType !== 'Virtual' || query.excludeLocationTypes !== 'Virtual') &&
    (query.isPlayed !== 'true' || row.UserData?.Played === true)
  );
}

/** All pages of `/Items`. Rows have no watched state unless the request has a user. */
export function listItemRows(items: MediaItem[], query: Query, hasUser: boolean): ItemRow[] {
  const cacheKey = JSON.stringify({ ...query, startIndex: undefined, hasUser });
  return getCachedRows(items, cacheKey, () =>
    numberItems(items)
      .flatMap((item) => [buildTitleRow(item, query), ...buildEpisodeRows(item)])
      .map((row) => (hasUser ? row : { ...row, UserData: undefined }))
      .filter((row) => isRequested(row, query)),
  );
}

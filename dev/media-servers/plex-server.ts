import {
  startLocalServer,
  type LocalReply,
  type LocalRequest,
  type LocalServer,
  type LocalServerOptions,
} from '../local-server.ts';
import { PLEX_CREDENTIALS } from './credentials.ts';
import {
  createListCache,
  numberItems,
  type MediaServerState,
  type NumberedItem,
} from './media-library.ts';

export interface PlexState extends MediaServerState {
  /** `no_total` omits `totalSize`. `ignored` also returns the whole list for every page. */
  paging: 'full' | 'no_total' | 'ignored';
  usesLegacyAgents: boolean;
}

export type PlexServer = LocalServer & { state: PlexState };

const SECTIONS = [
  { key: '1', type: 'movie', title: 'Films' },
  { key: '2', type: 'artist', title: 'Music' },
  { key: '3', type: 'show', title: 'TV Shows' },
  { key: '4', type: 'movie', title: 'Classic Films' },
];
const FIRST_MODERN_YEAR = 2000;
const EPISODE_TYPE_NUMBER = '4';

const getCachedRows = createListCache<object>();

function getSectionKey(item: NumberedItem): string {
  if (item.type === 'series') return '3';
  return item.year !== undefined && item.year < FIRST_MODERN_YEAR ? '4' : '1';
}

function buildLegacyGuid(item: NumberedItem): string {
  if (item.tvdbId) return `com.plexapp.agents.thetvdb://${item.tvdbId}?lang=en`;
  if (item.imdbId) return `com.plexapp.agents.imdb://${item.imdbId}?lang=en`;
  if (item.tmdbId) return `com.plexapp.agents.themoviedb://${item.tmdbId}?lang=en`;
  return `local://${item.id}`;
}

function buildGuids(item: NumberedItem): { id: string }[] | undefined {
  const guids = Object.entries({ imdb: item.imdbId, tmdb: item.tmdbId, tvdb: item.tvdbId })
    .filter(([, id]) => id !== undefined)
    .map(([source, id]) => ({ id: `${source}://${id}` }));
  return guids.length > 0 ? guids : undefined;
}

function buildViewFields(watchedAt: number | undefined): object {
  return watchedAt === undefined
    ? {}
    : { viewCount: 1, lastViewedAt: Math.floor(watchedAt / 1000) };
}

function buildTitleRow(item: NumberedItem, state: PlexState, includesGuids: boolean): object {
  const type = item.type === 'film' ? 'movie' : 'show';
  return {
    ratingKey: String(item.id),
    type,
    title: item.name,
    originalTitle: item.originalName,
    year: item.year,
    guid: state.usesLegacyAgents ? buildLegacyGuid(item) : `plex://${type}/5d776${item.id}`,
    Guid: includesGuids && !state.usesLegacyAgents ? buildGuids(item) : undefined,
    ...buildViewFields(item.watchedAt),
  };
}

function buildEpisodeRows(series: NumberedItem): object[] {
  return (series.episodes ?? []).map((episode, index) => ({
    ratingKey: String(series.id * 1_000_000 + index),
    type: 'episode',
    title: `Episode ${episode.episode}`,
    grandparentRatingKey: String(series.id),
    parentIndex: episode.season,
    index: episode.episode,
    Guid: [{ id: `tmdb://${7_000_000 + index}` }],
    ...buildViewFields(episode.watchedAt),
  }));
}

function listSection(state: PlexState, sectionKey: string, { query }: LocalRequest): LocalReply {
  const cacheKey = [sectionKey, query.type, query.includeGuids, state.usesLegacyAgents].join();
  const rows = getCachedRows(state.items, cacheKey, () => {
    const items = numberItems(state.items).filter((item) => getSectionKey(item) === sectionKey);
    return query.type === EPISODE_TYPE_NUMBER
      ? items.flatMap(buildEpisodeRows)
      : items.map((item) => buildTitleRow(item, state, query.includeGuids === '1'));
  });

  const offset = Number(query['X-Plex-Container-Start']);
  const size = Math.min(Number(query['X-Plex-Container-Size']), state.maxPageSize);
  const isPaged = state.paging !== 'ignored' && offset >= 0 && size >= 0;
  const page = isPaged ? rows.slice(offset, offset + size) : rows;
  const container = {
    size: page.length,
    totalSize: isPaged && state.paging === 'full' ? rows.length : undefined,
    Metadata: page.length > 0 ? page : undefined,
  };
  return { body: { MediaContainer: container } };
}

function handleRequest(state: PlexState, request: LocalRequest): LocalReply {
  const { path, headers } = request;
  if (path.startsWith('/web')) return { body: '<title>Plex</title>Plex stand-in' };
  if (!headers.accept?.includes('application/json')) {
    return { headers: { 'content-type': 'text/xml' }, body: '<MediaContainer size="0"/>' };
  }
  if (path === '/identity') {
    return {
      body: { MediaContainer: { size: 0, claimed: true, machineIdentifier: state.serverId } },
    };
  }
  if (headers['x-plex-token'] !== PLEX_CREDENTIALS.token) {
    return { status: 401, body: '<html><body><h1>401 Unauthorized</h1></body></html>' };
  }
  if (path === '/library/sections') {
    return { body: { MediaContainer: { size: SECTIONS.length, Directory: SECTIONS } } };
  }
  const sectionKey = /^\/library\/sections\/(\d+)\/all$/.exec(path)?.[1];
  return sectionKey ? listSection(state, sectionKey, request) : { status: 404 };
}

export async function startPlexServer(
  initialState: Partial<PlexState> = {},
  options: LocalServerOptions = {},
): Promise<PlexServer> {
  const state: PlexState = {
    items: [],
    serverId: '3f1c9a7be02d4c58a6e1b7d90c4f2a8e5b6d7c10',
    maxPageSize: 400,
    paging: 'full',
    usesLegacyAgents: false,
    ...initialState,
  };
  const server = await startLocalServer((request) => handleRequest(state, request), {
    ...options,
    isCorsEnabled: true,
  });
  return { ...server, state };
}

import {
  startLocalServer,
  type LocalReply,
  type LocalRequest,
  type LocalServer,
  type LocalServerOptions,
} from '../local-server.ts';
import { XTREAM_CREDENTIALS } from './credentials.ts';
import { numberItems, type MediaItem, type NumberedItem } from './media-library.ts';

export interface XtreamState {
  items: MediaItem[];
  /** An expired account still has `auth: 1`, and gets empty lists. */
  accountStatus: 'Active' | 'Expired';
}

export type XtreamServer = LocalServer & { state: XtreamState };

/** Panels send numbers as strings in some rows, and an unknown value as "" or null. */
function formatNumber(item: NumberedItem, value: number | undefined): string | number | null {
  return item.id % 2 === 0 ? String(value ?? '') : (value ?? null);
}

function buildFilmRow(item: NumberedItem, index: number): object {
  return {
    num: index + 1,
    name: item.name,
    stream_type: 'movie',
    stream_id: formatNumber(item, item.id),
    stream_icon: '',
    rating: '',
    rating_5based: 0,
    added: '1700000000',
    category_id: '1',
    container_extension: 'mkv',
    custom_sid: '',
    direct_source: '',
    year: formatNumber(item, item.year),
    tmdb: formatNumber(item, item.tmdbId),
  };
}

function buildSeriesRow(item: NumberedItem, index: number): object {
  return {
    num: index + 1,
    name: item.name,
    series_id: formatNumber(item, item.id),
    cover: '',
    releaseDate: item.year ? `${item.year}-01-20` : '',
    episode_run_time: '0',
    category_id: null,
    tmdb_id: formatNumber(item, item.tmdbId),
  };
}

function buildReplyBody(state: XtreamState, { query }: LocalRequest): unknown {
  const { username, password, action } = query;
  if (username !== XTREAM_CREDENTIALS.username || password !== XTREAM_CREDENTIALS.password) {
    return { user_info: { auth: 0 } };
  }
  const listItems = (type: MediaItem['type']): NumberedItem[] =>
    state.accountStatus === 'Active'
      ? numberItems(state.items).filter((item) => item.type === type)
      : [];
  if (action === 'get_vod_streams') return listItems('film').map(buildFilmRow);
  if (action === 'get_series') return listItems('series').map(buildSeriesRow);
  return {
    user_info: { username, password, auth: 1, status: state.accountStatus, exp_date: null },
    server_info: { server_protocol: 'http', timezone: 'UTC' },
  };
}

function handleRequest(state: XtreamState, request: LocalRequest): LocalReply {
  if (request.path !== '/player_api.php') return { status: 404 };
  // A string body is labelled text/html, as many PHP panels label their JSON.
  return { body: JSON.stringify(buildReplyBody(state, request)) };
}

export async function startXtreamServer(
  initialState: Partial<XtreamState> = {},
  options: LocalServerOptions = {},
): Promise<XtreamServer> {
  const state: XtreamState = { items: [], accountStatus: 'Active', ...initialState };
  const server = await startLocalServer((request) => handleRequest(state, request), {
    ...options,
    isCorsEnabled: true,
  });
  return { ...server, state };
}

import { randomBytes } from 'node:crypto';
import {
  startLocalServer,
  type LocalReply,
  type LocalRequest,
  type LocalServer,
  type LocalServerOptions,
} from '../local-server.ts';
import { JELLYFIN_CREDENTIALS } from './credentials.ts';
import { listItemRows } from './jellyfin-items.ts';
import type { MediaServerState } from './media-library.ts';

export interface JellyfinState extends MediaServerState {
  /** The server's "Base URL" setting, such as `/jellyfin`. */
  subPath: string;
  /** The first is the user who can sign in. */
  userIds: string[];
  sessionTokensByDeviceId: Map<string, string>;
}

export type JellyfinServer = LocalServer & { state: JellyfinState };

type Authorization = Record<string, string | undefined>;

/** As in Jellyfin 12, no other header or parameter is read. */
function parseAuthorization({ headers }: LocalRequest): Authorization {
  if (!headers.authorization?.startsWith('MediaBrowser ')) return {};
  const fields = [...headers.authorization.matchAll(/(\w+)="([^"]*)"/g)];
  return Object.fromEntries(
    fields.map(([, name, value = '']) => [name, decodeURIComponent(value)]),
  );
}

function signIn(state: JellyfinState, request: LocalRequest): LocalReply {
  const { Client, Device, DeviceId, Version } = parseAuthorization(request);
  if (!Client || !Device || !DeviceId || !Version) return { status: 400 };
  const { Username, Pw } = JSON.parse(request.body) as Record<string, unknown>;
  if (Username !== JELLYFIN_CREDENTIALS.username || Pw !== JELLYFIN_CREDENTIALS.password) {
    return { status: 401, body: 'Error processing request.' };
  }
  const token = randomBytes(16).toString('hex');
  state.sessionTokensByDeviceId.set(DeviceId, token);
  return { body: { AccessToken: token, ServerId: state.serverId, User: { Id: state.userIds[0] } } };
}

function listItems(state: JellyfinState, { query }: LocalRequest, isApiKey: boolean): LocalReply {
  const hasUser = !isApiKey || query.userId !== undefined;
  if (!hasUser && query.recursive !== 'true') return { status: 400 };
  const rows = listItemRows(state.items, query, hasUser);
  const startIndex = Number(query.startIndex ?? 0);
  const limit = Math.min(Number(query.limit ?? Infinity), state.maxPageSize);
  const page = rows.slice(startIndex, startIndex + limit);
  return { body: { Items: page, TotalRecordCount: rows.length, StartIndex: startIndex } };
}

function handleSignedInRequest(
  state: JellyfinState,
  route: string,
  request: LocalRequest,
): LocalReply {
  const { Token: token } = parseAuthorization(request);
  const isApiKey = token === JELLYFIN_CREDENTIALS.token;
  const [deviceId] = [...state.sessionTokensByDeviceId].find((entry) => entry[1] === token) ?? [];
  if (!isApiKey && !deviceId) return { status: 401 };
  switch (route) {
    case 'GET /Items':
      return listItems(state, request, isApiKey);
    case 'GET /Users/Me':
      return isApiKey ? { status: 400 } : { body: { Id: state.userIds[0] } };
    case 'GET /Users':
      return { body: state.userIds.map((Id) => ({ Id })) };
    case 'POST /Sessions/Logout':
      if (deviceId) state.sessionTokensByDeviceId.delete(deviceId);
      return { status: 204 };
    default:
      return { status: 404 };
  }
}

function handleRequest(state: JellyfinState, request: LocalRequest): LocalReply {
  if (!request.path.startsWith(`${state.subPath}/`)) {
    return { status: 302, headers: { location: `${state.subPath}/web/` } };
  }
  const route = `${request.method} ${request.path.slice(state.subPath.length)}`;
  if (route.startsWith('GET /web/')) return { body: '<title>Jellyfin</title>Jellyfin stand-in' };
  if (route === 'GET /System/Info/Public') {
    return { body: { Id: state.serverId, ProductName: 'Jellyfin Server', Version: '12.1.0' } };
  }
  if (route === 'POST /Users/AuthenticateByName') return signIn(state, request);
  return handleSignedInRequest(state, route, request);
}

export async function startJellyfinServer(
  initialState: Partial<JellyfinState> = {},
  options: LocalServerOptions = {},
): Promise<JellyfinServer> {
  const state: JellyfinState = {
    items: [],
    serverId: '8c2e51d7a94b4f03b6d0e7a1c5f93b24',
    maxPageSize: Infinity,
    subPath: '',
    userIds: ['5a0d7c3e91f24b68a7c4e0b19d6f3285'],
    sessionTokensByDeviceId: new Map(),
    ...initialState,
  };
  const server = await startLocalServer((request) => handleRequest(state, request), {
    ...options,
    isCorsEnabled: true,
  });
  return { ...server, state };
}

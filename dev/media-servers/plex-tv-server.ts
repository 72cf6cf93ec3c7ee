import {
  startLocalServer,
  type LocalReply,
  type LocalRequest,
  type LocalServer,
  type LocalServerOptions,
} from '../local-server.ts';
import { PLEX_CREDENTIALS } from './credentials.ts';

export const PLEX_ACCOUNT_TOKEN = 'plex-account-token';

export interface PlexTvResource {
  name: string;
  serverId: string;
  connections: { uri: string; local?: boolean; relay?: boolean }[];
}

export interface PlexTvState {
  resources: PlexTvResource[];
  /** As after too many failed sign-ins from one IP address. */
  isRateLimited: boolean;
}

export type PlexTvServer = LocalServer & { state: PlexTvState };

const PLAYER_RESOURCE = {
  name: 'Television',
  clientIdentifier: 'player-1',
  provides: 'client,player,pubsub-player',
  accessToken: null,
  connections: [],
};

function buildErrorReply(status: number, code: number, message: string): LocalReply {
  return { status, body: { errors: [{ code, message, status }] } };
}

function signIn(state: PlexTvState, request: LocalRequest): LocalReply {
  if (state.isRateLimited) return buildErrorReply(401, 1031, 'Too many failed sign-ins');
  const form = new URLSearchParams(request.body);
  const hasTwoFactor = form.get('login') === PLEX_CREDENTIALS.twoFactorUsername;
  const isKnownUser = hasTwoFactor || form.get('login') === PLEX_CREDENTIALS.username;
  if (!isKnownUser || form.get('password') !== PLEX_CREDENTIALS.password) {
    return buildErrorReply(401, 1001, 'User could not be authenticated');
  }
  if (hasTwoFactor && form.get('verificationCode') !== PLEX_CREDENTIALS.verificationCode) {
    return buildErrorReply(401, 1029, 'Please enter the verification code');
  }
  return { status: 201, body: { username: form.get('login'), authToken: PLEX_ACCOUNT_TOKEN } };
}

function buildResourceRow({ name, serverId, connections }: PlexTvResource): object {
  return {
    name,
    clientIdentifier: serverId,
    provides: 'server',
    accessToken: PLEX_CREDENTIALS.token,
    connections: connections.map(({ uri, local = false, relay = false }) => {
      const { hostname, port } = new URL(uri);
      return { uri, address: hostname, port: Number(port), local, relay };
    }),
  };
}

function handleRequest(state: PlexTvState, request: LocalRequest): LocalReply {
  const { method, path, headers } = request;
  if (!headers['x-plex-client-identifier']) {
    return buildErrorReply(400, 1000, 'X-Plex-Client-Identifier is missing');
  }
  if (method === 'POST' && path === '/api/v2/users/signin') return signIn(state, request);
  if (path !== '/api/v2/resources') return { status: 404 };
  if (headers['x-plex-token'] !== PLEX_ACCOUNT_TOKEN) {
    return buildErrorReply(401, 1001, 'User could not be authenticated');
  }
  return { body: [PLAYER_RESOURCE, ...state.resources.map(buildResourceRow)] };
}

/** Stands in for both plex.tv and clients.plex.tv. */
export async function startPlexTvServer(
  resources: PlexTvResource[],
  options: LocalServerOptions = {},
): Promise<PlexTvServer> {
  const state: PlexTvState = { resources, isRateLimited: false };
  const server = await startLocalServer((request) => handleRequest(state, request), {
    ...options,
    isCorsEnabled: true,
  });
  return { ...server, state };
}

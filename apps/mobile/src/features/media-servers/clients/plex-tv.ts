import { isBaseUrl } from '@tracker/core/media-servers';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { PlexTvUrls } from '../../../platform/plex-tv-urls.ts';
import { createPlexHeaders } from './plex-client.ts';
import { MediaServerError } from './server-error.ts';
import { encodeParameters, fetchJson, parseReply, sendServerRequest } from './server-request.ts';

const VERIFICATION_REQUIRED_CODE = 1029;
const TOO_MANY_FAILURES_CODE = 1031;

export interface PlexLogin {
  username: string;
  password: string;
  /** Empty until plex.tv asks for a two-factor code. */
  verificationCode: string;
}

/** A server that a Plex account owns, or that is shared with it. */
export interface PlexAccountServer {
  id: string;
  name: string;
  /** Valid on this server only. The account's own token is never sent to a server or saved. */
  accessToken: string;
  /** In order of preference: local, remote, then relayed. */
  baseUrls: string[];
}

const signInSchema = z.object({ authToken: z.string().min(1) });
const errorsSchema = z.object({ errors: z.array(z.object({ code: z.coerce.number() })) });
const connectionSchema = z.object({
  uri: z.string(),
  address: z.string(),
  port: z.int(),
  local: z.boolean().catch(false),
  relay: z.boolean().catch(false),
});
const resourcesSchema = z.array(
  z.object({
    name: z.string().catch(''),
    clientIdentifier: z.string(),
    provides: z.string().catch(''),
    accessToken: z.string().nullish(),
    connections: z.array(connectionSchema).catch([]),
  }),
);

function listBaseUrls(connections: z.infer<typeof connectionSchema>[]): string[] {
  const local = connections.filter((connection) => connection.local && !connection.relay);
  const remote = connections.filter((connection) => !connection.local && !connection.relay);
  const relayed = connections.filter((connection) => connection.relay);
  const urls = [
    ...local.map(({ uri }) => uri),
    // Some routers refuse to resolve plex.direct names to local addresses.
    ...local.map(({ address, port }) => `http://${address}:${port}`),
    ...[...remote, ...relayed].map(({ uri }) => uri),
  ];
  return uniq(urls).filter((url) => isBaseUrl('plex', url));
}

async function fetchAccountToken(
  urls: PlexTvUrls,
  clientId: string,
  { username, password, verificationCode }: PlexLogin,
): Promise<string> {
  const reply = await sendServerRequest(`${urls.accountUrl}/api/v2/users/signin`, {
    method: 'POST',
    headers: {
      ...createPlexHeaders(clientId),
      'Content-Type': 'application/x-www-form-urlencoded',
    },
    body: encodeParameters({
      login: username,
      password,
      ...(verificationCode !== '' && { verificationCode }),
    }),
  });
  const errorCode = errorsSchema.safeParse(reply.body).data?.errors[0]?.code;
  if (errorCode === TOO_MANY_FAILURES_CODE) throw new MediaServerError('rate_limited');
  if (errorCode === VERIFICATION_REQUIRED_CODE) {
    throw new MediaServerError('verification_code_required');
  }
  return parseReply(reply, signInSchema).authToken;
}

/** Signs in at plex.tv, which is the only host that receives the password. */
export async function fetchPlexAccountServers(
  urls: PlexTvUrls,
  clientId: string,
  login: PlexLogin,
): Promise<PlexAccountServer[]> {
  const accountToken = await fetchAccountToken(urls, clientId, login);
  const resources = await fetchJson(`${urls.clientsUrl}/api/v2/resources`, resourcesSchema, {
    headers: createPlexHeaders(clientId, accountToken),
    query: { includeHttps: 1, includeRelay: 1 },
  });
  return resources.flatMap(({ name, clientIdentifier, provides, accessToken, connections }) =>
    accessToken && provides.split(',').includes('server')
      ? [{ id: clientIdentifier, name, accessToken, baseUrls: listBaseUrls(connections) }]
      : [],
  );
}

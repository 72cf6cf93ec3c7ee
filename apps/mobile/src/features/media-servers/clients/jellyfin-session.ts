import { serverIdSchema } from '@tracker/core/media-servers';
import { z } from 'zod';
import { CLIENT_NAME, CLIENT_VERSION } from './client-identity.ts';
import type { CredentialOf } from './server-client.ts';
import { fetchJson, sendServerRequest } from './server-request.ts';

const publicInfoSchema = z.object({ Id: serverIdSchema });
const sessionSchema = z.object({ AccessToken: z.string().min(1) });

/** Jellyfin 12 accepts a token in this header only. */
export function createJellyfinHeaders(deviceId: string, token?: string): Record<string, string> {
  const fields = Object.entries({
    Client: CLIENT_NAME,
    Device: CLIENT_NAME,
    DeviceId: deviceId,
    Version: CLIENT_VERSION,
    ...(token !== undefined && { Token: token }),
  }).map(([name, value]) => `${name}="${encodeURIComponent(value)}"`);
  return { Authorization: `MediaBrowser ${fields.join(', ')}` };
}

/** Sends no credential, and so proves nothing about one. */
export async function fetchJellyfinServerId(
  baseUrl: string,
  signal?: AbortSignal,
): Promise<string> {
  const { Id } = await fetchJson(`${baseUrl}/System/Info/Public`, publicInfoSchema, { signal });
  return Id;
}

/** Revokes the user's earlier token for `deviceId`, so each link needs a device id of its own. */
export async function startJellyfinSession(
  baseUrl: string,
  deviceId: string,
  login: { username: string; password: string },
): Promise<CredentialOf<'jellyfin'>> {
  const { AccessToken } = await fetchJson(`${baseUrl}/Users/AuthenticateByName`, sessionSchema, {
    method: 'POST',
    headers: createJellyfinHeaders(deviceId),
    body: { Username: login.username, Pw: login.password },
  });
  return { kind: 'jellyfin', token: AccessToken, device_id: deviceId, is_own_session: true };
}

export async function endJellyfinSession(
  baseUrl: string,
  credential: CredentialOf<'jellyfin'>,
): Promise<void> {
  await sendServerRequest(`${baseUrl}/Sessions/Logout`, {
    method: 'POST',
    headers: createJellyfinHeaders(credential.device_id, credential.token),
  });
}

import { deleteSessionRoute } from '@tracker/core/account';
import { isSessionEndedError } from '@tracker/core/common';
import { createApiClient } from '../../../platform/api-client.ts';
import type { Keychain } from '../../../platform/keychain.ts';

const QUEUE_KEY = 'tokens_to_revoke';
// Keeps the stored value under the keychain's 2,048 bytes.
const MAX_QUEUE_LENGTH = 40;

async function readQueue(keychain: Keychain): Promise<string[]> {
  return (await keychain.getSecret(QUEUE_KEY))?.split(' ') ?? [];
}

function writeQueue(keychain: Keychain, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return keychain.deleteSecret(QUEUE_KEY);
  return keychain.setSecret(QUEUE_KEY, tokens.slice(-MAX_QUEUE_LENGTH).join(' '));
}

/** Resolves to true once the backend no longer accepts `token`. */
async function revokeToken(apiUrl: string, token: string): Promise<boolean> {
  try {
    await createApiClient({ baseUrl: apiUrl, token }).callRoute(deleteSessionRoute, {});
    return true;
  } catch (error) {
    return isSessionEndedError(error);
  }
}

/** A sign-out without a connection must still end the session, and its pushes, on the backend. */
export async function enqueueTokenRevocation(keychain: Keychain, token: string): Promise<void> {
  await writeQueue(keychain, [...(await readQueue(keychain)), token]);
}

/** Resolves to false when a token could not be revoked. It stays queued for the next call. */
export async function revokeQueuedTokens(keychain: Keychain, apiUrl: string): Promise<boolean> {
  for (const token of await readQueue(keychain)) {
    if (!(await revokeToken(apiUrl, token))) continue;
    const remainingTokens = (await readQueue(keychain)).filter((queued) => queued !== token);
    await writeQueue(keychain, remainingTokens);
  }
  return (await readQueue(keychain)).length === 0;
}

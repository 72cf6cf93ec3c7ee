import { getAccountRoute } from '@tracker/core/account';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import {
  createBackendAuthProvider,
  USER_KEYCHAIN_KEY,
} from '../../../../apps/mobile/src/features/account/sign-in/backend-auth-provider.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

async function createSignedInProvider(revocationRetryDelayMs?: number) {
  const member = await server.createMember();
  const user = { id: member.id, email: member.email, token: member.token };
  const secrets = new Map([[USER_KEYCHAIN_KEY, JSON.stringify(user)]]);
  const provider = createBackendAuthProvider({
    apiUrl: server.url,
    keychain: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    SignInForm: () => null,
    revocationRetryDelayMs,
  });
  return { member, user, secrets, provider };
}

test('the current user is read from the keychain', async () => {
  const { provider, user } = await createSignedInProvider();
  expect(await provider.currentUser()).toEqual(user);
});

test('an unreadable keychain value counts as signed out', async () => {
  const { provider, secrets } = await createSignedInProvider();
  secrets.set(USER_KEYCHAIN_KEY, '{"id":');
  expect(await provider.currentUser()).toBeNull();
});

test('signing out revokes the token and empties the keychain', async () => {
  const { provider, member, secrets } = await createSignedInProvider();
  await provider.signOut();
  await vi.waitUntil(() => secrets.size === 0, 10_000);
  await expect(member.api.callRoute(getAccountRoute, {})).rejects.toThrow('Sign in again');
});

test('a token signed out offline is revoked when the connection returns', async () => {
  const { provider, member, secrets } = await createSignedInProvider(1);
  vi.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Offline'));
  await provider.signOut();
  await vi.waitUntil(() => secrets.size === 0, 10_000);
  await expect(member.api.callRoute(getAccountRoute, {})).rejects.toThrow('Sign in again');
});

test('a token signed out offline is revoked at the next start', async () => {
  const { provider, member, secrets } = await createSignedInProvider();
  const offlineFetch = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Offline'));
  await provider.signOut();
  await vi.waitFor(() => expect(offlineFetch).toHaveBeenCalled(), 10_000);
  offlineFetch.mockRestore();
  expect(await member.api.callRoute(getAccountRoute, {})).toMatchObject({ user_id: member.id });

  expect(await provider.currentUser()).toBeNull();
  await vi.waitUntil(() => secrets.size === 0, 10_000);
  await expect(member.api.callRoute(getAccountRoute, {})).rejects.toThrow('Sign in again');
});

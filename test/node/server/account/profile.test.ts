import { checkHandleRoute, saveProfileRoute, updateProfileRoute } from '@tracker/core/account';
import { GENRES } from '@tracker/core/catalogue';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../apps/mobile/src/platform/api-client.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createEmail, createSignInClient } from './sign-in-client.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const FIELDS = { display_name: 'Mila', favourite_genres: [], region: 'FR' };

async function signUp() {
  const { body } = await createSignInClient(server).signIn(createEmail());
  return { id: body.user_id, api: createApiClient({ baseUrl: server.url, token: body.token }) };
}

test('the four required fields create a normalized profile', async () => {
  const { id, api } = await signUp();
  const profile = await api.callRoute(saveProfileRoute, {
    body: {
      handle: ' Mila_R ',
      display_name: ' Mila\n R ',
      favourite_genres: ['SF', 'SF'],
      region: 'fr',
    },
  });
  expect(profile).toEqual({
    id,
    handle: 'mila_r',
    display_name: 'Mila R',
    avatar_url: null,
    favourite_genres: ['SF'],
    region: 'FR',
    time_zone: 'UTC',
    streaming_services: [],
  });
});

test('an account without a profile cannot use member routes', async () => {
  const { api } = await signUp();
  await expect(api.callRoute(updateProfileRoute, { body: {} })).rejects.toMatchObject({
    code: 'profile_required',
  });
});

test('PUT keeps the optional fields that it omits', async () => {
  const optionalFields = { time_zone: 'Asia/Tokyo', streaming_services: [8] };
  const { api, handle } = await server.createMember(optionalFields);
  const profile = await api.callRoute(saveProfileRoute, { body: { ...FIELDS, handle } });
  expect(profile).toMatchObject({ ...FIELDS, ...optionalFields });
});

test('PATCH changes only the given fields', async () => {
  const { api } = await server.createMember();
  const original = await api.callRoute(updateProfileRoute, { body: {} });
  const updated = await api.callRoute(updateProfileRoute, { body: { region: 'GB' } });
  expect(updated).toEqual({ ...original, region: 'GB' });
});

test('PATCH ignores id and avatar_url', async () => {
  const [member, stranger] = [await server.createMember(), await server.createMember()];
  const body = { region: 'GB', id: stranger.id, avatar_url: 'https://example.org/pixel.gif' };
  expect(await member.api.callRoute(updateProfileRoute, { body })).toMatchObject({
    id: member.id,
    avatar_url: null,
  });
});

test('one of two concurrent requests gets a handle', async () => {
  const accounts = await Promise.all([signUp(), signUp()]);
  const body = { ...FIELDS, handle: 'contested' };
  const results = await Promise.allSettled(
    accounts.map(({ api }) => api.callRoute(saveProfileRoute, { body })),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'conflict', field: 'handle' } },
  ]);
});

test('a taken handle is available only to its owner', async () => {
  const [owner, stranger] = [await server.createMember(), await server.createMember()];
  const params = { handle: owner.handle.toUpperCase() };
  expect(await owner.api.callRoute(checkHandleRoute, { params })).toEqual({ is_available: true });
  expect(await stranger.api.callRoute(checkHandleRoute, { params })).toEqual({
    is_available: false,
  });
});

test.each([
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'zoë'],
  ['display_name', ' \u200b '],
  ['display_name', 'a\0b'],
  ['display_name', 'a'.repeat(51)],
  ['favourite_genres', GENRES.slice(0, 11)],
  ['region', 'France'],
  ['time_zone', 'Mars/Olympus'],
  ['streaming_services', [2 ** 31]],
])('an invalid %s (%j) is refused by name', async (field, value) => {
  const { api } = await server.createMember();
  await expect(
    api.callRoute(updateProfileRoute, { body: { [field]: value } }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    field: expect.stringContaining(field),
  });
});

import { addToLibrary } from '@tracker/core/library';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { editTitle, pullLibrary } from '../../../support/library.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

const member = await server.createMember();
await editTitle(member, 'film:1', addToLibrary);

/** Whitespace that makes a body too large for a prefetch. */
const LARGE_PADDING = ' '.repeat(5_000);

async function postSyncText(payload: string, token = member.token) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return (await server.app.inject({ method: 'POST', url: '/sync', headers, payload })).json();
}

function postSync(body: object) {
  return postSyncText(JSON.stringify(body));
}

/** A higher `rating` has a later stamp. */
function createRatingPatch(rating: number) {
  return { title: { title_key: 'film:1', rating: { value: rating, stamp: Date.now() + rating } } };
}

test('an empty request pulls the library from its start', async () => {
  expect(await postSync({})).toMatchObject({ records: { title_key: ['film:1'] } });
});

test('a record that is not wrapped in `title` is refused, not ignored', async () => {
  const reply = await postSync({ cursor: null, patches: [{ title_key: 'film:2', rating: 8 }] });
  expect(reply.refusals).toEqual([{ index: 0, reason: 'invalid' }]);
});

test('an edit from an up-to-date device takes two statements', async () => {
  const { cursor } = await pullLibrary(member);
  const executeQuery = vi.spyOn(server.db.getExecutor(), 'executeQuery');
  await postSync({ cursor, patches: [createRatingPatch(1)] });
  expect(executeQuery).toHaveBeenCalledTimes(2);
});

describe.each([
  { size: 'small', padding: '', rating: 2 },
  { size: 'large', padding: LARGE_PADDING, rating: 3 },
])('a $size body', ({ padding, rating }) => {
  const createPayload = () => JSON.stringify({ patches: [createRatingPatch(rating)] }) + padding;

  test('is refused with an unknown token', async () => {
    const reply = await postSyncText(createPayload(), 'unknown');
    expect(reply.error.code).toBe('unauthenticated');
  });

  test('is merged with the stored record', async () => {
    await postSyncText(createPayload());
    expect((await pullLibrary(member)).records.get('film:1')).toMatchObject({
      added_at: { value: expect.any(Number) },
      rating: { value: rating },
    });
  });
});

test('a large body with an unknown token is not parsed', async () => {
  const reply = await postSyncText(`{${LARGE_PADDING}`, 'unknown');
  expect(reply.error.code).toBe('unauthenticated');
});

import { addToLibrary } from '@tracker/core/library';
import { afterAll, expect, test } from 'vitest';
import { editTitle } from '../../../support/library.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const member = await server.createMember();

async function postSync(payload: object) {
  const headers = { authorization: `Bearer ${member.token}` };
  return (await server.app.inject({ method: 'POST', url: '/sync', headers, payload })).json();
}

test('an empty request pulls the library from its start', async () => {
  await editTitle(member, 'film:1', addToLibrary);
  expect(await postSync({})).toMatchObject({ records: { title_key: ['film:1'] } });
});

test('a record that is not wrapped in `title` is refused, not ignored', async () => {
  const reply = await postSync({ cursor: null, patches: [{ title_key: 'film:2', rating: 8 }] });
  expect(reply.refusals).toEqual([{ index: 0, reason: 'invalid' }]);
});

import { checkHealthRoute } from '@tracker/core/common';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('the health route reports a reachable database', async () => {
  const member = await server.createMember();
  expect(await member.api.callRoute(checkHealthRoute, {})).toEqual({ status: 'ok' });
});

test('an unknown route answers with the shared error shape', async () => {
  const response = await fetch(`${server.url}/missing`);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ error: { code: 'not_found' } });
});

test('the OpenAPI document lists registered routes', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(document.paths).toHaveProperty('/health');
});

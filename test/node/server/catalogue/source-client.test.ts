import { inspect } from 'node:util';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import {
  createSourceClient,
  type SourceOptions,
} from '../../../../apps/server/src/features/catalogue/sources/source-client.ts';
import { startLocalServer } from '../../../../dev/local-server.ts';
import { UNLIMITED_RATE_BUDGET } from '../../../support/catalogue-adapters.ts';

const server = await startLocalServer(() => ({ body: { value: 1 } }));
afterAll(() => server.stop());
beforeEach(() => server.reset());

const request = {
  path: '/item',
  replySchema: z.object({ value: z.number() }),
  priority: 'live',
} as const;

function createClient(options: Partial<SourceOptions> = {}) {
  return createSourceClient({
    name: 'Source',
    baseUrl: server.url,
    rateBudget: UNLIMITED_RATE_BUDGET,
    retryDelayMs: 0,
    ...options,
  });
}

test.each([429, 500, 503])('HTTP %i is retried', async (status) => {
  server.failRequests(status, { count: 1 });
  expect(await createClient().fetchList(request)).toEqual({ value: 1 });
});

test('a request is retried only once', async () => {
  server.failRequests(503);
  await expect(createClient().fetchList(request)).rejects.toThrow('HTTP status 503');
  expect(server.requests).toHaveLength(2);
});

test.each([400, 401, 422])('HTTP %i fails without a retry', async (status) => {
  server.failRequests({ status, body: { errors: ['refused'] } });
  await expect(createClient().findRecord(request)).rejects.toThrow(`HTTP status ${status}`);
  expect(server.requests).toHaveLength(1);
});

test('a retry takes its own slot of the rate budget', async () => {
  const rateBudget = { acquireSlot: vi.fn(async () => {}) };
  server.failRequests(429, { count: 1 });
  await createClient({ rateBudget }).fetchList({ ...request, priority: 'background' });
  expect(rateBudget.acquireSlot.mock.calls).toEqual([['background'], ['background']]);
});

test('HTTP 404 for a record means that it does not exist', async () => {
  server.failRequests({ status: 404, body: '<h1>Not found</h1>' });
  expect(await createClient().findRecord(request)).toBeNull();
});

test('HTTP 404 for a list is a failure', async () => {
  server.failRequests(404);
  await expect(createClient().fetchList(request)).rejects.toThrow('HTTP status 404');
});

test('an HTML page with HTTP 200 is a failure', async () => {
  server.failRequests({ status: 200, body: '<h1>Maintenance</h1>' });
  await expect(createClient().fetchList(request)).rejects.toThrow('unexpected reply shape');
});

test('a hanging source times out', async () => {
  server.holdRequests();
  const client = createClient({ timeoutMs: 20 });
  await expect(client.fetchList(request)).rejects.toThrow('no reply within 20 ms');
});

test('the error of a failed request holds neither the key nor the search term', async () => {
  server.holdRequests();
  const client = createClient({ timeoutMs: 20, query: { api_key: 'secret-key' } });
  const error = await client
    .fetchList({ ...request, query: { query: 'secret-term' } })
    .catch((error) => error);
  expect(inspect(error)).toContain('Source request /item failed');
  expect(inspect(error)).not.toContain('secret');
});

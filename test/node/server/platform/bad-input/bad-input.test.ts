import { errorReplySchema, HTTP_STATUS_BY_ERROR_CODE, type Route } from '@tracker/core/common';
import { createExportRoute } from '@tracker/core/transfer';
import { withTimeout } from 'es-toolkit';
import type { LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { pullLibrary } from '../../../../support/library.ts';
import type { TestMember } from '../../../../support/members.ts';
import { startTestServer } from '../../../../support/test-server.ts';
import { ACCESS_ROWS } from '../../access/access-rows.ts';
import { createScenario, type Scenario } from '../../access/scenario.ts';
import {
  generateRequests,
  sampleRequests,
  type GeneratedRequest,
  type Operation,
} from './requests.ts';
import { installWriteLog, takeWrittenTables } from './write-log.ts';

const HANG_TIMEOUT_MS = 20_000;
const ROUTE_TIMEOUT_MS = 180_000;

const server = await startTestServer();
afterAll(() => server.stop());
await installWriteLog(server.db);

const document: { paths: Record<string, Record<string, Operation>> } = (
  await server.app.inject('/openapi.json')
).json();
const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(
    ([method, operation]) => [method.toUpperCase() as Route['method'], path, operation] as const,
  ),
);

/** A request that the route accepts, taken from its row in the access table. */
async function prepareValidRequest(method: string, path: string, scenario: Scenario) {
  const routePath = path.replace(/\{(\w+)\}/g, ':$1');
  const row = ACCESS_ROWS.find(({ route }) => route.method === method && route.path === routePath);
  if (!row) throw new Error(`${method} ${routePath} has no access row`);
  const roles = Object.keys(scenario.members) as (keyof Scenario['members'])[];
  const role = roles.findLast((candidate) => row.statuses[candidate] === 200) ?? 'owner';
  await row.prepare?.(scenario);
  return { member: scenario.members[role], input: (await row.getInput?.(scenario, role)) ?? {} };
}

function sendRequest(method: Route['method'], { token }: TestMember, request: GeneratedRequest) {
  const { description, url, payload, contentType } = request;
  const headers = {
    authorization: `Bearer ${token}`,
    ...(contentType && { 'content-type': contentType }),
  };
  return withTimeout(
    () => server.app.inject({ method, url, payload, headers }),
    HANG_TIMEOUT_MS,
  ).catch((cause) => Promise.reject(new Error(`No reply to ${description}`, { cause })));
}

function findProblem(response: LightMyRequestResponse, writtenTables: string[]) {
  const { statusCode, body } = response;
  if (statusCode === 200) return undefined;
  if (statusCode >= 500) return `status ${statusCode}`;
  const error = errorReplySchema.safeParse(response.json()).data?.error;
  if (!error || HTTP_STATUS_BY_ERROR_CODE[error.code] !== statusCode) return `error shape ${body}`;
  if (error.code === 'invalid_input' && !error.field) return `no field in ${body}`;
  return writtenTables.length > 0
    ? `status ${statusCode} after writing ${writtenTables}`
    : undefined;
}

/** An extreme value that a route accepted must not break a later job or read. */
async function expectReadableData({ owner, members }: Scenario) {
  await server.runQueuedJobs();
  const failedJobs = await sql`
    select task_identifier, last_error from graphile_worker.jobs where last_error is not null
  `.execute(server.db);
  expect(failedJobs.rows).toEqual([]);

  await pullLibrary(owner);
  await owner.api.callRoute(createExportRoute, {});
  for (const [method, url] of operations) {
    if (method !== 'GET' || url.includes('{') || url.startsWith('/catalogue')) continue;
    for (const member of [owner, members.friend]) {
      const { statusCode } = await sendRequest(method, member, { description: url, url });
      expect(statusCode, url).toBeLessThan(500);
    }
  }
}

// A route without a body never receives its valid request, so it deletes nothing from this scenario.
const sharedScenario = await createScenario(server);

test.each(operations)(
  'wrong input to %s %s gives no 500, no hang and no partial write',
  async (method, path, operation) => {
    const scenario = operation.requestBody ? await createScenario(server) : sharedScenario;
    const { member, input } = await prepareValidRequest(method, path, scenario);
    await takeWrittenTables(server.db);

    const problems = [];
    for (const request of sampleRequests([...generateRequests(path, operation, input)])) {
      const response = await sendRequest(method, member, request);
      const problem = findProblem(response, await takeWrittenTables(server.db));
      if (problem) problems.push(`${request.description}: ${problem}`);
    }
    expect(problems).toEqual([]);
    if (operation.requestBody) await expectReadableData(scenario);
  },
  ROUTE_TIMEOUT_MS,
);

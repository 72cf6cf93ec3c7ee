import { buildRoutePath } from '@tracker/core/common';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../support/test-server.ts';
import { ROLES, type AccessRow, type Role } from './access-row.ts';
import { ACCESS_ROWS } from './access-rows.ts';
import {
  addPrivateEntries,
  createScenario,
  FRIENDS_ONLY_TEXTS,
  OWNER_ONLY_TEXTS,
  type Scenario,
} from './scenario.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const cases = ACCESS_ROWS.map((row) => [`${row.route.method} ${row.route.path}`, row] as const);
const readCases = cases.filter(([, row]) => row.route.method === 'GET');

// Another member's request or recommendation may add a notification and raise the inbox version.
const TABLES_WRITTEN_BY_OTHERS = ['notifications', 'libraries'];
const ownedTables = (await server.db.introspection.getTables())
  .filter(({ columns }) => columns.some(({ name }) => name === 'user_id'))
  .filter(({ name }) => !TABLES_WRITTEN_BY_OTHERS.includes(name));

async function readOwnedRows(userId: string) {
  const selects = [
    sql`select to_jsonb(profiles) as row from profiles where id = ${userId}`,
    ...ownedTables.map(
      ({ name }) =>
        sql`select to_jsonb(owned) from ${sql.table(name)} as owned where user_id = ${userId}`,
    ),
  ];
  return (await sql`${sql.join(selects, sql` union all `)} order by 1`.execute(server.db)).rows;
}

async function callRouteAs(role: Role, row: AccessRow, scenario: Scenario) {
  const { params, query, body } = (await row.getInput?.(scenario, role)) ?? {};
  const response = await server.app.inject({
    method: row.route.method,
    url: buildRoutePath(row.route, params),
    query,
    body,
    headers:
      role === 'signed_out' ? {} : { authorization: `Bearer ${scenario.members[role].token}` },
  });
  return { status: response.statusCode, text: response.body };
}

function listForbiddenTexts(role: Role, { owner }: Scenario): string[] {
  if (role === 'owner') return [];
  const ownerOnlyTexts = [...Object.values(OWNER_ONLY_TEXTS), owner.email];
  if (role === 'friend') return ownerOnlyTexts;
  const identityTexts = role === 'blocked' || role === 'signed_out' ? [owner.handle] : [];
  return [...ownerOnlyTexts, ...Object.values(FRIENDS_ONLY_TEXTS), ...identityTexts];
}

async function createFullScenario() {
  const scenario = await createScenario(server);
  await addPrivateEntries(scenario);
  return scenario;
}

test('every route in the OpenAPI document has a row in rows/', () => {
  const documentedRoutes = Object.entries(server.app.swagger().paths ?? {}).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      ),
  );
  expect(new Set(cases.map(([name]) => name))).toEqual(new Set(documentedRoutes));
});

describe('each role gets only what it may', async () => {
  const readScenario = await createFullScenario();

  test.each(cases)('%s', async (_name, row) => {
    const scenario = row.route.method === 'GET' ? readScenario : await createFullScenario();
    await row.prepare?.(scenario);
    const ownedRowsBefore = await readOwnedRows(scenario.owner.id);
    for (const role of ROLES) {
      if (role === 'owner') {
        expect(await readOwnedRows(scenario.owner.id), "the owner's rows").toEqual(ownedRowsBefore);
      }
      const { status, text } = await callRouteAs(role, row, scenario);
      const description = `${role} received ${text.slice(0, 300)}`;
      expect(status, description).toBe(row.statuses[role]);
      const leakedTexts = listForbiddenTexts(role, scenario).filter((secret) =>
        text.includes(secret),
      );
      expect(leakedTexts, description).toEqual([]);
      if (row.reveals) {
        expect(text.includes(row.reveals.text), description).toBe(row.reveals.to.includes(role));
      }
    }
  });
});

test("adding private entries changes no GET route's reply to a friend", async () => {
  const scenario = await createScenario(server);
  async function readAllReplies() {
    const replies = [];
    for (const [name, row] of readCases) {
      replies.push({ name, ...(await callRouteAs('friend', row, scenario)) });
    }
    return replies;
  }
  for (const [, row] of readCases) await row.prepare?.(scenario);
  // The first pass fills caches, which can add details to the titles of later replies.
  await readAllReplies();

  const repliesBefore = await readAllReplies();
  await addPrivateEntries(scenario);
  expect(await readAllReplies()).toEqual(repliesBefore);
});

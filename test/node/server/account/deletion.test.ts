import { deleteAccountRoute, getAccountRoute, uploadAvatarRoute } from '@tracker/core/account';
import { DAY_MS } from '@tracker/core/common';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import {
  createSession,
  createTokenAuthenticator,
} from '../../../../apps/server/src/features/account/index.ts';
import { applyPatches } from '../../../../apps/server/src/features/library/index.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { createFriendship } from '../../../support/friends.ts';
import { createImage } from '../../../support/images.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createSignInClient } from './sign-in-client.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** Add a table here only if none of its rows belongs to a member. */
const TABLES_WITHOUT_MEMBER_DATA = [
  'catalogue_rate_budgets',
  'catalogue_replies',
  'deleted_account_tokens',
  'job_runners',
  'kysely_migration',
  'kysely_migration_lock',
  'rate_limits',
  'regional_release_dates',
  'revoked_tokens',
  'searched_title_names',
  'sign_in_codes',
  'title_neighbours',
  'titles',
];

async function queryNames(query: string) {
  const { rows } = await sql.raw<{ name: string }>(query).execute(server.db);
  return rows.map(({ name }) => name).sort();
}

/** Searches every column of every table, including the job queue. */
async function findTablesMentioning({ id, handle, email }: TestMember) {
  const tableNames = await queryNames(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const patterns = [id, handle, email].map((value) => `%${value}%`);
  const matchingNames = [];
  for (const name of tableNames) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} as table_row where table_row::text like any(${patterns})`.execute(
        server.db,
      );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}

async function createMemberWithData() {
  const member = await server.createMember();
  await createFriendship(member, await server.createMember());
  const image = await createImage('red').png().toBuffer();
  await member.api.callRoute(uploadAvatarRoute, {
    body: { image_base64: image.toString('base64') },
  });
  const stamp = server.platform.getNow();
  const titleKey = SAMPLE_KEYS.twoSeasonSeries;
  await applyPatches(server.platform, member.id, [
    {
      title: {
        title_key: titleKey,
        added_at: { value: stamp, stamp },
        rating: { value: 8, stamp },
        marks: { '1:1': { value: '2024-03-01', stamp } },
      },
      member: { top_ten: { value: [titleKey], stamp } },
    },
  ]);
  return member;
}

describe('the schema', () => {
  test('every table cascades from accounts, unless it holds no member data', async () => {
    const unreachedTables = await queryNames(`
      with recursive reached (table_id) as (
        select 'accounts'::regclass::oid
        union
        select conrelid from pg_constraint join reached on confrelid = table_id
        where contype = 'f' and confdeltype = 'c'
      )
      select relname as name from pg_class
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
        and oid not in (select table_id from reached)
    `);
    expect(unreachedTables).toEqual([...TABLES_WITHOUT_MEMBER_DATA].sort());
  });

  test('every reference to a member cascades', async () => {
    const constraintNames = await queryNames(`
      select conname as name from pg_constraint
      where confrelid in ('accounts'::regclass, 'profiles'::regclass) and confdeltype <> 'c'
    `);
    expect(constraintNames).toEqual([]);
  });

  test("every uuid column that could hold a member's id has a foreign key", async () => {
    const columnNames = await queryNames(`
      select relname || '.' || attname as name
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
        and atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and attname not in ('id', 'list_id')
        and not exists (
          select from pg_constraint where conrelid = attrelid and contype = 'f' and attnum = any(conkey)
        )
    `);
    expect(columnNames).toEqual([]);
  });
});

describe('deleting an account', () => {
  test('leaves no row that mentions the member', async () => {
    const member = await createMemberWithData();
    expect(await findTablesMentioning(member)).toEqual(
      expect.arrayContaining([
        'accounts',
        'avatars',
        'entries',
        'friendships',
        'notifications',
        'profiles',
        'sessions',
      ]),
    );
    await member.api.callRoute(deleteAccountRoute, {});
    expect(await findTablesMentioning(member)).toEqual([]);
  });

  test("keeps other members' rows", async () => {
    const [member, stranger] = [await createMemberWithData(), await createMemberWithData()];
    const expectedTables = await findTablesMentioning(stranger);
    await member.api.callRoute(deleteAccountRoute, {});
    expect(await findTablesMentioning(stranger)).toEqual(expectedTables);
  });

  test('tells another device so, even years later', async () => {
    const member = await server.createMember();
    const tabletToken = await createSession(server.platform, member.id);
    await member.api.callRoute(deleteAccountRoute, {});
    server.advanceClock(1_000 * DAY_MS);
    await server.runJob('delete_expired_sign_ins');
    await expect(createTokenAuthenticator(server.platform)(tabletToken)).rejects.toMatchObject({
      code: 'account_deleted',
    });
  });

  test('gives the next sign-in a new id and no profile', async () => {
    const member = await server.createMember();
    await member.api.callRoute(deleteAccountRoute, {});
    const { body } = await createSignInClient(server).signIn(member.email);
    expect(body.profile).toBeNull();
    expect(body.user_id).not.toBe(member.id);
  });
});

test('an account that is merely absent from the database is not reported as deleted', async () => {
  const member = await server.createMember();
  await server.db.deleteFrom('accounts').where('id', '=', member.id).execute();
  await expect(member.api.callRoute(getAccountRoute, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

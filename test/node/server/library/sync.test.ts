import { DAY_MS, HOUR_MS } from '@tracker/core/common';
import {
  addToLibrary,
  mergeMemberRecords,
  mergeTitleRecords,
  setRating,
  type TitleRecord,
} from '@tracker/core/library';
import {
  MAX_RECORDS_PER_MEMBER,
  MAX_VIEWINGS_PER_RECORD,
  syncRoute,
  unpackSyncReply,
  type Cursor,
  type Patch,
} from '@tracker/core/sync';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import {
  applyPatches,
  findTrackedTitleKeys,
  raiseInboxVersion,
  readLibrary,
} from '../../../../apps/server/src/features/library/index.ts';
import { PAGE_SIZE } from '../../../../apps/server/src/features/library/page-queries.ts';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { editTitle, pullLibrary, pushPatches } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { LIST_IDS, memberRecords, titleRecords } from '../../../support/record-arbitraries.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const STAMP = Date.UTC(2024, 0, 10);

async function sendSync(member: TestMember, cursor: Cursor | null, patches: Patch[] = []) {
  return unpackSyncReply(await member.api.callRoute(syncRoute, { body: { cursor, patches } }));
}

function createEntryPatch(titleKey: string, cells: Partial<TitleRecord> = {}): Patch {
  return { title: { title_key: titleKey, added_at: { value: STAMP, stamp: STAMP }, ...cells } };
}

async function createMemberWithCachedSeries() {
  const member = await server.createMember();
  await editTitle(member, SAMPLE_KEYS.twoSeasonSeries, addToLibrary);
  await server.runQueuedJobs();
  return member;
}

test('a new entry gets its title and schedule once the catalogue has answered', async () => {
  const { titles } = await pullLibrary(await createMemberWithCachedSeries());
  expect(titles.get(SAMPLE_KEYS.twoSeasonSeries)?.schedule).toHaveLength(2);
});

test('an edit reaches another device without the title that it already has', async () => {
  const member = await createMemberWithCachedSeries();
  const { cursor } = await pullLibrary(member);
  await editTitle(member, SAMPLE_KEYS.twoSeasonSeries, (context) => setRating(context, 8));
  expect(await sendSync(member, cursor)).toMatchObject({
    records: [{ rating: { value: 8 } }],
    titles: [],
  });
});

test('a record that moved to a later page still comes with its title', async () => {
  const member = await createMemberWithCachedSeries();
  const removals = range(PAGE_SIZE).map((index) => ({
    title: { title_key: `film:${index + 1}`, removed_at: STAMP },
  }));
  await applyPatches(server.platform, member.id, removals);
  await editTitle(member, SAMPLE_KEYS.twoSeasonSeries, (context) => setRating(context, 8));
  const { records, titles } = await pullLibrary(member);
  expect(records.size).toBe(PAGE_SIZE + 1);
  expect([...titles.keys()]).toEqual([SAMPLE_KEYS.twoSeasonSeries]);
});

test('the tables hold exactly the merge of any patches', async () => {
  const patchLists = fc.array(fc.record({ title: titleRecords, member: memberRecords }), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(patchLists, async (patches) => {
      const member = await server.createMember();
      for (const patch of patches) await pushPatches(member, [patch]);
      const emptyRecord = { title_key: 'series:1' };
      const { records, memberRecord } = await readLibrary(server.db, member.id);
      expect(records[0] ?? emptyRecord).toEqual(
        patches.map(({ title }) => title).reduce(mergeTitleRecords, emptyRecord),
      );
      expect(memberRecord).toEqual(
        patches.map((patch) => patch.member).reduce(mergeMemberRecords, {}),
      );
    }),
    { numRuns: 40 },
  );
});

test('a repeated patch leaves the cursor where it was', async () => {
  const member = await server.createMember();
  const { cursor } = await sendSync(member, null, [createEntryPatch('film:1')]);
  expect((await sendSync(member, cursor, [createEntryPatch('film:1')])).cursor).toEqual(cursor);
});

const emptyViewing = { value: { viewed_on: null, rating: null, note: null }, stamp: STAMP };

test.each([
  ['invalid', { rating: { value: 11, stamp: STAMP } }],
  ['future_stamp', { rating: { value: 8, stamp: Date.now() + HOUR_MS } }],
  [
    'limit_exceeded',
    {
      viewings: Object.fromEntries(
        range(MAX_VIEWINGS_PER_RECORD + 1).map((id) => [id, emptyViewing]),
      ),
    },
  ],
])('a patch refused as %s writes nothing and blocks no other', async (reason, cells) => {
  const refusedPatch = {
    ...createEntryPatch('film:1', cells),
    member: { top_ten: { value: ['film:1'], stamp: STAMP } },
  };
  const patches = [refusedPatch, createEntryPatch('film:2')];
  expect(await sendSync(await server.createMember(), null, patches)).toMatchObject({
    refusals: [{ index: 0, reason }],
    records: [{ title_key: 'film:2' }],
    member_record: null,
  });
});

test('a full library refuses new titles and still takes edits', async () => {
  const member = await server.createMember();
  await pushPatches(member, [createEntryPatch('film:1')]);
  await server.db
    .updateTable('libraries')
    .set({ record_count: MAX_RECORDS_PER_MEMBER })
    .where('user_id', '=', member.id)
    .execute();
  const rating = { value: 8, stamp: STAMP };
  const patches = [createEntryPatch('film:1', { rating }), createEntryPatch('film:2')];
  const { refusals } = await sendSync(member, null, patches);
  expect(refusals).toEqual([{ index: 1, reason: 'limit_exceeded' }]);
});

async function countBlockedConnections() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length;
}

test('overlapping transactions leave no cursor gap', async () => {
  const member = await server.createMember();
  await pushPatches(member, [createEntryPatch('film:1')]);
  const transaction = await server.db.startTransaction().execute();
  await applyPatches({ ...server.platform, db: transaction }, member.id, [
    createEntryPatch('film:2'),
  ]);
  const laterWrite = pushPatches(member, [createEntryPatch('film:3')]);
  await expect.poll(countBlockedConnections, { timeout: 20_000 }).toBe(1);

  const { cursor } = await sendSync(member, null);
  await transaction.commit().execute();
  await laterWrite;

  const { records } = await sendSync(member, cursor);
  expect(records.map((record) => record.title_key)).toEqual(['film:2', 'film:3']);
});

test('a write between the statements of a pull moves no mark to another title', async () => {
  const member = await server.createMember();
  const series = createEntryPatch('series:1', {
    marks: { '1:1': { value: '2024-01-10', stamp: STAMP } },
  });
  const film = createEntryPatch('film:1');
  await pushPatches(member, [series]);
  const transaction = await server.db.startTransaction().execute();
  // Blocks only the statement that reads the marks.
  await sql`lock table episode_marks`.execute(transaction);
  await applyPatches({ ...server.platform, db: transaction }, member.id, [film]);
  const pull = sendSync(member, null);
  await expect.poll(countBlockedConnections, { timeout: 20_000 }).toBe(1);
  await transaction.commit().execute();

  expect((await pull).records).toEqual([film.title, series.title]);
});

test('simultaneous marks on one series are all kept', async () => {
  const member = await server.createMember();
  await Promise.all(
    range(1, 21).map((episode) => {
      const marks = { [`1:${episode}`]: { value: '2024-01-10', stamp: STAMP } };
      return pushPatches(member, [createEntryPatch('series:1', { marks })]);
    }),
  );
  const { records } = await pullLibrary(member);
  expect(Object.keys(records.get('series:1')?.marks ?? {})).toHaveLength(20);
});

test('the poll reports a changed inbox without moving the cursor', async () => {
  const member = await server.createMember();
  const { cursor } = await sendSync(member, null);
  await raiseInboxVersion(server.db, [member.id, member.id]);
  expect(await sendSync(member, cursor)).toMatchObject({ cursor, inbox_version: 1 });
});

test('a title is tracked while it is in a library or on a list', async () => {
  const list_positions = { [LIST_IDS[0]]: { value: 1, stamp: STAMP } };
  await pushPatches(await server.createMember(), [
    createEntryPatch('book:added'),
    createEntryPatch('book:listed', { removed_at: STAMP, list_positions }),
    createEntryPatch('book:removed', { removed_at: STAMP }),
  ]);
  const titleKeys = ['book:added', 'book:listed', 'book:removed', 'book:absent'];
  expect((await findTrackedTitleKeys(server.db, titleKeys)).sort()).toEqual([
    'book:added',
    'book:listed',
  ]);
});

test('a cursor older than the kept checkpoints is answered like a restore', async () => {
  const member = await server.createMember();
  const oldReply = await sendSync(member, null, [createEntryPatch('film:1')]);
  const latestReply = await sendSync(member, null, [createEntryPatch('film:2')]);
  server.advanceClock(401 * DAY_MS);
  await server.runJob('delete_old_checkpoints');
  server.advanceClock(-401 * DAY_MS);
  expect((await sendSync(member, oldReply.cursor)).is_restored).toBe(true);
  expect((await sendSync(member, latestReply.cursor)).is_restored).toBe(false);
});

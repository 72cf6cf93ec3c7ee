import { createLibraryEntry, isInLibrary } from '@tracker/core/library';
import { computeStatistics } from '@tracker/core/statistics';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTitleRow } from '../../../../apps/server/src/features/catalogue/index.ts';
import { applyPatches } from '../../../../apps/server/src/features/library/index.ts';
import { pullLibrary } from '../../../support/library.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { generateLibrary } from './generated-library.ts';
import { countStatisticsInSql } from './sql-statistics.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const member = await server.createMember();
for (const batch of chunk(generateLibrary(7), 1_000)) {
  const titleRows = batch.map(({ title }) => createTitleRow(title, Date.now()));
  await server.db.insertInto('titles').values(titleRows).execute();
  const patches = batch.map(({ record }) => ({ title: record }));
  await applyPatches(server.platform, member.id, patches);
}
await sql`analyze entries, titles, viewings, episode_marks`.execute(server.db);

// Built from a first sync, as on a device.
const { records, titles } = await pullLibrary(member);
const entries = [...records.values()].filter(isInLibrary).flatMap((record) => {
  const title = titles.get(record.title_key);
  return title ? createLibraryEntry(record, title, '2025-01-01') : [];
});

test('the generated library is heavy', () => {
  expect(records.size).toBe(5_000);
  expect(computeStatistics(entries, null).totals.episodes).toBeGreaterThan(25_000);
});

test.each([null, 2015, 2020, 2024])(
  'the statistics of the year %s equal a count in SQL',
  async (year) => {
    const expected = await countStatisticsInSql(server.db, member.id, year);
    expect(computeStatistics(entries, year)).toEqual({
      ...expected,
      meanRating: expect.closeTo(Number(expected?.meanRating), 8),
    });
  },
);

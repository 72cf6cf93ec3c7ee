import { DAY_MS, MINUTE_MS } from '@tracker/core/common';
import {
  createImportRoute,
  DEFAULT_IMPORT_OPTIONS,
  IMPORT_LIMITS,
  startImportRoute,
  UPLOAD_LIMITS,
  uploadImportItemsRoute,
} from '@tracker/core/transfer';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { fetchReport, NO_MEMBER_VALUES, runImport, startImport } from '../../../support/imports.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { createFilmItem, DUNE, SERIES } from './items.ts';

const server = await startTestServer();
afterAll(() => server.stop());

/** Unlike a 5xx, this status is not retried after 2 s. */
const FAILURE_STATUS = 403;

let member: TestMember;
beforeEach(async () => {
  member = await server.createMember();
  server.tmdb.reset();
  server.setNow(Date.now());
});

function runBatch(importId: number) {
  return server.runJob('run_import_batch', { import_id: importId });
}

describe('the job', () => {
  test('shows progress after a batch, and continues through every chunk', async () => {
    const itemCount = UPLOAD_LIMITS.itemsPerChunk + 1;
    await runImport(server, member, { items: [SERIES] });
    const importId = await startImport(member, { items: range(itemCount).map(() => SERIES) });
    await runBatch(importId);
    const { state, item_counts } = await fetchReport(member, importId);
    expect([state, item_counts.already_there > 0]).toEqual(['matching', true]);
    await server.runQueuedJobs();
    expect((await fetchReport(member, importId)).item_counts.already_there).toBe(itemCount);
  });

  test('makes no catalogue call for a cached id, even an expired one', async () => {
    await runImport(server, await server.createMember(), { items: [SERIES] });
    server.advanceClock(DAY_MS);
    server.tmdb.reset();
    expect((await runImport(server, member, { items: [SERIES] })).item_counts.imported).toBe(1);
    expect(server.tmdb.requests).toEqual([]);
  });

  test('waits out a catalogue outage', async () => {
    const restoreCatalogue = server.tmdb.failRequests(FAILURE_STATUS);
    const report = await runImport(server, member, { items: [createFilmItem('1917', 2019)] });
    expect(report).toMatchObject({ state: 'waiting', item_counts: { pending: 1 } });

    restoreCatalogue();
    await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
      server.db,
    );
    await server.runQueuedJobs();
    expect(await fetchReport(member, report.id)).toMatchObject({
      state: 'complete',
      item_counts: { imported: 1 },
    });
  });

  test('does not let a failing item hold back the others', async () => {
    server.tmdb.failRequests(FAILURE_STATUS, { match: ({ query }) => query.query === 'Broken' });
    const items = [createFilmItem('Broken', 2000), ...range(10).map(() => DUNE)];
    expect((await runImport(server, member, { items })).item_counts.pending).toBe(1);
  });

  test('is replaced when its worker was killed', async () => {
    server.setNow(Date.now() - MINUTE_MS);
    const importId = await startImport(member, { items: [DUNE] });
    server.setNow(Date.now());
    await sql`
      update graphile_worker._private_jobs set locked_at = now(), locked_by = 'killed_worker'
      where key = ${`run_import_batch:${importId}`}
    `.execute(server.db);
    await server.runQueuedJobs();
    expect((await fetchReport(member, importId)).state).toBe('matching');

    await server.runJob('recover_imports');
    await server.runQueuedJobs();
    expect((await fetchReport(member, importId)).state).toBe('complete');
  });

  test('counts an item once when two workers run the same batch', async () => {
    const importId = await startImport(member, { items: [DUNE, SERIES] });
    await Promise.all([runBatch(importId), runBatch(importId)]);
    expect((await fetchReport(member, importId)).item_counts.imported).toBe(2);
  });
});

describe('the upload', () => {
  async function createUpload() {
    const params = await member.api.callRoute(createImportRoute, {
      body: {
        source: 'imdb',
        options: DEFAULT_IMPORT_OPTIONS,
        member_values: NO_MEMBER_VALUES,
        skip_groups: [],
      },
    });
    return {
      id: params.id,
      sendItem: (offset: number) =>
        member.api.callRoute(uploadImportItemsRoute, { params, body: { offset, items: [DUNE] } }),
      startMatching: (itemCount: number) =>
        member.api.callRoute(startImportRoute, { params, body: { item_count: itemCount } }),
    };
  }

  test('stores a repeated chunk once', async () => {
    const { id, sendItem, startMatching } = await createUpload();
    await sendItem(0);
    await sendItem(0);
    await startMatching(1);
    expect((await fetchReport(member, id)).item_counts.pending).toBe(1);
  });

  test('cannot start with a chunk missing', async () => {
    const { sendItem, startMatching } = await createUpload();
    await sendItem(1);
    await expect(startMatching(2)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is refused past the title limit', async () => {
    const { sendItem } = await createUpload();
    await expect(sendItem(IMPORT_LIMITS.itemCount)).rejects.toThrow('at most 50,000 titles');
  });

  test("is refused past the member's storage limit", async () => {
    const { id, sendItem } = await createUpload();
    await server.db
      .updateTable('imports')
      .set({ byte_count: UPLOAD_LIMITS.storedBytes })
      .where('id', '=', id)
      .execute();
    await expect(sendItem(0)).rejects.toThrow('300 MB');
  });

  test('is deleted a day after it was abandoned', async () => {
    const { sendItem } = await createUpload();
    server.advanceClock(DAY_MS + MINUTE_MS);
    await server.runJob('recover_imports');
    await expect(sendItem(0)).rejects.toMatchObject({ code: 'not_found' });
  });
});

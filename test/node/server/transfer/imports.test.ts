import { isInLibrary, setRating } from '@tracker/core/library';
import {
  listImportsRoute,
  reviewImportItemRoute,
  undoImportRoute,
  type ReviewDecision,
} from '@tracker/core/transfer';
import { addDays } from '@tracker/core/common';
import { MAX_VIEWINGS_PER_RECORD } from '@tracker/core/sync';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_KEYS } from '../../../../dev/sample-catalogue/index.ts';
import { createFriendship } from '../../../support/friends.ts';
import {
  fetchReport,
  fetchReviewQueue,
  NO_MEMBER_VALUES,
  runImport,
  startImport,
} from '../../../support/imports.ts';
import { editTitle, pullLibrary, pushPatches } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { LIST_IDS } from '../../../support/record-arbitraries.ts';
import { startTestServer } from '../../../support/test-server.ts';
import { AMBIGUOUS_DUNE, createFilmItem, DUNE, SERIES } from './items.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let member: TestMember;
beforeEach(async () => {
  member = await server.createMember();
});

async function pullRecord(titleKey: string) {
  return (await pullLibrary(member)).records.get(titleKey);
}

async function pullLibraryKeys() {
  const { records } = await pullLibrary(member);
  return [...records.values()].filter(isInLibrary).map((record) => record.title_key);
}

function undoImport(id: number) {
  return member.api.callRoute(undoImportRoute, { params: { id } });
}

describe('outcomes', () => {
  test('every row has exactly one', async () => {
    const report = await runImport(server, member, {
      items: [
        { ...DUNE, row_count: 4 },
        { ...DUNE, row_count: 3 },
        { ...AMBIGUOUS_DUNE, row_count: 2 },
      ],
      skipped_rows: [{ file: 'diary.csv', line: 7, reason: 'No title' }],
    });
    expect(report).toMatchObject({
      state: 'complete',
      row_counts: { imported: 4, already_there: 3, needs_review: 2, skipped: 1, pending: 0 },
      skip_groups: [{ reason: 'No title', row_count: 1, example: 'diary.csv, line 7' }],
    });
  });

  test('a second run changes nothing', async () => {
    await runImport(server, member, { items: [DUNE, SERIES] });
    const { cursor } = await pullLibrary(member);
    const report = await runImport(server, member, { items: [DUNE, SERIES] });
    expect(report.item_counts.already_there).toBe(2);
    expect((await pullLibrary(member)).cursor).toEqual(cursor);
  });

  test('a title that the library refuses is skipped with a reason', async () => {
    await runImport(server, member, { items: [DUNE] });
    const viewings = range(MAX_VIEWINGS_PER_RECORD).map((index) => ({
      viewed_on: addDays('2010-01-01', index),
      rating: null,
      note: null,
    }));
    expect(
      await runImport(server, member, { items: [{ ...DUNE, viewings }, SERIES] }),
    ).toMatchObject({
      item_counts: { imported: 1, skipped: 1 },
      skip_groups: [{ example: 'Dune' }],
    });
  });

  test('friends get no feed card and no notification', async () => {
    const friend = await server.createMember();
    await createFriendship(member, friend);
    await server.db.deleteFrom('notifications').execute();
    await runImport(server, member, { items: [DUNE, SERIES] });
    for (const table of ['activities', 'notifications'] as const) {
      const query = server.db.selectFrom(table).selectAll();
      expect(await query.where('user_id', 'in', [member.id, friend.id]).execute()).toEqual([]);
    }
  });
});

describe('review', () => {
  async function openReview() {
    const { id } = await runImport(server, member, { items: [AMBIGUOUS_DUNE] });
    const [item] = (await fetchReviewQueue(member, id)).items;
    async function sendDecision(body: ReviewDecision) {
      await member.api.callRoute(reviewImportItemRoute, { params: { id, item_id: item.id }, body });
      await server.runQueuedJobs();
      return fetchReport(member, id);
    }
    return { item, sendDecision };
  }

  test('an ambiguous row offers candidates and adds nothing', async () => {
    const { item } = await openReview();
    expect(item.candidates.slice(0, 2).map(({ id }) => id)).toEqual([
      SAMPLE_KEYS.duneFilm,
      SAMPLE_KEYS.duneFilm1984,
    ]);
    expect(await pullLibraryKeys()).toEqual([]);
  });

  test("the chosen title gets the row's values", async () => {
    const { sendDecision } = await openReview();
    await sendDecision({ action: 'match', title_key: SAMPLE_KEYS.duneFilm1984 });
    expect((await pullRecord(SAMPLE_KEYS.duneFilm1984))?.rating?.value).toBe(6);
  });

  test('a skipped row can be reopened', async () => {
    const { sendDecision } = await openReview();
    expect((await sendDecision({ action: 'skip' })).row_counts.skipped).toBe(1);
    expect((await sendDecision({ action: 'reopen' })).row_counts.needs_review).toBe(1);
  });

  test('a title that the catalogue lacks returns the row to review', async () => {
    const { sendDecision } = await openReview();
    const report = await sendDecision({ action: 'match', title_key: 'film:999999999' });
    expect(report.row_counts.needs_review).toBe(1);
  });

  test('a film cannot be matched to a book', async () => {
    const { sendDecision } = await openReview();
    await expect(
      sendDecision({ action: 'match', title_key: SAMPLE_KEYS.duneBook }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a row cannot be matched to a second title', async () => {
    const { sendDecision } = await openReview();
    await sendDecision({ action: 'match', title_key: SAMPLE_KEYS.duneFilm1984 });
    await expect(
      sendDecision({ action: 'match', title_key: SAMPLE_KEYS.duneFilm }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('undo', () => {
  test('removes the titles, the lists and the import', async () => {
    const [listId] = LIST_IDS;
    const { id } = await runImport(server, member, {
      items: [{ ...DUNE, lists: [{ list_id: listId, position: 1 }] }, SERIES],
      member_values: {
        ...NO_MEMBER_VALUES,
        lists: { [listId]: { name: 'Best', is_shared: false } },
      },
    });
    await undoImport(id);
    expect(await pullLibraryKeys()).toEqual([]);
    expect((await pullLibrary(member)).memberRecord).toEqual({});
    expect(await member.api.callRoute(listImportsRoute, {})).toEqual({ imports: [] });
  });

  test('keeps a later edit', async () => {
    const { id } = await runImport(server, member, { items: [DUNE, SERIES] });
    await editTitle(member, SAMPLE_KEYS.duneFilm, (context) => setRating(context, 3));
    await undoImport(id);
    expect(await pullLibraryKeys()).toEqual([SAMPLE_KEYS.duneFilm]);
    expect((await pullRecord(SAMPLE_KEYS.duneFilm))?.rating?.value).toBe(3);
  });

  test('keeps what another import also brought', async () => {
    const { id } = await runImport(server, member, { items: [DUNE] });
    await runImport(server, member, { items: [createFilmItem('Dune', 2021, { rating: 5 })] });
    await undoImport(id);
    expect((await pullRecord(SAMPLE_KEYS.duneFilm))?.rating?.value).toBe(5);
  });

  test('removes more titles than one batch holds', async () => {
    const { id } = await runImport(server, member, { items: [DUNE] });
    const cell = { value: 7, stamp: 1, source: id };
    await pushPatches(
      member,
      range(1, 301).map((filmId) => ({ title: { title_key: `film:${filmId}`, rating: cell } })),
    );
    await undoImport(id);
    const { records } = await pullLibrary(member);
    expect([...records.values()].filter((record) => record.rating)).toEqual([]);
  });

  test('holds when a device sends its older records again', async () => {
    const { id } = await runImport(server, member, { items: [DUNE, SERIES] });
    const { records } = await pullLibrary(member);
    await undoImport(id);
    await pushPatches(
      member,
      [...records.values()].map((title) => ({ title })),
    );
    expect(await pullLibraryKeys()).toEqual([]);
  });

  test('leaves the file importable', async () => {
    await undoImport((await runImport(server, member, { items: [DUNE] })).id);
    await runImport(server, member, { items: [DUNE] });
    expect(await pullLibraryKeys()).toEqual([SAMPLE_KEYS.duneFilm]);
  });

  test('stops a batch that is waiting for the catalogue', async () => {
    const id = await startImport(member, { items: [createFilmItem('1917', 2019)] });
    server.tmdb.reset();
    const releaseRequests = server.tmdb.holdRequests();
    const jobs = server.runQueuedJobs();
    await expect.poll(() => server.tmdb.requests, { timeout: 30_000 }).not.toEqual([]);
    await undoImport(id);
    releaseRequests();
    await jobs;
    expect(await pullLibraryKeys()).toEqual([]);
  });
});

import type { Schedule } from '@tracker/core/catalogue';
import { DAY_MS } from '@tracker/core/common';
import {
  addToLibrary,
  markEpisode,
  markEpisodesUpTo,
  markSeason,
  removeEntry,
  setComment,
  setPrivacy,
  setRating,
  unmarkEpisode,
} from '@tracker/core/library';
import { restampPatch, syncRoute, unpackSyncReply } from '@tracker/core/sync';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createTitleRow,
  titleChangedJob,
} from '../../../../apps/server/src/features/catalogue/index.ts';
import { createDataSetTitle, createSeason } from '../../../../dev/sample-catalogue/index.ts';
import { editTitle, pullLibrary, pushPatches } from '../../../support/library.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const FILM_KEY = 'film:1';
const SERIES_KEY = 'series:1';
const FIRST_EPISODE = { season: 1, episode: 1 };

let member: TestMember;

async function cacheSeries(schedule: Schedule) {
  const title = createDataSetTitle({ id: SERIES_KEY, title: 'A series', schedule });
  await server.db.deleteFrom('titles').execute();
  await server.db.insertInto('titles').values(createTitleRow(title, 0)).execute();
}

beforeEach(async () => {
  // Three episodes have aired, and the fourth airs on 22 January.
  server.setNow(Date.UTC(2024, 0, 20, 10));
  await cacheSeries([createSeason(1, '2024-01-01', 4)]);
  member = await server.createMember({ time_zone: 'Asia/Tokyo' });
});

describe('the status column', () => {
  async function readStatus() {
    const query = server.db.selectFrom('entries').select('status').where('user_id', '=', member.id);
    return (await query.executeTakeFirstOrThrow()).status;
  }

  beforeEach(() => editTitle(member, SERIES_KEY, addToLibrary));
  beforeEach(() => editTitle(member, SERIES_KEY, (context) => markSeason(context, 1)));

  test.each([
    ['2024-01-21T14:45Z', 'done'],
    ['2024-01-21T15:00Z', 'in_progress'],
  ])("follows the member's local date: at %s it is %s", async (time, expectedStatus) => {
    server.setNow(Date.parse(time));
    await server.runJob('refresh_expired_statuses');
    expect(await readStatus()).toBe(expectedStatus);
  });

  test('follows a changed schedule, which devices then pull', async () => {
    const { cursor } = await pullLibrary(member);
    const schedule = [createSeason(1, '2023-01-01', 5)];
    await cacheSeries(schedule);
    await server.runJob(titleChangedJob.name, { title_key: SERIES_KEY });
    expect(await readStatus()).toBe('in_progress');
    const reply = await member.api.callRoute(syncRoute, { body: { cursor, patches: [] } });
    expect(unpackSyncReply(reply).titles).toMatchObject([{ schedule }]);
  });

  test('is null after a removal', async () => {
    await editTitle(member, SERIES_KEY, removeEntry);
    expect(await readStatus()).toBeNull();
  });
});

describe('activities', () => {
  function readActivities() {
    return server.db
      .selectFrom('activities')
      .selectAll()
      .where('user_id', '=', member.id)
      .orderBy('local_date')
      .execute();
  }

  test("one day's edits make one card", async () => {
    await editTitle(member, FILM_KEY, addToLibrary);
    await editTitle(member, FILM_KEY, (context) => setRating(context, 8));
    expect(await readActivities()).toMatchObject([{ kind: 'finished', rating: 8 }]);
  });

  test("a later day makes another card, by the member's local date", async () => {
    await editTitle(member, FILM_KEY, addToLibrary);
    server.setNow(Date.UTC(2024, 0, 20, 16));
    await editTitle(member, FILM_KEY, (context) =>
      setComment(context, { text: 'Soon', is_spoiler: false }),
    );
    expect(await readActivities()).toMatchObject([
      { kind: 'watchlisted', local_date: '2024-01-20' },
      { kind: 'reviewed', local_date: '2024-01-21', has_comment: true },
    ]);
  });

  test.each([
    [2, 'watched_episodes'],
    [3, 'finished'],
  ])('marking %i of three aired episodes makes a card of kind %s', async (episode, kind) => {
    await editTitle(member, SERIES_KEY, addToLibrary);
    await editTitle(member, SERIES_KEY, (context) =>
      markEpisodesUpTo(context, { season: 1, episode }),
    );
    expect(await readActivities()).toMatchObject([
      { kind, episode_count: episode, last_season: 1, last_episode: episode },
    ]);
  });

  test('unmarking takes back the card of the mark', async () => {
    await editTitle(member, SERIES_KEY, addToLibrary);
    server.advanceClock(DAY_MS);
    await editTitle(member, SERIES_KEY, (context) => markEpisode(context, FIRST_EPISODE));
    await editTitle(member, SERIES_KEY, (context) => unmarkEpisode(context, FIRST_EPISODE));
    expect(await readActivities()).toMatchObject([{ local_date: '2024-01-20' }]);
  });

  test('a privacy change makes no card', async () => {
    await editTitle(member, FILM_KEY, addToLibrary);
    server.advanceClock(DAY_MS);
    await editTitle(member, FILM_KEY, (context) => setPrivacy(context, false));
    expect(await readActivities()).toMatchObject([{ local_date: '2024-01-20' }]);
  });

  test('an import makes no card', async () => {
    const added_at = { value: server.platform.getNow(), stamp: 1, source: 1 };
    const marks = { '1:1': { value: '2024-01-20', stamp: 1, source: 1 } };
    await pushPatches(member, [{ title: { title_key: SERIES_KEY, added_at, marks } }]);
    expect(await readActivities()).toEqual([]);
  });

  test('an edit that arrives late keeps its own time', async () => {
    const stamp = Date.UTC(2023, 5, 1, 10);
    await pushPatches(member, [
      { title: { title_key: FILM_KEY, added_at: { value: stamp, stamp } } },
    ]);
    expect(await readActivities()).toMatchObject([
      { local_date: '2023-06-01', occurred_at: new Date(stamp) },
    ]);
  });

  test('cards go with their entry', async () => {
    await editTitle(member, FILM_KEY, addToLibrary);
    server.advanceClock(DAY_MS);
    await editTitle(member, FILM_KEY, removeEntry);
    expect(await readActivities()).toEqual([]);
  });

  test('undoing a removal does not make an old rating look new', async () => {
    await editTitle(member, FILM_KEY, (context) => setRating(context, 8));
    const record = (await pullLibrary(member)).records.get(FILM_KEY);
    server.advanceClock(5 * DAY_MS);
    await editTitle(member, FILM_KEY, removeEntry);
    await editTitle(member, FILM_KEY, ({ stamp }) => ({
      title: restampPatch({ title: record }, stamp).title,
    }));
    expect(await readActivities()).toMatchObject([{ kind: 'finished', local_date: '2024-01-20' }]);
  });
});

import type { TitleKey } from '@tracker/core/catalogue';
import { addDays, DAY_MS, getLocalDate } from '@tracker/core/common';
import { addToLibrary, markEpisode, setStatus, type TitleAction } from '@tracker/core/library';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { applyPatches } from '../../../../apps/server/src/features/library/index.ts';
import {
  createSeason,
  SAMPLE_KEYS,
  type DataSetTitle,
} from '../../../../dev/sample-catalogue/index.ts';
import { cacheTitles, readInboxVersion } from '../../../support/friends.ts';
import { editTitle } from '../../../support/library.ts';
import { listNotifications, registerDevice } from '../../../support/notifications.ts';
import { startTestServer } from '../../../support/test-server.ts';

const AIR_DATE = '2020-06-15';
const FIRST_SEASON = createSeason(1, '2019-01-01', 2);
const server = await startTestServer();
const { tmdb, expoPush } = server;
let titleCount = 0;

function setTime(date: string, time = '12:00') {
  server.setNow(Date.parse(`${date}T${time}Z`));
}

afterAll(() => server.stop());
beforeEach(async () => {
  tmdb.reset();
  await server.db.deleteFrom('accounts').execute();
  setTime(addDays(AIR_DATE, -10));
});

const markFirstEpisode: TitleAction = (context) => markEpisode(context, { season: 1, episode: 1 });
const markNewEpisode: TitleAction = (context) => markEpisode(context, { season: 2, episode: 1 });

/** Season 2 is released at once on `airDate`. */
function createSchedule(airDate: string, episodeCount = 1) {
  return [FIRST_SEASON, createSeason(2, airDate, episodeCount, { intervalDays: 0 })];
}

function addTitle(type: 'film' | 'series', fields: Partial<DataSetTitle>) {
  titleCount += 1;
  return tmdb.addTitle({ id: `${type}:${7_000_000 + titleCount}`, title: 'Title', ...fields }).id;
}

function addSeries(schedule = createSchedule(AIR_DATE)) {
  return addTitle('series', { schedule });
}

async function createFollower(titleKey: TitleKey, action = markFirstEpisode, profile = {}) {
  const member = await server.createMember(profile);
  await cacheTitles(member, [titleKey]);
  await editTitle(member, titleKey, action);
  return { ...member, deviceToken: await registerDevice(member) };
}

async function runScheduledJob(name: 'announce_titles' | 'refresh_followed_titles') {
  await server.runJob(name);
  await server.runQueuedJobs();
}

function announceAt(date: string, time?: string) {
  setTime(date, time);
  return runScheduledJob('announce_titles');
}

function sendPushesAt(time: string) {
  setTime(AIR_DATE, time);
  return server.runJob('send_pushes');
}

describe('new episodes', () => {
  test('a season released at once is one push', async () => {
    const { deviceToken } = await createFollower(addSeries(createSchedule(AIR_DATE, 8)));
    await announceAt(AIR_DATE);
    expect(expoPush.listMessages(deviceToken)).toMatchObject([
      { title: 'Title', body: '8 new episodes in season 2' },
    ]);
  });

  test('an announcement raises the inbox version', async () => {
    const member = await createFollower(addSeries());
    const previousVersion = await readInboxVersion(member);
    await announceAt(AIR_DATE);
    expect(await readInboxVersion(member)).toBeGreaterThan(previousVersion);
  });

  test("the date is the member's local one", async () => {
    const key = addSeries();
    const eastMember = await createFollower(key, markFirstEpisode, { time_zone: 'Asia/Tokyo' });
    const westMember = await createFollower(key, markFirstEpisode, { time_zone: 'America/Lima' });
    await announceAt(addDays(AIR_DATE, -1), '16:00');
    expect(await listNotifications(eastMember)).toHaveLength(1);
    expect(await listNotifications(westMember)).toHaveLength(0);
  });

  test('concurrent and repeated runs create one notification and one push', async () => {
    const key = addSeries();
    const member = await createFollower(key);
    setTime(AIR_DATE);
    await Promise.all(range(4).map(() => server.runJob('announce_title', { title_key: key })));
    await announceAt(AIR_DATE, '13:00');
    await announceAt(addDays(AIR_DATE, 1));
    expect(await listNotifications(member)).toHaveLength(1);
    expect(expoPush.listMessages(member.deviceToken)).toHaveLength(1);
  });

  test('an episode whose date is corrected is not announced again', async () => {
    const key = addSeries();
    const member = await createFollower(key);
    await announceAt(AIR_DATE);
    tmdb.updateTitle(key, { schedule: createSchedule(addDays(AIR_DATE, 1)) });
    await runScheduledJob('refresh_followed_titles');
    await announceAt(addDays(AIR_DATE, 1));
    expect(await listNotifications(member)).toHaveLength(1);
  });

  test('a marked episode is not announced', async () => {
    const key = addSeries();
    const member = await createFollower(key);
    setTime(AIR_DATE, '00:00');
    await editTitle(member, key, markNewEpisode);
    await announceAt(AIR_DATE, '00:01');
    expect(await listNotifications(member)).toEqual([]);
  });

  test('an import announces only the episodes that air after it', async () => {
    // The time of an import is taken from the database's clock.
    server.setNow(Date.now());
    const today = getLocalDate(Date.now(), 'UTC');
    const key = addSeries([FIRST_SEASON, createSeason(2, today, 2, { intervalDays: 2 })]);
    const member = await server.createMember();
    await cacheTitles(member, [key]);
    const origin = { stamp: 1, source: 1 };
    const status = { value: { choice: 'in_progress' as const, finished_at: null }, ...origin };
    await applyPatches(server.platform, member.id, [
      { title: { title_key: key, added_at: { value: DAY_MS, ...origin }, status } },
    ]);
    await announceAt(addDays(today, 2));
    expect(await listNotifications(member)).toMatchObject([{ episodes: [2] }]);
  });
});

describe('a push postponed by quiet hours', () => {
  test('is sent at 09:00 and not before', async () => {
    const { deviceToken } = await createFollower(addSeries());
    await announceAt(AIR_DATE, '00:01');
    await sendPushesAt('08:58');
    expect(expoPush.listMessages(deviceToken)).toEqual([]);
    await sendPushesAt('09:00');
    expect(expoPush.listMessages(deviceToken)).toMatchObject([{ body: 'New episode: S2E1' }]);
  });

  test('is sent when it was announced on the last night of the grace period', async () => {
    const { deviceToken } = await createFollower(addSeries());
    await announceAt(addDays(AIR_DATE, 2), '23:01');
    setTime(addDays(AIR_DATE, 3), '09:00');
    await server.runJob('send_pushes');
    expect(expoPush.listMessages(deviceToken)).toMatchObject([{ body: 'New episode: S2E1' }]);
  });

  test("follows each member's own marks within one batch", async () => {
    const key = addSeries(createSchedule(AIR_DATE, 2));
    const members = [await createFollower(key), await createFollower(key)];
    await announceAt(AIR_DATE, '00:01');
    await editTitle(members[0], key, markNewEpisode);
    await sendPushesAt('09:00');
    expect(members.map(({ deviceToken }) => expoPush.listMessages(deviceToken))).toMatchObject([
      [{ body: 'New episode: S2E2' }],
      [{ body: '2 new episodes in season 2' }],
    ]);
  });

  test.each<[string, TitleAction]>([
    ['the episode is marked', markNewEpisode],
    ['the series is dropped', (context) => setStatus(context, 'dropped')],
  ])('is not sent once %s', async (_name, action) => {
    const key = addSeries();
    const member = await createFollower(key);
    await announceAt(AIR_DATE, '00:01');
    await editTitle(member, key, action);
    await sendPushesAt('09:00');
    expect(expoPush.listMessages(member.deviceToken)).toEqual([]);
  });

  test('leaves out the episodes marked during the night', async () => {
    const key = addSeries(createSchedule(AIR_DATE, 2));
    const member = await createFollower(key);
    await announceAt(AIR_DATE, '00:01');
    await editTitle(member, key, markNewEpisode);
    await sendPushesAt('09:00');
    expect(expoPush.listMessages(member.deviceToken)[0]?.body).toBe('New episode: S2E2');
  });

  test('moves to the new date when the episode is postponed', async () => {
    const key = addSeries();
    const { deviceToken } = await createFollower(key);
    await announceAt(AIR_DATE, '00:01');
    tmdb.updateTitle(key, { schedule: createSchedule(addDays(AIR_DATE, 7)) });
    await runScheduledJob('refresh_followed_titles');
    await sendPushesAt('09:00');
    expect(expoPush.listMessages(deviceToken)).toHaveLength(0);
    await announceAt(addDays(AIR_DATE, 7));
    expect(expoPush.listMessages(deviceToken)).toHaveLength(1);
  });
});

describe('releases', () => {
  const frenchDate = addDays(AIR_DATE, 30);
  const fields = {
    release_date: AIR_DATE,
    regional_releases: [{ region: 'FR', release_date: frenchDate }],
  };

  test("a film is announced on its date in the member's region", async () => {
    const member = await createFollower(addTitle('film', fields), addToLibrary, { region: 'FR' });
    await announceAt(AIR_DATE);
    expect(await listNotifications(member)).toEqual([]);
    await announceAt(frenchDate);
    expect(await listNotifications(member)).toMatchObject([{ kind: 'release' }]);
  });

  test('a region with no date of its own gets the first release date', async () => {
    const member = await createFollower(addTitle('film', fields), addToLibrary, { region: 'DE' });
    await announceAt(AIR_DATE);
    expect(await listNotifications(member)).toMatchObject([{ kind: 'release' }]);
  });

  test('the refresh finds the regional date of a film already released elsewhere', async () => {
    setTime(addDays(AIR_DATE, 20));
    const member = await createFollower(addTitle('film', fields), addToLibrary, { region: 'FR' });
    await runScheduledJob('refresh_followed_titles');
    await announceAt(frenchDate);
    expect(await listNotifications(member)).toMatchObject([{ kind: 'release' }]);
  });

  test('concurrent runs create one notification', async () => {
    const key = addTitle('film', fields);
    const member = await createFollower(key, addToLibrary, { region: 'FR' });
    setTime(frenchDate);
    await Promise.all(range(4).map(() => server.runJob('announce_title', { title_key: key })));
    expect(await listNotifications(member)).toHaveLength(1);
  });
});

describe('starting a series after its release was announced', () => {
  async function startReleasedSeries(intervalDays: number) {
    const schedule = [createSeason(1, AIR_DATE, 8, { intervalDays })];
    const key = addTitle('series', { release_date: AIR_DATE, schedule });
    const member = await createFollower(key, addToLibrary);
    await announceAt(AIR_DATE);
    await editTitle(member, key, markFirstEpisode);
    return member;
  }

  test('does not announce the same season again', async () => {
    const member = await startReleasedSeries(0);
    await announceAt(AIR_DATE, '13:00');
    expect(await listNotifications(member)).toMatchObject([{ kind: 'release' }]);
  });

  test('still announces a later episode', async () => {
    const member = await startReleasedSeries(1);
    await announceAt(addDays(AIR_DATE, 1));
    expect(await listNotifications(member)).toMatchObject([{ episodes: [2] }, { kind: 'release' }]);
  });
});

describe('the daily refresh', () => {
  async function countRefreshRequests() {
    server.advanceClock(DAY_MS);
    tmdb.reset();
    await runScheduledJob('refresh_followed_titles');
    return tmdb.requests.length;
  }

  test('finds a season announced after the series was last opened', async () => {
    const key = addSeries([FIRST_SEASON]);
    const member = await createFollower(key);
    tmdb.updateTitle(key, { schedule: createSchedule(AIR_DATE) });
    setTime(addDays(AIR_DATE, -1));
    await runScheduledJob('refresh_followed_titles');
    await announceAt(AIR_DATE);
    expect(await listNotifications(member)).toMatchObject([{ season: 2 }]);
  });

  test('makes one request for a series with three followers', async () => {
    const key = addSeries();
    await Promise.all(range(3).map(() => createFollower(key)));
    expect(await countRefreshRequests()).toBe(1);
  });

  test('makes no request for a dropped series, an ended series or an old film', async () => {
    await createFollower(addSeries(), (context) => setStatus(context, 'dropped'));
    await createFollower(SAMPLE_KEYS.breakingBad);
    await createFollower(SAMPLE_KEYS.duneFilm1984, addToLibrary);
    expect(await countRefreshRequests()).toBe(0);
  });
});

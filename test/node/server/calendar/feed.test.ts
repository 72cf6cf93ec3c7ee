import { basename } from 'node:path';
import { createCalendarFeedRoute, revokeCalendarFeedRoute } from '@tracker/core/calendar';
import { setSpoilersHidden, setStatus } from '@tracker/core/library';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { computeSha256 } from '../../../../apps/server/src/platform/hash.ts';
import { createSeason, type DataSetTitle } from '../../../../dev/sample-catalogue/index.ts';
import { cacheTitles } from '../../../support/friends.ts';
import { parseICalendarEvents } from '../../../support/icalendar.ts';
import { editMember, editTitle } from '../../../support/library.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setNow(Date.parse('2026-03-10T23:30:00Z')));

let nextSourceId = 8_100_000;

function addFilm(title: string, releaseDate = '2026-03-31') {
  return server.tmdb.addTitle({ id: `film:${nextSourceId++}`, title, release_date: releaseDate });
}

function addSeries() {
  return server.tmdb.addTitle({
    id: `series:${nextSourceId++}`,
    title: 'Harbour',
    schedule: [createSeason(1, '2020-01-01', 1), createSeason(2, '2026-03-12', 1)],
    episode_names: { '2:1': 'The Keeper Confesses' },
  });
}

async function createSubscriber(title?: DataSetTitle, timeZone = 'UTC') {
  const member = await server.createMember({ time_zone: timeZone });
  if (title) {
    const status = title.type === 'series' ? 'in_progress' : 'watchlist';
    await cacheTitles(member, [title.id]);
    await editTitle(member, title, (context) => setStatus(context, status));
  }
  const { url } = await member.api.callRoute(createCalendarFeedRoute, {});
  return { member, url };
}

const requestFeed = (url: string) => server.app.inject(new URL(url).pathname);
const readEvents = async (url: string) => parseICalendarEvents((await requestFeed(url)).body);

describe('the content', () => {
  test('has the iCalendar media type', async () => {
    const { url } = await createSubscriber();
    expect((await requestFeed(url)).headers['content-type']).toBe('text/calendar; charset=utf-8');
  });

  test('holds a release as an all-day event', async () => {
    const { url } = await createSubscriber(addFilm('Tide'));
    expect(await readEvents(url)).toMatchObject([
      { summary: 'Tide · Release', start: '2026-03-31', end: '2026-04-01' },
    ]);
  });

  test.each([
    ['commas and semicolons', 'Lock, Stock; Barrel: "Two" \\ More'],
    ['line breaks', 'First line\nEND:VEVENT\nThird line'],
    ['emoji across folded lines', `Night ${'🎬👩‍🚀'.repeat(20)} 日本語`],
  ])('keeps %s in a title intact', async (_name, title) => {
    const { url } = await createSubscriber(addFilm(title));
    expect(await readEvents(url)).toMatchObject([{ summary: `${title} · Release` }]);
  });

  // The server writes with the library that parseICalendarEvents reads with, so these check the text.
  test('escapes text as RFC 5545 specifies', async () => {
    const { url } = await createSubscriber(addFilm('A,B;C\\D\nE\rF\r\nG'));
    expect((await requestFeed(url)).body.split('\r\n')).toContain(
      String.raw`SUMMARY:A\,B\;C\\D\nE\nF\nG · Release`,
    );
  });

  test('gives the start of an event as a date without a time', async () => {
    const { url } = await createSubscriber(addFilm('Tide'));
    expect((await requestFeed(url)).body.split('\r\n')).toContain('DTSTART;VALUE=DATE:20260331');
  });

  test('has no line over 75 bytes', async () => {
    const { url } = await createSubscriber(addFilm('Night '.repeat(30) + '🎬'.repeat(20)));
    const lines = (await requestFeed(url)).body.split('\r\n');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  test.each([
    ['America/Los_Angeles', 1],
    ['Asia/Tokyo', 0],
  ])('reaches back two weeks from the date in %s', async (timeZone, expectedCount) => {
    const { url } = await createSubscriber(addFilm('Tide', '2026-02-24'), timeZone);
    expect(await readEvents(url)).toHaveLength(expectedCount);
  });

  test.each(['2026-03-31', '2025-12-01'])(
    "has the region's date for a film first released on %s",
    async (firstReleaseDate) => {
      const film = server.tmdb.addTitle({
        id: `film:${nextSourceId++}`,
        title: 'Tide',
        release_date: firstReleaseDate,
        regional_releases: [{ region: 'FR', release_date: '2026-04-15' }],
      });
      const { url } = await createSubscriber(film);
      await server.runJob('refresh_title', { title_key: film.id });
      expect(await readEvents(url)).toMatchObject([{ start: '2026-04-15' }]);
    },
  );

  test.each(['2025-12-25', '2026-06-01', '2027-01-02'])(
    'on 2026-01-05 holds an old series that returns on %s',
    async (airDate) => {
      server.setNow(Date.parse('2026-01-05T12:00:00Z'));
      const series = server.tmdb.addTitle({
        id: `series:${nextSourceId++}`,
        title: 'Harbour',
        schedule: [createSeason(1, '2020-01-01', 1), createSeason(2, airDate, 1)],
      });
      const { url } = await createSubscriber(series);
      expect(await readEvents(url)).toMatchObject([{ start: airDate }]);
    },
  );

  test('names a coming episode', async () => {
    const { url } = await createSubscriber(addSeries());
    expect(await readEvents(url)).toMatchObject([
      { summary: 'Harbour · S2E1 · The Keeper Confesses' },
    ]);
  });

  test('omits the name with No spoilers', async () => {
    const { member, url } = await createSubscriber(addSeries());
    await editMember(member, (context) => setSpoilersHidden(context, true));
    expect(await readEvents(url)).toMatchObject([{ summary: 'Harbour · S2E1' }]);
  });

  test('omits only the name while the catalogue fails', async () => {
    const { url } = await createSubscriber(addSeries());
    onTestFinished(server.tmdb.failRequests(401));
    expect(await readEvents(url)).toMatchObject([{ summary: 'Harbour · S2E1' }]);
  });

  test('leaves out a dropped series', async () => {
    const series = addSeries();
    const { member, url } = await createSubscriber(series);
    await editTitle(member, series, (context) => setStatus(context, 'dropped'));
    expect(await readEvents(url)).toEqual([]);
  });
});

describe('the address', () => {
  test('is under PUBLIC_URL and ends in .ics', async () => {
    const { url } = await createSubscriber();
    expect(url).toMatch(/^https:\/\/tracker\.example\/calendar-feeds\/[0-9a-f]{48}\.ics$/);
  });

  test('is stored only as a hash', async () => {
    const { member, url } = await createSubscriber();
    const rows = await server.db
      .selectFrom('calendar_feeds')
      .selectAll()
      .where('user_id', '=', member.id)
      .execute();
    expect(rows).toEqual([
      {
        user_id: member.id,
        token_hash: computeSha256(basename(url, '.ics')),
        created_at: expect.any(Date),
      },
    ]);
  });

  test('stops working when it is revoked', async () => {
    const { member, url } = await createSubscriber();
    await member.api.callRoute(revokeCalendarFeedRoute, {});
    expect((await requestFeed(url)).statusCode).toBe(404);
  });

  test('is replaced by a new one', async () => {
    const { member, url } = await createSubscriber();
    const replacement = await member.api.callRoute(createCalendarFeedRoute, {});
    expect((await requestFeed(url)).statusCode).toBe(404);
    expect((await requestFeed(replacement.url)).statusCode).toBe(200);
  });

  test('stops working while the account is suspended', async () => {
    const { member, url } = await createSubscriber();
    await server.db
      .updateTable('accounts')
      .set({ suspended_at: new Date() })
      .where('id', '=', member.id)
      .execute();
    expect((await requestFeed(url)).statusCode).toBe(404);
  });

  test('answers 120 requests an hour', async () => {
    const { url } = await createSubscriber();
    const replies = await Promise.all(range(121).map(() => requestFeed(url)));
    expect(replies.map(({ statusCode }) => statusCode).filter((status) => status !== 200)).toEqual([
      429,
    ]);
  });
});

import { listRegionalDatesRoute } from '@tracker/core/calendar';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { addToWatchlist } from '../../../support/discover.ts';
import type { TestMember } from '../../../support/members.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
server.setNow(Date.parse('2026-03-10T12:00:00Z'));

let nextSourceId = 8_200_000;

async function createFollower(region: string) {
  const { id: titleKey } = server.tmdb.addTitle({
    id: `film:${nextSourceId++}`,
    title: 'Tide',
    release_date: '2026-03-31',
    regional_releases: [{ region: 'FR', release_date: '2026-04-15' }],
  });
  const member = await server.createMember({ region });
  await addToWatchlist(member, [titleKey]);
  return { member, titleKey };
}

async function listRegionalDates({ api }: TestMember) {
  return (await api.callRoute(listRegionalDatesRoute, {})).regional_dates;
}

test('a newly watchlisted film has its regional date before the daily refresh', async () => {
  const { member, titleKey } = await createFollower('FR');
  expect(await listRegionalDates(member)).toEqual({ [titleKey]: '2026-04-15' });
});

test("another region's date is left out", async () => {
  const { member } = await createFollower('DE');
  expect(await listRegionalDates(member)).toEqual({});
});

test("another member's watchlist is left out", async () => {
  await listRegionalDates((await createFollower('FR')).member);
  expect(await listRegionalDates(await server.createMember({ region: 'FR' }))).toEqual({});
});

test('a catalogue failure leaves the date unknown', async () => {
  const { member } = await createFollower('FR');
  onTestFinished(server.tmdb.failRequests(401));
  expect(await listRegionalDates(member)).toEqual({});
});

import { DAY_MS } from '@tracker/core/common';
import { buildItemUrl, isRefreshDue, type ServerLink } from '@tracker/core/media-servers';
import { expect, test } from 'vitest';

const NOW = Date.UTC(2026, 5, 15);
const LINK: ServerLink = {
  id: 'link',
  kind: 'plex',
  name: 'Plex',
  base_url: 'http://nas/media',
  server_id: 'abc',
  status: 'ok',
  last_sync: NOW - DAY_MS - 1,
  film_count: 1,
  series_count: 0,
};

test.each<[string, Partial<ServerLink>, boolean]>([
  ['over a day old', {}, true],
  ['exactly a day old', { last_sync: NOW - DAY_MS }, false],
  ['never synced', { last_sync: null }, true],
  ['syncing on another device', { status: 'syncing' }, false],
  ['Xtream over http', { kind: 'xtream', server_id: null }, false],
  ['Xtream over https', { kind: 'xtream', server_id: null, base_url: 'https://tv.example' }, true],
])('isRefreshDue for a link that is %s', (_description, fields, expected) => {
  expect(isRefreshDue({ ...LINK, ...fields }, NOW)).toBe(expected);
});

test.each([
  ['plex', 'http://nas/media/web/index.html#!/server/abc/details?key=%2Flibrary%2Fmetadata%2F42'],
  ['jellyfin', 'http://nas/media/web/index.html#/details?id=42&serverId=abc'],
  ['xtream', null],
] as const)('the page of a %s item is %s', (kind, expectedUrl) => {
  expect(buildItemUrl({ ...LINK, kind }, '42')).toBe(expectedUrl);
});

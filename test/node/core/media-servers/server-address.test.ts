import { isBaseUrl, parseServerAddress, SERVER_KINDS } from '@tracker/core/media-servers';
import fc from 'fast-check';
import { expect, test } from 'vitest';

// These tests only parse text. Nothing connects to any address in them.

test.each([
  ['plex', '192.168.1.5', 'http://192.168.1.5:32400'],
  ['jellyfin', 'nas/', 'http://nas:8096'],
  ['xtream', 'nas', 'http://nas'],
  ['jellyfin', 'http://nas', 'http://nas'],
  ['jellyfin', 'nas:443', 'https://nas:443'],
  ['jellyfin', 'nas/jellyfin', 'http://nas/jellyfin'],
  ['jellyfin', 'media.example.com', 'https://media.example.com'],
  ['jellyfin', '  192.168.1.5 : 8096 \n', 'http://192.168.1.5:8096'],
  ['jellyfin', 'HTTPS://Media.Example.com/Jellyfin//', 'https://media.example.com/Jellyfin'],
  [
    'jellyfin',
    'https://example.com/jellyfin/web/index.html#/home.html',
    'https://example.com/jellyfin',
  ],
  ['jellyfin', 'http://nas.local.:8096/web/#/details?id=1', 'http://nas.local:8096'],
  ['jellyfin', 'https://example.com/webmedia', 'https://example.com/webmedia'],
  ['plex', 'http://10.0.0.2:32400/web/index.html#!/media/a?source=1', 'http://10.0.0.2:32400'],
  ['plex', '[fd00::1]', 'http://[fd00::1]:32400'],
] as const)('the %s address %j becomes %s', (kind, input, baseUrl) => {
  expect(parseServerAddress(kind, input)).toMatchObject({ problem: null, baseUrl });
});

test.each([
  'https://tv.example.com:8443/get.php?username=ann&password=p%40ss&type=m3u_plus',
  'https://tv.example.com:8443/player_api.php?password=p@ss&username=ann',
  'https://tv.example.com:8443/playlist/ann/p%40ss/m3u_plus',
  'https://tv.example.com:8443/movie/ann/p%40ss/1234.mkv',
  'https://tv.example.com:8443/ann/p%40ss/1234',
])('the credential in %s is separated from the address', (input) => {
  expect(parseServerAddress('xtream', input)).toEqual({
    problem: null,
    baseUrl: 'https://tv.example.com:8443',
    embeddedCredential: { username: 'ann', password: 'p@ss' },
  });
});

test('a password with a literal percent sign is kept as pasted', () => {
  expect(parseServerAddress('xtream', 'nas/get.php?username=a&password=100%')).toMatchObject({
    embeddedCredential: { password: '100%' },
  });
});

test("the token in Plex's View XML link is separated from the address", () => {
  expect(
    parseServerAddress('plex', 'http://nas:32400/library/metadata/5?a=1&X-Plex-Token=abc'),
  ).toEqual({ problem: null, baseUrl: 'http://nas:32400', embeddedCredential: { token: 'abc' } });
});

test.each([
  'localhost',
  '127.0.0.1',
  '10.255.0.1',
  '172.16.0.1',
  '172.31.255.255',
  '192.168.1.5',
  '169.254.10.20',
  '100.64.0.1',
  '100.127.255.255',
  '[::1]',
  '[fd12:3456::1]',
  '[fe80::1]',
  'nas',
  'nas.local',
  'nas.lan',
  'nas.home.arpa',
])('plain http is allowed for %s', (host) => {
  expect(parseServerAddress('plex', `http://${host}`).problem).toBeNull();
});

test.each([
  'example.com',
  '203.0.113.7',
  '172.15.0.1',
  '172.32.0.1',
  '100.63.0.1',
  '100.128.0.1',
  '[2001:db8::1]',
  '[::ffff:203.0.113.7]',
  '192.168.1.5.example.com',
  '10.0.0.1@example.com',
  'example.com/@10.0.0.1',
  'example.com#@10.0.0.1',
  'nas.local.example.com',
  'example.milan',
])('plain http is refused for %s', (host) => {
  expect(parseServerAddress('plex', `http://${host}`).problem).toBe('public_http');
});

test.each([
  '',
  'http://',
  'ftp://nas',
  'javascript:alert(1)',
  'nas:0',
  'nas:65536',
  'nas:port',
  '192.168.1',
  '192.168.1.256',
  'http://3405803783',
  'http://0xcb007107',
  'http://010.0.0.1',
  'http://example。com',
  'http://example%2ecom',
  'http://example.com\\@10.0.0.1',
  'https://ann:secret@example.com',
  'https://example.com/a/../b',
  `https://example.com/${'a'.repeat(300)}`,
])('%j is invalid', (input) => {
  expect(parseServerAddress('jellyfin', input).problem).toBe('invalid_address');
});

const addressArbitrary = fc
  .array(
    fc.constantFrom(
      'http://',
      'https://',
      'nas',
      '10.0.0.1',
      'example.com',
      '[fd00::1]',
      '.lan',
      '/web',
      '/get.php',
      ':8096',
      '0x1',
      ...'./@:?#\\% 1',
    ),
    { maxLength: 7 },
  )
  .map((parts) => parts.join(''));

test('a standard URL parser reads the same host from every accepted address', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SERVER_KINDS), addressArbitrary, (kind, input) => {
      const address = parseServerAddress(kind, input);
      fc.pre(address.problem === null);
      const host = /^https?:\/\/(\[.*\]|[^:/]+)/.exec(address.baseUrl)?.[1];
      expect(new URL(address.baseUrl).hostname).toBe(host);
    }),
    { numRuns: 200 },
  );
});

test('the backend accepts every base URL that the app derives', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SERVER_KINDS), addressArbitrary, (kind, input) => {
      const address = parseServerAddress(kind, input);
      fc.pre(address.problem === null);
      expect(isBaseUrl(kind, address.baseUrl)).toBe(true);
    }),
    { numRuns: 200 },
  );
});

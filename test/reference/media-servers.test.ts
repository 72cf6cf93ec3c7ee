import { createServerItem } from '@tracker/core/media-servers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createJellyfinClient } from '../../apps/mobile/src/features/media-servers/clients/jellyfin-client.ts';
import {
  fetchJellyfinServerId,
  startJellyfinSession,
} from '../../apps/mobile/src/features/media-servers/clients/jellyfin-session.ts';
import { createPlexClient } from '../../apps/mobile/src/features/media-servers/clients/plex-client.ts';
import { fetchPlexAccountServers } from '../../apps/mobile/src/features/media-servers/clients/plex-tv.ts';
import { createXtreamClient } from '../../apps/mobile/src/features/media-servers/clients/xtream-client.ts';
import { startLocalServer, type LocalRequest } from '../../dev/local-server.ts';
import { readAllTitles } from '../support/media-servers.ts';
import { readRecording } from './reference-path.ts';

async function serveReplies(getBody: (request: LocalRequest) => unknown) {
  const server = await startLocalServer((request) => ({ body: getBody(request) }));
  onTestFinished(() => server.stop());
  return server.url;
}

describe('Plex', () => {
  /** A server with one section. No reply of /library/sections was recorded. */
  async function openSection(
    type: 'movie' | 'show',
    recordingName: string,
    episodesReply?: unknown,
  ) {
    const url = await serveReplies(({ path, query }) => {
      if (path === '/library/sections')
        return { MediaContainer: { Directory: [{ key: '1', type }] } };
      return query.type === '4' ? episodesReply : readRecording(`plex/${recordingName}`);
    });
    return createPlexClient(url, { kind: 'plex', token: 'token', client_id: 'client' });
  }

  test('films of a legacy agent have IMDb ids', async () => {
    expect(await readAllTitles(await openSection('movie', 'movies-legacy-agent'))).toMatchObject([
      { serverItemId: '55', imdbId: 'tt1254207', name: { title: 'Big Buck Bunny', year: 2008 } },
      { serverItemId: '56', imdbId: 'tt0807840', name: { title: 'Elephants Dream', year: 2006 } },
      { serverItemId: '108', imdbId: 'tt0165832', name: { title: 'Interstate 60', year: 2002 } },
      { serverItemId: '57', imdbId: 'tt1727587', name: { title: 'Sintel', year: 2010 } },
    ]);
  });

  test('series of a legacy agent have TVDB ids', async () => {
    expect(await readAllTitles(await openSection('show', 'shows-legacy-agent'))).toMatchObject([
      { type: 'series', tvdbId: 268592, name: { title: 'The 100', year: 2014 } },
      { type: 'series', tvdbId: 121361, name: { title: 'Game of Thrones', year: 2010 } },
    ]);
  });

  test('Guid gives all three ids', async () => {
    expect(
      await readAllTitles(await openSection('movie', 'movie-guids-part-watched')),
    ).toMatchObject([{ serverItemId: '182', tmdbId: 268, imdbId: 'tt0096895', tvdbId: 1204 }]);
  });

  test('a film with a viewCount is watched', async () => {
    const client = await openSection('movie', 'movie-guids-watched');
    expect(await client.listWatchedItems()).toMatchObject([
      { title: { tmdbId: 6278 }, episode: null, watchedAt: 1_368_998_603_000 },
    ]);
  });

  test('a partly viewed film is not watched', async () => {
    const client = await openSection('movie', 'movie-guids-part-watched');
    expect(await client.listWatchedItems()).toEqual([]);
  });

  test('a recorded episode, given a viewCount, is joined to its series', async () => {
    const episodesReply = readRecording('plex/season-episodes-legacy-agent');
    episodesReply.MediaContainer.Metadata[1].viewCount = 1;
    const client = await openSection('show', 'shows-legacy-agent', episodesReply);
    expect(await client.listWatchedItems()).toMatchObject([
      { title: { tvdbId: 268592 }, episode: { season: 1, episode: 2 }, watchedAt: null },
    ]);
  });

  test("plex.tv's resources give a server's token and its addresses in order", async () => {
    const url = await serveReplies(({ method }) =>
      method === 'POST' ? { authToken: 'token' } : readRecording('plex/plextv-resources'),
    );
    const login = { username: 'user', password: 'password', verificationCode: '' };
    expect(
      await fetchPlexAccountServers({ accountUrl: url, clientsUrl: url }, 'client', login),
    ).toEqual([
      {
        id: 'client_id2',
        name: 'Box',
        accessToken: 'REDACTED',
        baseUrls: [
          'https://172-18-0-3.client-id2.plex.direct:32400',
          'http://172.18.0.3:32400',
          'https://example.org:443',
          'https://2-2-2-2.client-id2.plex.direct:443',
          'https://178-3-2-1.client-id2.plex.direct:8443',
        ],
      },
    ]);
  });
});

describe('Jellyfin', () => {
  async function openItems(recordingName: string, seriesReply: unknown = { Items: [] }) {
    const url = await serveReplies(({ path, query }) => {
      if (path === '/Users/Me') return readRecording('jellyfin/authenticate-by-name').User;
      if (query.startIndex !== '0') return { Items: [] };
      return query.includeItemTypes === 'Series'
        ? seriesReply
        : readRecording(`jellyfin/${recordingName}`);
    });
    return createJellyfinClient(url, {
      kind: 'jellyfin',
      token: 'token',
      device_id: 'device',
      is_own_session: false,
    });
  }

  test("the public information gives the server's id", async () => {
    const url = await serveReplies(() => readRecording('jellyfin/system-info-public'));
    expect(await fetchJellyfinServerId(url)).toBe('d43adb7f03724d6e80db02b9561433dd');
  });

  test('signing in gives the access token', async () => {
    const url = await serveReplies(() => readRecording('jellyfin/authenticate-by-name'));
    const { token } = await startJellyfinSession(url, 'device', { username: 'user', password: '' });
    expect(token).toBe('00000000000000000000000000000002');
  });

  test('films have TMDB ids', async () => {
    expect(await readAllTitles(await openItems('items-movies'))).toMatchObject([
      { type: 'film', tmdbId: 27205, name: { title: 'Echo Movie', year: 2021 } },
      { type: 'film', tmdbId: 157336, name: { title: 'Foxtrot Movie', year: 2018 } },
      { type: 'film', tmdbId: 693134, name: { title: 'Golf Movie', year: 2024 } },
    ]);
  });

  test('series have TMDB ids', async () => {
    expect(await readAllTitles(await openItems('items-series-page'))).toMatchObject([
      { type: 'series', tmdbId: 1396, serverItemId: '6d616414836b339f17e139c3b00fd2ae' },
      { type: 'series', tmdbId: 209867, serverItemId: '02c06be72a8c11102b98e17665c9fef2' },
    ]);
  });

  test('played films are watched, and a half-played one is not', async () => {
    expect(await (await openItems('items-movies')).listWatchedItems()).toMatchObject([
      { title: { tmdbId: 27205 }, watchedAt: Date.UTC(2026, 3, 1, 12) },
      { title: { tmdbId: 693134 }, watchedAt: Date.UTC(2026, 4, 1, 12) },
    ]);
  });

  test('a played episode is joined to its series', async () => {
    const series = { Id: '2a9857e656bbd18b7c3c3a3b4ee5eef1', Type: 'Series', Name: 'Alpha Show' };
    expect(
      await (await openItems('show-episodes', { Items: [series] })).listWatchedItems(),
    ).toMatchObject([
      {
        title: { serverItemId: series.Id },
        episode: { season: 1, episode: 1 },
        watchedAt: Date.UTC(2026, 0, 1, 12),
      },
    ]);
  });
});

describe('Xtream', () => {
  async function readItems(type: 'film' | 'series') {
    const url = await serveReplies(({ query }) =>
      readRecording(`xtream/${query.action?.replaceAll('_', '-') ?? 'auth-ok'}`),
    );
    const titles = await readAllTitles(
      createXtreamClient(url, { kind: 'xtream', username: 'user', password: 'password' }),
    );
    return titles.filter((title) => title.type === type).map(createServerItem);
  }

  test('all 360 films are read, under their stream ids', async () => {
    const films = await readItems('film');
    expect(films).toHaveLength(360);
    expect(films[0]).toMatchObject({
      server_item_id: '303099',
      tmdb_id: null,
      normalized_title: 'madagascar escape 2 africa',
      year: 2008,
    });
  });

  test('all 198 bracketed years are found', async () => {
    expect((await readItems('film')).filter((film) => film.year !== null)).toHaveLength(198);
  });

  test('no name keeps a resolution tag', async () => {
    expect(
      (await readItems('film')).filter((film) => /\d{3}p/.test(film.normalized_title ?? '')),
    ).toEqual([]);
  });

  test.each([
    ['12 strong', 2018],
    ['paddington 2', 2018],
    ['solo a star wars story', 2018],
    ['tomb raider', 2018],
    ['up', 2009],
    ['wall e', 2008],
  ])('a release name is also read as %j, %i', async (alternative_title, alternative_year) => {
    expect(await readItems('film')).toContainEqual(
      expect.objectContaining({ alternative_title, alternative_year }),
    );
  });

  test('series with an empty releaseDate are read under their series ids', async () => {
    const series = await readItems('series');
    expect(series).toHaveLength(12);
    expect(series[0]).toMatchObject({ server_item_id: '2', normalized_title: 'power', year: null });
  });
});

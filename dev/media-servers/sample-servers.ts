import { getSourceId } from '@tracker/core/catalogue';
import { DAY_MS } from '@tracker/core/common';
import type { LocalServer, LocalServerOptions } from '../local-server.ts';
import type { DevAddresses } from '../network.ts';
import { loadSampleCatalogue, type DataSetTitle } from '../sample-catalogue/index.ts';
import { JELLYFIN_CREDENTIALS, PLEX_CREDENTIALS, XTREAM_CREDENTIALS } from './credentials.ts';
import { startJellyfinServer } from './jellyfin-server.ts';
import type { MediaItem } from './media-library.ts';
import { startPlexServer } from './plex-server.ts';
import { startPlexTvServer } from './plex-tv-server.ts';
import { startXtreamServer } from './xtream-server.ts';

/** Fixed, so that saved links survive a restart. None is the default port of a real server. */
const PREFERRED_PORTS = { plex: 18401, jellyfin: 18402, xtream: 18403, plexTv: 18404 };

export interface SampleMediaServers {
  plexTvUrl: string;
  /** Addresses and credentials, for the terminal. */
  description: string;
  stop(): Promise<void>;
}

function convertSampleTitle(title: DataSetTitle, index: number): MediaItem {
  const watchedAt = index % 5 === 0 ? Date.now() - (index + 1) * DAY_MS : undefined;
  const item = {
    name: title.title,
    year: title.year ?? undefined,
    tmdbId: Number(getSourceId(title.id)),
    imdbId: title.imdb_id ?? undefined,
    tvdbId: title.tvdb_id ?? undefined,
  };
  if (title.type === 'film') return { ...item, type: 'film', watchedAt };
  const episodes = [1, 2, 3].map((episode) => ({ season: 1, episode, watchedAt }));
  return { ...item, type: 'series', episodes };
}

/** As on most panels, a film has a noisy name and no id, and a series has only its name. */
function convertToXtreamItem({ type, name, year }: MediaItem): MediaItem {
  return { type, name: type === 'film' ? `EN - ${name} (${year}) HEVC` : `|EN| ${name}` };
}

async function startOnPreferredPort<Server>(
  options: LocalServerOptions,
  startServer: (options: LocalServerOptions) => Promise<Server>,
): Promise<Server> {
  try {
    return await startServer(options);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return startServer({ host: options.host });
  }
}

/** Starts one server of each kind. They hold overlapping parts of the sample catalogue. */
export async function startSampleMediaServers({
  listenHost: host,
  apiUrl,
}: DevAddresses): Promise<SampleMediaServers> {
  const getUrl = (server: LocalServer): string =>
    `http://${new URL(apiUrl).hostname}:${new URL(server.url).port}`;
  const items = loadSampleCatalogue()
    .titles.filter(
      (title) => title.type !== 'book' && Date.parse(title.release_date ?? '') < Date.now(),
    )
    .map(convertSampleTitle);
  const takeEvery = (step: number): MediaItem[] => items.filter((_, index) => index % step === 0);

  const plex = await startOnPreferredPort({ host, port: PREFERRED_PORTS.plex }, (options) =>
    startPlexServer({ items: takeEvery(4) }, options),
  );
  const jellyfin = await startOnPreferredPort({ host, port: PREFERRED_PORTS.jellyfin }, (options) =>
    startJellyfinServer({ items: takeEvery(3) }, options),
  );
  const xtream = await startOnPreferredPort({ host, port: PREFERRED_PORTS.xtream }, (options) =>
    startXtreamServer({ items: takeEvery(2).map(convertToXtreamItem) }, options),
  );
  const connections = [{ uri: getUrl(plex), local: true }];
  const plexTv = await startOnPreferredPort({ host, port: PREFERRED_PORTS.plexTv }, (options) =>
    startPlexTvServer(
      [{ name: 'Living room', serverId: plex.state.serverId, connections }],
      options,
    ),
  );

  return {
    plexTvUrl: getUrl(plexTv),
    description: [
      'Stand-in media servers, for Settings > My Servers:',
      `  Plex       ${getUrl(plex)}  token ${PLEX_CREDENTIALS.token}, or ${PLEX_CREDENTIALS.username} / ${PLEX_CREDENTIALS.password}`,
      `             (${PLEX_CREDENTIALS.twoFactorUsername} also asks for the code ${PLEX_CREDENTIALS.verificationCode})`,
      `  Jellyfin   ${getUrl(jellyfin)}  token ${JELLYFIN_CREDENTIALS.token}, or ${JELLYFIN_CREDENTIALS.username} / ${JELLYFIN_CREDENTIALS.password}`,
      `  Xtream     ${getUrl(xtream)}  ${XTREAM_CREDENTIALS.username} / ${XTREAM_CREDENTIALS.password}`,
    ].join('\n'),
    async stop() {
      await Promise.all([plex, jellyfin, xtream, plexTv].map((server) => server.stop()));
    },
  };
}

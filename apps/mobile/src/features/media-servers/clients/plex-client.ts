import { serverIdSchema, type ServerTitle, type WatchedItem } from '@tracker/core/media-servers';
import { z } from 'zod';
import { CLIENT_NAME, CLIENT_VERSION } from './client-identity.ts';
import { PAGE_SIZE, PAGE_TIMEOUT_MS, readPages, type Page } from './paging.ts';
import {
  convertPlexMetadata,
  getWatchedAt,
  isWatched,
  plexMetadataSchema,
  type PlexMetadata,
} from './plex-metadata.ts';
import type { CredentialOf, WatchedStateClient } from './server-client.ts';
import { fetchJson, retryWhenUnavailable } from './server-request.ts';

const TYPE_NUMBERS = { movie: 1, show: 2, episode: 4 };
type MetadataType = keyof typeof TYPE_NUMBERS;

interface Section {
  key: string;
  type: 'movie' | 'show';
}

const identitySchema = z.object({
  MediaContainer: z.object({ machineIdentifier: serverIdSchema }),
});
const sectionsSchema = z.object({
  MediaContainer: z.object({
    Directory: z.array(z.object({ key: z.string(), type: z.string() })).default([]),
  }),
});
const pageSchema = z.object({
  MediaContainer: z.object({
    totalSize: z.int().optional(),
    Metadata: z.array(plexMetadataSchema).default([]),
  }),
});

export function createPlexHeaders(clientId: string, token?: string): Record<string, string> {
  return {
    Accept: 'application/json',
    'X-Plex-Product': CLIENT_NAME,
    'X-Plex-Version': CLIENT_VERSION,
    'X-Plex-Client-Identifier': clientId,
    ...(token !== undefined && { 'X-Plex-Token': token }),
  };
}

/** Sends no credential, and so proves nothing about one. */
export async function fetchPlexServerId(baseUrl: string, signal?: AbortSignal): Promise<string> {
  const request = { headers: { Accept: 'application/json' }, signal };
  const { MediaContainer } = await fetchJson(`${baseUrl}/identity`, identitySchema, request);
  return MediaContainer.machineIdentifier;
}

export function createPlexClient(
  baseUrl: string,
  credential: CredentialOf<'plex'>,
  signal?: AbortSignal,
): WatchedStateClient {
  const sectionsUrl = `${baseUrl}/library/sections`;
  const request = { headers: createPlexHeaders(credential.client_id, credential.token), signal };

  async function fetchSections(): Promise<Section[]> {
    const { MediaContainer } = await fetchJson(sectionsUrl, sectionsSchema, request);
    return MediaContainer.Directory.flatMap(({ key, type }) =>
      type === 'movie' || type === 'show' ? [{ key, type }] : [],
    );
  }

  async function fetchPage(
    section: Section,
    type: MetadataType,
    offset: number,
    size: number,
  ): Promise<Page<PlexMetadata>> {
    const url = `${sectionsUrl}/${encodeURIComponent(section.key)}/all`;
    const { MediaContainer } = await fetchJson(url, pageSchema, {
      ...request,
      timeoutMs: PAGE_TIMEOUT_MS,
      query: {
        type: TYPE_NUMBERS[type],
        includeGuids: 1,
        'X-Plex-Container-Start': offset,
        'X-Plex-Container-Size': size,
      },
    });
    return { rows: MediaContainer.Metadata, totalCount: MediaContainer.totalSize ?? null };
  }

  function readSection(
    section: Section,
    type: MetadataType,
    onRows: (rows: PlexMetadata[]) => void | Promise<void>,
  ): Promise<void> {
    return readPages(
      (offset) => fetchPage(section, type, offset, PAGE_SIZE),
      (row) => row.ratingKey,
      // A section can list its collections among its items.
      ({ rows }) => onRows(rows.filter((row) => row.type === type)),
    );
  }

  async function countTitles(sections: Section[]): Promise<number | null> {
    let titleCount = 0;
    for (const section of sections) {
      const page = await retryWhenUnavailable(() => fetchPage(section, section.type, 0, 0));
      if (page.totalCount === null) return null;
      titleCount += page.totalCount;
    }
    return titleCount;
  }

  async function listWatchedFilms(section: Section): Promise<WatchedItem[]> {
    const watchedItems: WatchedItem[] = [];
    await readSection(section, 'movie', (rows) => {
      for (const row of rows.filter(isWatched)) {
        const title = convertPlexMetadata(row, 'film');
        watchedItems.push({ title, episode: null, watchedAt: getWatchedAt(row) });
      }
    });
    return watchedItems;
  }

  async function listWatchedEpisodes(section: Section): Promise<WatchedItem[]> {
    // An episode's own ids name the episode, so the series' ids come from the series' row.
    const seriesByRatingKey = new Map<string | undefined, ServerTitle>();
    await readSection(section, 'show', (rows) => {
      for (const row of rows)
        seriesByRatingKey.set(row.ratingKey, convertPlexMetadata(row, 'series'));
    });
    const watchedItems: WatchedItem[] = [];
    await readSection(section, 'episode', (rows) => {
      for (const row of rows.filter(isWatched)) {
        const title = seriesByRatingKey.get(row.grandparentRatingKey);
        if (!title || row.parentIndex === undefined || row.index === undefined) continue;
        const episode = { season: row.parentIndex, episode: row.index };
        watchedItems.push({ title, episode, watchedAt: getWatchedAt(row) });
      }
    });
    return watchedItems;
  }

  return {
    async checkCredential() {
      await fetchSections();
    },

    async readTitles(onTitles) {
      const sections = await fetchSections();
      const totalCount = await countTitles(sections);
      for (const section of sections) {
        const type = section.type === 'movie' ? 'film' : 'series';
        await readSection(section, section.type, async (rows) => {
          const titles = rows.map((row) => convertPlexMetadata(row, type));
          await onTitles(titles, totalCount);
        });
      }
    },

    async listWatchedItems() {
      const itemsBySection: WatchedItem[][] = [];
      for (const section of await fetchSections()) {
        const listItems = section.type === 'movie' ? listWatchedFilms : listWatchedEpisodes;
        itemsBySection.push(await listItems(section));
      }
      return itemsBySection.flat();
    },
  };
}

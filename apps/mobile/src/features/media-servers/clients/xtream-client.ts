import { MINUTE_MS } from '@tracker/core/common';
import {
  parseNumericId,
  parseXtreamName,
  parseYear,
  type ServerItemType,
  type ServerTitle,
} from '@tracker/core/media-servers';
import { chunk, isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { parseJsonInChunks } from './json-text.ts';
import { PAGE_SIZE } from './paging.ts';
import type { CredentialOf, ServerClient } from './server-client.ts';
import { MediaServerError } from './server-error.ts';
import { fetchJson, retryWhenUnavailable } from './server-request.ts';

/** Xtream has no paging, and a list can hold tens of thousands of rows. */
const LIST_TIMEOUT_MS = 5 * MINUTE_MS;
const LIST_ACTIONS = { film: 'get_vod_streams', series: 'get_series' };

// The reply also echoes the password, which this schema drops.
const accountSchema = z.object({
  user_info: z.object({ auth: z.coerce.number().catch(0), status: z.string().catch('') }),
});
// PHP encodes an array with gaps in its indexes as an object.
const sparseArraySchema = z.record(z.string().regex(/^\d+$/), z.unknown()).transform(Object.values);
const listSchema = z.union([z.array(z.unknown()), accountSchema, sparseArraySchema]);

function assertActiveAccount({ user_info }: z.infer<typeof accountSchema>): void {
  if (user_info.auth !== 1) throw new MediaServerError('unauthorized');
  if (user_info.status !== 'Active') throw new MediaServerError('account_inactive');
}

/** Field types vary between the rows of one list. A row without an id gives no title. */
function convertRow(row: unknown, type: ServerItemType, currentYear: number): ServerTitle[] {
  if (!isPlainObject(row)) return [];
  const id = parseNumericId(type === 'film' ? row.stream_id : row.series_id);
  if (id === null) return [];
  const year = parseYear(row.year) ?? parseYear(row.releaseDate) ?? parseYear(row.release_date);
  return [
    {
      serverItemId: String(id),
      type,
      tmdbId: parseNumericId(row.tmdb) ?? parseNumericId(row.tmdb_id),
      imdbId: null,
      tvdbId: null,
      ...parseXtreamName(String(row.name || row.title || ''), year, currentYear),
    },
  ];
}

export function createXtreamClient(
  baseUrl: string,
  { username, password }: CredentialOf<'xtream'>,
  signal?: AbortSignal,
): ServerClient {
  const url = `${baseUrl}/player_api.php`;

  async function checkCredential(): Promise<void> {
    const request = { query: { username, password }, signal };
    assertActiveAccount(await fetchJson(url, accountSchema, request));
  }

  async function fetchRows(type: ServerItemType): Promise<unknown[]> {
    const query = { username, password, action: LIST_ACTIONS[type] };
    const request = { query, signal, timeoutMs: LIST_TIMEOUT_MS, parseBody: parseJsonInChunks };
    const reply = await retryWhenUnavailable(() => fetchJson(url, listSchema, request));
    if (Array.isArray(reply)) return reply;
    assertActiveAccount(reply);
    throw new MediaServerError('unexpected_reply');
  }

  return {
    checkCredential,

    async readTitles(onTitles) {
      // Without this check, empty lists sent to an expired account would replace the old items.
      await checkCredential();
      const rowsByType = { film: await fetchRows('film'), series: await fetchRows('series') };
      const totalCount = rowsByType.film.length + rowsByType.series.length;
      const currentYear = new Date().getFullYear();
      for (const type of ['film', 'series'] as const) {
        // Names are parsed a batch at a time, so that taps are handled between batches.
        for (const rows of chunk(rowsByType[type], PAGE_SIZE)) {
          const titles = rows.flatMap((row) => convertRow(row, type, currentYear));
          await onTitles(titles, totalCount);
        }
      }
    },
  };
}

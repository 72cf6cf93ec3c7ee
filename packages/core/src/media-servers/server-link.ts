import { z } from 'zod';
import { createTextSchema, DAY_MS, MINUTE_MS, timestampSchema } from '../common/index.ts';
import { isBaseUrl, MAX_BASE_URL_LENGTH } from './server-address.ts';
import { serverKindSchema } from './server-kind.ts';

export const MAX_LINK_COUNT = 10;
export const MAX_LINK_NAME_LENGTH = 60;

/** A syncing device contacts the backend at least this often, also while it waits for a list. */
export const SYNC_HEARTBEAT_INTERVAL_MS = 15_000;
/** A sync without a heartbeat for this long was interrupted, and reads as failed. */
export const SYNC_HEARTBEAT_TIMEOUT_MS = MINUTE_MS;

export const linkNameSchema = createTextSchema(MAX_LINK_NAME_LENGTH).trim();

/** Plex's `machineIdentifier` or Jellyfin's `Id`. Both are public. Xtream has none. */
export const serverIdSchema = z.string().regex(/^[\w-]{1,100}$/);

export const serverLinkInputSchema = z
  .object({
    kind: serverKindSchema,
    name: linkNameSchema.min(1),
    base_url: z.string().max(MAX_BASE_URL_LENGTH),
    server_id: serverIdSchema.nullable(),
  })
  .refine((link) => isBaseUrl(link.kind, link.base_url), {
    path: ['base_url'],
    message: 'Expected an https or local http address without a query or a credential',
  })
  .refine((link) => (link.kind === 'xtream') === (link.server_id === null), {
    path: ['server_id'],
    message: 'server_id is required for plex and jellyfin, and must be null for xtream',
  });
export type ServerLinkInput = z.infer<typeof serverLinkInputSchema>;

export const serverLinkSchema = z.object({
  id: z.uuid(),
  kind: serverKindSchema,
  name: z.string(),
  base_url: z.string(),
  server_id: z.string().nullable(),
  status: z.enum(['ok', 'failed', 'syncing']),
  /** When the last complete sync ended. The counts describe that sync. */
  last_sync: timestampSchema.nullable(),
  film_count: z.int(),
  series_count: z.int(),
});
export type ServerLink = z.infer<typeof serverLinkSchema>;

/** Whether the app may sync `link` without being asked. */
export function isRefreshDue(link: ServerLink, now: number): boolean {
  // On another network a local address is another machine, and Xtream has no id to tell them apart.
  const isUnverifiable = link.server_id === null && link.base_url.startsWith('http:');
  if (isUnverifiable || link.status === 'syncing') return false;
  return link.last_sync === null || now - link.last_sync > DAY_MS;
}

/** The item's page in the server's own web app. Xtream has no such page. */
export function buildItemUrl(
  link: Pick<ServerLink, 'kind' | 'base_url' | 'server_id'>,
  serverItemId: string,
): string | null {
  const webAppUrl = `${link.base_url}/web/index.html`;
  switch (link.kind) {
    case 'plex': {
      const key = encodeURIComponent(`/library/metadata/${serverItemId}`);
      return `${webAppUrl}#!/server/${link.server_id}/details?key=${key}`;
    }
    case 'jellyfin':
      return `${webAppUrl}#/details?id=${serverItemId}&serverId=${link.server_id}`;
    case 'xtream':
      return null;
  }
}

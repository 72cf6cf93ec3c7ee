import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { defineRoute, emptyReplySchema } from '../common/index.ts';
import { MAX_ITEMS_PER_LINK, MAX_ITEMS_PER_UPLOAD, serverItemSchema } from './server-item.ts';
import { serverKindSchema } from './server-kind.ts';
import { serverLinkInputSchema, serverLinkSchema } from './server-link.ts';

const linkParamsSchema = z.object({ id: z.uuid().toLowerCase() });
const syncParamsSchema = linkParamsSchema.extend({
  sync_number: z.coerce.number<number>().pipe(z.int32().positive()),
});
export type ServerSyncParams = z.output<typeof syncParamsSchema>;

export const listServerLinksRoute = defineRoute({
  method: 'GET',
  path: '/me/servers',
  summary: "List the member's media servers",
  access: 'member',
  reply: z.object({ links: z.array(serverLinkSchema) }),
});

export const saveServerLinkRoute = defineRoute({
  method: 'PUT',
  path: '/me/servers/:id',
  summary: 'Add or edit a media server, under an id that the device chose',
  access: 'member',
  params: linkParamsSchema,
  body: serverLinkInputSchema,
  reply: serverLinkSchema,
});

export const deleteServerLinkRoute = defineRoute({
  method: 'DELETE',
  path: '/me/servers/:id',
  summary: 'Remove a media server and its items',
  access: 'member',
  params: linkParamsSchema,
  reply: emptyReplySchema,
});

export const startServerSyncRoute = defineRoute({
  method: 'POST',
  path: '/me/servers/:id/syncs',
  summary: 'Start a sync, which supersedes any unfinished one',
  access: 'member',
  params: linkParamsSchema,
  reply: z.object({ sync_number: z.int() }),
});

export const uploadServerItemsRoute = defineRoute({
  method: 'POST',
  path: '/me/servers/:id/syncs/:sync_number/items',
  summary: 'Stage a chunk of items. An empty chunk is a heartbeat',
  access: 'member',
  params: syncParamsSchema,
  body: z.object({ items: z.array(serverItemSchema).max(MAX_ITEMS_PER_UPLOAD) }),
  bodyLimitBytes: 1_000_000,
  reply: emptyReplySchema,
});

export const completeServerSyncRoute = defineRoute({
  method: 'POST',
  path: '/me/servers/:id/syncs/:sync_number/completion',
  summary: 'Replace the old items, provided that item_count distinct items are staged',
  access: 'member',
  params: syncParamsSchema,
  body: z.object({ item_count: z.int().min(0).max(MAX_ITEMS_PER_LINK) }),
  reply: serverLinkSchema,
});

export const abortServerSyncRoute = defineRoute({
  method: 'DELETE',
  path: '/me/servers/:id/syncs/:sync_number',
  summary: 'Discard an unfinished sync, keep the old items and set the status to failed',
  access: 'member',
  params: syncParamsSchema,
  reply: emptyReplySchema,
});

export const listHeldTitlesRoute = defineRoute({
  method: 'GET',
  path: '/me/server-titles',
  summary: "List the keys of all titles on the member's servers",
  access: 'member',
  reply: z.object({
    title_keys: z.array(z.string()),
    /** A catalogue search is still to confirm some matches, so a later reply can list more. */
    has_pending_matches: z.boolean(),
  }),
});

const titleHoldingSchema = z.object({
  link_id: z.uuid(),
  kind: serverKindSchema,
  name: z.string(),
  item_url: z.string().nullable(),
});
export type TitleHolding = z.infer<typeof titleHoldingSchema>;

export const listTitleHoldingsRoute = defineRoute({
  method: 'GET',
  path: '/me/server-titles/:title_key',
  summary: "List the member's servers that hold a title",
  access: 'member',
  params: z.object({ title_key: titleKeySchema }),
  reply: z.object({ holdings: z.array(titleHoldingSchema) }),
});

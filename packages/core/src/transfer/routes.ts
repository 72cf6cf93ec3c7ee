import { z } from 'zod';
import { titleKeySchema } from '../catalogue/index.ts';
import { defineRoute, emptyReplySchema } from '../common/index.ts';
import { exportDocumentSchema } from './export/export-document.ts';
import { fileSourceSchema, importItemSchema } from './import-item.ts';
import {
  importOptionsSchema,
  importRecordSchema,
  importReportSchema,
  reviewItemSchema,
  skipGroupSchema,
} from './import-record.ts';
import { memberValuesSchema } from './library-values.ts';
import { IMPORT_LIMITS, UPLOAD_LIMITS } from './limits.ts';

const importParamsSchema = z.object({ id: z.coerce.number<number>().pipe(z.int32().positive()) });
const linkParamsSchema = z.object({ id: z.uuid().toLowerCase() });
const itemCountSchema = z.int().min(0).max(IMPORT_LIMITS.itemCount);
const itemChunkSchema = z.array(importItemSchema).min(1).max(UPLOAD_LIMITS.itemsPerChunk);

const newImportSchema = z.object({
  source: fileSourceSchema,
  options: importOptionsSchema,
  member_values: memberValuesSchema,
  skip_groups: z.array(skipGroupSchema).max(UPLOAD_LIMITS.skipGroupCount),
});
export type NewImport = z.infer<typeof newImportSchema>;

export const createImportRoute = defineRoute({
  method: 'POST',
  path: '/me/imports',
  summary: 'Create an import. Nothing changes until it is started',
  access: 'member',
  body: newImportSchema,
  bodyLimitBytes: UPLOAD_LIMITS.requestBytes,
  reply: z.object({ id: z.int() }),
});

export const uploadImportItemsRoute = defineRoute({
  method: 'POST',
  path: '/me/imports/:id/items',
  summary: 'Upload the items from index offset onwards. A repeated chunk changes nothing',
  access: 'member',
  params: importParamsSchema,
  body: z.object({ offset: itemCountSchema, items: itemChunkSchema }),
  bodyLimitBytes: UPLOAD_LIMITS.requestBytes,
  reply: emptyReplySchema,
});

export const startImportRoute = defineRoute({
  method: 'POST',
  path: '/me/imports/:id/start',
  summary: 'Start matching, provided that item_count items are uploaded',
  access: 'member',
  params: importParamsSchema,
  body: z.object({ item_count: itemCountSchema }),
  reply: emptyReplySchema,
});

export const listImportsRoute = defineRoute({
  method: 'GET',
  path: '/me/imports',
  summary: "List the member's imports, newest first",
  access: 'member',
  reply: z.object({ imports: z.array(importRecordSchema) }),
});

export const getImportRoute = defineRoute({
  method: 'GET',
  path: '/me/imports/:id',
  summary: "Get an import's progress, totals and skipped rows",
  access: 'member',
  params: importParamsSchema,
  reply: importReportSchema,
});

export const undoImportRoute = defineRoute({
  method: 'DELETE',
  path: '/me/imports/:id',
  summary: "Stop an import and remove what it added, keeping the member's own edits",
  access: 'member',
  params: importParamsSchema,
  reply: emptyReplySchema,
});

const reviewQueueSchema = z.object({ items: z.array(reviewItemSchema), total_count: z.int() });
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

export const getReviewQueueRoute = defineRoute({
  method: 'GET',
  path: '/me/imports/:id/review',
  summary: 'List the first items that need review, with their candidates',
  access: 'member',
  params: importParamsSchema,
  reply: reviewQueueSchema,
});

const reviewDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('match'), title_key: titleKeySchema }),
  z.object({ action: z.enum(['skip', 'reopen']) }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const reviewImportItemRoute = defineRoute({
  method: 'PUT',
  path: '/me/imports/:id/review/:item_id',
  summary: 'Match an item to a title, skip it, or reopen a skipped one',
  access: 'member',
  params: importParamsSchema.extend({
    item_id: z.coerce.number<number>().pipe(z.int().positive()),
  }),
  body: reviewDecisionSchema,
  reply: emptyReplySchema,
});

const watchedStateSchema = z.object({ is_enabled: z.boolean(), is_private: z.boolean() });
export type WatchedStateSettings = z.infer<typeof watchedStateSchema>;

export const getWatchedStateRoute = defineRoute({
  method: 'GET',
  path: '/me/servers/:id/watched-state',
  summary: "Get whether a media server's watched state is imported, and into which import",
  access: 'member',
  params: linkParamsSchema,
  reply: watchedStateSchema.extend({
    import_id: z.int().nullable(),
    /** Fixed when first turned on, so that travel cannot give one viewing two dates. */
    time_zone: z.string(),
  }),
});

export const setWatchedStateRoute = defineRoute({
  method: 'PUT',
  path: '/me/servers/:id/watched-state',
  summary: 'Turn the import of the watched state of a Plex or Jellyfin server on or off',
  access: 'member',
  params: linkParamsSchema,
  body: watchedStateSchema,
  reply: emptyReplySchema,
});

export const uploadWatchedItemsRoute = defineRoute({
  method: 'POST',
  path: '/me/servers/:id/watched-state/items',
  summary: "Add watched titles to a media server's import. Known ones change nothing",
  access: 'member',
  params: linkParamsSchema,
  body: z.object({ items: itemChunkSchema }),
  bodyLimitBytes: UPLOAD_LIMITS.requestBytes,
  reply: emptyReplySchema,
});

export const createExportRoute = defineRoute({
  method: 'POST',
  path: '/me/export',
  summary: 'Create a document of everything that the member owns',
  access: 'member',
  reply: exportDocumentSchema,
});

import { z } from 'zod';
import type { TrackedTitle } from '../catalogue/index.ts';
import { defineRoute, timestampSchema } from '../common/index.ts';
import { memberRecordSchema, type TitleRecord } from '../library/index.ts';
import { cursorSchema, type Cursor } from './cursor.ts';
import { MAX_PATCHES_PER_REQUEST, MAX_SYNC_BODY_BYTES } from './limits.ts';
import { patchSchema, refusalSchema, type Patch } from './patch.ts';
import { packedRecordColumnsSchema, unpackRecordColumns } from './record-columns.ts';
import { titleColumnsSchema, unpackTitleColumns } from './title-columns.ts';

export const syncRoute = defineRoute({
  method: 'POST',
  path: '/sync',
  summary: 'Merge patches into the library, and pull a page of changes past the cursor',
  access: 'member',
  bodyLimitBytes: MAX_SYNC_BODY_BYTES,
  body: z.object({
    cursor: cursorSchema.nullable().default(null),
    // An invalid patch becomes null and is refused alone, so it cannot block the others.
    patches: z.array(patchSchema.nullable().catch(null)).max(MAX_PATCHES_PER_REQUEST).default([]),
  }),
  reply: z.object({
    cursor: cursorSchema,
    /** The database has lost writes that the request's cursor had seen. Nothing is pulled. */
    is_restored: z.boolean(),
    has_more: z.boolean(),
    /** Each replaces the device's copy, after the device has merged its accepted patches. */
    records: packedRecordColumnsSchema.nullable(),
    titles: titleColumnsSchema.nullable(),
    member_record: memberRecordSchema.nullable(),
    refusals: z.array(refusalSchema),
    /** Changes whenever the member's requests, recommendations or notifications do. */
    inbox_version: z.int(),
    server_time: timestampSchema,
  }),
});

export interface SyncRequest {
  cursor: Cursor | null;
  patches: Patch[];
}

export type SyncReply = z.infer<typeof syncRoute.reply>;

export interface UnpackedSyncReply extends Omit<SyncReply, 'records' | 'titles'> {
  records: TitleRecord[];
  titles: TrackedTitle[];
}

export function unpackSyncReply(reply: SyncReply): UnpackedSyncReply {
  return {
    ...reply,
    records: reply.records ? unpackRecordColumns(reply.records) : [],
    titles: reply.titles ? unpackTitleColumns(reply.titles) : [],
  };
}

import { ApiError, DAY_MS } from '@tracker/core/common';
import { MAX_LISTS_PER_MEMBER } from '@tracker/core/sync';
import {
  applyMemberValues,
  IMPORT_LIMITS,
  UPLOAD_LIMITS,
  type ImportItem,
  type NewImport,
} from '@tracker/core/transfer';
import type { Member } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { applyPatches, readLibrary } from '../library/index.ts';
import {
  addStoredBytes,
  countItems,
  countJsonBytes,
  createImportContext,
  insertItems,
  requireImportRow,
  runWithImportLock,
  type ImportRow,
} from './import-rows.ts';
import { scheduleBatch } from './job/scheduling.ts';

const IMPORT_RATE_LIMIT: RateLimit = {
  name: 'create_import',
  maxRequestCount: UPLOAD_LIMITS.importsPerDay,
  windowMs: DAY_MS,
  message: `You can run ${UPLOAD_LIMITS.importsPerDay} imports a day. Try again tomorrow`,
};

/** Resolves to the new import's id. */
export async function createImport(
  platform: Platform,
  member: Member,
  newImport: NewImport,
): Promise<number> {
  await consumeRateLimit(platform, IMPORT_RATE_LIMIT, member.id);
  const now = new Date(platform.getNow());
  return runWithImportLock(platform, member.id, async ({ db }) => {
    const importRow = await db
      .insertInto('imports')
      .values({
        user_id: member.id,
        source: newImport.source,
        state: 'uploading',
        options: JSON.stringify(newImport.options),
        member_values: JSON.stringify(newImport.member_values),
        skip_groups: JSON.stringify(newImport.skip_groups),
        time_zone: member.timeZone,
        due_at: now,
        created_at: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addStoredBytes(db, importRow, countJsonBytes(newImport));
    return importRow.id;
  });
}

export async function uploadItems(
  platform: Platform,
  userId: string,
  importId: number,
  { offset, items }: { offset: number; items: ImportItem[] },
): Promise<void> {
  if (offset + items.length > IMPORT_LIMITS.itemCount) {
    const limit = IMPORT_LIMITS.itemCount.toLocaleString('en-US');
    throw new ApiError('too_large', `One import takes at most ${limit} titles`, 'items');
  }
  await runWithImportLock(platform, userId, async (lockedPlatform) => {
    const importRow = await requireImportRow(lockedPlatform.db, userId, importId);
    if (importRow.state !== 'uploading')
      throw new ApiError('conflict', 'This import has already started');
    await insertItems(
      lockedPlatform,
      importRow,
      items.map((item, index) => [String(offset + index), item]),
    );
  });
}

async function writeMemberValues(platform: Platform, importRow: ImportRow): Promise<void> {
  const { memberRecord } = await readLibrary(platform.db, importRow.user_id, []);
  const context = createImportContext(importRow, platform.getNow());
  const member = applyMemberValues(importRow.member_values, memberRecord, context);
  const [refusal] = await applyPatches(platform, importRow.user_id, [{ member }]);
  if (refusal?.reason === 'limit_exceeded') {
    throw new ApiError(
      'too_large',
      `You can keep ${MAX_LISTS_PER_MEMBER} lists, and this import would give you more`,
    );
  }
  if (refusal) throw new ApiError('invalid_input', 'The lists or the Top 10 are not valid');
}

/** Starting an import again changes nothing. */
export function startImport(
  platform: Platform,
  userId: string,
  importId: number,
  itemCount: number,
): Promise<void> {
  return runWithImportLock(platform, userId, async (lockedPlatform) => {
    const importRow = await requireImportRow(lockedPlatform.db, userId, importId);
    if (importRow.state !== 'uploading') return;
    if ((await countItems(lockedPlatform.db, importId)) !== itemCount)
      throw new ApiError('conflict', 'Some titles did not arrive. Try again', 'item_count');
    await writeMemberValues(lockedPlatform, importRow);
    await scheduleBatch(lockedPlatform, importId);
  });
}

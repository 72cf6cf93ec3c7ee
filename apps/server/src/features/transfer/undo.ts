import { getTitleType, type TitleKey } from '@tracker/core/catalogue';
import type { TitleRecord } from '@tracker/core/library';
import {
  undoMemberImport,
  undoTitleImport,
  type RemainingItem,
  type RemainingMemberValues,
} from '@tracker/core/transfer';
import { chunk, groupBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readTrackedTitles } from '../catalogue/index.ts';
import { listRecordKeys, rewriteLibrary, type Library } from '../library/index.ts';
import { createImportContext, requireImportRow, runWithImportLock } from './import-rows.ts';

/** Bounds each statement, and the time for which an undo holds the event loop. */
const UNDO_BATCH_SIZE = 250;

/** A pending item with a title counts too: a sync may have queued it again after applying it. */
async function readMatchedItemIds(
  db: Database,
  userId: string,
): Promise<Map<TitleKey | null, number[]>> {
  const rows = await db
    .selectFrom('imports')
    .innerJoin('import_items', 'import_items.import_id', 'imports.id')
    .select(['title_key', sql<number[]>`json_agg(import_items.id)`.as('item_ids')])
    .where('user_id', '=', userId)
    .where('title_key', 'is not', null)
    .groupBy('title_key')
    .execute();
  return new Map(rows.map((row) => [row.title_key, row.item_ids]));
}

async function readRemainingItems(
  db: Database,
  itemIds: number[],
): Promise<Partial<Record<TitleKey, RemainingItem[]>>> {
  const rows = await db
    .selectFrom('import_items')
    .select(['title_key', 'item', 'context'])
    .where(sql<boolean>`id = any(${itemIds})`)
    .orderBy('id')
    .$narrowType<{ title_key: NotNull }>()
    .execute();
  return groupBy(rows, (row) => row.title_key);
}

async function readRemainingValues(db: Database, userId: string): Promise<RemainingMemberValues[]> {
  const rows = await db
    .selectFrom('imports')
    .selectAll()
    .where('user_id', '=', userId)
    .where('state', '!=', 'uploading')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    values: row.member_values,
    context: createImportContext(row, row.created_at.getTime()),
  }));
}

function listUsedListIds(records: TitleRecord[]): string[] {
  const positions = records.flatMap((record) => Object.entries(record.list_positions ?? {}));
  return positions.filter(([, cell]) => cell.value !== null).map(([listId]) => listId);
}

/** Call it after deleting the import's items. Resolves to the lists that still hold a title. */
async function undoTitles(
  platform: Platform,
  userId: string,
  importId: number,
): Promise<Set<string>> {
  const { db } = platform;
  const itemIdsByKey = await readMatchedItemIds(db, userId);
  const usedListIds = new Set<string>();
  for (const titleKeys of chunk(await listRecordKeys(db, userId), UNDO_BATCH_SIZE)) {
    const itemIds = titleKeys.flatMap((titleKey) => itemIdsByKey.get(titleKey) ?? []);
    const remainingItemsByKey = await readRemainingItems(db, itemIds);
    const titlesByKey = await readTrackedTitles(db, Object.keys(remainingItemsByKey));

    const undoBatch = ({ records: storedRecords, memberRecord }: Library): Library => {
      const records = storedRecords.map((record) => {
        const titleKey = record.title_key;
        const schedule = titlesByKey.get(titleKey)?.schedule ?? [];
        const target = { title: { type: getTitleType(titleKey), schedule }, record, memberRecord };
        return undoTitleImport(importId, target, remainingItemsByKey[titleKey] ?? []);
      });
      for (const listId of listUsedListIds(records)) usedListIds.add(listId);
      return { records, memberRecord };
    };
    await rewriteLibrary(platform, userId, undoBatch, titleKeys);
  }
  return usedListIds;
}

/** Deletes the import, finished or not, and the cells that it wrote, in one transaction. */
export function undoImport(platform: Platform, userId: string, importId: number): Promise<void> {
  return runWithImportLock(platform, userId, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    await requireImportRow(db, userId, importId);
    await db.deleteFrom('imports').where('id', '=', importId).execute();
    await db
      .insertInto('undone_imports')
      .values({ user_id: userId, import_id: importId })
      .execute();

    const usedListIds = await undoTitles(lockedPlatform, userId, importId);
    const remainingValues = await readRemainingValues(db, userId);
    const undoMemberValues = ({ records, memberRecord }: Library): Library => ({
      records,
      memberRecord: undoMemberImport(importId, memberRecord, usedListIds, remainingValues),
    });
    await rewriteLibrary(lockedPlatform, userId, undoMemberValues, []);
  });
}

import { getTitleType, type TitleKey } from '@tracker/core/catalogue';
import type { TitleRecord } from '@tracker/core/library';
import {
  undoMemberImport,
  undoTitleImport,
  type RemainingItem,
  type RemainingMemberValues,
} from '@tracker/core/transfer';
import { groupBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readTrackedTitles } from '../catalogue/index.ts';
import { rewriteLibrary } from '../library/index.ts';
import { createImportContext, requireImportRow, runWithImportLock } from './import-rows.ts';

async function listMatchedKeys(db: Database, importId: number): Promise<TitleKey[]> {
  const rows = await db
    .selectFrom('import_items')
    .select('title_key')
    .distinct()
    .where('import_id', '=', importId)
    .execute();
  return rows.flatMap((row) => row.title_key ?? []);
}

/** A pending item with a title counts too: a sync may have queued it again after applying it. */
async function readRemainingItems(
  db: Database,
  userId: string,
  titleKeys: TitleKey[],
): Promise<Partial<Record<TitleKey, RemainingItem[]>>> {
  const rows = await db
    .selectFrom('imports')
    .innerJoin('import_items', 'import_items.import_id', 'imports.id')
    .select(['title_key', 'item', 'context'])
    .where('user_id', '=', userId)
    .where(sql<boolean>`title_key = any(${titleKeys})`)
    .orderBy('import_items.id')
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

function collectUsedListIds(records: TitleRecord[]): Set<string> {
  const positions = records.flatMap((record) => Object.entries(record.list_positions ?? {}));
  return new Set(positions.filter(([, cell]) => cell.value !== null).map(([listId]) => listId));
}

/** Deletes the import, finished or not, and the cells that it wrote. */
export function undoImport(platform: Platform, userId: string, importId: number): Promise<void> {
  return runWithImportLock(platform, userId, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    await requireImportRow(db, userId, importId);
    const titleKeys = await listMatchedKeys(db, importId);
    await db.deleteFrom('imports').where('id', '=', importId).execute();

    const titlesByKey = await readTrackedTitles(db, titleKeys);
    const remainingItemsByKey = await readRemainingItems(db, userId, titleKeys);
    const remainingValues = await readRemainingValues(db, userId);

    await rewriteLibrary(lockedPlatform, userId, ({ records: storedRecords, memberRecord }) => {
      const records = storedRecords.map((record) => {
        const titleKey = record.title_key;
        const schedule = titlesByKey.get(titleKey)?.schedule ?? [];
        const target = { title: { type: getTitleType(titleKey), schedule }, record, memberRecord };
        return undoTitleImport(importId, target, remainingItemsByKey[titleKey] ?? []);
      });
      const usedListIds = collectUsedListIds(records);
      return {
        records,
        memberRecord: undoMemberImport(importId, memberRecord, usedListIds, remainingValues),
      };
    });
  });
}

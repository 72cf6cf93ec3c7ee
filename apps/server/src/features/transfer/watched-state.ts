import { ApiError, getLocalDate } from '@tracker/core/common';
import {
  DEFAULT_IMPORT_OPTIONS,
  getWatchedItemKey,
  mergeWatchedItems,
  type ImportItem,
  type MemberValues,
  type WatchedStateSettings,
} from '@tracker/core/transfer';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Member } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { requireServerLink } from '../media-servers/index.ts';
import {
  addStoredBytes,
  countJsonBytes,
  createImportContext,
  insertItems,
  runWithImportLock,
  updateItemRows,
  type ImportRow,
  type ItemRow,
} from './import-rows.ts';
import { scheduleBatch } from './job/scheduling.ts';

const NO_MEMBER_VALUES: MemberValues = { top_ten: [], lists: {}, reading_goals: {} };

function findLinkImport(db: Database, linkId: string): Promise<ImportRow | undefined> {
  return db.selectFrom('imports').selectAll().where('link_id', '=', linkId).executeTakeFirst();
}

export async function getWatchedState(
  platform: Platform,
  member: Member,
  linkId: string,
): Promise<WatchedStateSettings & { import_id: number | null; time_zone: string }> {
  await requireServerLink(platform, member.id, linkId);
  const importRow = await findLinkImport(platform.db, linkId);
  return {
    is_enabled: importRow?.is_link_enabled ?? false,
    is_private: importRow?.options.are_new_entries_private ?? true,
    import_id: importRow?.id ?? null,
    time_zone: importRow?.time_zone ?? member.timeZone,
  };
}

/** The link keeps one import, so turning it on again asks no review twice. */
export function setWatchedState(
  platform: Platform,
  member: Member,
  linkId: string,
  settings: WatchedStateSettings,
): Promise<void> {
  return runWithImportLock(platform, member.id, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    const { kind } = await requireServerLink(lockedPlatform, member.id, linkId);
    if (kind === 'xtream')
      throw new ApiError('invalid_input', 'Xtream servers do not record what you watch');
    const options = { ...DEFAULT_IMPORT_OPTIONS, are_new_entries_private: settings.is_private };
    const changes = { is_link_enabled: settings.is_enabled, options: JSON.stringify(options) };
    if (!settings.is_enabled) {
      await db.updateTable('imports').set(changes).where('link_id', '=', linkId).execute();
      return;
    }
    const now = new Date(platform.getNow());
    const importRow = await db
      .insertInto('imports')
      .values({
        ...changes,
        user_id: member.id,
        link_id: linkId,
        source: kind,
        state: 'complete',
        member_values: JSON.stringify(NO_MEMBER_VALUES),
        skip_groups: '[]',
        time_zone: member.timeZone,
        due_at: now,
        created_at: now,
      })
      .onConflict((conflict) => conflict.column('link_id').doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow();
    // Titles that still await review follow the latest privacy choice.
    await db
      .updateTable('import_items')
      .set({ context: JSON.stringify(createImportContext(importRow, now.getTime())) })
      .where('import_id', '=', importRow.id)
      .where('title_key', 'is', null)
      .execute();
  });
}

/** A matched row is applied again. One that awaits review or was skipped keeps its outcome. */
function extendRow(row: ItemRow, item: ImportItem, now: number): ItemRow {
  return {
    ...row,
    item,
    row_count: item.row_count,
    context: { ...row.context, today: getLocalDate(now, row.context.timeZone) },
    outcome: row.title_key === null ? row.outcome : 'pending',
  };
}

export function addWatchedItems(
  platform: Platform,
  userId: string,
  linkId: string,
  items: ImportItem[],
): Promise<void> {
  return runWithImportLock(platform, userId, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    await requireServerLink(lockedPlatform, userId, linkId);
    const importRow = await findLinkImport(db, linkId);
    if (!importRow?.is_link_enabled)
      throw new ApiError('conflict', 'Watched titles are not imported from this server');

    const itemsByKey = new Map(items.map((item) => [getWatchedItemKey(item), item]));
    const storedRows = await db
      .selectFrom('import_items')
      .selectAll()
      .where('import_id', '=', importRow.id)
      .where('item_key', 'in', [...itemsByKey.keys()])
      .execute();
    const extendedRows: ItemRow[] = [];
    let addedByteCount = 0;
    for (const row of storedRows) {
      const item = mergeWatchedItems(row.item, [itemsByKey.get(row.item_key) ?? row.item]);
      itemsByKey.delete(row.item_key);
      if (isEqual(item, row.item)) continue;
      extendedRows.push(extendRow(row, item, platform.getNow()));
      addedByteCount += countJsonBytes(item) - countJsonBytes(row.item);
    }
    if (extendedRows.length === 0 && itemsByKey.size === 0) return;

    await updateItemRows(db, extendedRows);
    await addStoredBytes(db, importRow, addedByteCount);
    await insertItems(lockedPlatform, importRow, [...itemsByKey]);
    await scheduleBatch(lockedPlatform, importRow.id);
  });
}

import { getTitleType } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { canMatchType, type ReviewDecision, type ReviewQueue } from '@tracker/core/transfer';
import { pick } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readTitleSummaries } from '../catalogue/index.ts';
import {
  createImportNotFoundError,
  requireImportRow,
  runWithImportLock,
  updateItemRows,
  type ItemRow,
} from './import-rows.ts';
import { scheduleBatch } from './job/scheduling.ts';

const REVIEW_PAGE_SIZE = 20;
const MEMBER_SKIP_REASON = 'You skipped it in the review';

export async function getReviewQueue(
  db: Database,
  userId: string,
  importId: number,
): Promise<ReviewQueue> {
  await requireImportRow(db, userId, importId);
  const rows = await db
    .selectFrom('import_items')
    .select(['id', 'item', 'candidate_keys'])
    .select(({ fn }) => fn.countAll<number>().over().as('total_count'))
    .where('import_id', '=', importId)
    .where('outcome', '=', 'needs_review')
    .orderBy('id')
    .limit(REVIEW_PAGE_SIZE)
    .execute();
  const titlesByKey = await readTitleSummaries(
    db,
    rows.flatMap((row) => row.candidate_keys),
  );
  return {
    total_count: rows[0]?.total_count ?? 0,
    items: rows.map(({ id, item, candidate_keys }) => ({
      ...pick(item, ['type', 'title', 'year', 'authors', 'ids', 'rating']),
      id,
      episode_count: item.episodes.length,
      candidates: candidate_keys.flatMap((titleKey) => titlesByKey.get(titleKey) ?? []),
    })),
  };
}

function applyDecision(row: ItemRow, decision: ReviewDecision): ItemRow {
  const openRow = { ...row, title_key: null, skip_reason: null, attempt_count: 0 };
  switch (decision.action) {
    case 'reopen':
      return { ...openRow, outcome: 'needs_review' };
    case 'skip':
      return { ...openRow, outcome: 'skipped', skip_reason: MEMBER_SKIP_REASON };
    case 'match': {
      if (!canMatchType(row.item, getTitleType(decision.title_key))) {
        const message = row.item.type === 'book' ? 'Choose a book' : 'Choose a film or a series';
        throw new ApiError('invalid_input', message, 'title_key');
      }
      return { ...openRow, outcome: 'pending', title_key: decision.title_key };
    }
  }
}

/** A chosen title goes back through the job, which fetches its episodes and applies the item. */
export function reviewItem(
  platform: Platform,
  userId: string,
  { id: importId, item_id: itemId }: { id: number; item_id: number },
  decision: ReviewDecision,
): Promise<void> {
  return runWithImportLock(platform, userId, async (lockedPlatform) => {
    const { db } = lockedPlatform;
    await requireImportRow(db, userId, importId);
    const row = await db
      .selectFrom('import_items')
      .selectAll()
      .where('import_id', '=', importId)
      .where('id', '=', itemId)
      .executeTakeFirstOrThrow(createImportNotFoundError);
    if (row.outcome !== 'needs_review' && row.skip_reason !== MEMBER_SKIP_REASON) {
      const isRepeated = decision.action === 'match' && decision.title_key === row.title_key;
      if (isRepeated) return;
      throw new ApiError('conflict', 'This title has already been reviewed');
    }
    await updateItemRows(db, [applyDecision(row, decision)]);
    if (decision.action === 'match') await scheduleBatch(lockedPlatform, importId);
  });
}

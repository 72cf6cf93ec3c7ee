import { mergeTitleRecords, type TitleRecord } from '@tracker/core/library';
import { applyImportItem, ENTRY_LIMIT_REASON } from '@tracker/core/transfer';
import { isEqual, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Platform } from '../../../platform/platform.ts';
import { applyPatches, readLibrary } from '../../library/index.ts';
import { updateItemRows, type ItemRow } from '../import-rows.ts';
import type { Match, MatchResult } from '../matching/match-result.ts';

/** After this many failures an item goes to review, where the member can search for its title. */
const MAX_ATTEMPT_COUNT = 75;

export interface MatchAttempt {
  row: ItemRow;
  /** Null when the catalogue failed. */
  result: MatchResult | null;
}

/** Drops the attempts whose rows an Undo, a sync or another worker has changed meanwhile. */
async function filterCurrentAttempts(
  db: Database,
  attempts: MatchAttempt[],
): Promise<MatchAttempt[]> {
  const storedRows = await db
    .selectFrom('import_items')
    .selectAll()
    .where(sql<boolean>`id = any(${attempts.map(({ row }) => row.id)})`)
    .execute();
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return attempts.filter(({ row }) => isEqual(row, storedRowsById.get(row.id)));
}

/** Writes the matches to the library, and resolves to their rows with the outcomes. */
async function applyMatches(
  platform: Platform,
  userId: string,
  matches: (Match & { row: ItemRow })[],
): Promise<ItemRow[]> {
  if (matches.length === 0) return [];
  const titleKeys = uniq(matches.map(({ title }) => title.id));
  const { records, memberRecord } = await readLibrary(platform.db, userId, titleKeys);
  const recordsByKey = new Map(records.map((record) => [record.title_key, record]));
  const writes: { row: ItemRow; titlePatch: TitleRecord }[] = [];

  const rows = matches.map(({ row: pendingRow, title, item }) => {
    const record = recordsByKey.get(title.id) ?? { title_key: title.id };
    const applied = applyImportItem(item, { title, record, memberRecord }, pendingRow.context);
    const row: ItemRow = {
      ...pendingRow,
      item,
      title_key: title.id,
      outcome: applied.outcome,
      unnumbered_episode_count: applied.unnumberedEpisodeCount,
    };
    if (applied.titlePatch) {
      recordsByKey.set(title.id, mergeTitleRecords(record, applied.titlePatch));
      writes.push({ row, titlePatch: applied.titlePatch });
    }
    return row;
  });

  const patches = writes.map(({ titlePatch }) => ({ title: titlePatch }));
  const refusals = await applyPatches(platform, userId, patches);
  const refusedRows = new Set(refusals.map(({ index }) => writes[index]?.row));
  return rows.map((row) =>
    refusedRows.has(row)
      ? { ...row, outcome: 'skipped', skip_reason: ENTRY_LIMIT_REASON, title_key: null }
      : row,
  );
}

/** Call it under the import lock, so that library writes and outcomes commit together. */
export async function saveAttempts(
  platform: Platform,
  userId: string,
  attempts: MatchAttempt[],
): Promise<void> {
  const matches: (Match & { row: ItemRow })[] = [];
  const unmatchedRows: ItemRow[] = [];
  for (const { row, result } of await filterCurrentAttempts(platform.db, attempts)) {
    if (result === null) {
      const attemptCount = row.attempt_count + 1;
      const outcome = attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'needs_review';
      unmatchedRows.push({ ...row, outcome, attempt_count: attemptCount });
    } else if (result.kind === 'matched') {
      matches.push({ ...result, row });
    } else if (result.kind === 'ambiguous') {
      const { candidateKeys } = result;
      unmatchedRows.push({
        ...row,
        outcome: 'needs_review',
        title_key: null,
        candidate_keys: candidateKeys,
      });
    } else {
      unmatchedRows.push({
        ...row,
        outcome: 'skipped',
        title_key: null,
        skip_reason: result.reason,
      });
    }
  }
  const matchedRows = await applyMatches(platform, userId, matches);
  await updateItemRows(platform.db, [...matchedRows, ...unmatchedRows]);
}

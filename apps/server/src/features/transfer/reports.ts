import {
  importOutcomeSchema,
  MAX_SKIP_TEXT_LENGTH,
  type ImportOutcome,
  type ImportRecord,
  type ImportReport,
  type SkipGroup,
} from '@tracker/core/transfer';
import { sumBy } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';
import { createImportNotFoundError, type ImportRow } from './import-rows.ts';

const MAX_LISTED_IMPORT_COUNT = 200;

function countByOutcome<Total extends { outcome: ImportOutcome }>(
  totals: Total[],
  getCount: (total: Total) => number,
): Record<ImportOutcome, number> {
  const entries = importOutcomeSchema.options.map((outcome) => [
    outcome,
    sumBy(totals, (total) => (total.outcome === outcome ? getCount(total) : 0)),
  ]);
  return Object.fromEntries(entries);
}

function getRecordState(row: Pick<ImportRow, 'state' | 'failure_count'>): ImportRecord['state'] {
  if (row.state === 'complete') return 'complete';
  return row.failure_count > 0 ? 'waiting' : 'matching';
}

/** Started imports, newest first. Their `skip_groups` hold only the rows that the device skipped. */
async function readReports(
  db: Database,
  userId: string,
  importId?: number,
): Promise<ImportReport[]> {
  const query = db
    .selectFrom('imports')
    .leftJoin('server_links', 'server_links.id', 'imports.link_id')
    .select(['imports.id', 'source', 'state', 'failure_count', 'skip_groups', 'imports.created_at'])
    .select('server_links.name as server_name')
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom('import_items')
          .select(({ fn }) => [
            'outcome',
            fn.countAll<number>().as('item_count'),
            fn.sum<number>('row_count').as('row_count'),
            fn.sum<number>('unnumbered_episode_count').as('unnumbered_count'),
          ])
          .whereRef('import_id', '=', 'imports.id')
          .groupBy('outcome'),
      ).as('totals'),
    )
    .where('imports.user_id', '=', userId)
    .where('state', '!=', 'uploading')
    .orderBy('imports.id', 'desc')
    .limit(MAX_LISTED_IMPORT_COUNT);
  const rows = await (importId ? query.where('imports.id', '=', importId) : query).execute();

  return rows.map(({ totals, ...row }) => {
    const rowCounts = countByOutcome(totals, (total) => total.row_count);
    rowCounts.skipped += sumBy(row.skip_groups, (group) => group.row_count);
    return {
      id: row.id,
      source: row.source,
      server_name: row.server_name,
      state: getRecordState(row),
      created_at: row.created_at.getTime(),
      row_counts: rowCounts,
      item_counts: countByOutcome(totals, (total) => total.item_count),
      unnumbered_episode_count: sumBy(totals, (total) => total.unnumbered_count),
      skip_groups: row.skip_groups,
    };
  });
}

export async function listImports(db: Database, userId: string): Promise<ImportRecord[]> {
  return (await readReports(db, userId)).map(({ skip_groups, ...record }) => record);
}

function readSkippedItemGroups(db: Database, importId: number): Promise<SkipGroup[]> {
  // PostgreSQL counts code points, and one can take two UTF-16 code units.
  const maxExampleLength = MAX_SKIP_TEXT_LENGTH / 2;
  return db
    .selectFrom('import_items')
    .select(({ fn }) => [
      'skip_reason as reason',
      fn.sum<number>('row_count').as('row_count'),
      sql<string>`left(max(item ->> 'title'), ${maxExampleLength})`.as('example'),
    ])
    .where('import_id', '=', importId)
    .where('outcome', '=', 'skipped')
    .groupBy('skip_reason')
    .orderBy('skip_reason')
    .$narrowType<{ reason: NotNull }>()
    .execute();
}

export async function getImportReport(
  db: Database,
  userId: string,
  importId: number,
): Promise<ImportReport> {
  const [report] = await readReports(db, userId, importId);
  if (!report) throw createImportNotFoundError();
  const itemGroups = await readSkippedItemGroups(db, importId);
  return { ...report, skip_groups: [...itemGroups, ...report.skip_groups] };
}

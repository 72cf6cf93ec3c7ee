import type { MemberRecord } from '@tracker/core/library';
import {
  TITLE_FIELDS,
  type CellMapField,
  type Cursor,
  type PackedRecord,
  type RecordColumns,
  type TitleColumns,
} from '@tracker/core/sync';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import type { LibraryVersions } from '../../platform/http/router.ts';
import { TRACKED_TITLE_COLUMNS } from '../catalogue/index.ts';
import { IS_ENTRY_TRACKED_SQL } from './queries.ts';
import { CELL_MAP_COLUMNS_SQL, MEMBER_RECORD_SQL, RECORD_COLUMNS_SQL } from './record-sql.ts';

export const PAGE_SIZE = 1_000;

export interface RecordPage extends LibraryVersions {
  is_checkpoint_known: boolean;
  member_record: PackedRecord<MemberRecord> | null;
  records: Omit<RecordColumns, CellMapField> | null;
  /** The highest version in `records`. */
  last_version: number;
}

export interface TitlePage extends Pick<LibraryVersions, 'token'> {
  titles: TitleColumns | null;
}

type CellMapPage = Pick<LibraryVersions, 'token'> & Pick<RecordColumns, CellMapField>;

// The first PAGE_SIZE entries of member $1 past version $2. The page's end comes from the index
// alone: with a plain LIMIT, the planner sorts the whole rest of the library for every page.
const PAGE_ENTRIES_SQL = `select * from entries
  where user_id = $1 and version > $2 and version <= (
    select max(version) from (
      select version from entries
      where user_id = $1 and version > $2 order by version limit ${PAGE_SIZE}
    ) as versions
  )
  order by title_key`;

const INDEXED_ENTRIES_SQL = `select *, row_number() over () - 1 as record_index
  from (${PAGE_ENTRIES_SQL}) as entries`;

const RECORD_PAGE_SQL = `with page as materialized (${INDEXED_ENTRIES_SQL})
  select version, token, inbox_version,
    $3::bigint = 0 or (version, token) = ($3, $4) or exists (
      select from library_checkpoints where (user_id, version, token) = ($1, $3, $4)
    ) as is_checkpoint_known,
    case when member_record_version > $2 then ${MEMBER_RECORD_SQL} end as member_record,
    ${RECORD_COLUMNS_SQL} as records,
    (select coalesce(max(version), 0) from page) as last_version
  from libraries where user_id = $1`;

const CELL_MAP_PAGE_SQL = `with page as (${INDEXED_ENTRIES_SQL})
  select token, ${CELL_MAP_COLUMNS_SQL} from libraries where user_id = $1`;

const PAGE_TITLES_SQL = `select ${TRACKED_TITLE_COLUMNS.join()}
  from (${PAGE_ENTRIES_SQL}) as entries join titles on titles.key = entries.title_key
  where title_version > $3 and ${IS_ENTRY_TRACKED_SQL}`;

const TITLE_PAGE_SQL = `select token, (
    select row_to_json(title_columns) from (
      select ${TITLE_FIELDS.map((field) => `json_agg(${field}) as ${field}`).join()}
      from (${PAGE_TITLES_SQL}) as page_titles having count(*) > 0
    ) as title_columns
  ) as titles
  from libraries where user_id = $1`;

/** Undefined before the member's first write. */
export async function readRecordPage(
  db: Database,
  userId: string,
  { record_version, checkpoint }: Cursor,
): Promise<RecordPage | undefined> {
  const parameters = [userId, record_version, checkpoint.version, checkpoint.token];
  const [page] = await executePrepared<RecordPage>(db, { sql: RECORD_PAGE_SQL, parameters });
  return page;
}

/** The cell maps of the page of records that has the same `token`. */
export async function readCellMapPage(
  db: Database,
  userId: string,
  { record_version }: Cursor,
): Promise<CellMapPage | undefined> {
  const parameters = [userId, record_version];
  const [page] = await executePrepared<CellMapPage>(db, { sql: CELL_MAP_PAGE_SQL, parameters });
  return page;
}

/** The titles that the device lacks for the page of records that has the same `token`. */
export async function readTitlePage(
  db: Database,
  userId: string,
  { record_version, title_version }: Cursor,
): Promise<TitlePage | undefined> {
  const parameters = [userId, record_version, title_version];
  const [page] = await executePrepared<TitlePage>(db, { sql: TITLE_PAGE_SQL, parameters });
  return page;
}

import type { Schedule, TitleKey } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import {
  unpackRecord,
  type Cursor,
  type PackedRecord,
  type RecordColumns,
} from '@tracker/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { MEMBER_RECORD_SQL, RECORD_COLUMNS_SQL, TITLE_RECORD_SQL } from './record-sql.ts';

export const PAGE_SIZE = 1_000;

/** The member's `libraries` row, which the first write creates. */
export interface LibraryHead {
  version: number;
  token: string;
  member_record_version: number;
  record_count: number;
  inbox_version: number;
}

const INITIAL_HEAD: LibraryHead = {
  version: 0,
  token: '',
  member_record_version: 0,
  record_count: 0,
  inbox_version: 0,
};

const HEAD_SQL = `select version, token, member_record_version, record_count, inbox_version
  from libraries where user_id = $1`;

export async function readHead(db: Database, userId: string): Promise<LibraryHead> {
  const [head] = await executePrepared<LibraryHead>(db, { sql: HEAD_SQL, parameters: [userId] });
  return head ?? INITIAL_HEAD;
}

/** The part of a library that one update reads. */
export type Scope = 'whole_library' | { titleKeys: TitleKey[]; includesMemberRecord: boolean };

export interface StoredTitle {
  /** Holds only `title_key` when the member has no row for the title. */
  record: TitleRecord;
  /** Null when the member has no row for the title. */
  titleVersion: number | null;
  /** Null when the title's details are not cached. */
  schedule: Schedule | null;
}

export interface Snapshot {
  head: LibraryHead;
  timeZone: string;
  titles: Map<TitleKey, StoredTitle>;
  /** Empty unless the scope includes it. */
  memberRecord: MemberRecord;
}

interface SnapshotRow {
  head: LibraryHead | null;
  time_zone: string;
  member_record: PackedRecord<MemberRecord> | null;
  titles: [TitleKey, [PackedRecord<TitleRecord>, number] | null, Schedule | null][] | null;
}

// Each key is looked up in a subquery of its own, so no plan can scan the whole library.
// It compares with profiles.id, not $1: for a member whom the statistics lack, as after a first
// import, the planner would expect one row and filter the (user_id, version) index for every key.
function createSnapshotSql(titleKeysSql: string, memberRecordSql: string): string {
  return `select
    time_zone,
    (select row_to_json(head) from (${HEAD_SQL}) as head) as head,
    ${memberRecordSql} as member_record,
    (
      select json_agg(json_build_array(
        scope.key,
        (select json_build_array(${TITLE_RECORD_SQL}, title_version)
          from entries where user_id = profiles.id and title_key = scope.key),
        (select schedule from titles where titles.key = scope.key and has_details)
      ))
      from ${titleKeysSql} as scope (key)
    ) as titles
    from profiles where id = $1`;
}

const LISTED_KEYS_SQL = 'json_array_elements_text($2)';
const ALL_KEYS_SQL = '(select title_key from entries where user_id = $1)';
const TITLES_SQL = createSnapshotSql(LISTED_KEYS_SQL, 'null');
const TITLES_AND_MEMBER_SQL = createSnapshotSql(LISTED_KEYS_SQL, MEMBER_RECORD_SQL);
const WHOLE_LIBRARY_SQL = createSnapshotSql(ALL_KEYS_SQL, MEMBER_RECORD_SQL);

/** One statement, so the head and the records are consistent. */
export async function readSnapshot(db: Database, userId: string, scope: Scope): Promise<Snapshot> {
  const query =
    scope === 'whole_library'
      ? { sql: WHOLE_LIBRARY_SQL, parameters: [userId] }
      : {
          sql: scope.includesMemberRecord ? TITLES_AND_MEMBER_SQL : TITLES_SQL,
          parameters: [userId, JSON.stringify(scope.titleKeys)],
        };
  const [row] = await executePrepared<SnapshotRow>(db, query);
  if (!row) throw new ApiError('not_found', 'The member does not exist');

  const titles = new Map<TitleKey, StoredTitle>();
  for (const [titleKey, entry, schedule] of row.titles ?? []) {
    const [packedRecord, titleVersion] = entry ?? [{ title_key: titleKey }, null];
    titles.set(titleKey, {
      record: unpackRecord<TitleRecord>(packedRecord),
      titleVersion,
      schedule,
    });
  }
  return {
    head: row.head ?? INITIAL_HEAD,
    timeZone: row.time_zone,
    titles,
    memberRecord: unpackRecord<MemberRecord>(row.member_record ?? {}),
  };
}

interface PageRow extends LibraryHead {
  is_checkpoint_known: boolean;
  member_record: PackedRecord<MemberRecord> | null;
  records: RecordColumns | null;
  /** The version of the page's last record. */
  last_version: number;
  /** Those of the page's titles that the device needs and lacks. */
  outdated_title_keys: TitleKey[];
}

// Without OFFSET, the planner may hash the list items of every member.
const IS_ENTRY_TRACKED_SQL = `(added_at is not null or exists (
  select from list_items
  where user_id = entries.user_id and title_key = entries.title_key and position is not null
  offset 0
))`;

const PAGE_SQL = `with page as materialized (
    select *, row_number() over (order by version) - 1 as record_index
    from entries where user_id = $1 and version > $4 order by version limit ${PAGE_SIZE}
  )
  select
  head.*,
  $2::bigint = 0 or (version, token) = ($2, $3) or exists (
    select from library_checkpoints where (user_id, version, token) = ($1, $2, $3)
  ) as is_checkpoint_known,
  case when member_record_version > $4 then ${MEMBER_RECORD_SQL} end as member_record,
  ${RECORD_COLUMNS_SQL} as records,
  (select coalesce(max(version), 0) from page) as last_version,
  to_json(array(
    select title_key from page as entries where title_version > $5 and ${IS_ENTRY_TRACKED_SQL}
  )) as outdated_title_keys
  from (${HEAD_SQL}) as head`;

const EMPTY_PAGE = { member_record: null, records: null, last_version: 0, outdated_title_keys: [] };

/** The first PAGE_SIZE records past `cursor` in version order, consistent with the head. */
export async function readPage(db: Database, userId: string, cursor: Cursor): Promise<PageRow> {
  const { version, token } = cursor.checkpoint;
  const [row] = await executePrepared<PageRow>(db, {
    sql: PAGE_SQL,
    parameters: [userId, version, token, cursor.record_version, cursor.title_version],
  });
  return row ?? { ...INITIAL_HEAD, ...EMPTY_PAGE, is_checkpoint_known: version === 0 };
}

/** A condition on `entries` that holds for the rows whose title devices display. */
export const IS_ENTRY_TRACKED = sql.raw<boolean>(IS_ENTRY_TRACKED_SQL);

/** The subset of `titleKeys` that any member has in the library or on a list. */
export async function findTrackedTitleKeys(
  db: Database,
  titleKeys: readonly TitleKey[],
): Promise<TitleKey[]> {
  const { rows } = await sql<{ key: TitleKey }>`
    select key from unnest(${titleKeys}::text[]) as key
    where exists (select from entries where title_key = key and ${IS_ENTRY_TRACKED})
  `.execute(db);
  return rows.map(({ key }) => key);
}

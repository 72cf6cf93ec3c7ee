import type { Schedule, TitleKey } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import { unpackRecord, type PackedRecord } from '@tracker/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import { MEMBER_RECORD_SQL, TITLE_RECORD_SQL } from './record-sql.ts';

/** The member's `libraries` row, which the first write creates. */
export interface LibraryHead {
  version: number;
  token: string;
  member_record_version: number;
  record_count: number;
  inbox_version: number;
}

export const INITIAL_HEAD: LibraryHead = {
  version: 0,
  token: '',
  member_record_version: 0,
  record_count: 0,
  inbox_version: 0,
};

const HEAD_SQL = `select version, token, member_record_version, record_count, inbox_version
  from libraries where user_id = $1`;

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

// Without OFFSET, the planner may hash the list items of every member.
export const IS_ENTRY_TRACKED_SQL = `(added_at is not null or exists (
  select from list_items
  where user_id = entries.user_id and title_key = entries.title_key and position is not null
  offset 0
))`;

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

import type { Schedule, TitleKey } from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import { unpackRecord, type PackedRecord } from '@tracker/core/sync';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared, type PreparedQuery } from '../../platform/database/prepared.ts';
import type { Prefetch } from '../../platform/http/router.ts';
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

export interface TitleScope {
  titleKeys: TitleKey[];
  includesMemberRecord: boolean;
}

/** The part of a library that one update reads. */
export type Scope = 'whole_library' | TitleScope;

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

export type PackedSnapshot = [
  timeZone: string,
  head: LibraryHead | null,
  memberRecord: PackedRecord<MemberRecord> | null,
  titles: [TitleKey, [PackedRecord<TitleRecord>, number] | null, Schedule | null][] | null,
];

// Each key is looked up in a subquery of its own, so no plan can scan the whole library.
// It compares with profiles.id, not $1: for a member whom the statistics lack, as after a first
// import, the planner would expect one row and filter the (user_id, version) index for every key.
function createSnapshotExpression(titleKeysSql: string, memberRecordSql: string): string {
  return `json_build_array(profiles.time_zone, libraries, ${memberRecordSql}, (
    select json_agg(json_build_array(
      scope.key,
      (select json_build_array(${TITLE_RECORD_SQL}, title_version)
        from entries where user_id = profiles.id and title_key = scope.key),
      (select schedule from titles where titles.key = scope.key and has_details)
    ))
    from ${titleKeysSql} as scope (key)
  ))`;
}

const LISTED_KEYS_SQL = 'json_array_elements_text($2)';
const ALL_KEYS_SQL = '(select title_key from entries where user_id = profiles.id)';
const TITLES_SQL = createSnapshotExpression(LISTED_KEYS_SQL, 'null');
const TITLES_AND_MEMBER_SQL = createSnapshotExpression(LISTED_KEYS_SQL, MEMBER_RECORD_SQL);
const WHOLE_LIBRARY_SQL = createSnapshotExpression(ALL_KEYS_SQL, MEMBER_RECORD_SQL);

const getSnapshotSql = memoize(
  (expression: string) => `select ${expression} as snapshot
    from profiles left join libraries on libraries.user_id = profiles.id where profiles.id = $1`,
);

/** Its result is a PackedSnapshot. */
export function createSnapshotPrefetch(scope: TitleScope): Prefetch {
  return {
    sql: scope.includesMemberRecord ? TITLES_AND_MEMBER_SQL : TITLES_SQL,
    parameter: JSON.stringify(scope.titleKeys),
  };
}

export function unpackSnapshot(packedSnapshot: PackedSnapshot): Snapshot {
  const [timeZone, head, memberRecord, packedTitles] = packedSnapshot;
  const titles = new Map<TitleKey, StoredTitle>();
  for (const [titleKey, entry, schedule] of packedTitles ?? []) {
    const [packedRecord, titleVersion] = entry ?? [{ title_key: titleKey }, null];
    titles.set(titleKey, {
      record: unpackRecord<TitleRecord>(packedRecord),
      titleVersion,
      schedule,
    });
  }
  return {
    head: head ?? INITIAL_HEAD,
    timeZone,
    titles,
    memberRecord: unpackRecord<MemberRecord>(memberRecord ?? {}),
  };
}

function createSnapshotQuery(userId: string, scope: Scope): PreparedQuery {
  if (scope === 'whole_library') {
    return { sql: getSnapshotSql(WHOLE_LIBRARY_SQL), parameters: [userId] };
  }
  const { sql: expression, parameter } = createSnapshotPrefetch(scope);
  return { sql: getSnapshotSql(expression), parameters: [userId, parameter] };
}

/** One statement, so the head and the records are consistent. */
export async function readSnapshot(db: Database, userId: string, scope: Scope): Promise<Snapshot> {
  const query = createSnapshotQuery(userId, scope);
  const [row] = await executePrepared<{ snapshot: PackedSnapshot }>(db, query);
  if (!row) throw new ApiError('not_found', 'The member does not exist');
  return unpackSnapshot(row.snapshot);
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

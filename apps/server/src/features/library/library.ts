import type { TitleKey } from '@tracker/core/catalogue';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readSnapshot, type Scope, type Snapshot } from './queries.ts';
import { updateLibrary } from './update-library.ts';

export interface Library {
  /** Includes the records of removed titles. */
  records: TitleRecord[];
  memberRecord: MemberRecord;
}

function convertToLibrary({ titles, memberRecord }: Snapshot): Library {
  return { records: [...titles.values()].map(({ record }) => record), memberRecord };
}

function createScope(titleKeys?: TitleKey[]): Scope {
  return titleKeys ? { titleKeys, includesMemberRecord: true } : 'whole_library';
}

/** Includes the keys of removed titles. */
export async function listRecordKeys(db: Database, userId: string): Promise<TitleKey[]> {
  const rows = await db
    .selectFrom('entries')
    .select('title_key')
    .where('user_id', '=', userId)
    .execute();
  return rows.map((row) => row.title_key);
}

/** With `titleKeys`, `records` holds one record for each of those titles and no other. */
export async function readLibrary(
  db: Database,
  userId: string,
  titleKeys?: TitleKey[],
): Promise<Library> {
  return convertToLibrary(await readSnapshot(db, userId, createScope(titleKeys)));
}

/**
 * Replaces records without merging, so unlike a patch it can delete cells. `rewrite` must be pure
 * and cannot add titles. A record that it omits stays unchanged: empty one with `{ title_key }`.
 * With `titleKeys`, it receives only the records of those titles.
 */
export async function rewriteLibrary(
  platform: Platform,
  userId: string,
  rewrite: (library: Library) => Library,
  titleKeys?: TitleKey[],
): Promise<void> {
  await updateLibrary(platform, userId, createScope(titleKeys), (snapshot) => {
    const { records, memberRecord } = rewrite(convertToLibrary(snapshot));
    const changedRecords = records.filter(
      (record) => !isEqual(record, snapshot.titles.get(record.title_key)?.record),
    );
    return { records: changedRecords, memberRecord };
  });
}

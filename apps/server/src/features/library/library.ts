import type { TitleKey } from '@tracker/core/catalogue';
import type { MemberRecord, TitleRecord } from '@tracker/core/library';
import { isEqual } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { readSnapshot, type Snapshot } from './queries.ts';
import { updateLibrary } from './update-library.ts';

export interface Library {
  /** Includes the records of removed titles. */
  records: TitleRecord[];
  memberRecord: MemberRecord;
}

function convertToLibrary({ titles, memberRecord }: Snapshot): Library {
  return { records: [...titles.values()].map(({ record }) => record), memberRecord };
}

/** With `titleKeys`, `records` holds one record for each of those titles and no other. */
export async function readLibrary(
  db: Database,
  userId: string,
  titleKeys?: TitleKey[],
): Promise<Library> {
  const scope = titleKeys ? { titleKeys, includesMemberRecord: true } : 'whole_library';
  return convertToLibrary(await readSnapshot(db, userId, scope));
}

/**
 * Replaces records without merging, so unlike a patch it can delete cells. `rewrite` must be pure
 * and cannot add titles. A record that it omits stays unchanged: empty one with `{ title_key }`.
 */
export async function rewriteLibrary(
  platform: Platform,
  userId: string,
  rewrite: (library: Library) => Library,
): Promise<void> {
  await updateLibrary(platform, userId, 'whole_library', (snapshot) => {
    const { records, memberRecord } = rewrite(convertToLibrary(snapshot));
    const changedRecords = records.filter(
      (record) => !isEqual(record, snapshot.titles.get(record.title_key)?.record),
    );
    return { records: changedRecords, memberRecord };
  });
}

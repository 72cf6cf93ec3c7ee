import type { TrackedTitle } from '@tracker/core/catalogue';
import { createUnknownTitle } from '@tracker/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../../../apps/server/src/platform/database/connection.ts';
import type { LibraryTables } from '../../../../apps/server/src/platform/database/tables/library.ts';
import { createSeason } from '../../../../dev/sample-catalogue/index.ts';

export const FILM: TrackedTitle = { ...createUnknownTitle('film:1'), title: 'A film' };
export const BOOK: TrackedTitle = { ...createUnknownTitle('book:OL1W'), title: 'A book' };
export const SERIES: TrackedTitle = {
  ...createUnknownTitle('series:1'),
  title: 'A series',
  schedule: [createSeason(1, '1969-01-01', 3)],
};

const LIBRARY_TABLES: (keyof LibraryTables)[] = [
  'libraries',
  'library_checkpoints',
  'entries',
  'episode_marks',
  'viewings',
  'top_tens',
  'top_ten_items',
  'lists',
  'list_sharing',
  'list_items',
  'reading_goals',
  'spoiler_settings',
  'activities',
];

/** Copies one member's rows, and returns a function that puts them back as a restore would. */
export async function backUpLibrary(db: Database, userId: string) {
  const backups = await Promise.all(
    LIBRARY_TABLES.map(async (table) => ({
      table,
      rows: await db.selectFrom(table).selectAll().where('user_id', '=', userId).execute(),
    })),
  );
  return async function restoreLibrary() {
    for (const { table, rows } of backups) {
      await db.deleteFrom(table).where('user_id', '=', userId).execute();
      await sql`
        insert into ${sql.table(table)}
        select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
      `.execute(db);
    }
  };
}

import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readLibrary } from '../../../../apps/server/src/features/library/index.ts';
import {
  createDatabase,
  createPool,
} from '../../../../apps/server/src/platform/database/connection.ts';
import { migrateDatabase } from '../../../../apps/server/src/platform/database/migrate.ts';
import { migrations } from '../../../../apps/server/src/platform/database/migrations/index.ts';
import { createLogger } from '../../../../apps/server/src/platform/logger.ts';
import { createTestDatabase } from '../../../support/database.ts';

const USER_ID = '00000000-0000-4000-8000-000000000001';

const ROWS_BEFORE_MIGRATION = `
  insert into accounts (id, email) values ('${USER_ID}', 'reader@example.org');
  insert into profiles (id, handle, display_name, region) values ('${USER_ID}', 'reader', 'Reader', 'FR');
  insert into libraries (user_id, version, member_record_version, record_count)
    values ('${USER_ID}', 2, 2, 1);
  insert into entries (user_id, title_key, version, title_version, updated_at, added_at, added_at_stamp, status)
    values ('${USER_ID}', 'book:OL1W', 1, 1, now(), to_timestamp(2), 5, 'watchlist');
  insert into viewings values ('${USER_ID}', 'book:OL1W', 'a', false, '2020-02-29', 8, 'Good', 5, null);
  insert into reading_goals values ('${USER_ID}', 2020, 12, 5, null);
`;

test('a library stored before the calendar migration opens whole after it', async () => {
  const logger = createLogger('error');
  const database = await createTestDatabase();
  const db = createDatabase(createPool(database.url, logger));
  onTestFinished(() => db.destroy().then(database.drop));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  expect((await migrator.migrateTo('010-transfer')).error).toBeUndefined();
  await sql.raw(ROWS_BEFORE_MIGRATION).execute(db);

  await migrateDatabase(database.url, logger);

  expect(await readLibrary(db, USER_ID)).toEqual({
    records: [
      {
        title_key: 'book:OL1W',
        added_at: { value: 2_000, stamp: 5 },
        viewings: { a: { value: { viewed_on: '2020-02-29', rating: 8, note: 'Good' }, stamp: 5 } },
      },
    ],
    memberRecord: { reading_goals: { 2020: { value: 12, stamp: 5 } } },
  });
});

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table entries add column add_undone_stamp bigint`.execute(db);
}

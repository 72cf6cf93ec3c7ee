import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Undo deletes an import's cells, so only this row keeps a device from sending them again.
    create table undone_imports (
      user_id uuid not null references profiles on delete cascade,
      import_id integer not null,
      primary key (user_id, import_id)
    );
  `.execute(db);
}

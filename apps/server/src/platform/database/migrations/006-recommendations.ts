import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table recommendations (
      id uuid primary key default gen_random_uuid(),
      from_id uuid not null references profiles on delete cascade,
      to_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      note text check (char_length(note) <= 280),
      seen boolean not null default false,
      -- A dismissed row is kept for the 30-day rule and for Title Detail.
      is_dismissed boolean not null default false,
      -- Millisecond precision, like the page cursors that are compared with it.
      created_at timestamptz(3) not null default now(),
      check (from_id <> to_id)
    );
    create index on recommendations (to_id, created_at desc);
    create index on recommendations (from_id, created_at desc);
    create index on recommendations (title_key, to_id);
  `.execute(db);
}

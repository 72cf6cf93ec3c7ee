import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table calendar_feeds (
      user_id uuid primary key references profiles on delete cascade,
      token_hash bytea not null unique,
      created_at timestamptz not null
    );

    -- The hides_spoilers cell of the member record.
    create table spoiler_settings (
      user_id uuid primary key references profiles on delete cascade,
      hides_spoilers boolean,
      stamp bigint not null,
      source integer
    );
  `.execute(db);
}

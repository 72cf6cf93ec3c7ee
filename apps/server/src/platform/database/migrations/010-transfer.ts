import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type import_state as enum ('uploading', 'matching', 'complete');
    create type import_outcome as enum
      ('pending', 'imported', 'already_there', 'needs_review', 'skipped');

    create table imports (
      -- Also the source of every library cell that the import writes.
      id integer generated always as identity primary key,
      user_id uuid not null references profiles on delete cascade,
      source text not null,
      state import_state not null,
      options json not null,
      member_values json not null,
      -- The rows that the device skipped while reading the files.
      skip_groups json not null,
      time_zone text not null,
      byte_count integer not null default 0,
      -- All syncs of one media server feed one import.
      link_id uuid unique references server_links on delete set null,
      is_link_enabled boolean not null default false,
      -- When the next batch should run.
      due_at timestamptz not null,
      -- The number of consecutive batches that made no progress.
      failure_count integer not null default 0,
      created_at timestamptz not null
    );
    create index on imports (user_id);
    create index on imports (due_at) where state <> 'complete';

    -- Kept after matching, because undoing one import applies the items of the others again.
    create table import_items (
      id bigint generated always as identity primary key,
      import_id integer not null references imports on delete cascade,
      -- The index in the upload, or the identity of a watched title.
      item_key text collate "C" not null,
      item json not null,
      context json not null,
      row_count integer not null,
      outcome import_outcome not null default 'pending',
      attempt_count integer not null default 0,
      title_key text collate "C",
      candidate_keys text[] not null default '{}',
      skip_reason text,
      unnumbered_episode_count integer not null default 0,
      unique (import_id, item_key)
    );
    create index on import_items (import_id, outcome, attempt_count, id);
  `.execute(db);
}

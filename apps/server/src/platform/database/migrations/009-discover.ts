import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type suggestion_reason as enum ('genre', 'friends', 'upcoming');

    -- The titles that members like together with title_key. It identifies no member.
    create table title_neighbours (
      title_key text collate "C" primary key,
      neighbours json not null,
      computed_at timestamptz not null
    );

    -- Friends' ratings are read from this index alone, since their entries are scattered on disk.
    create index entries_by_rating on entries (user_id, rating) include (title_key, is_private)
      where rating is not null and added_at is not null;

    create table suggestions (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      position smallint not null,
      score double precision not null check (score > 0),
      reason suggestion_reason not null,
      genre text,
      computed_at timestamptz not null,
      primary key (user_id, title_key)
    );

    -- The friends whom a suggestion names. Each read checks that their ratings are still visible.
    create table suggestion_friends (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      friend_id uuid not null references profiles on delete cascade,
      primary key (user_id, title_key, friend_id)
    );
    create index on suggestion_friends (friend_id);

    create table dismissed_suggestions (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      primary key (user_id, title_key)
    );

    create table roulette_spins (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      spun_at timestamptz not null,
      primary key (user_id, title_key)
    );
  `.execute(db);
}

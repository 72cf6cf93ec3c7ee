import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type server_kind as enum ('plex', 'jellyfin', 'xtream');
    create type server_link_status as enum ('ok', 'failed', 'syncing');

    create table server_links (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      kind server_kind not null,
      name text not null,
      base_url text not null,
      server_id text,
      status server_link_status not null default 'ok',
      created_at timestamptz not null default now(),
      -- The last complete sync. Only items with this number are ever read.
      completed_sync_number integer,
      last_sync timestamptz,
      film_count integer not null default 0,
      series_count integer not null default 0,
      -- The sync that started last. It accepts items while the status is syncing.
      latest_sync_number integer not null default 0,
      staged_item_count integer not null default 0,
      heartbeat_at timestamptz
    );
    create index on server_links (user_id);
    create index on server_links (heartbeat_at) where status = 'syncing';

    -- Items are matched when they are read, so a title that is cached after the sync matches too.
    create table server_items (
      link_id uuid not null references server_links on delete cascade,
      sync_number integer not null,
      type title_type not null check (type <> 'book'),
      server_item_id text collate "C" not null,
      tmdb_id integer,
      imdb_id text,
      tvdb_id integer,
      normalized_title text collate "C",
      year smallint,
      alternative_title text collate "C",
      alternative_year smallint,
      primary key (link_id, sync_number, type, server_item_id)
    );
    create index on server_items (tmdb_id, link_id) where tmdb_id is not null;
    create index on server_items (imdb_id, link_id) where tmdb_id is null and imdb_id is not null;
    create index on server_items (tvdb_id, link_id) where tmdb_id is null and tvdb_id is not null;
    create index on server_items (normalized_title, link_id) where tmdb_id is null;
    create index on server_items (alternative_title, link_id)
      where tmdb_id is null and alternative_title is not null;

    -- Every catalogue title that a search found under one name.
    create table searched_title_names (
      normalized_title text collate "C" not null,
      type title_type not null,
      namesakes json not null,
      searched_at timestamptz not null,
      primary key (normalized_title, type)
    );
    create index on searched_title_names (searched_at);
  `.execute(db);
}

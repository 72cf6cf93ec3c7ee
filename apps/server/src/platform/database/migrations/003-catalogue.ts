import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type title_type as enum ('film', 'series', 'book');

    -- A cache. No table references it, so a catalogue outage cannot fail a library write.
    create table titles (
      key text collate "C" primary key,
      type title_type not null,
      source_id text not null,
      title text not null,
      original_title text,
      -- normalizeText of the two titles, for matching media-server items.
      normalized_title text collate "C",
      normalized_original_title text collate "C",
      year integer,
      poster_url text,
      backdrop_url text,
      synopsis text,
      genres text[] not null default '{}',
      authors text[] not null default '{}',
      runtime_min integer,
      page_count integer,
      season_count integer,
      release_date date,
      imdb_id text,
      tvdb_id integer,
      schedule json not null default '[]',
      -- False for a row known only from a list, which has no schedule, runtime or external ids.
      has_details boolean not null,
      fetched_at timestamptz not null
    );
    create index on titles (imdb_id) where imdb_id is not null;
    create index on titles (tvdb_id) where tvdb_id is not null;
    create index on titles (normalized_title);
    create index on titles (normalized_original_title) where normalized_original_title is not null;
    create index on titles (fetched_at);

    -- Every other catalogue reply: searches, lists, seasons, offers and look-ups.
    create table catalogue_replies (
      key_hash bytea primary key,
      value json not null,
      fetched_at timestamptz not null,
      delete_at timestamptz not null
    );
    create index on catalogue_replies (delete_at);

    -- The earliest time of each source's next request.
    -- Unlogged, because a row matters for a few seconds only.
    create unlogged table catalogue_rate_budgets (
      source text primary key,
      next_slot_at timestamptz not null
    );
  `.execute(db);
}

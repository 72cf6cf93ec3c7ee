import { sql, type Kysely } from 'kysely';

// A cell is stored as its value columns, a stamp and a source. A null value is a cleared cell.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type entry_status as enum ('watchlist', 'in_progress', 'done', 'paused', 'dropped');
    create type activity_kind as enum (
      'finished', 'watched_episodes', 'dropped', 'paused', 'started', 'read_pages',
      'rated', 'reviewed', 'watchlisted', 'added'
    );

    -- Every write to a member's library locks this row, so version order is commit order.
    create table libraries (
      user_id uuid primary key references profiles on delete cascade,
      version bigint not null default 0,
      token text not null default '',
      member_record_version bigint not null default 0,
      record_count integer not null default 0,
      inbox_version bigint not null default 0
    ) with (fillfactor = 70);

    -- The random token of each write. A cursor whose token is missing here predates a restore.
    create table library_checkpoints (
      user_id uuid not null references profiles on delete cascade,
      version bigint not null,
      token text not null,
      created_at timestamptz not null,
      primary key (user_id, version)
    );

    -- A row outlives its entry's removal. It is in the library only while added_at is not null.
    create table entries (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      version bigint not null,
      -- The version at which devices last needed the title's summary and schedule.
      title_version bigint not null,
      -- When the server first stored the row, which added_at does not tell for an import.
      inserted_at timestamptz not null default now(),
      updated_at timestamptz not null,
      removed_stamp bigint,
      -- The Unix epoch when the date is unknown.
      added_at timestamptz,
      is_added_at_unknown boolean not null default false,
      added_at_stamp bigint,
      added_at_source integer,
      -- Derived by getStatus, and derived again on the member's local date status_expires_on.
      status entry_status,
      status_expires_on date,
      status_choice entry_status,
      finished_at timestamptz,
      status_stamp bigint,
      status_source integer,
      rating numeric(3, 1) check (rating between 1 and 10),
      rating_stamp bigint,
      rating_source integer,
      comment varchar(2000),
      is_spoiler boolean not null default false,
      comment_stamp bigint,
      comment_source integer,
      reading_progress json,
      reading_progress_stamp bigint,
      reading_progress_source integer,
      page_count integer,
      page_count_stamp bigint,
      page_count_source integer,
      is_private boolean not null default false,
      privacy_choice boolean,
      privacy_stamp bigint,
      privacy_source integer,
      primary key (user_id, title_key),
      unique (user_id, version),
      check (num_nulls(added_at, added_at_stamp, status) in (0, 3))
    );
    create index on entries (title_key, user_id);
    create index on entries (status_expires_on) where status_expires_on is not null;

    create table episode_marks (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      season integer not null,
      episode integer not null,
      is_watched boolean not null,
      -- Null when the episode is unmarked, or was watched on an unknown date.
      watched_on date check (is_watched or watched_on is null),
      stamp bigint not null,
      source integer,
      primary key (user_id, title_key, season, episode)
    );

    create table viewings (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      id text collate "C" not null,
      is_deleted boolean not null,
      viewed_on date,
      rating numeric(3, 1) check (rating between 1 and 10),
      note varchar(20000),
      stamp bigint not null,
      source integer,
      primary key (user_id, title_key, id)
    );

    create table top_tens (
      user_id uuid primary key references profiles on delete cascade,
      is_cleared boolean not null,
      stamp bigint not null,
      source integer
    );

    create table top_ten_items (
      user_id uuid not null references profiles on delete cascade,
      position integer not null check (position between 1 and 10),
      title_key text collate "C" not null,
      primary key (user_id, position),
      unique (user_id, title_key) deferrable
    );

    create table lists (
      user_id uuid not null references profiles on delete cascade,
      id uuid not null,
      -- Null for a deleted list.
      name varchar(200),
      stamp bigint not null,
      source integer,
      primary key (user_id, id)
    );

    -- list_sharing and list_items have no foreign key to lists: patches may arrive in any order.
    create table list_sharing (
      user_id uuid not null references profiles on delete cascade,
      list_id uuid not null,
      -- A list is private unless it has a row with true.
      is_shared boolean,
      stamp bigint not null,
      source integer,
      primary key (user_id, list_id)
    );

    create table list_items (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      list_id uuid not null,
      -- Null for a title that was taken off the list.
      position double precision,
      stamp bigint not null,
      source integer,
      primary key (user_id, title_key, list_id)
    );
    create index on list_items (user_id, list_id, position) where position is not null;

    create table reading_goals (
      user_id uuid not null references profiles on delete cascade,
      year integer not null,
      book_count integer check (book_count > 0),
      stamp bigint not null,
      source integer,
      primary key (user_id, year)
    );

    -- One feed card. Private entries have rows too: readers filter by entries.is_private.
    create table activities (
      user_id uuid not null references profiles on delete cascade,
      title_key text collate "C" not null,
      local_date date not null,
      occurred_at timestamptz not null,
      kind activity_kind not null,
      rating numeric(3, 1),
      has_comment boolean not null,
      episode_count integer not null,
      last_season integer,
      last_episode integer,
      primary key (user_id, title_key, local_date)
    );
    create index on activities (user_id, occurred_at, title_key);
  `.execute(db);
}

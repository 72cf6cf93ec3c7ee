import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_kind as enum
      ('friend_request', 'friend_accept', 'recommendation', 'new_episode', 'release');

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      kind notification_kind not null,
      payload jsonb not null,
      read boolean not null default false,
      -- The member who caused it, so that it is deleted with their account.
      actor_id uuid references profiles on delete cascade,
      title_key text collate "C" generated always as (payload ->> 'title_key') stored,
      event_key text not null,
      created_at timestamptz(3) not null,
      unique (user_id, kind, event_key)
    );
    create index on notifications (user_id, created_at desc);
    create index on notifications (actor_id);
    create index on notifications (created_at);

    create table disabled_notification_kinds (
      user_id uuid not null references profiles on delete cascade,
      kind notification_kind not null,
      primary key (user_id, kind)
    );

    create table device_tokens (
      token text primary key,
      user_id uuid not null references profiles on delete cascade,
      session_token_hash bytea not null unique references sessions on delete cascade,
      platform text not null,
      updated_at timestamptz not null
    );
    create index on device_tokens (user_id);

    -- The outbox: pushes that the push service has not accepted yet.
    create table push_deliveries (
      id bigint primary key generated always as identity,
      notification_id uuid not null references notifications on delete cascade,
      device_token text not null references device_tokens on delete cascade,
      send_at timestamptz not null,
      failure_count integer not null default 0
    );
    create index on push_deliveries (notification_id);
    create index on push_deliveries (device_token);
    create index on push_deliveries (send_at);

    -- Accepted pushes whose receipts have not been read yet.
    create table push_tickets (
      id text primary key,
      device_token text not null references device_tokens on delete cascade,
      sent_at timestamptz not null
    );
    create index on push_tickets (device_token);

    create table regional_release_dates (
      title_key text collate "C" not null references titles on delete cascade,
      region char(2) not null,
      release_date date not null,
      primary key (title_key, region)
    );

    -- Announcements start from the titles that have a date today, never from entries.
    create index on regional_release_dates (release_date);
    create index titles_by_release_date on titles (release_date);
    -- With fastupdate, a long pending list makes the planner parse every schedule instead.
    create index titles_by_air_date on titles
      using gin (jsonb_path_query_array(schedule::jsonb, '$[*].episodes[*][1]'))
      with (fastupdate = off) where type = 'series';
  `.execute(db);
}

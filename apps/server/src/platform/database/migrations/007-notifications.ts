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
      event_key text not null,
      created_at timestamptz(3) not null,
      unique (user_id, kind, event_key)
    );
    create index on notifications (user_id, created_at desc);
    create index on notifications (actor_id);
  `.execute(db);
}

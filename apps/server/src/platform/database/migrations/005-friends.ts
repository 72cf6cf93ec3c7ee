import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type friendship_state as enum ('pending', 'accepted', 'declined');

    create table friendships (
      id uuid primary key default gen_random_uuid(),
      requester_id uuid not null references profiles on delete cascade,
      addressee_id uuid not null references profiles on delete cascade,
      state friendship_state not null,
      created_at timestamptz not null default now(),
      declined_at timestamptz,
      check (requester_id <> addressee_id),
      check ((state = 'declined') = (declined_at is not null))
    );
    create unique index friendships_pair
      on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
    create index on friendships (requester_id, addressee_id);
    create index on friendships (addressee_id, requester_id);

    -- Every access check excludes suspended accounts.
    create index on accounts (id) where suspended_at is not null;

    -- Deleting an account ends its friendships by cascade, and the other members' apps must notice.
    create function raise_inbox_versions_of_friends() returns trigger language plpgsql as $$
    begin
      update libraries set inbox_version = inbox_version + 1
      where user_id in (
        select addressee_id from friendships where requester_id = old.id
        union all
        select requester_id from friendships where addressee_id = old.id
      );
      return old;
    end $$;
    create trigger raise_inbox_versions_of_friends before delete on profiles
      for each row execute function raise_inbox_versions_of_friends();

    create table blocks (
      blocker_id uuid not null references profiles on delete cascade,
      blocked_id uuid not null references profiles on delete cascade,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index on blocks (blocked_id);

    create table reports (
      id integer primary key generated always as identity,
      reporter_id uuid not null references profiles on delete cascade,
      reported_id uuid not null references profiles on delete cascade,
      reason text not null,
      details text,
      -- Set for a review. The text is copied, since its author can edit it after the report.
      title_key text,
      review_text text,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index on reports (reporter_id);
    create index on reports (reported_id);
  `.execute(db);
}

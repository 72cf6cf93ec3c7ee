import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      suspended_at timestamptz,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    -- Nothing here identifies the account. Rows are kept, since a device can return years later.
    create table deleted_account_tokens (
      token_hash bytea primary key
    );

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table profiles (
      id uuid primary key references accounts on delete cascade,
      handle text collate "C" not null unique check (handle ~ '^[a-z0-9_]{3,20}$'),
      display_name text not null,
      avatar_url text,
      favourite_genres text[] not null default '{}' check (cardinality(favourite_genres) <= 10),
      region char(2) not null,
      time_zone text not null default 'UTC',
      streaming_services integer[] not null default '{}',
      created_at timestamptz not null default now()
    );

    create table avatars (
      user_id uuid primary key references profiles on delete cascade,
      version text not null,
      jpeg bytea not null
    );
  `.execute(db);
}

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limits (
      key_hash bytea primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );

    create table job_runners (
      id text primary key,
      heartbeat_at timestamptz not null
    );
  `.execute(db);
}

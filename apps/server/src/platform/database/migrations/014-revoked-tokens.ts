import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Sessions that ended while their device was away. Nothing here identifies the account.
    create table revoked_tokens (
      token_hash bytea primary key
    );
  `.execute(db);
}

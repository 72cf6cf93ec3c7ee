import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

/** Tells the members' open apps, through their next poll, to fetch their inboxes again. */
export async function raiseInboxVersion(db: Database, userIds: readonly string[]): Promise<void> {
  // Rows are locked in id order, so two calls for the same members cannot deadlock.
  await sql`
    insert into libraries (user_id, inbox_version)
    select id, 1 from profiles where id = any(${userIds}) order by id
    on conflict (user_id) do update set inbox_version = libraries.inbox_version + 1
  `.execute(db);
}

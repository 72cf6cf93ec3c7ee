import { HANDLE_TAKEN_MESSAGE, type Profile, type ProfileFields } from '@tracker/core/account';
import { ApiError } from '@tracker/core/common';
import type { Insertable } from 'kysely';
import pg from 'pg';
import type { Database } from '../../platform/database/connection.ts';
import type { Tables } from '../../platform/database/tables/index.ts';

const PROFILE_COLUMNS = [
  'id',
  'handle',
  'display_name',
  'avatar_url',
  'favourite_genres',
  'region',
  'time_zone',
  'streaming_services',
] as const;

/** The unique constraint decides between concurrent requests for one handle. */
function rethrowHandleConflict(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'profiles_handle_key') {
    throw new ApiError('conflict', HANDLE_TAKEN_MESSAGE, 'handle');
  }
  throw error;
}

export async function findProfile(db: Database, userId: string): Promise<Profile | null> {
  const profile = await db
    .selectFrom('profiles')
    .select(PROFILE_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
  return profile ?? null;
}

export function saveProfile(db: Database, row: Insertable<Tables['profiles']>): Promise<Profile> {
  const { id, ...fields } = row;
  return db
    .insertInto('profiles')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .returning(PROFILE_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(rethrowHandleConflict);
}

export function updateProfile(
  db: Database,
  userId: string,
  changes: Partial<ProfileFields & Pick<Profile, 'avatar_url'>>,
): Promise<Profile> {
  // Setting `id` to its own value keeps the statement valid when `changes` is empty.
  return db
    .updateTable('profiles')
    .set({ ...changes, id: userId })
    .where('id', '=', userId)
    .returning(PROFILE_COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'This profile no longer exists'))
    .catch(rethrowHandleConflict);
}

export async function isHandleAvailable(
  db: Database,
  handle: string,
  userId: string,
): Promise<boolean> {
  const owner = await db
    .selectFrom('profiles')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return !owner || owner.id === userId;
}

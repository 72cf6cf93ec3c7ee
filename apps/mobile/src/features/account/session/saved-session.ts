import { profileSchema } from '@tracker/core/account';
import { z } from 'zod';

export const SESSION_STORAGE_KEY = 'session';

/** The part of the session that survives a restart. The token is in the keychain, never here. */
export const savedSessionSchema = z.object({
  user_id: z.string().nullable(),
  /** If it is unreadable, it is fetched again. */
  profile: profileSchema.nullable().catch(null),
  /** A path that was opened before sign-in and Profile Setup were complete. */
  pending_link: z.string().nullable(),
  /** Signed-out members whose cached data may still be on this device. */
  signed_out_user_ids: z.array(z.string()).default([]),
  /** Deleted accounts whose data may still be on this device. */
  deleted_user_ids: z.array(z.string()),
});

export type SavedSession = z.infer<typeof savedSessionSchema>;

export const EMPTY_SAVED_SESSION: SavedSession = {
  user_id: null,
  profile: null,
  pending_link: null,
  signed_out_user_ids: [],
  deleted_user_ids: [],
};

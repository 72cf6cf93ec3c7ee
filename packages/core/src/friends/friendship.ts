import { z } from 'zod';
import { handleSchema, publicMemberSchema } from '../account/index.ts';
import { DAY_MS, timestampSchema } from '../common/index.ts';

const RESEND_DELAY_MS = 7 * DAY_MS;

// PostgreSQL returns uuids in lower case, and ids from requests are compared with those.
export const memberIdSchema = z.uuid().toLowerCase();

/** The app's own links hold the id, since a handle can change and then be taken by someone else. */
export const handleOrIdSchema = z.union([handleSchema, memberIdSchema]);

/** The one row that a pair of members has, whoever asked first. */
export const friendshipSchema = z.object({
  id: z.uuid(),
  requester_id: z.uuid(),
  addressee_id: z.uuid(),
  state: z.enum(['pending', 'accepted', 'declined']),
  created_at: timestampSchema,
  declined_at: timestampSchema.nullable(),
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** How another member stands to the viewer. A block is never a relationship: it hides the member. */
export const relationshipSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['self', 'friend', 'request_sent', 'request_received', 'none']) }),
  z.object({ kind: z.literal('declined'), resend_in_days: z.int() }),
]);
export type Relationship = z.infer<typeof relationshipSchema>;

export const personSchema = publicMemberSchema.extend({ relationship: relationshipSchema });
export type Person = z.infer<typeof personSchema>;

/** A decline binds only the requester: the member who declined may send a request at any time. */
export function getRelationship(
  friendship: Friendship | undefined,
  viewerId: string,
  now: number,
): Relationship {
  if (!friendship) return { kind: 'none' };
  if (friendship.state === 'accepted') return { kind: 'friend' };
  const isRequester = friendship.requester_id === viewerId;
  if (friendship.declined_at === null) {
    return { kind: isRequester ? 'request_sent' : 'request_received' };
  }
  const remainingMs = friendship.declined_at + RESEND_DELAY_MS - now;
  if (!isRequester || remainingMs <= 0) return { kind: 'none' };
  return { kind: 'declined', resend_in_days: Math.ceil(remainingMs / DAY_MS) };
}

export function formatResendDelay(dayCount: number): string {
  return `You can send another request in ${dayCount === 1 ? '1 day' : `${dayCount} days`}`;
}

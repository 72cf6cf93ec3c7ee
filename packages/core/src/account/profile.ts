import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { genreSchema } from '../catalogue/index.ts';
import { createTextSchema, isTimeZone, regionSchema } from '../common/index.ts';

export const MAX_FAVOURITE_GENRES = 10;
export const HANDLE_TAKEN_MESSAGE = 'That handle is taken';

// Anything but whitespace, zero-width characters and blank filler letters.
const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/;

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters (a–z), digits or _');

export const profileSchema = z.object({
  id: z.uuid(),
  handle: handleSchema,
  display_name: createTextSchema(50)
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .refine((name) => VISIBLE_CHARACTER.test(name), 'Enter a name'),
  avatar_url: z.string().nullable(),
  favourite_genres: z
    .array(genreSchema)
    .max(MAX_FAVOURITE_GENRES, `Choose at most ${MAX_FAVOURITE_GENRES} genres`)
    .overwrite(uniq),
  region: regionSchema,
  time_zone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone name'),
  /** TMDB provider ids of the member's subscriptions. */
  streaming_services: z.array(z.int32().positive()).max(200).overwrite(uniq),
});
export type Profile = z.infer<typeof profileSchema>;

/** All that a member who is not a friend may see. */
export const publicMemberSchema = profileSchema.pick({ id: true, handle: true, avatar_url: true });
export type PublicMember = z.infer<typeof publicMemberSchema>;

export const friendSchema = publicMemberSchema.extend({ display_name: z.string() });
export type Friend = z.infer<typeof friendSchema>;

/** The fields that a member edits. The avatar has routes of its own. */
export const profileFieldsSchema = profileSchema.omit({ id: true, avatar_url: true });
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

import { z } from 'zod';
import { defineRoute, emptyReplySchema } from '../common/index.ts';
import { AVATAR_MESSAGES, MAX_AVATAR_BASE64_LENGTH } from './avatar.ts';
import { handleSchema, profileFieldsSchema, profileSchema } from './profile.ts';
import { emailSchema, signInCodeSchema } from './sign-in.ts';

const JSON_ENVELOPE_BYTES = 1_000;

export const requestSignInCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a sign-in code by e-mail. The reply is the same for known and unknown addresses',
  access: 'public',
  body: z.object({ email: emailSchema }),
  reply: emptyReplySchema,
});

export const createSessionRoute = defineRoute({
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a sign-in code for a Bearer token. A first sign-in creates the account',
  access: 'public',
  body: z.object({ email: emailSchema, code: signInCodeSchema }),
  reply: z.object({ token: z.string(), user_id: z.uuid(), profile: profileSchema.nullable() }),
});

export const deleteSessionRoute = defineRoute({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out this device',
  access: 'session',
  reply: emptyReplySchema,
});

export const deleteAllSessionsRoute = defineRoute({
  method: 'DELETE',
  path: '/auth/sessions',
  summary: 'Sign out every device, including this one',
  access: 'session',
  reply: emptyReplySchema,
});

export const getAccountRoute = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'Get the signed-in account. Its profile is null until PUT /me/profile',
  access: 'session',
  reply: z.object({ user_id: z.uuid(), profile: profileSchema.nullable() }),
});

export const deleteAccountRoute = defineRoute({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account and all its data. Its tokens then answer account_deleted',
  access: 'session',
  reply: emptyReplySchema,
});

export const saveProfileRoute = defineRoute({
  method: 'PUT',
  path: '/me/profile',
  summary: 'Create or replace the profile. An omitted optional field keeps its value',
  access: 'session',
  body: profileFieldsSchema.partial({ time_zone: true, streaming_services: true }),
  reply: profileSchema,
});

export const updateProfileRoute = defineRoute({
  method: 'PATCH',
  path: '/me/profile',
  summary: 'Change the given fields of the profile',
  access: 'member',
  body: profileFieldsSchema.partial(),
  reply: profileSchema,
});

export const checkHandleRoute = defineRoute({
  method: 'GET',
  path: '/handles/:handle',
  summary: 'Check whether the signed-in account can take a handle',
  access: 'session',
  params: z.object({ handle: handleSchema }),
  reply: z.object({ is_available: z.boolean() }),
});

export const uploadAvatarRoute = defineRoute({
  method: 'PUT',
  path: '/me/avatar',
  summary: `Replace the avatar with a JPEG, PNG, WebP or GIF image. ${AVATAR_MESSAGES.limits}`,
  access: 'member',
  body: z.object({
    image_base64: z.string().max(MAX_AVATAR_BASE64_LENGTH, AVATAR_MESSAGES.tooManyBytes),
  }),
  bodyLimitBytes: MAX_AVATAR_BASE64_LENGTH + JSON_ENVELOPE_BYTES,
  reply: profileSchema,
});

export const deleteAvatarRoute = defineRoute({
  method: 'DELETE',
  path: '/me/avatar',
  summary: 'Remove the avatar',
  access: 'member',
  reply: profileSchema,
});

export const getAvatarRoute = defineRoute({
  method: 'GET',
  path: '/avatars/:user_id.jpg',
  summary: "Get an avatar. A profile's avatar_url is this path with its version in `v`",
  access: 'public',
  params: z.object({ user_id: z.uuid() }),
  query: z.object({ v: z.string().max(64).optional() }),
  reply: z.instanceof(Uint8Array) as z.ZodType<Uint8Array>,
  replyContentType: 'image/jpeg',
});

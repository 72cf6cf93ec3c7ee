import {
  deleteAvatarRoute,
  getAvatarRoute,
  uploadAvatarRoute,
  type Profile,
} from '@tracker/core/account';
import { ApiError, buildRoutePath, HOUR_MS } from '@tracker/core/common';
import pLimit from 'p-limit';
import type { Database } from '../../platform/database/connection.ts';
import { computeSha256 } from '../../platform/hash.ts';
import type { Router } from '../../platform/http/router.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { encodeAvatar } from './avatar-image.ts';
import { updateProfile } from './profiles.ts';

const VERSION_BYTE_COUNT = 8;

const UPLOAD_LIMIT: RateLimit = {
  name: 'avatar_uploads_per_member',
  maxRequestCount: 30,
  windowMs: HOUR_MS,
  message: 'Too many photos were sent. Try again in an hour',
};

function saveAvatar(db: Database, userId: string, jpeg: Buffer): Promise<Profile> {
  const version = computeSha256(jpeg.toString('base64')).toString('hex', 0, VERSION_BYTE_COUNT);
  // A path, not a URL: clients resolve it against the backend's address, which can change.
  const avatarPath = `${buildRoutePath(getAvatarRoute, { user_id: userId })}?v=${version}`;
  return db.transaction().execute(async (transaction) => {
    const profile = await updateProfile(transaction, userId, { avatar_url: avatarPath });
    await transaction
      .insertInto('avatars')
      .values({ user_id: userId, version, jpeg })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ version, jpeg }))
      .execute();
    return profile;
  });
}

export function deleteAvatar(db: Database, userId: string): Promise<Profile> {
  return db.transaction().execute(async (transaction) => {
    const profile = await updateProfile(transaction, userId, { avatar_url: null });
    await transaction.deleteFrom('avatars').where('user_id', '=', userId).execute();
    return profile;
  });
}

export function registerAvatarRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  // Decoding one image at a time bounds the memory that uploads use.
  const runExclusively = pLimit(1);

  router.addRoute(uploadAvatarRoute, async ({ member, body }) => {
    await consumeRateLimit(platform, UPLOAD_LIMIT, member.id);
    const jpeg = await runExclusively(() => encodeAvatar(Buffer.from(body.image_base64, 'base64')));
    return saveAvatar(db, member.id, jpeg);
  });

  router.addRoute(deleteAvatarRoute, ({ member }) => deleteAvatar(db, member.id));

  router.addRoute(getAvatarRoute, async ({ params, query, reply }) => {
    const avatar = await db
      .selectFrom('avatars')
      .select(['version', 'jpeg'])
      .where('user_id', '=', params.user_id)
      .executeTakeFirst();
    if (!avatar) throw new ApiError('not_found', 'This member has no avatar');
    // `private` keeps the image out of shared caches, which would serve it after its deletion.
    const isCurrentVersion = query.v === avatar.version;
    reply.header(
      'Cache-Control',
      isCurrentVersion ? 'private, max-age=31536000, immutable' : 'private, no-cache',
    );
    return avatar.jpeg;
  });
}

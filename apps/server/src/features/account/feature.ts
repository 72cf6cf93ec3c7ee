import type { JobHandler } from '../../platform/jobs.ts';
import type { Feature, Platform } from '../../platform/platform.ts';
import { registerAccountRoutes } from './account-routes.ts';
import { registerAvatarRoutes } from './avatar-routes.ts';
import { revokeExpiredSessions } from './ended-sessions.ts';
import { registerSessionRoutes, type SignInParts } from './session-routes.ts';

function createCleanupHandler({ db, getNow }: Platform): JobHandler {
  return {
    name: 'delete_expired_sign_ins',
    schedule: '23 * * * *',
    async run() {
      const now = new Date(getNow());
      await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
      await revokeExpiredSessions(db, now);
    },
  };
}

export function createAccountFeature(platform: Platform, signInParts: SignInParts): Feature {
  return {
    registerRoutes(router) {
      registerSessionRoutes(router, platform, signInParts);
      registerAccountRoutes(router, platform.db);
      registerAvatarRoutes(router, platform);
    },
    jobHandlers: [createCleanupHandler(platform)],
  };
}

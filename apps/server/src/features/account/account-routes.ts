import {
  checkHandleRoute,
  deleteAccountRoute,
  getAccountRoute,
  saveProfileRoute,
  updateProfileRoute,
} from '@tracker/core/account';
import type { Database } from '../../platform/database/connection.ts';
import type { Router } from '../../platform/http/router.ts';
import { deleteAccount } from './accounts.ts';
import { findProfile, isHandleAvailable, saveProfile, updateProfile } from './profiles.ts';

export function registerAccountRoutes(router: Router, db: Database): void {
  router.addRoute(getAccountRoute, async ({ session }) => ({
    user_id: session.userId,
    profile: await findProfile(db, session.userId),
  }));

  router.addRoute(deleteAccountRoute, async ({ session }) => {
    await deleteAccount(db, session.userId);
    return {};
  });

  router.addRoute(saveProfileRoute, ({ session, body }) =>
    saveProfile(db, { ...body, id: session.userId }),
  );

  router.addRoute(updateProfileRoute, ({ member, body }) => updateProfile(db, member.id, body));

  router.addRoute(checkHandleRoute, async ({ session, params }) => ({
    is_available: await isHandleAvailable(db, params.handle, session.userId),
  }));
}

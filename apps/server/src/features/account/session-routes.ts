import {
  createSessionRoute,
  deleteAllSessionsRoute,
  deleteSessionRoute,
  requestSignInCodeRoute,
} from '@tracker/core/account';
import { ApiError, HOUR_MS } from '@tracker/core/common';
import type { Router } from '../../platform/http/router.ts';
import type { Mailer } from '../../platform/mailer.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { findOrCreateAccount } from './accounts.ts';
import { getClientNetwork } from './client-network.ts';
import { revokeAllSessions } from './ended-sessions.ts';
import { findProfile } from './profiles.ts';
import { createSession, deleteSession } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes.ts';

export interface SignInParts {
  mailer: Mailer;
  /** Given to a suspended member as the contact address. */
  operatorEmail: string;
}

// One client address can be a whole school, or many customers of a mobile carrier.
const CLIENT_CODE_LIMIT: RateLimit = {
  name: 'sign_in_codes_per_client',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
  message: 'Too many sign-ins from this network. Try again in an hour',
};
const CLIENT_ATTEMPT_LIMIT: RateLimit = {
  ...CLIENT_CODE_LIMIT,
  name: 'sign_in_attempts_per_client',
  maxRequestCount: 180,
};

export function registerSessionRoutes(
  router: Router,
  platform: Platform,
  { mailer, operatorEmail }: SignInParts,
): void {
  const { db } = platform;

  router.addRoute(requestSignInCodeRoute, async ({ body, clientAddress }) => {
    await consumeRateLimit(platform, CLIENT_CODE_LIMIT, getClientNetwork(clientAddress));
    await sendSignInCode(platform, mailer, body.email);
    return {};
  });

  router.addRoute(createSessionRoute, async ({ body, clientAddress }) => {
    await consumeRateLimit(platform, CLIENT_ATTEMPT_LIMIT, getClientNetwork(clientAddress));
    await consumeSignInCode(platform, body.email, body.code);
    const account = await findOrCreateAccount(db, body.email);
    if (account.suspended_at) {
      throw new ApiError(
        'account_suspended',
        `This account is suspended. Contact ${operatorEmail}`,
      );
    }
    return {
      token: await createSession(platform, account.id),
      user_id: account.id,
      profile: await findProfile(db, account.id),
    };
  });

  router.addRoute(deleteSessionRoute, async ({ session }) => {
    await deleteSession(db, session.tokenHash);
    return {};
  });

  router.addRoute(deleteAllSessionsRoute, async ({ session }) => {
    await revokeAllSessions(db, session.userId);
    return {};
  });
}

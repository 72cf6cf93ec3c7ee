import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_UNAVAILABLE_MESSAGE,
} from '@tracker/core/account';
import { ApiError, DAY_MS, MINUTE_MS } from '@tracker/core/common';
import { computeSha256 } from '../../platform/hash.ts';
import { InvalidRecipientError, type Mailer, type MailMessage } from '../../platform/mailer.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../platform/rate-limit.ts';

const MAX_ATTEMPT_COUNT = 5;

// These count the codes that did not lead to a sign-in. With MAX_ATTEMPT_COUNT, they allow 100
// guesses a day at one address, from all clients together.
const ADDRESS_LIMITS: RateLimit[] = [
  {
    name: 'sign_in_codes_per_address',
    maxRequestCount: 5,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many codes were sent to this address. Try again in 15 minutes',
  },
  {
    name: 'daily_sign_in_codes_per_address',
    maxRequestCount: 20,
    windowMs: DAY_MS,
    message: 'Too many codes were sent to this address. Try again tomorrow',
  },
];

async function refundAddressLimits(platform: Platform, email: string): Promise<void> {
  for (const limit of ADDRESS_LIMITS) await refundRateLimit(platform, limit, email);
}

function computeCodeHash(email: string, code: string): Buffer {
  return computeSha256(`${email}:${code}`);
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Movie Book Tracker code`,
    text: [
      `Your sign-in code is ${code}`,
      '',
      `It works once, within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n'),
  };
}

/** Replaces any earlier code of `email`. Reads no account, so it cannot reveal whether one exists. */
export async function sendSignInCode(
  platform: Platform,
  mailer: Mailer,
  email: string,
): Promise<void> {
  for (const limit of ADDRESS_LIMITS) await consumeRateLimit(platform, limit, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    // An unsent code is never stored, so the refund allows no further guess.
    await refundAddressLimits(platform, email);
    if (error instanceof InvalidRecipientError) {
      throw new ApiError('invalid_input', 'This address cannot receive e-mail', 'email');
    }
    platform.logger.warn({ err: error }, 'Sending a sign-in code failed');
    throw new ApiError('unavailable', SIGN_IN_UNAVAILABLE_MESSAGE);
  }

  const codeColumns = {
    code_hash: computeCodeHash(email, code),
    attempt_count: 0,
    expires_at: new Date(platform.getNow() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await platform.db
    .insertInto('sign_in_codes')
    .values({ email_hash: computeSha256(email), ...codeColumns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(codeColumns))
    .execute();
}

/**
 * Throws unless `code` is the valid code of `email`. Counting the attempt and deleting the code are
 * each one statement, so concurrent requests get neither extra attempts nor a second use.
 */
export async function consumeSignInCode(
  platform: Platform,
  email: string,
  code: string,
): Promise<void> {
  const { db, getNow } = platform;
  const emailHash = computeSha256(email);
  const attempt = await db
    .updateTable('sign_in_codes')
    .set((builder) => ({ attempt_count: builder('attempt_count', '+', 1) }))
    .where('email_hash', '=', emailHash)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', new Date(getNow()))
    .returning('attempt_count')
    .executeTakeFirst();
  if (!attempt) {
    throw new ApiError('unauthenticated', 'That code no longer works. Send a new one', 'code');
  }

  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', computeCodeHash(email, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await refundAddressLimits(platform, email);
    return;
  }

  const message =
    attempt.attempt_count < MAX_ATTEMPT_COUNT
      ? 'That code is not right. Check the latest e-mail'
      : 'Too many wrong tries. Send a new code';
  throw new ApiError('unauthenticated', message, 'code');
}

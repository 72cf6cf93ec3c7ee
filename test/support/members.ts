import { randomBytes } from 'node:crypto';
import type { Profile } from '@tracker/core/account';
import { createApiClient } from '../../apps/mobile/src/platform/api-client.ts';
import { createSession } from '../../apps/server/src/features/account/index.ts';
import type { Platform } from '../../apps/server/src/platform/platform.ts';

/** A signed-in member with a profile, and the app's own typed client for that member. */
export async function createTestMember(
  platform: Platform,
  baseUrl: string,
  overrides: Partial<Profile> = {},
) {
  const handle = overrides.handle ?? `member_${randomBytes(5).toString('hex')}`;
  const email = `${handle}@example.org`;
  const { db } = platform;
  const { id } = await db
    .insertInto('accounts')
    .values({ email })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('profiles')
    .values({ id, handle, display_name: `Name of ${handle}`, region: 'FR', ...overrides })
    .execute();
  const token = await createSession(platform, id);
  return { id, handle, email, token, api: createApiClient({ baseUrl, token }) };
}

export type TestMember = Awaited<ReturnType<typeof createTestMember>>;

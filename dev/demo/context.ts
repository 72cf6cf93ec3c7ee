import type { ProfileFields } from '@tracker/core/account';
import type { TitleType, TrackedTitle } from '@tracker/core/catalogue';
import { createApiClient, type ApiClient } from '../../apps/mobile/src/platform/api-client.ts';
import { findOrCreateAccount } from '../../apps/server/src/features/account/accounts.ts';
import { createSession } from '../../apps/server/src/features/account/index.ts';
import { findProfile, saveProfile } from '../../apps/server/src/features/account/profiles.ts';
import type { Catalogue } from '../../apps/server/src/features/catalogue/index.ts';
import type { Platform } from '../../apps/server/src/platform/platform.ts';
import { loadSampleCatalogue } from '../sample-catalogue/index.ts';

export const DEMO_REGION = 'FR';

export interface DemoMember {
  id: string;
  timeZone: string;
  /** Signed in as this member. */
  api: ApiClient;
}

export type DemoProfile = Pick<ProfileFields, 'handle' | 'display_name' | 'favourite_genres'>;

export interface DemoContext {
  platform: Platform;
  catalogue: Catalogue;
  /** Creates the account and its profile where they are missing. */
  signInMember(email: string, profile: DemoProfile): Promise<DemoMember>;
  /**
   * The sample title called `name`, as the catalogue in use knows it. Null if that catalogue lacks
   * it, as the real ones lack the made-up titles. Throws if it is not a sample title.
   */
  findTitle(type: TitleType, name: string): Promise<TrackedTitle | null>;
}

/** One feature's share of the demo. It runs again after a failure, so it must be idempotent. */
export interface DemoSeed {
  name: string;
  run(context: DemoContext, demo: DemoMember): Promise<void>;
}

export function createDemoContext(
  platform: Platform,
  catalogue: Catalogue,
  baseUrl: string,
): DemoContext {
  const { db } = platform;
  const sampleTitles = loadSampleCatalogue().titles;

  return {
    platform,
    catalogue,
    async signInMember(email, fields) {
      const { id } = await findOrCreateAccount(db, email);
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const profile =
        (await findProfile(db, id)) ??
        (await saveProfile(db, { id, region: DEMO_REGION, time_zone: timeZone, ...fields }));
      const token = await createSession(platform, id);
      return { id, timeZone: profile.time_zone, api: createApiClient({ baseUrl, token }) };
    },
    async findTitle(type, name) {
      const sample = sampleTitles.find((title) => title.type === type && title.title === name);
      if (!sample) throw new Error(`The sample catalogue has no ${type} with the title "${name}"`);
      // Sample books have made-up keys and real ISBNs.
      const [isbn] = sample.isbns;
      const title = isbn ? await catalogue.findTitle({ source: 'isbn', id: isbn }, 'live') : sample;
      return title && catalogue.getTitleDetails(title.id, 'live');
    },
  };
}

import { isOfferIncluded, titleKeySchema, type TitleKey } from '@tracker/core/catalogue';
import { regionSchema } from '@tracker/core/common';
import { noop, withTimeout } from 'es-toolkit';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection.ts';
import type { Member } from '../../../platform/http/router.ts';
import {
  createJobHandler,
  enqueueJob,
  type JobDefinition,
  type JobHandler,
} from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import type { Catalogue } from '../../catalogue/index.ts';
import { readHeldTitles } from '../../media-servers/index.ts';
import { BACKGROUND_JOB_PRIORITY } from '../job-priority.ts';
import { readPreferences } from '../member-queries.ts';

/** How many titles' offers one request or one job fetches. */
const OFFERS_BATCH_SIZE = 40;
const OFFERS_TIMEOUT_MS = 2000;

const fetchOffersJob: JobDefinition<{ region: string; title_keys: TitleKey[] }> = {
  name: 'fetch_offers',
  payloadSchema: z.object({ region: regionSchema, title_keys: z.array(titleKeySchema) }),
};

async function enqueueOffersFetch(
  db: Database,
  region: string,
  titleKeys: TitleKey[],
): Promise<void> {
  if (titleKeys.length === 0) return;
  // Spins on one pool end in the same title, so they share one pending job.
  const jobKey = `${fetchOffersJob.name}:${region}:${titleKeys.at(-1)}`;
  const options = { jobKey, priority: BACKGROUND_JOB_PRIORITY };
  await enqueueJob(db, fetchOffersJob, { region, title_keys: titleKeys }, options);
}

/** A failed title is not retried: the next spin that needs its offers enqueues it again. */
export function createFetchOffersHandler({ db }: Platform, catalogue: Catalogue): JobHandler {
  return createJobHandler(fetchOffersJob, async ({ region, title_keys }) => {
    // In sequence, so that other background requests do not queue behind the whole batch.
    for (const titleKey of title_keys.slice(0, OFFERS_BATCH_SIZE)) {
      await catalogue.getOffers(titleKey, region, 'background').catch(noop);
    }
    await enqueueOffersFetch(db, region, title_keys.slice(OFFERS_BATCH_SIZE));
  });
}

async function findStreamingKeys(
  db: Database,
  catalogue: Catalogue,
  { id, region }: Member,
  titleKeys: TitleKey[],
): Promise<TitleKey[]> {
  const serviceIds = (await readPreferences(db, id))?.streaming_services ?? [];
  if (serviceIds.length === 0) return [];

  const offersByKey = await catalogue.readCachedOffers(titleKeys, region);
  const staleKeys = titleKeys.filter((titleKey) => !offersByKey.get(titleKey)?.isFresh);
  const refreshes = staleKeys.slice(0, OFFERS_BATCH_SIZE).map(async (titleKey) => {
    const value = await catalogue.getOffers(titleKey, region, 'live');
    offersByKey.set(titleKey, { value, isFresh: true });
  });
  // After a failure or the timeout, the spin goes on with the offers that are cached.
  await withTimeout(() => Promise.allSettled(refreshes), OFFERS_TIMEOUT_MS).catch(noop);
  await enqueueOffersFetch(db, region, staleKeys.slice(OFFERS_BATCH_SIZE));

  return titleKeys.filter((titleKey) =>
    offersByKey.get(titleKey)?.value.providers.some((offer) => isOfferIncluded(offer, serviceIds)),
  );
}

/**
 * Includes those of `titleKeys` that are on the member's servers or streaming services. Unknown
 * offers are fetched for the first of `titleKeys` now, and for the rest by a job.
 */
export async function readAvailableKeys(
  db: Database,
  catalogue: Catalogue,
  member: Member,
  titleKeys: TitleKey[],
): Promise<Set<TitleKey>> {
  const { titleKeys: heldKeys } = await readHeldTitles(db, member.id);
  const otherKeys = titleKeys.filter((titleKey) => !heldKeys.has(titleKey));
  return new Set([...heldKeys, ...(await findStreamingKeys(db, catalogue, member, otherKeys))]);
}

import type { TitleKey } from '@tracker/core/catalogue';
import { DAY_MS } from '@tracker/core/common';
import { difference } from 'es-toolkit';
import type { Database } from '../../platform/database/connection.ts';
import { createJobHandler, enqueueJob, type JobHandler } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import { deleteExpiredReplies } from './cache/reply-store.ts';
import { findKeysWithoutDetails } from './cache/title-store.ts';
import type { Catalogue } from './catalogue.ts';
import { fetchTitleDetailsJob } from './job-definitions.ts';
import { matchTitleKeys } from './title-queries.ts';

/** Small, so that a long list of keys neither holds a worker nor delays a shutdown. */
const FETCH_BATCH_SIZE = 25;
/** Behind jobs with the default priority of 0, such as push delivery. */
const FETCH_JOB_PRIORITY = 10;

const CLEANUP_PAGE_SIZE = 1000;
/** TMDB's terms allow its data to be kept for six months. */
const TMDB_RETENTION_MS = 180 * DAY_MS;
/** Leaves 30 daily attempts to refresh a title before TMDB_RETENTION_MS ends. */
const CLEANUP_AGE_MS = 150 * DAY_MS;

/** Resolves to those of `titleKeys` that a feature's own rows refer to. */
export type UsedTitleFinder = (db: Database, titleKeys: TitleKey[]) => Promise<TitleKey[]>;

async function enqueueFetchJob(db: Database, titleKeys: TitleKey[]): Promise<void> {
  if (titleKeys.length === 0) return;
  const payload = { title_keys: titleKeys };
  await enqueueJob(db, fetchTitleDetailsJob, payload, { priority: FETCH_JOB_PRIORITY });
}

export function createFetchDetailsHandler(platform: Platform, catalogue: Catalogue): JobHandler {
  return createJobHandler(fetchTitleDetailsJob, async ({ title_keys }) => {
    const missingKeys = await findKeysWithoutDetails(platform, title_keys);
    const failedKeys = await catalogue.refreshTitles(missingKeys.slice(0, FETCH_BATCH_SIZE));
    const remainingKeys = missingKeys.slice(FETCH_BATCH_SIZE);
    if (remainingKeys.length > 0) {
      // Separate jobs, so that one source's outage does not hold back the other's titles.
      await enqueueFetchJob(platform.db, remainingKeys);
      await enqueueFetchJob(platform.db, failedKeys);
    } else if (failedKeys.length > 0) {
      // The queue retries a failed job with exponential backoff.
      throw new Error(`The details of ${failedKeys.length} titles could not be fetched`);
    }
  });
}

/** Deletes expired replies and old titles. An old title that is still in use is refreshed instead. */
export function createCleanupHandler(
  platform: Platform,
  catalogue: Catalogue,
  usedTitleFinders: UsedTitleFinder[],
): JobHandler {
  const { db, getNow } = platform;

  async function listOldKeys(cutoff: Date, afterKey = ''): Promise<TitleKey[]> {
    const rows = await db
      .selectFrom('titles')
      .select('key')
      .where('fetched_at', '<', cutoff)
      .where('key', '>', afterKey)
      .orderBy('key')
      .limit(CLEANUP_PAGE_SIZE)
      .execute();
    return rows.map((row) => row.key);
  }

  async function refreshOrDeleteOldTitles(): Promise<void> {
    const cutoff = new Date(getNow() - CLEANUP_AGE_MS);
    let oldKeys = await listOldKeys(cutoff);
    while (oldKeys.length > 0) {
      const keysByFinder = await Promise.all(usedTitleFinders.map((find) => find(db, oldKeys)));
      const usedKeys = keysByFinder.flat();
      await db
        .deleteFrom('titles')
        .where(matchTitleKeys(difference(oldKeys, usedKeys)))
        .where('fetched_at', '<', cutoff)
        .execute();
      await catalogue.refreshTitles(usedKeys);
      oldKeys = await listOldKeys(cutoff, oldKeys.at(-1));
    }
  }

  /** These titles are in use but could not be refreshed. A job restores them when TMDB answers. */
  async function deleteOverdueTmdbTitles(transaction: Database): Promise<void> {
    const rows = await transaction
      .deleteFrom('titles')
      .where('type', '!=', 'book')
      .where('fetched_at', '<', new Date(getNow() - TMDB_RETENTION_MS))
      .returning('key')
      .execute();
    const deletedKeys = rows.map((row) => row.key);
    await enqueueFetchJob(transaction, deletedKeys);
  }

  return {
    name: 'clean_up_catalogue',
    schedule: '41 3 * * *',
    async run() {
      await deleteExpiredReplies(platform);
      await refreshOrDeleteOldTitles();
      await db.transaction().execute(deleteOverdueTmdbTitles);
    },
  };
}

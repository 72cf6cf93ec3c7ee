import { HOUR_MS } from '@tracker/core/common';
import { createExportDocument, type ExportDocument } from '@tracker/core/transfer';
import { sql } from 'kysely';
import { createNotFoundError } from '../../platform/access.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { findProfile } from '../account/index.ts';
import { readLibrary } from '../library/index.ts';
import { readAccountData } from './account-data.ts';

const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'create_export',
  maxRequestCount: 20,
  windowMs: HOUR_MS,
  message: 'Too many exports. Try again in an hour',
};

export async function createExport(platform: Platform, userId: string): Promise<ExportDocument> {
  const { db } = platform;
  await consumeRateLimit(platform, EXPORT_RATE_LIMIT, userId);
  const profile = await findProfile(db, userId);
  if (!profile) throw createNotFoundError();
  const library = await readLibrary(db, userId);
  const titles = await db
    .selectFrom('titles')
    .select(['key', 'title', 'year', 'authors', 'schedule', 'imdb_id'])
    .where(sql<boolean>`key = any(${library.records.map((record) => record.title_key)})`)
    .execute();
  return createExportDocument({
    ...library,
    profile,
    titles: new Map(titles.map((title) => [title.key, title])),
    accountData: await readAccountData(platform, userId),
    now: platform.getNow(),
  });
}

import type { TitleKey } from '@tracker/core/catalogue';
import { HOUR_MS } from '@tracker/core/common';
import { createExportDocument, type ExportDocument } from '@tracker/core/transfer';
import { sql } from 'kysely';
import { createNotFoundError } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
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

/** The catalogue holds works, which have no ISBN. An imported book has that of the member's edition. */
async function readImportedIsbns(
  db: Database,
  userId: string,
): Promise<Map<TitleKey | null, string>> {
  const isbn = sql<string>`item #>> '{ids,isbns,0}'`;
  const rows = await db
    .selectFrom('imports')
    .innerJoin('import_items', 'import_items.import_id', 'imports.id')
    .select(['title_key', isbn.as('isbn')])
    .where('user_id', '=', userId)
    .where('title_key', 'like', 'book:%')
    .where(isbn, 'is not', null)
    .orderBy('import_items.id')
    .execute();
  return new Map(rows.map((row) => [row.title_key, row.isbn]));
}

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
  const isbnsByKey = await readImportedIsbns(db, userId);
  return createExportDocument({
    ...library,
    profile,
    titles: new Map(
      titles.map((title) => [title.key, { ...title, isbn: isbnsByKey.get(title.key) }]),
    ),
    accountData: await readAccountData(platform, userId),
    now: platform.getNow(),
  });
}

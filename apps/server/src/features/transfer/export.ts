import type { TitleKey } from '@tracker/core/catalogue';
import { HOUR_MS } from '@tracker/core/common';
import {
  createExportedTitles,
  createExportEnvelope,
  exportDocumentSchema,
  exportedTitleSchema,
  type ExportDocument,
} from '@tracker/core/transfer';
import { chunk, once } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createNotFoundError } from '../../platform/access.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Platform } from '../../platform/platform.ts';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit.ts';
import { findProfile } from '../account/index.ts';
import { listRecordKeys, readLibrary } from '../library/index.ts';
import { readAccountData } from './account-data.ts';
import { readExportRows, readImportedIsbns } from './export-rows.ts';

/** Other requests run between batches. */
const TITLE_BATCH_SIZE = 200;
/** PostgreSQL reads the next batches while Node serializes one. */
const BATCH_CONCURRENCY = 3;

const EXPORT_RATE_LIMIT: RateLimit = {
  name: 'create_export',
  maxRequestCount: 20,
  windowMs: HOUR_MS,
  message: 'Too many exports. Try again in an hour',
};

const getCompiledTitleSchema = once(() => z.compile(exportedTitleSchema));

/** Records are independent of each other, so the batches need no common snapshot. */
async function serializeTitles(
  db: Database,
  userId: string,
): Promise<{ titlesJson: string; libraryKeys: Set<TitleKey> }> {
  const [recordKeys, isbnsByKey] = await Promise.all([
    listRecordKeys(db, userId),
    readImportedIsbns(db, userId),
  ]);
  const libraryKeys = new Set<TitleKey>();

  async function serializeBatch(titleKeys: TitleKey[]): Promise<string[]> {
    const rows = await readExportRows(db, userId, titleKeys, isbnsByKey);
    for (const row of rows) if (row.values.is_in_library) libraryKeys.add(row.title_key);
    const titleSchema = getCompiledTitleSchema();
    return createExportedTitles(rows).map((title) => JSON.stringify(titleSchema.parse(title)));
  }

  const keyBatches = chunk(recordKeys, TITLE_BATCH_SIZE);
  const jsonBatches = await pLimit(BATCH_CONCURRENCY).map(keyBatches, serializeBatch);
  return { titlesJson: `[${jsonBatches.flat().join()}]`, libraryKeys };
}

function serializeDocument(envelope: Omit<ExportDocument, 'titles'>, titlesJson: string): string {
  const fields = Object.entries(exportDocumentSchema.parse({ ...envelope, titles: [] })).map(
    ([name, value]) => `"${name}":${name === 'titles' ? titlesJson : JSON.stringify(value)}`,
  );
  return `{${fields.join()}}`;
}

/**
 * A validated ExportDocument as JSON. The router's serializer would validate and serialize a large
 * library in one step, and block every other request meanwhile.
 */
export async function createExportJson(platform: Platform, userId: string): Promise<string> {
  const { db, getNow } = platform;
  await consumeRateLimit(platform, EXPORT_RATE_LIMIT, userId);
  const [{ titlesJson, libraryKeys }, { memberRecord }, profile, accountData] = await Promise.all([
    serializeTitles(db, userId),
    readLibrary(db, userId, []),
    findProfile(db, userId),
    readAccountData(platform, userId),
  ]);
  if (!profile) throw createNotFoundError();
  const input = { profile, memberRecord, libraryKeys, accountData, now: getNow() };
  return serializeDocument(createExportEnvelope(input), titlesJson);
}

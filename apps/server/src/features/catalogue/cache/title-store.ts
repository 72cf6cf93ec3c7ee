import {
  getSourceId,
  trackedTitleSchema,
  type TitleDetails,
  type TitleKey,
} from '@tracker/core/catalogue';
import { DAY_MS, HOUR_MS, normalizeText } from '@tracker/core/common';
import { difference, isEqual, mapValues, sortBy, uniq } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { executePrepared } from '../../../platform/database/prepared.ts';
import type { Tables } from '../../../platform/database/tables/index.ts';
import { enqueueJob } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { titleChangedJob } from '../job-definitions.ts';
import type { ListedTitle } from '../provider.ts';
import { matchTitleKeys, TRACKED_TITLE_COLUMNS } from '../title-queries.ts';
import type { CachedValue } from './read-through.ts';

type TitleRow = Insertable<Tables['titles']>;

const DETAILS_COLUMNS = [
  ...TRACKED_TITLE_COLUMNS,
  'synopsis',
  'backdrop_url',
  'season_count',
  'original_title',
  'imdb_id',
  'tvdb_id',
] as const;

/** Air dates and future release dates change often; the rest of a title rarely does. */
function getLifetimeMs({ type, release_date }: TitleDetails, fetchedAt: number): number {
  if (type === 'book') return 30 * DAY_MS;
  const wasReleased = release_date !== null && Date.parse(release_date) <= fetchedAt;
  return type === 'film' && wasReleased ? 7 * DAY_MS : 6 * HOUR_MS;
}

/** Undefined for a title that is unknown, or known only from a list. */
export async function readTitleDetails(
  { db, getNow }: Platform,
  titleKey: TitleKey,
): Promise<CachedValue<TitleDetails> | undefined> {
  const query = db
    .selectFrom('titles')
    .select([...DETAILS_COLUMNS, 'fetched_at'])
    .where('key', '=', titleKey)
    .where('has_details', '=', true);
  const [row] = await executePrepared(db, query.compile());
  if (!row) return undefined;
  const { fetched_at, ...details } = row;
  const fetchedAt = fetched_at.getTime();
  return { value: details, isFresh: getNow() - fetchedAt < getLifetimeMs(details, fetchedAt) };
}

export async function findKeysWithoutDetails(
  { db }: Platform,
  titleKeys: readonly TitleKey[],
): Promise<TitleKey[]> {
  const rows = await db
    .selectFrom('titles')
    .select('key')
    .where(matchTitleKeys(titleKeys))
    .where('has_details', '=', true)
    .execute();
  const keysWithDetails = rows.map((row) => row.key);
  return difference(uniq(titleKeys), keysWithDetails);
}

function createListedRow(title: ListedTitle, now: number): TitleRow {
  return {
    key: title.id,
    type: title.type,
    source_id: getSourceId(title.id),
    title: title.title,
    original_title: title.original_title,
    normalized_title: normalizeText(title.title) || null,
    normalized_original_title: normalizeText(title.original_title ?? '') || null,
    year: title.year,
    poster_url: title.poster_url,
    genres: title.genres,
    authors: title.authors,
    runtime_min: title.runtime_min,
    page_count: title.page_count,
    release_date: title.release_date,
    has_details: false,
    fetched_at: new Date(now),
  };
}

export function createTitleRow(details: TitleDetails, now: number): TitleRow {
  return {
    ...createListedRow(details, now),
    synopsis: details.synopsis,
    backdrop_url: details.backdrop_url,
    season_count: details.season_count,
    imdb_id: details.imdb_id,
    tvdb_id: details.tvdb_id,
    schedule: JSON.stringify(details.schedule),
    has_details: true,
  };
}

/** The SET list of an upsert that overwrites each column of `row`. */
function referenceExcludedColumns(row: TitleRow): Record<string, RawBuilder<unknown>> {
  return mapValues(row, (_value, column) => sql.ref(`excluded.${column}`));
}

/** `titles` have distinct keys. One that already has details stays unchanged: a list row holds less. */
export async function storeListedTitles(
  { db, getNow }: Platform,
  titles: ListedTitle[],
): Promise<void> {
  // Concurrent statements that lock rows in the same order cannot deadlock.
  const rows = sortBy(titles, ['id']).map((title) => createListedRow(title, getNow()));
  const [firstRow] = rows;
  if (!firstRow) return;
  await db
    .insertInto('titles')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet(referenceExcludedColumns(firstRow))
        .where('titles.has_details', '=', false),
    )
    .execute();
}

/** Enqueues titleChangedJob in the same transaction, unless summary and schedule are unchanged. */
export async function storeTitleDetails(
  { db, getNow }: Platform,
  details: TitleDetails,
): Promise<void> {
  const row = createTitleRow(details, getNow());
  await db.transaction().execute(async (transaction) => {
    const previousTitle = await transaction
      .selectFrom('titles')
      .select(TRACKED_TITLE_COLUMNS)
      .where('key', '=', details.id)
      .where('has_details', '=', true)
      .forUpdate()
      .executeTakeFirst();
    await transaction
      .insertInto('titles')
      .values(row)
      .onConflict((conflict) => conflict.column('key').doUpdateSet(referenceExcludedColumns(row)))
      .execute();
    if (isEqual(previousTitle, trackedTitleSchema.parse(details))) return;
    const jobKey = `${titleChangedJob.name}:${details.id}`;
    await enqueueJob(transaction, titleChangedJob, { title_key: details.id }, { jobKey });
  });
}

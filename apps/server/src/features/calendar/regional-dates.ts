import type { RegionalDates } from '@tracker/core/calendar';
import { noop, withTimeout } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { executePrepared } from '../../platform/database/prepared.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalogue } from '../catalogue/index.ts';
import { isRecentFilm, refreshReleaseDates } from '../notifications/index.ts';

/** Bounds the catalogue look-ups of one request. The daily refresh fetches the rest. */
const MAX_FETCHED_FILM_COUNT = 10;
const FETCH_TIMEOUT_MS = 3000;

/** For the member's watchlisted films, from the table that release notifications follow. */
export async function readRegionalDates(db: Database, userId: string): Promise<RegionalDates> {
  const query = db
    .selectFrom('entries')
    .innerJoin('profiles', 'profiles.id', 'entries.user_id')
    .innerJoin('regional_release_dates as regional', 'regional.title_key', 'entries.title_key')
    .innerJoin('titles', 'titles.key', 'regional.title_key')
    .select(['regional.title_key', 'regional.release_date'])
    .where('entries.user_id', '=', userId)
    .where('entries.status', '=', 'watchlist')
    .whereRef('regional.region', '=', 'profiles.region')
    .whereRef('regional.release_date', 'is distinct from', 'titles.release_date');
  const rows = await executePrepared(db, query.compile());
  return Object.fromEntries(rows.map((row) => [row.title_key, row.release_date]));
}

/** Covers films watchlisted since the daily refresh. A catalogue failure leaves them to that job. */
export async function fetchMissingRegionalDates(
  { db, getNow }: Platform,
  catalogue: Catalogue,
  userId: string,
): Promise<void> {
  const films = await db
    .selectFrom('entries')
    .innerJoin('titles', 'titles.key', 'entries.title_key')
    .select('titles.key')
    .where('entries.user_id', '=', userId)
    .where('entries.status', '=', 'watchlist')
    // Saves the look-up of each series and book in `titles`.
    .where('entries.title_key', 'like', 'film:%')
    .where(sql<boolean>`entries.inserted_at > now() - interval '1 day'`)
    .where(isRecentFilm(getNow()))
    .where(
      sql<boolean>`not exists (select from regional_release_dates where title_key = titles.key)`,
    )
    .orderBy('entries.version', 'desc')
    .limit(MAX_FETCHED_FILM_COUNT)
    .execute();
  const refreshes = films.map(({ key }) => refreshReleaseDates(db, catalogue, key));
  await withTimeout(() => Promise.allSettled(refreshes), FETCH_TIMEOUT_MS).catch(noop);
}

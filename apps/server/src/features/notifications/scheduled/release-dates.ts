import type { TitleKey } from '@tracker/core/catalogue';
import { addDays, getLocalDate } from '@tracker/core/common';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import type { Catalogue } from '../../catalogue/index.ts';

/** How long after its first release a film can still be awaiting its release in some region. */
const REGIONAL_RELEASE_LAG_DAYS = 365;

/** A condition on `titles`: the films whose regional dates are kept up to date. */
export function isRecentFilm(now: number): Expression<boolean> {
  const oldestDate = addDays(getLocalDate(now, 'UTC'), -REGIONAL_RELEASE_LAG_DAYS);
  return sql`titles.type = 'film'
    and (titles.release_date is null or titles.release_date >= ${oldestDate})`;
}

/** Copies a film's regional dates from the cached catalogue to a table indexed by date. */
export async function refreshReleaseDates(
  db: Database,
  catalogue: Catalogue,
  filmKey: TitleKey,
): Promise<void> {
  const releases = await catalogue.listRegionalReleases(filmKey, 'background');
  await db.transaction().execute(async (transaction) => {
    // The lock serializes concurrent refreshes of one film.
    const title = await transaction
      .selectFrom('titles')
      .select('key')
      .where('key', '=', filmKey)
      .forNoKeyUpdate()
      .executeTakeFirst();
    await transaction
      .deleteFrom('regional_release_dates')
      .where('title_key', '=', filmKey)
      .execute();
    if (!title || releases.length === 0) return;
    await transaction
      .insertInto('regional_release_dates')
      .values(releases.map((release) => ({ ...release, title_key: filmKey })))
      .execute();
  });
}

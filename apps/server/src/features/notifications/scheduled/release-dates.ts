import type { TitleKey } from '@tracker/core/catalogue';
import type { Database } from '../../../platform/database/connection.ts';
import type { Catalogue } from '../../catalogue/index.ts';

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

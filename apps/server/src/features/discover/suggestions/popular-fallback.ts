import {
  CATALOGUE_UNAVAILABLE_MESSAGE,
  TITLE_TYPES,
  type TitleSummary,
} from '@tracker/core/catalogue';
import { ApiError } from '@tracker/core/common';
import { interleaveKeys, SHORTLIST_SIZE } from '@tracker/core/discover';
import { difference } from 'es-toolkit';
import type { Database } from '../../../platform/database/connection.ts';
import type { Catalogue } from '../../catalogue/index.ts';
import { readPreferences, selectOwnEntries } from '../member-queries.ts';
import { createSuggestionSources } from './sources.ts';
import { readTitleKeys } from './store.ts';

const CATALOGUE_TIMEOUT_MS = 4000;

/** The three types take turns. Leaves out the member's own and dismissed titles. */
export async function listPopularFallback(
  db: Database,
  catalogue: Catalogue,
  userId: string,
): Promise<TitleSummary[]> {
  const [preferences, entries, dismissedKeys] = await Promise.all([
    readPreferences(db, userId),
    db.selectFrom(selectOwnEntries(db, userId).as('entries')).select('title_key').execute(),
    readTitleKeys(db, 'dismissed_suggestions', userId),
  ]);
  const genres = preferences?.favourite_genres.length ? preferences.favourite_genres : [null];
  const sources = createSuggestionSources(db, catalogue, CATALOGUE_TIMEOUT_MS);
  const keysByType = await Promise.all(
    TITLE_TYPES.map(async (type) =>
      interleaveKeys(
        await Promise.all(genres.map((genre) => sources.listPopularKeys(type, genre))),
      ),
    ),
  );
  if (sources.hasCatalogueFailed() && keysByType.every((keys) => keys.length === 0)) {
    throw new ApiError('catalogue_unavailable', CATALOGUE_UNAVAILABLE_MESSAGE);
  }

  const excludedKeys = [...entries.map((entry) => entry.title_key), ...dismissedKeys];
  const titleKeys = interleaveKeys(
    keysByType.map((keys) => difference(keys, excludedKeys).slice(0, SHORTLIST_SIZE)),
  );
  const titlesByKey = await sources.readTitles(titleKeys);
  return titleKeys.flatMap((titleKey) => titlesByKey.get(titleKey) ?? []);
}

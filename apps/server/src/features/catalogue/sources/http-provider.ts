import { getTitleType, type TitleType } from '@tracker/core/catalogue';
import type { Database } from '../../../platform/database/connection.ts';
import type { Settings } from '../../../platform/settings.ts';
import type { CatalogueProvider } from '../provider.ts';
import { createOpenLibraryProvider, type BookProvider } from './open-library.ts';
import { createRateBudget } from './rate-budget.ts';
import { createTmdbProvider } from './tmdb.ts';

export type CatalogueSettings = Pick<
  Settings,
  | 'TMDB_TOKEN'
  | 'TMDB_URL'
  | 'TMDB_REQUESTS_PER_SECOND'
  | 'OPEN_LIBRARY_URL'
  | 'OPEN_LIBRARY_REQUESTS_PER_SECOND'
>;

/** The real catalogues: TMDB for films and series, and Open Library for books. */
export function createHttpCatalogueProvider(
  db: Database,
  settings: CatalogueSettings,
  contactEmail: string,
): CatalogueProvider {
  const tmdb = createTmdbProvider({
    baseUrl: settings.TMDB_URL,
    token: settings.TMDB_TOKEN,
    rateBudget: createRateBudget(db, 'tmdb', settings.TMDB_REQUESTS_PER_SECOND),
  });
  const openLibrary = createOpenLibraryProvider({
    baseUrl: settings.OPEN_LIBRARY_URL,
    contactEmail,
    rateBudget: createRateBudget(db, 'open_library', settings.OPEN_LIBRARY_REQUESTS_PER_SECOND),
  });
  const selectSource = (type: TitleType): BookProvider | CatalogueProvider =>
    type === 'book' ? openLibrary : tmdb;

  return {
    ...tmdb,
    searchTitles: (search, priority) => selectSource(search.type).searchTitles(search, priority),
    getTitleDetails: (titleKey, priority, listedTitle) =>
      selectSource(getTitleType(titleKey)).getTitleDetails(titleKey, priority, listedTitle),
    listSimilarTitles: (titleKey, priority) =>
      selectSource(getTitleType(titleKey)).listSimilarTitles(titleKey, priority),
    listPopularTitles: (filter, priority) =>
      selectSource(filter.type).listPopularTitles(filter, priority),
    getCanonicalGenre: (type, genre) =>
      type === 'book' ? genre : tmdb.getCanonicalGenre(type, genre),
    findTitle: (externalId, priority) =>
      (externalId.source === 'isbn' ? openLibrary : tmdb).findTitle(externalId, priority),
  };
}

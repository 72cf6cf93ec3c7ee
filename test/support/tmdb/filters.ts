import type { DataSetTitle } from '../../../dev/sample-catalogue/index.ts';
import type { LocalRequest } from '../../../dev/local-server.ts';
import { hasTmdbGenre } from './genres.ts';

type Query = LocalRequest['query'];

/** A film's release date, or every air date of a series. */
function listDates(title: DataSetTitle) {
  if (title.type === 'film') return [title.release_date];
  return title.schedule.flatMap(({ episodes }) => episodes.map(([, airDate]) => airDate));
}

function matchesDateRange(query: Query, parameter: string, getDates: () => (string | null)[]) {
  const start = query[`${parameter}.gte`];
  const end = query[`${parameter}.lte`];
  if (!start && !end) return true;
  return getDates().some((date) => date && date >= (start ?? date) && date <= (end ?? date));
}

/** In `expression` a comma means AND and a pipe means OR. An empty filter matches everything. */
function matchesGenres(title: DataSetTitle, expression: string | undefined) {
  if (!expression) return true;
  return expression
    .split(',')
    .every((term) => term.split('|').some((id) => hasTmdbGenre(title, Number(id))));
}

export function matchesSearchFilters(title: DataSetTitle, query: Query) {
  if (title.adult && query.include_adult !== 'true') return false;
  const firstYear = title.type === 'film' ? query.primary_release_year : query.first_air_date_year;
  if (firstYear && !title.release_date?.startsWith(firstYear)) return false;
  const { year } = query;
  return !year || listDates(title).some((date) => date?.startsWith(year));
}

export function matchesDiscoverFilters(title: DataSetTitle, query: Query) {
  const isFilm = title.type === 'film';
  const firstDateParameter = isFilm ? 'primary_release_date' : 'first_air_date';
  const anyDateParameter = isFilm ? 'release_date' : 'air_date';
  return (
    matchesSearchFilters(title, query) &&
    matchesDateRange(query, firstDateParameter, () => [title.release_date]) &&
    matchesDateRange(query, anyDateParameter, () => listDates(title)) &&
    matchesGenres(title, query.with_genres)
  );
}

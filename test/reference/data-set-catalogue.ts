import { readFileSync } from 'node:fs';
import { compact, groupBy } from 'es-toolkit';
import Papa from 'papaparse';
import {
  createDataSetTitle,
  createSeason,
  type CatalogueDataSet,
  type DataSetTitleFields,
} from '../../dev/sample-catalogue/index.ts';
import { getReferencePath } from './reference-path.ts';

interface SeriesWithSeasons {
  tmdb_id: number;
  title: string;
  first_air_date: string;
  seasons: { season: number; episode_count: number; air_date: string | null }[];
}

interface SeriesWithEpisodes {
  tmdb_id: number;
  tvdb_id: number | null;
  imdb_id: string | null;
  title: string;
  episodes: { season: number; episode: number; air_date: string | null }[];
}

function readDataFile(path: string) {
  return readFileSync(getReferencePath('datasets', path), 'utf8');
}

function readRows(path: string) {
  return Papa.parse<Record<string, string>>(readDataFile(path), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** MovieLens writes "Postman, The (Postino, Il) (1994)". */
function parseMovieLensTitle(text: string) {
  const [, title = text, otherTitle, year] =
    /^(.+?)(?: \((.+)\))? \((\d{4})\)\s*$/.exec(text) ?? [];
  const moveArticle = (name: string) =>
    name
      .replace(/^a\.k\.a\. /, '')
      .replace(/^(.+), (The|A|An|Le|La|Les|Il|El|Das|Der|Die)$/, '$2 $1');
  return {
    title: moveArticle(title),
    original_title: otherTitle ? moveArticle(otherTitle) : null,
    year: year ? Number(year) : null,
  };
}

function readMovieLensFilms(): DataSetTitleFields[] {
  const titlesById = new Map(
    readRows('ml-latest-small/movies.csv').map((row) => [row.movieId, row.title]),
  );
  return readRows('ml-latest-small/links.csv')
    .filter((row) => row.tmdbId)
    .map((row) => ({
      id: `film:${row.tmdbId}`,
      imdb_id: `tt${row.imdbId}`,
      ...parseMovieLensTitle(titlesById.get(row.movieId) ?? ''),
    }));
}

function readTmdbFilms(): DataSetTitleFields[] {
  return ['films-tmdb-recent/films.csv', 'films-tmdb-5000/films.csv']
    .flatMap(readRows)
    .map((row) => ({
      id: `film:${row.tmdb_id}`,
      title: row.title,
      original_title: row.original_title ?? null,
      year: Number(row.year) || null,
    }));
}

function readSeries(): DataSetTitleFields[] {
  const seasonRows: SeriesWithSeasons[] = JSON.parse(
    readDataFile('series-tmdb-seasons/series.json'),
  );
  const episodeRows: SeriesWithEpisodes[] = JSON.parse(
    readDataFile('series-tmdb-episodes/series.json'),
  );
  return [
    ...seasonRows.map((row) => ({
      id: `series:${row.tmdb_id}`,
      title: row.title,
      release_date: row.first_air_date,
      schedule: row.seasons.flatMap(({ season, air_date, episode_count }) =>
        air_date ? createSeason(season, air_date, episode_count) : [],
      ),
    })),
    ...episodeRows.map(({ tmdb_id, title, imdb_id, tvdb_id, episodes }) => ({
      id: `series:${tmdb_id}`,
      title,
      imdb_id,
      tvdb_id,
      schedule: Object.values(groupBy(episodes, ({ season }) => season)).map((rows) => ({
        season: rows[0].season,
        episodes: rows.map((row): [number, string | null] => [row.episode, row.air_date]),
      })),
    })),
  ];
}

function readBooks(): DataSetTitleFields[] {
  return readRows('goodbooks-10k/books.csv').map((row) => ({
    id: `book:OL${row.goodreads_book_id}W`,
    // Open Library's titles do not name the series, as Goodreads' do.
    title: row.title.replace(/ \([^()]*#[^()]*\)$/, ''),
    authors: row.authors.split(', '),
    year: Number(row.year) || null,
    isbns: compact([row.isbn10, row.isbn13]),
  }));
}

/** Every title of the reference data sets. Where they overlap, TMDB's own fields win. */
export function loadReferenceCatalogue(): CatalogueDataSet {
  const films = [...readMovieLensFilms(), ...readTmdbFilms()].map((film) => ({
    ...film,
    release_date: film.year ? `${film.year}-01-01` : null,
  }));
  const fieldsByKey = new Map<string, DataSetTitleFields>();
  for (const fields of [...films, ...readSeries(), ...readBooks()])
    fieldsByKey.set(fields.id, { ...fieldsByKey.get(fields.id), ...fields });
  return { titles: [...fieldsByKey.values()].map(createDataSetTitle), platforms: [] };
}

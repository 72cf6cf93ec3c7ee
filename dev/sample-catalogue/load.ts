import { readFileSync } from 'node:fs';
import { createTitleKey, genreSchema, type Schedule } from '@tracker/core/catalogue';
import { addDays, getLocalDate, localDateSchema, type LocalDate } from '@tracker/core/common';
import { createEpisodeKey } from '@tracker/core/library';
import { z } from 'zod';
import {
  createDataSetTitle,
  createSeason,
  SOURCE_OFFER_KINDS,
  type CatalogueDataSet,
  type DataSetTitle,
  type DataSetTitleFields,
} from './data-set.ts';

/** A date, or a number of days from today. */
const dateSchema = z.union([localDateSchema, z.int()]);
/** First air date, episode count and days between episodes. */
const seasonSchema = z.tuple([dateSchema, z.int(), z.int()]);

const rowSchema = z.strictObject({
  title: z.string(),
  genres: z.array(genreSchema),
  synopsis: z.string(),
});
// Made-up titles have ids above 9,000,000,000, outside TMDB's 32-bit range.
const tmdbRowSchema = rowSchema.extend({
  id: z.int(),
  original_title: z.string().optional(),
  runtime: z.int().optional(),
  imdb_id: z.string().optional(),
  tvdb_id: z.int().optional(),
  platforms: z.array(z.int()),
});
const filmRowSchema = tmdbRowSchema.extend({ date: dateSchema });
const seriesRowSchema = tmdbRowSchema.extend({
  seasons: z.array(seasonSchema),
  specials: seasonSchema.optional(),
  /** One list for each regular season. */
  episode_names: z.array(z.array(z.string())).default([]),
  has_continuous_numbering: z.boolean().default(false),
});
const bookRowSchema = rowSchema.extend({
  // No Open Library id has a leading zero.
  id: z.string().regex(/^OL0\d+W$/),
  author: z.string(),
  year: z.int(),
  pages: z.int(),
  isbns: z.array(z.string()),
});
const platformRowSchema = z.strictObject({
  id: z.int(),
  name: z.string(),
  regions: z.array(z.string()),
  kinds: z.array(z.enum(SOURCE_OFFER_KINDS)),
});

function readRows<Row>(fileName: string, schema: z.ZodType<Row>): Row[] {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  return z.array(schema).parse(JSON.parse(text));
}

function resolveDate(date: z.infer<typeof dateSchema>, today: LocalDate): LocalDate {
  return typeof date === 'number' ? addDays(today, date) : date;
}

function expandSchedule(row: z.infer<typeof seriesRowSchema>, today: LocalDate): Schedule {
  const schedule: Schedule = [];
  if (row.specials) {
    const [date, episodeCount, intervalDays] = row.specials;
    schedule.push(createSeason(0, resolveDate(date, today), episodeCount, { intervalDays }));
  }
  let firstEpisodeNumber = 1;
  for (const [index, [date, episodeCount, intervalDays]] of row.seasons.entries()) {
    const options = { intervalDays, firstEpisodeNumber };
    schedule.push(createSeason(index + 1, resolveDate(date, today), episodeCount, options));
    if (row.has_continuous_numbering) firstEpisodeNumber += episodeCount;
  }
  return schedule;
}

function expandEpisodeNames(namesBySeason: string[][]): Record<string, string> {
  return Object.fromEntries(
    namesBySeason.flatMap((names, seasonIndex) =>
      names.map((name, episodeIndex) => [
        createEpisodeKey(seasonIndex + 1, episodeIndex + 1),
        name,
      ]),
    ),
  );
}

function getTmdbFields(
  type: 'film' | 'series',
  row: z.infer<typeof tmdbRowSchema>,
): DataSetTitleFields {
  return {
    id: createTitleKey(type, row.id),
    title: row.title,
    original_title: row.original_title ?? null,
    genres: row.genres,
    synopsis: row.synopsis,
    runtime_min: row.runtime ?? null,
    imdb_id: row.imdb_id ?? null,
    tvdb_id: row.tvdb_id ?? null,
    platform_ids: row.platforms,
  };
}

function expandBook({ id, author, pages, ...fields }: z.infer<typeof bookRowSchema>): DataSetTitle {
  return createDataSetTitle({
    ...fields,
    id: createTitleKey('book', id),
    authors: [author],
    page_count: pages,
  });
}

/** Reads the bundled JSON. Upcoming releases and the airing series are dated from `today`. */
export function loadSampleCatalogue(
  today: LocalDate = getLocalDate(Date.now(), 'UTC'),
): CatalogueDataSet {
  const films = readRows('films.json', filmRowSchema).map((row) =>
    createDataSetTitle({
      ...getTmdbFields('film', row),
      release_date: resolveDate(row.date, today),
    }),
  );
  const series = readRows('series.json', seriesRowSchema).map((row) =>
    createDataSetTitle({
      ...getTmdbFields('series', row),
      schedule: expandSchedule(row, today),
      episode_names: expandEpisodeNames(row.episode_names),
    }),
  );
  const books = readRows('books.json', bookRowSchema).map(expandBook);
  return {
    titles: [...films, ...series, ...books],
    platforms: readRows('platforms.json', platformRowSchema),
  };
}

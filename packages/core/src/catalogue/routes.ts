import { z } from 'zod';
import { createTextSchema, defineRoute, regionSchema } from '../common/index.ts';
import { findGenre, GENRES, genreSchema } from './genres.ts';
import { streamingServiceSchema, titleOffersSchema } from './offers.ts';
import { TITLE_TYPES, titleKeySchema, titleTypeSchema, type TitleType } from './title-key.ts';
import { episodeDetailsSchema, titleDetailsSchema, titleSummarySchema } from './title.ts';

export const CATALOGUE_UNAVAILABLE_MESSAGE = 'Catalogue unavailable, try again';
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 200;

export type SearchType = TitleType | 'all';

const searchTypeSchema = z
  .string()
  .describe('film, series, book or all. Empty means all.')
  .toLowerCase()
  .pipe(z.enum([...TITLE_TYPES, 'all', '']))
  .optional()
  .transform((type): SearchType => type || 'all');

const regionParameterSchema = z
  .string()
  .describe("A two-letter country code. Empty means the profile's region.")
  .transform((region) => region || undefined)
  .pipe(regionSchema.optional())
  .optional();

/** An unknown name is kept, so that validation reports it. */
function parseGenreNames(text: string): string[] {
  const names = text.split(',').map((name) => name.trim());
  return names.filter(Boolean).map((name) => findGenre(name) ?? name);
}

/** A path's `id` is the source's id (`438631`), or a search result's `id` (`film:438631`). */
export function getTitleKeyFromPath(type: TitleType, id: string): string {
  return id.startsWith(`${type}:`) ? id : `${type}:${id}`;
}

function isTitleId(type: TitleType, id: string): boolean {
  return titleKeySchema.safeParse(getTitleKeyFromPath(type, id)).success;
}

const idSchema = z.string().max(40);
const INVALID_ID_ISSUE = { path: ['id'], message: 'Expected a catalogue id such as 438631' };

export const searchResultsSchema = z.object({
  results: z.array(titleSummarySchema),
  /** The types whose source failed, and which are therefore missing from `results`. */
  unavailable_types: z.array(titleTypeSchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchTitlesRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/search',
  summary: 'Search films, series and books',
  access: 'session',
  query: z.object({
    query: createTextSchema(MAX_SEARCH_LENGTH)
      .trim()
      .min(MIN_SEARCH_LENGTH, `Enter at least ${MIN_SEARCH_LENGTH} characters`),
    type: searchTypeSchema,
  }),
  reply: searchResultsSchema,
});

export const listCataloguePopularRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/popular',
  summary: 'List the titles that are popular in the catalogues',
  access: 'session',
  query: z.object({ type: searchTypeSchema }),
  reply: searchResultsSchema,
});

export const getTitleDetailsRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/:type/:id',
  summary: "Get a title's details, with the air dates of a series",
  access: 'session',
  params: z
    .object({ type: titleTypeSchema, id: idSchema })
    .refine(({ type, id }) => isTitleId(type, id), INVALID_ID_ISSUE),
  reply: titleDetailsSchema,
});

export const getSeasonRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/series/:id/season/:n',
  summary: "List a season's episodes",
  access: 'session',
  params: z
    .object({ id: idSchema, n: z.coerce.number<number>().int().min(0).max(9999) })
    .refine(({ id }) => isTitleId('series', id), INVALID_ID_ISSUE),
  reply: z.object({ episodes: z.array(episodeDetailsSchema) }),
});

export const getOffersRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/:type/:id/providers',
  summary: "List the platforms that carry a film or series, by default in the profile's region",
  access: 'session',
  params: z
    .object({ type: titleTypeSchema.exclude(['book']), id: idSchema })
    .refine(({ type, id }) => isTitleId(type, id), INVALID_ID_ISSUE),
  query: z.object({ region: regionParameterSchema }),
  reply: titleOffersSchema,
});

export const listCatalogueUpcomingRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/upcoming',
  summary: 'List films and series released in the next 90 days, soonest first',
  access: 'session',
  query: z.object({
    genres: z
      .string()
      .max(300)
      .describe('Comma-separated. A title needs one of them; empty means any genre.')
      .default('')
      .transform(parseGenreNames)
      .pipe(z.array(genreSchema).max(GENRES.length)),
    region: regionParameterSchema,
  }),
  reply: z.object({ results: z.array(titleSummarySchema) }),
});

export const listStreamingServicesRoute = defineRoute({
  method: 'GET',
  path: '/catalogue/services',
  summary: "List a region's streaming services, most prominent first",
  access: 'session',
  query: z.object({ region: regionParameterSchema }),
  reply: z.object({ services: z.array(streamingServiceSchema) }),
});

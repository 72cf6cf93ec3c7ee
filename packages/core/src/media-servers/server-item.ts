import { z } from 'zod';
import { createTextSchema, normalizeText } from '../common/index.ts';

export const MAX_ITEMS_PER_LINK = 200_000;
export const MAX_ITEMS_PER_UPLOAD = 500;
const MAX_ITEM_TITLE_LENGTH = 200;

export const serverItemIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const numericIdSchema = z.int32().positive();
const imdbIdSchema = z.string().regex(/^tt\d{1,10}$/);
const yearSchema = z.int().min(1870).max(2200);
const normalizedTitleSchema = createTextSchema(MAX_ITEM_TITLE_LENGTH).min(1);

/** Everything that the backend learns about one film or series on a server. */
export const serverItemSchema = z.object({
  server_item_id: serverItemIdSchema,
  type: z.enum(['film', 'series']),
  tmdb_id: numericIdSchema.nullable(),
  imdb_id: imdbIdSchema.nullable(),
  tvdb_id: numericIdSchema.nullable(),
  normalized_title: normalizedTitleSchema.nullable(),
  year: yearSchema.nullable(),
  /** A second normalised name with its year, tried when the first fits no title. */
  alternative_title: normalizedTitleSchema.nullable(),
  alternative_year: yearSchema.nullable(),
});
export type ServerItem = z.infer<typeof serverItemSchema>;
export type ServerItemType = ServerItem['type'];

export interface ItemName {
  title: string;
  year: number | null;
}

/** A film or series as a server describes it, before its names are normalised. */
export interface ServerTitle {
  serverItemId: string;
  type: ServerItemType;
  tmdbId: number | null;
  imdbId: string | null;
  tvdbId: number | null;
  name: ItemName;
  alternativeName: ItemName | null;
}

export interface WatchedItem {
  /** The film, or the series that the episode belongs to. */
  title: ServerTitle;
  /** Null for a film. */
  episode: { season: number; episode: number } | null;
  /** Milliseconds since the epoch, or null when the server recorded no date. */
  watchedAt: number | null;
}

function parseInteger(value: unknown, schema: z.ZodType<number>): number | null {
  const number = typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;
  if (typeof number !== 'number' || number === 0) return null;
  return schema.safeParse(number).data ?? null;
}

/** A positive integer, sent as a number or as digits. Any other value gives null. */
export function parseNumericId(value: unknown): number | null {
  return parseInteger(value, numericIdSchema);
}

export function parseImdbId(value: unknown): string | null {
  return value ? (imdbIdSchema.safeParse(value).data ?? null) : null;
}

/** Accepts a year as a number or digits, and a date that starts with one. */
export function parseYear(value: unknown): number | null {
  return parseInteger(typeof value === 'string' ? value.split('-')[0] : value, yearSchema);
}

/** Null for a title that the backend would refuse, so that one such row cannot fail a sync. */
function normalizeItemTitle(title: string): string | null {
  return normalizedTitleSchema.safeParse(normalizeText(title)).data ?? null;
}

export function createServerItem(serverTitle: ServerTitle): ServerItem {
  const { type, name, alternativeName } = serverTitle;
  return {
    server_item_id: serverTitle.serverItemId,
    type,
    tmdb_id: serverTitle.tmdbId,
    imdb_id: serverTitle.imdbId,
    // The catalogue holds TVDB ids for series only.
    tvdb_id: type === 'series' ? serverTitle.tvdbId : null,
    normalized_title: normalizeItemTitle(name.title),
    year: name.year,
    alternative_title: alternativeName && normalizeItemTitle(alternativeName.title),
    alternative_year: alternativeName && alternativeName.year,
  };
}

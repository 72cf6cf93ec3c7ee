import {
  parseImdbId,
  parseLibraryName,
  parseNumericId,
  parseYear,
  serverItemIdSchema,
  type ServerItemType,
  type ServerTitle,
} from '@tracker/core/media-servers';
import { z } from 'zod';

const optionalTextSchema = z.string().optional().catch(undefined);
const optionalIntegerSchema = z.int().min(0).optional().catch(undefined);

export const plexMetadataSchema = z.object({
  ratingKey: serverItemIdSchema,
  type: z.string(),
  title: z.string().catch(''),
  originalTitle: optionalTextSchema,
  year: optionalIntegerSchema,
  guid: optionalTextSchema,
  Guid: z
    .array(z.object({ id: z.string() }))
    .optional()
    .catch(undefined),
  viewCount: optionalIntegerSchema,
  /** Epoch seconds. A partial viewing also sets it. */
  lastViewedAt: optionalIntegerSchema,
  /** Of an episode: its series, season number and episode number. */
  grandparentRatingKey: optionalTextSchema,
  parentIndex: optionalIntegerSchema,
  index: optionalIntegerSchema,
});
export type PlexMetadata = z.infer<typeof plexMetadataSchema>;

// Current agents list ids in `Guid`. A legacy agent puts its one id in `guid`.
const TMDB_GUID = /^(?:tmdb|com\.plexapp\.agents\.themoviedb):\/\/(\w+)/;
const IMDB_GUID = /^(?:imdb|com\.plexapp\.agents\.imdb):\/\/(\w+)/;
const TVDB_GUID = /^(?:tvdb|com\.plexapp\.agents\.thetvdb):\/\/(\w+)/;

function findExternalId(metadata: PlexMetadata, pattern: RegExp): string | undefined {
  const guids = [...(metadata.Guid ?? []).map(({ id }) => id), metadata.guid ?? ''];
  return guids.map((guid) => pattern.exec(guid)?.[1]).find((id) => id !== undefined);
}

export function convertPlexMetadata(metadata: PlexMetadata, type: ServerItemType): ServerTitle {
  const year = parseYear(metadata.year);
  return {
    serverItemId: metadata.ratingKey,
    type,
    tmdbId: parseNumericId(findExternalId(metadata, TMDB_GUID)),
    imdbId: parseImdbId(findExternalId(metadata, IMDB_GUID)),
    tvdbId: parseNumericId(findExternalId(metadata, TVDB_GUID)),
    name: parseLibraryName(metadata.title, year),
    alternativeName: metadata.originalTitle ? parseLibraryName(metadata.originalTitle, year) : null,
  };
}

export function isWatched(metadata: PlexMetadata): boolean {
  return (metadata.viewCount ?? 0) >= 1;
}

export function getWatchedAt(metadata: PlexMetadata): number | null {
  return metadata.lastViewedAt ? metadata.lastViewedAt * 1000 : null;
}

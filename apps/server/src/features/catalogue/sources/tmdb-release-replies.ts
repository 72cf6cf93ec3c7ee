import { localDateSchema } from '@tracker/core/common';
import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { RegionalRelease } from '../provider.ts';
import { createRowsSchema } from './lenient-schemas.ts';

/** Cinema, limited cinema and digital, in order of preference. */
export const PUBLIC_RELEASE_TYPES = [3, 2, 4];

const releaseSchema = z.object({
  type: z.int().refine((type) => PUBLIC_RELEASE_TYPES.includes(type)),
  // TMDB writes the local date as a timestamp at midnight UTC.
  release_date: z
    .string()
    .transform((timestamp) => timestamp.slice(0, 10))
    .pipe(localDateSchema),
});

const regionReleasesSchema = z.object({
  iso_3166_1: z.string().regex(/^[A-Z]{2}$/),
  release_dates: createRowsSchema(releaseSchema),
});

/** Gives each region's earliest date of its most preferred release type. */
export const regionalReleasesReplySchema = z
  .object({ results: createRowsSchema(regionReleasesSchema) })
  .transform(({ results }): RegionalRelease[] =>
    uniqBy(results, (row) => row.iso_3166_1).flatMap(({ iso_3166_1: region, release_dates }) => {
      const [release] = sortBy(release_dates, [
        ({ type }) => PUBLIC_RELEASE_TYPES.indexOf(type),
        'release_date',
      ]);
      return release ? [{ region, release_date: release.release_date }] : [];
    }),
  );

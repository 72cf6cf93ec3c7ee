import { z } from 'zod';

function createImageUrlSchema(size: string): z.ZodType<string | null> {
  return z
    .string()
    .regex(/^\/[\w./-]+$/)
    .transform((path) => `https://image.tmdb.org/t/p/${size}${path}`)
    .nullable()
    .catch(null);
}

// Each reads an image path, and gives a URL in a size that TMDB offers for that kind of image.
export const posterUrlSchema = createImageUrlSchema('w342');
export const backdropUrlSchema = createImageUrlSchema('w1280');
export const logoUrlSchema = createImageUrlSchema('w154');

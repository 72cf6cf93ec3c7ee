import { z } from 'zod';

/** An ISO 3166-1 alpha-2 code, accepted in either letter case. */
export const regionSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z]{2}$/, 'Expected a two-letter country code')
  .toUpperCase();

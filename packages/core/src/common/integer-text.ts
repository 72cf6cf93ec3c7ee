import { z } from 'zod';

/** Parses the text of a form field as an integer from `min` to `max`. */
export function createIntegerTextSchema(
  min: number,
  max: number,
  message = `Enter a whole number from ${min} to ${max.toLocaleString('en-US')}`,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .pipe(z.int().min(min, message).max(max, message));
}

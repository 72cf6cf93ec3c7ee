import { z } from 'zod';
import { createIntegerTextSchema } from '../common/index.ts';
import { MAX_PAGE_COUNT, type LibraryEntry, type ReadingProgress } from '../library/index.ts';
import { convertReadingProgress, getPageCount } from './progress.ts';

/** Parses the progress form's fields into a ReadingUpdate. */
export const readingFormSchema = z
  .object({
    unit: z.enum(['page', 'percent']),
    amount: createIntegerTextSchema(0, MAX_PAGE_COUNT, 'Enter a whole number'),
    pageCount: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(createIntegerTextSchema(1, MAX_PAGE_COUNT).nullable()),
  })
  .refine(({ unit, amount }) => unit !== 'percent' || amount <= 100, {
    path: ['amount'],
    message: 'Enter 100 or less',
  })
  .refine(({ unit, amount, pageCount }) => unit !== 'page' || amount <= (pageCount ?? amount), {
    path: ['amount'],
    message: 'That is past the last page. Is the page count right?',
  });

export type ReadingFormValues = z.input<typeof readingFormSchema>;

export function createReadingFormValues(entry: LibraryEntry): ReadingFormValues {
  const progress = entry.record.reading_progress?.value;
  return {
    unit: progress?.unit ?? 'page',
    amount: String(progress?.amount ?? ''),
    pageCount: String(getPageCount(entry) ?? ''),
  };
}

/** The amount of `values` in `unit`. Empty when it is invalid or cannot be converted. */
export function convertFormAmount(
  values: ReadingFormValues,
  unit: ReadingProgress['unit'],
): string {
  const update = readingFormSchema.safeParse(values).data;
  return String((update && convertReadingProgress(update, update.pageCount)[unit]) ?? '');
}

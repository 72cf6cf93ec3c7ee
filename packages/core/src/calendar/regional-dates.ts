import { z } from 'zod';
import { titleKeySchema, type TitleSummary } from '../catalogue/index.ts';
import { localDateSchema } from '../common/index.ts';

/** The release dates of films in one region, where they differ from the titles' own. */
export const regionalDatesSchema = z.record(titleKeySchema, localDateSchema);
export type RegionalDates = z.infer<typeof regionalDatesSchema>;

/** Returns `title` itself when it has no regional date. */
export function applyRegionalDate<Title extends Pick<TitleSummary, 'id' | 'release_date'>>(
  title: Title,
  regionalDates: RegionalDates | undefined,
): Title {
  const regionalDate = regionalDates?.[title.id];
  return regionalDate ? { ...title, release_date: regionalDate } : title;
}

import { sortBy } from 'es-toolkit';
import { getLocalDate, type LocalDate } from '../../common/index.ts';
import type { Viewing } from '../../library/index.ts';
import type { ExportDocument, ExportedTitle } from './export-document.ts';

/** Oldest first, after those without a date. */
export function listSortedViewings({ values }: ExportedTitle): Viewing[] {
  return sortBy(Object.values(values.viewings), [({ viewed_on }) => viewed_on ?? '']);
}

export function getMemberDate(
  { profile }: ExportDocument,
  timestamp: number | null = null,
): LocalDate | null {
  return timestamp === null ? null : getLocalDate(timestamp, profile.time_zone);
}

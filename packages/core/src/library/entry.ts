import type { TrackedTitle } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import { getSeriesProgress, type SeriesProgress } from './series-progress.ts';
import { getStatusFromProgress } from './status.ts';
import type { Status, TitleRecord } from './title-record.ts';

/** A record in the library, joined with its title and with the values derived for one day. */
export interface LibraryEntry {
  title: TrackedTitle;
  record: TitleRecord;
  status: Status;
  rating: number | null;
  /** Null for films and books. */
  progress: SeriesProgress | null;
}

export function createLibraryEntry(
  record: TitleRecord,
  title: TrackedTitle,
  today: LocalDate,
): LibraryEntry {
  const progress =
    title.type === 'series' ? getSeriesProgress(record, title.schedule, today) : null;
  const status = getStatusFromProgress(record, progress);
  return { title, record, status, rating: record.rating?.value ?? null, progress };
}

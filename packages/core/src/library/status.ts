import { getTitleType, type Schedule, type TitleType } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import { getSeriesProgress, type SeriesProgress } from './series-progress.ts';
import type { Status, TitleRecord } from './title-record.ts';

/** An entry without a status cell was added implicitly, which counts as Watchlist. */
export function getStatusChoice(record: TitleRecord): Status {
  return record.status?.value?.choice ?? 'watchlist';
}

/** `progress` is null for a film or book. */
export function getStatusFromProgress(
  record: TitleRecord,
  progress: SeriesProgress | null,
): Status {
  const choice = getStatusChoice(record);
  if (!progress || choice === 'watchlist' || choice === 'paused' || choice === 'dropped')
    return choice;
  return progress.percent === 100 ? 'done' : 'in_progress';
}

/** The effective status. For a series it follows marks and air dates, so it depends on `today`. */
export function getStatus(record: TitleRecord, schedule: Schedule, today: LocalDate): Status {
  const isSeries = getTitleType(record.title_key) === 'series';
  return getStatusFromProgress(
    record,
    isSeries ? getSeriesProgress(record, schedule, today) : null,
  );
}

const STATUS_LABELS: Record<Status, string> = {
  watchlist: 'Watchlist',
  in_progress: 'In progress',
  done: 'Done',
  paused: 'Paused',
  dropped: 'Dropped',
};

const BOOK_STATUS_LABELS: Record<Status, string> = {
  ...STATUS_LABELS,
  in_progress: 'Reading',
  done: 'Read',
};

export function getStatusLabel(status: Status, type?: TitleType): string {
  return type === 'book' ? BOOK_STATUS_LABELS[status] : STATUS_LABELS[status];
}

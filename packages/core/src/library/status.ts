import { getTitleType, type Schedule, type TitleType } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import { getSeriesProgress } from './series-progress.ts';
import type { Status, TitleRecord } from './title-record.ts';

/** An entry without a status cell was added implicitly, which counts as Watchlist. */
export function getStatusChoice(record: TitleRecord): Status {
  return record.status?.value?.choice ?? 'watchlist';
}

/** The effective status. For a series it follows marks and air dates, so it depends on `today`. */
export function getStatus(record: TitleRecord, schedule: Schedule, today: LocalDate): Status {
  const choice = getStatusChoice(record);
  if (getTitleType(record.title_key) !== 'series') return choice;
  if (choice === 'watchlist' || choice === 'paused' || choice === 'dropped') return choice;
  return getSeriesProgress(record, schedule, today).percent === 100 ? 'done' : 'in_progress';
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

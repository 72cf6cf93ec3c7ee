import { getTitleType, type Schedule } from '@tracker/core/catalogue';
import { addDays, type LocalDate } from '@tracker/core/common';
import {
  getStatus,
  hasAired,
  isInLibrary,
  MIN_MEMBER_STAMP,
  type TitleRecord,
} from '@tracker/core/library';
import { getHighestStamp } from '@tracker/core/sync';
import type { Row } from './write-statement.ts';

/** The first date on which `getStatus` may give another result without an edit. */
function getStatusExpiry(
  record: TitleRecord,
  schedule: Schedule | null,
  today: LocalDate,
): LocalDate | null {
  if (!isInLibrary(record) || getTitleType(record.title_key) !== 'series') return null;
  // The details may arrive before this row is visible to the job that announces them.
  if (!schedule) return addDays(today, 1);
  let nextAirDate: LocalDate | null = null;
  for (const { episodes } of schedule) {
    for (const [, airDate] of episodes) {
      if (!airDate || hasAired(airDate, today)) continue;
      if (!nextAirDate || airDate < nextAirDate) nextAirDate = airDate;
    }
  }
  return nextAirDate;
}

/** The time of the member's last edit to the entry or, if it is only imported, its own date. */
function getUpdatedAt(record: TitleRecord): number {
  const entryCells = { ...record, is_private: undefined, list_positions: undefined };
  const stamp = getHighestStamp({ title: entryCells });
  if (stamp >= MIN_MEMBER_STAMP) return stamp;
  return record.status?.value?.finished_at ?? record.added_at?.value ?? 0;
}

export function createEntryColumns(
  record: TitleRecord,
  schedule: Schedule | null,
  today: LocalDate,
): Omit<Row<'entries'>, 'version' | 'title_version'> {
  const { added_at, status, rating, comment, reading_progress, page_count, is_private } = record;
  const finishedAt = status?.value?.finished_at ?? null;
  return {
    title_key: record.title_key,
    updated_at: new Date(getUpdatedAt(record)),
    removed_stamp: record.removed_at ?? null,
    add_undone_stamp: record.add_undone_at ?? null,
    added_at: added_at ? new Date(added_at.value ?? 0) : null,
    is_added_at_unknown: added_at?.value === null,
    added_at_stamp: added_at?.stamp ?? null,
    added_at_source: added_at?.source ?? null,
    status: isInLibrary(record) ? getStatus(record, schedule ?? [], today) : null,
    status_expires_on: getStatusExpiry(record, schedule, today),
    status_choice: status?.value?.choice ?? null,
    finished_at: finishedAt === null ? null : new Date(finishedAt),
    status_stamp: status?.stamp ?? null,
    status_source: status?.source ?? null,
    rating: rating?.value ?? null,
    rating_stamp: rating?.stamp ?? null,
    rating_source: rating?.source ?? null,
    comment: comment?.value?.text ?? null,
    is_spoiler: comment?.value?.is_spoiler ?? false,
    comment_stamp: comment?.stamp ?? null,
    comment_source: comment?.source ?? null,
    reading_progress: reading_progress?.value ?? null,
    reading_progress_stamp: reading_progress?.stamp ?? null,
    reading_progress_source: reading_progress?.source ?? null,
    page_count: page_count?.value ?? null,
    page_count_stamp: page_count?.stamp ?? null,
    page_count_source: page_count?.source ?? null,
    is_private: is_private?.value ?? false,
    privacy_choice: is_private?.value ?? null,
    privacy_stamp: is_private?.stamp ?? null,
    privacy_source: is_private?.source ?? null,
  };
}

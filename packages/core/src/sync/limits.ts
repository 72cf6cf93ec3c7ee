import { sumBy } from 'es-toolkit';
import type { MemberRecord, TitleRecord } from '../library/index.ts';

export const MAX_PATCHES_PER_REQUEST = 500;
/** Holds the largest record that the limits below allow. */
export const MAX_SYNC_BODY_BYTES = 5_000_000;

/** Removed titles count, since their records are kept. */
export const MAX_RECORDS_PER_MEMBER = 100_000;
export const MAX_MARKS_PER_RECORD = 20_000;
export const MAX_VIEWINGS_PER_RECORD = 1_000;
export const MAX_NOTE_LENGTH_PER_RECORD = 400_000;
export const MAX_LISTS_PER_MEMBER = 500;
/** Deleted lists count, since their cells are kept. */
const MAX_LIST_CELLS = 5_000;

export function isTitleRecordWithinLimits(record: TitleRecord): boolean {
  const viewings = Object.values(record.viewings ?? {});
  return (
    Object.keys(record.marks ?? {}).length <= MAX_MARKS_PER_RECORD &&
    Object.keys(record.list_positions ?? {}).length <= MAX_LIST_CELLS &&
    viewings.length <= MAX_VIEWINGS_PER_RECORD &&
    sumBy(viewings, ({ value }) => value?.note?.length ?? 0) <= MAX_NOTE_LENGTH_PER_RECORD
  );
}

export function isMemberRecordWithinLimits(memberRecord: MemberRecord): boolean {
  const listCells = Object.values(memberRecord.lists ?? {});
  return (
    listCells.length <= MAX_LIST_CELLS &&
    Object.keys(memberRecord.list_sharing ?? {}).length <= MAX_LIST_CELLS &&
    listCells.filter(({ value }) => value).length <= MAX_LISTS_PER_MEMBER
  );
}

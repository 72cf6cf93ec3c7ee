import type { TitleKey, TrackedTitle } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import type { Patch } from '../sync/index.ts';
import type { MemberRecord } from './member-record.ts';
import type { TitleRecord } from './title-record.ts';

export interface MemberActionContext {
  memberRecord: MemberRecord;
  /** The Top 10 as displayed, without titles that have left the library. */
  topTen: TitleKey[];
  /** Higher than every stamp in the records of this context. */
  stamp: number;
  now: number;
  today: LocalDate;
}

export interface TitleActionContext extends MemberActionContext {
  title: TrackedTitle;
  record: TitleRecord;
}

export type MemberAction = (context: MemberActionContext) => Patch;
export type TitleAction = (context: TitleActionContext) => Patch;

type TitleCells = Omit<TitleRecord, 'title_key'>;

/** A patch that writes `cells` and does not add the title to the library. */
export function createTitlePatch({ record }: TitleActionContext, cells: TitleCells): Patch {
  return { title: { title_key: record.title_key, ...cells } };
}

/**
 * A patch that writes `cells` and puts the title in the library. It restamps `added_at`, so the
 * entry survives an earlier removal that this device has not received yet. It also restamps privacy
 * that an import set, so the entry stays private if that import has been undone meanwhile.
 */
export function createEntryPatch(context: TitleActionContext, cells: TitleCells): Patch {
  const { record, now, stamp } = context;
  const addedAt = record.added_at ? record.added_at.value : now;
  const entryCells: TitleCells = { added_at: { value: addedAt, stamp } };
  if (record.is_private?.value && record.is_private.source !== undefined) {
    entryCells.is_private = { value: true, stamp };
  }
  return createTitlePatch(context, { ...entryCells, ...cells });
}

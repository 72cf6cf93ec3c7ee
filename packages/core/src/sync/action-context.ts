import type { TitleKey, TrackedTitle } from '../catalogue/index.ts';
import type { LocalDate } from '../common/index.ts';
import {
  getTopTen,
  isInLibrary,
  type MemberActionContext,
  type MemberRecord,
  type TitleActionContext,
  type TitleRecord,
} from '../library/index.ts';
import { createStamp } from './stamps.ts';

export interface LibraryRecords {
  records: ReadonlyMap<TitleKey, TitleRecord>;
  memberRecord: MemberRecord;
}

export interface ActionTime {
  now: number;
  today: LocalDate;
}

export function getDisplayedTopTen({ records, memberRecord }: LibraryRecords): TitleKey[] {
  return getTopTen(memberRecord, (titleKey) => isInLibrary(records.get(titleKey)));
}

export function createMemberActionContext(
  library: LibraryRecords,
  time: ActionTime,
): MemberActionContext {
  const { memberRecord } = library;
  const stamp = createStamp(time.now, { member: memberRecord });
  return { ...time, memberRecord, topTen: getDisplayedTopTen(library), stamp };
}

export function createTitleActionContext(
  library: LibraryRecords,
  title: TrackedTitle,
  time: ActionTime,
): TitleActionContext {
  const record = library.records.get(title.id) ?? { title_key: title.id };
  const stamp = createStamp(time.now, { title: record, member: library.memberRecord });
  return { ...createMemberActionContext(library, time), title, record, stamp };
}

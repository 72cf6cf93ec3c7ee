import type { TrackedTitle } from '../../catalogue/index.ts';
import type { LocalDate } from '../../common/index.ts';
import type { MemberRecord, TitleRecord } from '../../library/index.ts';

/** What is the same for every item of one import. */
export interface ImportContext {
  /** The import's id, which every cell that it writes carries. */
  source: number;
  today: LocalDate;
  timeZone: string;
  /** The member's answer for rated series that come with no episodes. */
  areRatedSeriesWatched: boolean;
  areNewEntriesPrivate: boolean;
  /** Whether the lists that were shared in our own export are shared again. */
  isListSharingRestored: boolean;
}

/** The title that an item was matched to, and what the member has stored. */
export interface ImportTarget {
  title: Pick<TrackedTitle, 'type' | 'schedule'>;
  /** `{ title_key }` when the member has no record of the title. */
  record: TitleRecord;
  memberRecord: MemberRecord;
}

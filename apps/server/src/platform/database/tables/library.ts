import type { LocalDate } from '@tracker/core/common';
import type { ReadingProgress, Status } from '@tracker/core/library';
import type { ActivityKind } from '@tracker/core/sync';
import type { Generated } from 'kysely';

interface TitleRow {
  user_id: string;
  title_key: string;
}

interface CellColumns {
  stamp: number;
  source: number | null;
}

type EntryCellName =
  'added_at' | 'status' | 'rating' | 'comment' | 'reading_progress' | 'page_count' | 'privacy';

type EntryCellColumns = Record<`${EntryCellName}_${keyof CellColumns}`, number | null>;

interface EntryRow extends TitleRow, EntryCellColumns {
  version: number;
  title_version: number;
  inserted_at: Generated<Date>;
  updated_at: Date;
  removed_stamp: number | null;
  add_undone_stamp: number | null;
  /** Null when the title is not in the library. */
  added_at: Date | null;
  is_added_at_unknown: boolean;
  /** The effective status. Null when the title is not in the library. */
  status: Status | null;
  status_expires_on: LocalDate | null;
  status_choice: Status | null;
  finished_at: Date | null;
  rating: number | null;
  comment: string | null;
  is_spoiler: boolean;
  reading_progress: ReadingProgress | null;
  page_count: number | null;
  is_private: boolean;
  privacy_choice: boolean | null;
}

/** Any feature may read these tables. Only the library feature writes them. */
export interface LibraryTables {
  libraries: {
    user_id: string;
    version: Generated<number>;
    token: Generated<string>;
    member_record_version: Generated<number>;
    record_count: Generated<number>;
    inbox_version: Generated<number>;
  };
  library_checkpoints: { user_id: string; version: number; token: string; created_at: Date };
  entries: EntryRow;
  episode_marks: TitleRow &
    CellColumns & {
      season: number;
      episode: number;
      is_watched: boolean;
      watched_on: LocalDate | null;
    };
  viewings: TitleRow &
    CellColumns & {
      id: string;
      is_deleted: boolean;
      viewed_on: LocalDate | null;
      rating: number | null;
      note: string | null;
    };
  top_tens: CellColumns & { user_id: string; is_cleared: boolean };
  top_ten_items: TitleRow & { position: number };
  lists: CellColumns & { user_id: string; id: string; name: string | null };
  list_sharing: CellColumns & { user_id: string; list_id: string; is_shared: boolean | null };
  list_items: TitleRow & CellColumns & { list_id: string; position: number | null };
  reading_goals: CellColumns & { user_id: string; year: number; book_count: number | null };
  spoiler_settings: CellColumns & { user_id: string; hides_spoilers: boolean | null };
  activities: TitleRow & {
    local_date: LocalDate;
    occurred_at: Date;
    kind: ActivityKind;
    rating: number | null;
    has_comment: boolean;
    episode_count: number;
    last_season: number | null;
    last_episode: number | null;
  };
}

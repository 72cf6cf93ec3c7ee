import type { TitleKey } from '@tracker/core/catalogue';
import type {
  ImportContext,
  ImportItem,
  ImportOptions,
  ImportOutcome,
  ImportSource,
  MemberValues,
  SkipGroup,
} from '@tracker/core/transfer';
import type { Generated, JSONColumnType } from 'kysely';

export interface TransferTables {
  imports: {
    id: Generated<number>;
    user_id: string;
    source: ImportSource;
    state: 'uploading' | 'matching' | 'complete';
    options: JSONColumnType<ImportOptions>;
    member_values: JSONColumnType<MemberValues>;
    skip_groups: JSONColumnType<SkipGroup[]>;
    time_zone: string;
    byte_count: Generated<number>;
    link_id: string | null;
    is_link_enabled: Generated<boolean>;
    due_at: Date;
    failure_count: Generated<number>;
    created_at: Date;
  };
  undone_imports: { user_id: string; import_id: number };
  import_items: {
    id: Generated<number>;
    import_id: number;
    item_key: string;
    item: JSONColumnType<ImportItem>;
    context: JSONColumnType<ImportContext>;
    row_count: number;
    outcome: Generated<ImportOutcome>;
    attempt_count: Generated<number>;
    title_key: TitleKey | null;
    candidate_keys: Generated<TitleKey[]>;
    skip_reason: string | null;
    unnumbered_episode_count: Generated<number>;
  };
}

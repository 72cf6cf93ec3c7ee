import type { Schedule, TitleDetails } from '@tracker/core/catalogue';
import type { ColumnType } from 'kysely';

export interface CatalogueTables {
  titles: Omit<TitleDetails, 'id' | 'schedule'> & {
    key: string;
    source_id: string;
    normalized_title: string | null;
    normalized_original_title: string | null;
    schedule: ColumnType<Schedule, string | undefined, string>;
    has_details: boolean;
    fetched_at: Date;
  };
  catalogue_replies: {
    key_hash: Buffer;
    value: ColumnType<unknown, string, string>;
    fetched_at: Date;
    delete_at: Date;
  };
  catalogue_rate_budgets: { source: string; next_slot_at: Date };
}

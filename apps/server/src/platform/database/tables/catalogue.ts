import type { Schedule, TitleDetails } from '@tracker/core/catalogue';
import type { ColumnType } from 'kysely';

export interface CatalogueTables {
  titles: Omit<TitleDetails, 'id' | 'schedule'> & {
    key: string;
    source_id: string;
    schedule: ColumnType<Schedule, string | undefined, string>;
    has_details: boolean;
    fetched_at: Date;
  };
}

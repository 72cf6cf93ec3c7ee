import type {
  Namesake,
  ServerItem,
  ServerItemType,
  ServerLink,
  ServerLinkInput,
} from '@tracker/core/media-servers';
import type { ColumnType, Generated } from 'kysely';

export interface MediaServerTables {
  server_links: ServerLinkInput & {
    id: string;
    user_id: string;
    status: Generated<ServerLink['status']>;
    created_at: Generated<Date>;
    completed_sync_number: number | null;
    last_sync: Date | null;
    film_count: Generated<number>;
    series_count: Generated<number>;
    latest_sync_number: Generated<number>;
    staged_item_count: Generated<number>;
    heartbeat_at: Date | null;
  };
  server_items: ServerItem & { link_id: string; sync_number: number };
  searched_title_names: {
    normalized_title: string;
    type: ServerItemType;
    namesakes: ColumnType<Namesake[], string, string>;
    searched_at: Date;
  };
}

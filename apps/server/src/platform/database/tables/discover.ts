import type { Neighbour, TitleScore } from '@tracker/core/discover';
import type { ColumnType } from 'kysely';

interface TitleRow {
  user_id: string;
  title_key: string;
}

export interface DiscoverTables {
  title_neighbours: {
    title_key: string;
    neighbours: ColumnType<Neighbour[], string, string>;
    computed_at: Date;
  };
  suggestions: TitleRow & TitleScore & { position: number; computed_at: Date };
  suggestion_friends: TitleRow & { friend_id: string };
  dismissed_suggestions: TitleRow;
  roulette_spins: TitleRow & { spun_at: Date };
}

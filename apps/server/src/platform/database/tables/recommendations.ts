import type { Generated } from 'kysely';

export interface RecommendationsTables {
  recommendations: {
    id: Generated<string>;
    from_id: string;
    to_id: string;
    title_key: string;
    note: string | null;
    seen: Generated<boolean>;
    is_dismissed: Generated<boolean>;
    created_at: Generated<Date>;
  };
}

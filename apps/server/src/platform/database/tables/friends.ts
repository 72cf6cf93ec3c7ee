import type { Friendship, ReportReason } from '@tracker/core/friends';
import type { Generated } from 'kysely';

export interface FriendsTables {
  friendships: {
    id: Generated<string>;
    requester_id: string;
    addressee_id: string;
    state: Friendship['state'];
    created_at: Generated<Date>;
    declined_at: Date | null;
  };
  blocks: { blocker_id: string; blocked_id: string };
  reports: {
    id: Generated<number>;
    reporter_id: string;
    reported_id: string;
    reason: ReportReason;
    details: string | null;
    title_key: string | null;
    review_text: string | null;
    created_at: Date;
    resolved_at: Date | null;
  };
}

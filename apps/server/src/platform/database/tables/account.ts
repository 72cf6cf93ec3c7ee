import type { Genre } from '@tracker/core/catalogue';
import type { Generated } from 'kysely';

export interface AccountTables {
  accounts: {
    id: Generated<string>;
    email: string;
    suspended_at: Date | null;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  revoked_tokens: { token_hash: Buffer };
  deleted_account_tokens: { token_hash: Buffer };
  sign_in_codes: { email_hash: Buffer; code_hash: Buffer; attempt_count: number; expires_at: Date };
  avatars: { user_id: string; version: string; jpeg: Buffer };
  profiles: {
    id: string;
    handle: string;
    display_name: string;
    avatar_url: string | null;
    favourite_genres: Generated<Genre[]>;
    region: string;
    time_zone: Generated<string>;
    streaming_services: Generated<number[]>;
    created_at: Generated<Date>;
  };
}

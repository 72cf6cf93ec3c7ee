import { ApiError, checkHealthRoute } from '@tracker/core/common';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Router } from './router.ts';

export function registerHealthRoute(router: Router, db: Database): void {
  router.addRoute(checkHealthRoute, async () => {
    try {
      await sql`select 1`.execute(db);
    } catch {
      throw new ApiError('unavailable', 'The database is unreachable');
    }
    return { status: 'ok' as const };
  });
}

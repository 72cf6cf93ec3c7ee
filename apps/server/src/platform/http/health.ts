import { checkHealthRoute } from '@tracker/core/common';
import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Router } from './router.ts';

export function registerHealthRoute(router: Router, db: Database): void {
  router.addRoute(checkHealthRoute, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });
}

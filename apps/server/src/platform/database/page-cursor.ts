import type { PageCursor } from '@tracker/core/friends';
import { sql, type Expression } from 'kysely';

/** The condition for rows after `cursor` in a list sorted by `sortKey`, descending. */
export function isBeforeCursor(
  sortKey: Record<keyof PageCursor, Expression<unknown>>,
  cursor: PageCursor | undefined,
): Expression<boolean> {
  if (!cursor) return sql.lit(true);
  const date = new Date(cursor.timestamp);
  // The first comparison stands alone so that an index on the timestamp can serve it.
  return sql`${sortKey.timestamp} <= ${date}
    and (${sortKey.timestamp} < ${date} or (${sortKey.id}) collate "C" < ${cursor.id})`;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Database } from '../../../platform/database/connection.ts';
import type { RequestPriority } from '../provider.ts';
import { SourceError } from './source-error.ts';

/** A live request is refused at once when its slot would be further away than this. */
const LIVE_MAX_WAIT_MS = 3000;
/** A background request takes only an imminent slot, so it never builds a queue ahead of live ones. */
const BACKGROUND_MAX_WAIT_MS = 50;
const BACKGROUND_TIMEOUT_MS = 60_000;
/** Lengthens the interval between requests, since network jitter can shorten it on arrival. */
const INTERVAL_MARGIN = 1.05;

export interface RateBudget {
  /** Resolves when one request may be sent. Rejects with a SourceError when the budget is spent. */
  acquireSlot(priority: RequestPriority): Promise<void>;
}

/** Spaces the requests of all server processes evenly, by the database's clock. */
export function createRateBudget(
  db: Database,
  source: string,
  requestsPerSecond: number,
): RateBudget {
  const interval = sql`make_interval(secs => ${INTERVAL_MARGIN / requestsPerSecond})`;
  // One background request per process polls the database; the others queue behind it.
  const runInBackgroundQueue = pLimit(1);

  /** Waits for the next free slot. Returns false, reserving nothing, if it is past `maxWaitMs`. */
  async function tryAcquireSlot(maxWaitMs: number): Promise<boolean> {
    const { rows } = await sql<{ wait_ms: number }>`
      insert into catalogue_rate_budgets as budget (source, next_slot_at)
      values (${source}, clock_timestamp() + ${interval})
      on conflict (source) do update
        set next_slot_at = greatest(budget.next_slot_at, clock_timestamp()) + ${interval}
        where budget.next_slot_at <= clock_timestamp() + make_interval(secs => ${maxWaitMs / 1000})
      returning 1000 * extract(epoch from next_slot_at - ${interval} - clock_timestamp()) as wait_ms
    `.execute(db);
    const [slot] = rows;
    if (!slot) return false;
    if (slot.wait_ms > 0) await sleep(slot.wait_ms);
    return true;
  }

  async function pollForSlot(): Promise<boolean> {
    const timeout = AbortSignal.timeout(BACKGROUND_TIMEOUT_MS);
    while (!timeout.aborted) {
      if (await tryAcquireSlot(BACKGROUND_MAX_WAIT_MS)) return true;
      await sleep(BACKGROUND_MAX_WAIT_MS);
    }
    return false;
  }

  return {
    async acquireSlot(priority) {
      const isAcquired = await (priority === 'live'
        ? tryAcquireSlot(LIVE_MAX_WAIT_MS)
        : runInBackgroundQueue(pollForSlot));
      if (!isAcquired) {
        throw new SourceError(`The rate budget of ${source} has no slot for a ${priority} request`);
      }
    },
  };
}

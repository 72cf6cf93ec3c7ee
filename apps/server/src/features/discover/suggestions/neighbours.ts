import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TitleKey } from '@tracker/core/catalogue';
import { createCoOccurrenceCounter, type Neighbour } from '@tracker/core/discover';
import { round } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';
import { streamAnonymousLikeHistories } from '../../../platform/access.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Tables } from '../../../platform/database/tables/index.ts';
import type { JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';

const WRITE_BATCH_SIZE = 200;
const WEIGHT_DECIMAL_COUNT = 4;

type NeighboursRow = Insertable<Tables['title_neighbours']>;

export async function readNeighbours(
  db: Database,
  titleKeys: TitleKey[],
): Promise<Map<TitleKey, Neighbour[]>> {
  const rows = await db
    .selectFrom('title_neighbours')
    .select(['title_key', 'neighbours'])
    .where(sql<boolean>`title_key = any(${titleKeys})`)
    .execute();
  return new Map(rows.map((row) => [row.title_key, row.neighbours]));
}

function createRow(titleKey: TitleKey, neighbours: Neighbour[], computedAt: Date): NeighboursRow {
  const rounded = neighbours.map(([key, weight]) => [key, round(weight, WEIGHT_DECIMAL_COUNT)]);
  return { title_key: titleKey, neighbours: JSON.stringify(rounded), computed_at: computedAt };
}

async function storeRows(db: Database, rows: NeighboursRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('title_neighbours')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('title_key').doUpdateSet(({ ref }) => ({
        neighbours: ref('excluded.neighbours'),
        computed_at: ref('excluded.computed_at'),
      })),
    )
    .execute();
}

/** Overwrites rows in batches and deletes the outdated ones last, so readers never find a gap. */
export function createNeighboursHandler({ db, getNow }: Platform): JobHandler {
  return {
    name: 'compute_title_neighbours',
    schedule: '7 2,14 * * *',
    async run() {
      const computedAt = new Date(getNow());
      const counter = createCoOccurrenceCounter();
      for await (const history of streamAnonymousLikeHistories(db)) counter.addHistory(history);

      const pendingRows: NeighboursRow[] = [];
      for (const [titleKey, neighbours] of counter.generateNeighbours()) {
        if (neighbours.length > 0) pendingRows.push(createRow(titleKey, neighbours, computedAt));
        if (pendingRows.length === WRITE_BATCH_SIZE) await storeRows(db, pendingRows.splice(0));
        await yieldToEventLoop();
      }
      await storeRows(db, pendingRows);
      await db.deleteFrom('title_neighbours').where('computed_at', '<', computedAt).execute();
    },
  };
}

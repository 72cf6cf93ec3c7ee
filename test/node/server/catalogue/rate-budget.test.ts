import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createRateBudget } from '../../../../apps/server/src/features/catalogue/sources/rate-budget.ts';
import { startTestServer } from '../../../support/test-server.ts';

const server = await startTestServer();
const { db } = server;
afterAll(() => server.stop());
beforeEach(async () => {
  await db.deleteFrom('catalogue_rate_budgets').execute();
});

/** One request an hour, so that only the test frees a slot. Each call acts as a separate process. */
const createHourlyBudget = (source = 'source') => createRateBudget(db, source, 1 / 3600);

async function setNextSlot(secondsFromNow: number) {
  const nextSlotAt = sql<Date>`clock_timestamp() + make_interval(secs => ${secondsFromNow})`;
  await db.updateTable('catalogue_rate_budgets').set({ next_slot_at: nextSlotAt }).execute();
}

test('of several processes that ask at once, one gets the slot', async () => {
  const results = await Promise.allSettled(
    range(8).map(() => createHourlyBudget().acquireSlot('live')),
  );
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('each source has its own budget', async () => {
  await createHourlyBudget('first').acquireSlot('live');
  await expect(createHourlyBudget('second').acquireSlot('live')).resolves.toBeUndefined();
});

test('a live request whose slot is far away is refused, and reserves nothing', async () => {
  const readBudgets = () => db.selectFrom('catalogue_rate_budgets').selectAll().execute();
  await createHourlyBudget().acquireSlot('live');
  const budgets = await readBudgets();
  await expect(createHourlyBudget().acquireSlot('live')).rejects.toThrow('has no slot');
  expect(await readBudgets()).toEqual(budgets);
});

test('a live request takes the next slot ahead of a waiting background request', async () => {
  const budget = createHourlyBudget();
  const completionOrder: string[] = [];
  await budget.acquireSlot('live');
  const backgroundRequest = budget
    .acquireSlot('background')
    .then(() => completionOrder.push('background'));

  await setNextSlot(2);
  await budget.acquireSlot('live').then(() => completionOrder.push('live'));
  await setNextSlot(0);
  await backgroundRequest;
  expect(completionOrder).toEqual(['live', 'background']);
});

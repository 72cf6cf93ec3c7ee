import { sql } from 'kysely';
import type { DemoContext, DemoProfile, DemoSeed } from './context.ts';
import { DEMO_EMAIL } from './demo-email.ts';
import { diarySeed } from './diary-seed.ts';
import { friendsSeed } from './friends-seed.ts';
import { librarySeed } from './library-seed.ts';
import { listsSeed } from './lists-seed.ts';
import { notificationsSeed } from './notifications-seed.ts';
import { streamingSeed } from './streaming-seed.ts';

export { createDemoContext } from './context.ts';

/** Run in this order. A seed added here also reaches an existing demo account at the next start. */
const SEEDS: DemoSeed[] = [
  librarySeed,
  diarySeed,
  listsSeed,
  friendsSeed,
  notificationsSeed,
  streamingSeed,
];

const DEMO_PROFILE: DemoProfile = {
  handle: 'demo',
  display_name: 'Demo',
  favourite_genres: ['SF', 'Drama', 'Animation', 'Mystery'],
};

/** Runs each seed once per demo account, so edits survive a restart and deletion resets it. */
export async function seedDemo(context: DemoContext): Promise<void> {
  const { db } = context.platform;
  await sql`
    create table if not exists demo_seeds (
      user_id uuid references accounts on delete cascade,
      name text,
      primary key (user_id, name)
    )
  `.execute(db);
  const demoDb = db.withTables<{ demo_seeds: { user_id: string; name: string } }>();

  const demo = await context.signInMember(DEMO_EMAIL, DEMO_PROFILE);
  const appliedSeeds = await demoDb
    .selectFrom('demo_seeds')
    .select('name')
    .where('user_id', '=', demo.id)
    .execute();
  for (const seed of SEEDS) {
    if (appliedSeeds.some(({ name }) => name === seed.name)) continue;
    await seed.run(context, demo);
    await demoDb.insertInto('demo_seeds').values({ user_id: demo.id, name: seed.name }).execute();
  }
}

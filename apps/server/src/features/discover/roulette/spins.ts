import type { TitleKey, TitleSummary } from '@tracker/core/catalogue';
import { getLocalDate } from '@tracker/core/common';
import {
  drawCandidate,
  excludeUnreleasedInRegion,
  filterPool,
  findShortageCauses,
  liftConstraint,
  sampleReel,
  SPIN_EXCLUSION_MS,
  type Candidate,
  type FilterContext,
  type PoolPreview,
  type RoulettePick,
  type RouletteRequest,
  type Shortage,
} from '@tracker/core/discover';
import { uniq } from 'es-toolkit';
import { createNotFoundError } from '../../../platform/access.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Member } from '../../../platform/http/router.ts';
import type { JobHandler } from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { readRegionalDates } from '../../calendar/index.ts';
import { readTitleSummaries, type Catalogue } from '../../catalogue/index.ts';
import { readAvailableKeys } from './availability.ts';
import { readPool } from './pool.ts';

async function readRecentSpinKeys(
  { db, getNow }: Platform,
  userId: string,
): Promise<Set<TitleKey>> {
  const rows = await db
    .selectFrom('roulette_spins')
    .select('title_key')
    .where('user_id', '=', userId)
    .where('spun_at', '>', new Date(getNow() - SPIN_EXCLUSION_MS))
    .execute();
  return new Set(rows.map((row) => row.title_key));
}

async function readCandidates(
  platform: Platform,
  catalogue: Catalogue,
  member: Member,
  request: RouletteRequest,
): Promise<Shortage | { outcome: 'ready'; candidates: Candidate[] }> {
  const { db, getNow } = platform;
  const today = getLocalDate(getNow(), member.timeZone);
  const [worldwidePool, recentSpinKeys, regionalDates] = await Promise.all([
    readPool({ db, catalogue, hostId: member.id, today }, request),
    readRecentSpinKeys(platform, member.id),
    readRegionalDates(db, member.id),
  ]);
  const pool = excludeUnreleasedInRegion(worldwidePool, regionalDates, today);
  const context: FilterContext = { recentSpinKeys, availableKeys: new Set() };
  if (request.is_available_only) {
    // Titles that pass the other filters come first, since their offers decide this spin.
    const matches = filterPool(pool, liftConstraint(request, 'availability'), context);
    const titleKeys = uniq([...matches, ...pool]).map(({ title }) => title.id);
    context.availableKeys = await readAvailableKeys(db, catalogue, member, titleKeys);
  }
  const causes = findShortageCauses(pool, request, context);
  if (causes) return { outcome: 'shortage', causes };
  return { outcome: 'ready', candidates: filterPool(pool, request, context) };
}

async function readCandidateTitles(db: Database, candidates: Candidate[]): Promise<TitleSummary[]> {
  const titleKeys = candidates.map(({ title }) => title.id);
  const titlesByKey = await readTitleSummaries(db, titleKeys);
  return titleKeys.flatMap((titleKey) => titlesByKey.get(titleKey) ?? []);
}

export async function previewRoulette(
  platform: Platform,
  catalogue: Catalogue,
  member: Member,
  request: RouletteRequest,
): Promise<PoolPreview | Shortage> {
  const result = await readCandidates(platform, catalogue, member, request);
  if (result.outcome === 'shortage') return result;
  const reel = await readCandidateTitles(platform.db, sampleReel(result.candidates));
  return { outcome: 'ready', title_count: result.candidates.length, reel };
}

export async function spinRoulette(
  platform: Platform,
  catalogue: Catalogue,
  member: Member,
  request: RouletteRequest,
): Promise<RoulettePick | Shortage> {
  const result = await readCandidates(platform, catalogue, member, request);
  if (result.outcome === 'shortage') return result;
  const winner = drawCandidate(result.candidates, Math.random());
  const [title] = await readCandidateTitles(platform.db, [winner]);
  if (!title) throw createNotFoundError();

  const spunAt = new Date(platform.getNow());
  await platform.db
    .insertInto('roulette_spins')
    .values({ user_id: member.id, title_key: title.id, spun_at: spunAt })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'title_key']).doUpdateSet({ spun_at: spunAt }),
    )
    .execute();
  return { outcome: 'picked', title, reason: winner.reason };
}

export function createSpinCleanupHandler({ db, getNow }: Platform): JobHandler {
  return {
    name: 'delete_old_spins',
    schedule: '52 3 * * *',
    async run() {
      const cutoff = new Date(getNow() - SPIN_EXCLUSION_MS);
      await db.deleteFrom('roulette_spins').where('spun_at', '<=', cutoff).execute();
    },
  };
}

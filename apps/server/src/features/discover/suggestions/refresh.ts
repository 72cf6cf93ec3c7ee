import type { TitleKey } from '@tracker/core/catalogue';
import { HOUR_MS } from '@tracker/core/common';
import type { Suggestion, SuggestionSources } from '@tracker/core/discover';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Member } from '../../../platform/http/router.ts';
import {
  createJobHandler,
  enqueueJob,
  type JobDefinition,
  type JobHandler,
} from '../../../platform/jobs.ts';
import type { Platform } from '../../../platform/platform.ts';
import { fetchTitleDetailsJob, type Catalogue } from '../../catalogue/index.ts';
import { BACKGROUND_JOB_PRIORITY } from '../job-priority.ts';
import { computeMemberSuggestions } from './compute.ts';
import { createSuggestionSources } from './sources.ts';
import { readSuggestions, replaceSuggestions, type ComputedSuggestion } from './store.ts';

const REFRESH_INTERVAL_MS = 12 * HOUR_MS;
/** Small, so that one job neither holds a worker for long nor delays a shutdown. */
const MEMBER_BATCH_SIZE = 100;
/** Members per transaction. Small, because a member's own refresh waits for that transaction. */
const WRITE_BATCH_SIZE = 20;
/** Below the app's own timeout of 10 s. */
const REQUEST_CATALOGUE_TIMEOUT_MS = 6000;
const JOB_CATALOGUE_TIMEOUT_MS = 15_000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

type RefreshedMember = Pick<Member, 'id' | 'timeZone'>;

/** Refreshes one batch of members in order of id, then enqueues itself for the next. */
const refreshSuggestionsJob: JobDefinition<{ after_id: string }> = {
  name: 'refresh_suggestions',
  payloadSchema: z.object({ after_id: z.guid().default(NIL_UUID) }),
};

/** A member whose computation fails keeps their suggestions. Returns the errors of those members. */
async function recomputeSuggestions(
  platform: Platform,
  sources: SuggestionSources,
  members: RefreshedMember[],
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const keysWithoutRuntime = new Set<TitleKey>();
  for (const memberBatch of chunk(members, WRITE_BATCH_SIZE)) {
    const suggestionsByUserId = new Map<string, ComputedSuggestion[]>();
    for (const member of memberBatch) {
      try {
        const suggestions = await computeMemberSuggestions(platform, sources, member);
        suggestionsByUserId.set(member.id, suggestions);
      } catch (error) {
        errors.push(error);
      }
    }
    await replaceSuggestions(platform, suggestionsByUserId);
    for (const { title } of [...suggestionsByUserId.values()].flat()) {
      if (title.type !== 'book' && title.runtime_min === null) keysWithoutRuntime.add(title.id);
    }
  }
  // A catalogue list has no runtimes, and the roulette's runtime limit needs them.
  if (keysWithoutRuntime.size > 0) {
    const payload = { title_keys: [...keysWithoutRuntime] };
    await enqueueJob(platform.db, fetchTitleDetailsJob, payload, {
      priority: BACKGROUND_JOB_PRIORITY,
    });
  }
  return errors;
}

function listDueMembers({ db, getNow }: Platform, afterId: string): Promise<RefreshedMember[]> {
  const computedAt = sql`(select computed_at from suggestions where user_id = profiles.id limit 1)`;
  return db
    .selectFrom('profiles')
    .select(['id', 'time_zone as timeZone'])
    .where('id', '>', afterId)
    .where(
      sql`coalesce(${computedAt}, '-infinity')`,
      '<=',
      new Date(getNow() - REFRESH_INTERVAL_MS),
    )
    .orderBy('id')
    .limit(MEMBER_BATCH_SIZE)
    .execute();
}

export async function refreshSuggestions(
  platform: Platform,
  catalogue: Catalogue,
  member: RefreshedMember,
): Promise<Suggestion[]> {
  const sources = createSuggestionSources(platform.db, catalogue, REQUEST_CATALOGUE_TIMEOUT_MS);
  const errors = await recomputeSuggestions(platform, sources, [member]);
  if (errors.length > 0) throw errors[0];
  return readSuggestions(platform.db, member.id);
}

export function createRefreshHandler(platform: Platform, catalogue: Catalogue): JobHandler {
  const { db, logger } = platform;
  const handler = createJobHandler(refreshSuggestionsJob, async ({ after_id }) => {
    const members = await listDueMembers(platform, after_id);
    const sources = createSuggestionSources(db, catalogue, JOB_CATALOGUE_TIMEOUT_MS);
    for (const error of await recomputeSuggestions(platform, sources, members)) {
      logger.warn({ err: error }, "Computing a member's suggestions failed");
    }

    const lastMember = members[MEMBER_BATCH_SIZE - 1];
    if (!lastMember) return;
    const jobKey = `${refreshSuggestionsJob.name}:next`;
    const options = { jobKey, priority: BACKGROUND_JOB_PRIORITY };
    await enqueueJob(db, refreshSuggestionsJob, { after_id: lastMember.id }, options);
  });
  return { ...handler, schedule: '27 * * * *' };
}

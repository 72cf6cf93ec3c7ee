import type { TitleKey } from '@tracker/core/catalogue';
import { DAY_MS, normalizeText } from '@tracker/core/common';
import type { Namesake } from '@tracker/core/media-servers';
import { partition, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection.ts';
import { enqueueJob, type JobDefinition } from '../../platform/jobs.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Catalogue, RequestPriority } from '../catalogue/index.ts';
import { matchUnidentifiedItems, type LinkedItemMatch } from './item-matches.ts';

/** A remake can be announced later, and TMDB's terms limit how long its data is kept. */
const NAME_SEARCH_LIFETIME_MS = 90 * DAY_MS;
const MAX_SEARCHES_PER_JOB = 200;

export const searchItemNamesJob: JobDefinition<{ user_id: string }> = {
  name: 'search_server_item_names',
  payloadSchema: z.object({ user_id: z.uuid() }),
};

/** The jobs run one at a time, so none repeats a search or takes more than one worker. */
export function enqueueNameSearches(db: Database, userId: string): Promise<void> {
  const { name } = searchItemNamesJob;
  const options = { jobKey: `${name}:${userId}`, queueName: name, maxAttempts: 5 };
  return enqueueJob(db, searchItemNamesJob, { user_id: userId }, options);
}

export interface UnsearchedName {
  /** The cached title that the item matches so far. */
  titleKey: TitleKey;
  normalizedTitle: string;
}

export function listUnsearchedNames(matches: LinkedItemMatch[]): UnsearchedName[] {
  const names = matches.flatMap(({ titleKey, unsearchedNames }) =>
    unsearchedNames.map((normalizedTitle) => ({ titleKey, normalizedTitle })),
  );
  return uniqBy(names, ({ titleKey, normalizedTitle }) => `${titleKey} ${normalizedTitle}`);
}

/** Records every catalogue title with one name. The result serves all members. */
export async function searchName(
  { db, getNow }: Platform,
  catalogue: Catalogue,
  { titleKey, normalizedTitle }: UnsearchedName,
  priority: RequestPriority,
): Promise<void> {
  const title = await db
    .selectFrom('titles')
    .select(['type', 'title', 'original_title'])
    .where('key', '=', titleKey)
    .executeTakeFirst();
  if (!title || title.type === 'book') return;

  const findSpelling = (candidate: typeof title): string | null | undefined =>
    [candidate.title, candidate.original_title].find(
      (name) => name !== null && normalizeText(name) === normalizedTitle,
    );
  const query = findSpelling(title) ?? normalizedTitle;
  const results = await catalogue.searchTitles({ type: title.type, query }, priority);
  const namesakes = results
    .filter(findSpelling)
    .map(({ id, year }): Namesake => ({ key: id, year }));
  await db
    .insertInto('searched_title_names')
    .values({
      normalized_title: normalizedTitle,
      type: title.type,
      namesakes: JSON.stringify(namesakes),
      searched_at: new Date(getNow()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Decides a member's unconfirmed matches, starting with the titles in their library. */
export async function searchItemNames(
  platform: Platform,
  catalogue: Catalogue,
  userId: string,
): Promise<void> {
  const names = listUnsearchedNames(await matchUnidentifiedItems(platform.db, userId));
  const entries = await platform.db
    .selectFrom('entries')
    .select('title_key')
    .where('user_id', '=', userId)
    .where('title_key', '=', sql<string>`any(${names.map(({ titleKey }) => titleKey)})`)
    .where('added_at', 'is not', null)
    .execute();
  const libraryKeys = new Set(entries.map((entry) => entry.title_key));
  const orderedNames = partition(names, ({ titleKey }) => libraryKeys.has(titleKey)).flat();
  for (const name of orderedNames.slice(0, MAX_SEARCHES_PER_JOB)) {
    await searchName(platform, catalogue, name, 'background');
  }
}

export async function deleteExpiredNameSearches({ db, getNow }: Platform): Promise<void> {
  await db
    .deleteFrom('searched_title_names')
    .where('searched_at', '<', new Date(getNow() - NAME_SEARCH_LIFETIME_MS))
    .execute();
}

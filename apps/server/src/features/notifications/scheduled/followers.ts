import type { TrackedTitle } from '@tracker/core/catalogue';
import type { LocalDate } from '@tracker/core/common';
import type { EpisodeNumber } from '@tracker/core/library';
import {
  FOLLOWING_STATUSES,
  listDatedEpisodes,
  listPremiereEpisodes,
  type Follower,
} from '@tracker/core/notifications';
import { sql, type Expression, type NotNull, type RawBuilder } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';

const PAGE_SIZE = 500;

export interface FollowerRow extends Omit<Follower, 'knownEpisodes'> {
  userId: string;
  markedEpisodes: EpisodeNumber[];
  announcedEpisodes: EpisodeNumber[];
}

/** Up to a page of given members, or the page of members after an id. */
type FollowerScope = { userIds: string[] } | { afterUserId: string | undefined };

/**
 * A condition on `titles`. The scalar subquery makes one index probe per title, whereas the planner
 * may turn `exists` into a scan of all entries.
 */
export const IS_TITLE_FOLLOWED = sql<boolean>`(
  select true from entries
  where entries.title_key = titles.key
    and ${JSON.stringify(FOLLOWING_STATUSES)}::jsonb -> titles.type::text ? entries.status::text
  order by entries.user_id limit 1
)`;

const ANNOUNCED_EPISODES = sql<EpisodeNumber[]>`array(
  select jsonb_build_object('season', payload -> 'season', 'episode', episode)
  from notifications, jsonb_array_elements(payload -> 'episodes') as episode
  where notifications.user_id = entries.user_id
    and notifications.kind = 'new_episode'
    and notifications.title_key = entries.title_key
)`;

const IS_RELEASE_ANNOUNCED = sql<boolean>`exists (
  select from notifications
  where notifications.user_id = entries.user_id
    and notifications.kind = 'release'
    and notifications.title_key = entries.title_key
)`;

/** Those of `episodes` that the entry's member has marked. */
function selectMarkedEpisodes(episodes: EpisodeNumber[]): RawBuilder<EpisodeNumber[]> {
  return sql`array(
    select jsonb_build_object('season', season, 'episode', episode)
    from episode_marks as marks
    where marks.user_id = entries.user_id and marks.title_key = entries.title_key and is_watched
      and season = any(${episodes.map(({ season }) => season)})
      and episode = any(${episodes.map(({ episode }) => episode)})
  )`;
}

function matchScope(scope: FollowerScope): Expression<boolean> {
  if ('userIds' in scope) return sql`entries.user_id = any(${scope.userIds})`;
  return scope.afterUserId ? sql`entries.user_id > ${scope.afterUserId}` : sql.lit(true);
}

/**
 * The members whose entry for `title` can cause a notification, in id order. `markedEpisodes`
 * covers the episodes that air on `dates`.
 */
export async function listFollowers(
  db: Database,
  title: TrackedTitle,
  dates: LocalDate[],
  scope: FollowerScope,
): Promise<FollowerRow[]> {
  const recentEpisodes = listDatedEpisodes(title.schedule).filter(({ airDate }) =>
    dates.includes(airDate),
  );
  const rows = await db
    .selectFrom('entries')
    .innerJoin('profiles', 'profiles.id', 'entries.user_id')
    .leftJoin('regional_release_dates as regional', (join) =>
      join
        .onRef('regional.title_key', '=', 'entries.title_key')
        .onRef('regional.region', '=', 'profiles.region'),
    )
    .select(['user_id', 'status', 'added_at', 'added_at_source', 'entries.inserted_at'])
    .select(['time_zone', 'regional.release_date'])
    .select([selectMarkedEpisodes(recentEpisodes).as('marked'), ANNOUNCED_EPISODES.as('announced')])
    .select(IS_RELEASE_ANNOUNCED.as('is_release_announced'))
    .where('entries.title_key', '=', title.id)
    .where('status', 'in', FOLLOWING_STATUSES[title.type])
    .where(matchScope(scope))
    .orderBy('user_id')
    .limit(PAGE_SIZE)
    .$narrowType<{ status: NotNull; added_at: NotNull }>()
    .execute();

  const premiereEpisodes = listPremiereEpisodes(title);
  return rows.map((row) => {
    const isImported = row.added_at_source !== null;
    return {
      userId: row.user_id,
      status: row.status,
      timeZone: row.time_zone,
      // An imported entry's added_at comes from the imported file.
      addedAt: (isImported ? row.inserted_at : row.added_at).getTime(),
      isImported,
      regionalReleaseDate: row.release_date,
      markedEpisodes: row.marked,
      announcedEpisodes: [...row.announced, ...(row.is_release_announced ? premiereEpisodes : [])],
    };
  });
}

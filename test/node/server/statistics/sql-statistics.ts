import type { Statistics } from '@tracker/core/statistics';
import { sql } from 'kysely';
import type { Database } from '../../../../apps/server/src/platform/database/connection.ts';

const TOTALS = sql`json_build_object(
  'films', count(*) filter (where type = 'film'),
  'episodes', count(*) filter (where type = 'series'),
  'books', count(*) filter (where type = 'book'),
  'minutes', coalesce(sum(length) filter (where type <> 'book'), 0),
  'pages', coalesce(sum(length) filter (where type = 'book'), 0)
)`;

/** Counts a member's statistics from the server's tables, with none of core's code. */
export async function countStatisticsInSql(db: Database, userId: string, year: number | null) {
  const { rows } = await sql<{ statistics: Statistics }>`
    with library as materialized (
      select title_key, type, genres, status, rating, schedule,
        case type when 'book' then coalesce(entries.page_count, titles.page_count)
          else runtime_min end as length
      from entries join titles on titles.key = entries.title_key
      where user_id = ${userId} and added_at is not null
    ),
    regular_episodes as (
      select title_key, (item ->> 'season')::int as season, (pair ->> 0)::int as episode
      from library, json_array_elements(schedule) as item,
        json_array_elements(item -> 'episodes') as pair
      where (item ->> 'season')::int > 0
    ),
    logged as (
      select title_key, viewed_on from viewings where user_id = ${userId} and not is_deleted
    ),
    events (title_key, date) as (
      select * from logged
      union all
      select title_key, null from library
        where type <> 'series' and status = 'done' and title_key not in (select title_key from logged)
      union all
      select title_key, watched_on
        from episode_marks join regular_episodes using (title_key, season, episode)
        where user_id = ${userId} and is_watched
    ),
    history as materialized (
      select title_key, type, length, date_part('year', date) as year, date_part('month', date) as month
      from events join library using (title_key)
      where ${year}::int is null or date_part('year', date) = ${year}::int
    ),
    active as (select * from library where title_key in (select title_key from history)),
    rated as (
      select rating from library
      where ${year}::int is null or title_key in (select title_key from active)
    )
    select json_build_object(
      'totals', (select ${TOTALS} from history),
      'titleCounts', (select json_build_object(
        'film', count(*) filter (where type = 'film'),
        'series', count(*) filter (where type = 'series'),
        'book', count(*) filter (where type = 'book')
      ) from active),
      'unknownLengthCount', (select count(*) from active where length is null),
      'months', array(
        select ${TOTALS} from generate_series(1, 12) as number left join history on month = number
        group by number order by number
      ),
      'years', array(
        select json_build_object('year', year, 'totals', ${TOTALS}) from history
        where year is not null group by year order by year
      ),
      'ratingCounts', array(
        select count(rating) from generate_series(1, 10) as number
        left join rated on round(rating) = number group by number order by number
      ),
      'meanRating', (select avg(rating) from rated),
      'genres', array(
        select json_build_object('genre', genre, 'titleCount', count(*))
        from active, unnest(genres) as genre group by genre order by count(*) desc, genre collate "C"
      )
    ) as statistics
  `.execute(db);
  return rows[0]?.statistics;
}

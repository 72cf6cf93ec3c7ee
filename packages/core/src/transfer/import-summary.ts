import { compact, round, sum, sumBy } from 'es-toolkit';
import { createEpisodeKey, STATUSES, type Status } from '../library/index.ts';
import { isRatedSeriesWithoutEpisodes, type FileSource, type ImportItem } from './import-item.ts';
import type { ImportContent } from './read-import.ts';

/** The counts that a preview shows before anything changes. */
export interface ImportSummary {
  source: FileSource;
  row_count: number;
  /** As the source counts them: each of IMDb's episodes is a title. Excludes `list_only_titles`. */
  distinct_titles: number;
  list_only_titles: number;
  rated_count: number;
  rating_sum_1_10: number;
  /** The part of `rated_count` that rates an episode. It is marked, and its rating is not kept. */
  rated_episodes: number;
  /** Distinct by season and number, or by id where an episode has no numbers. */
  episodes: number;
  reviews: number;
  lists: number;
  /** When above zero, the preview asks whether these are shared with friends again. */
  shared_lists: number;
  /** When above zero, the preview asks whether these were watched in full. */
  rated_series_without_episodes: number;
  status: Record<Status, number>;
}

function countEpisodes({ episodes, exported_values }: ImportItem): number {
  if (exported_values) return Object.keys(exported_values.marks).length;
  const keys = episodes.map(({ season, episode, tvdb_id, imdb_id }) =>
    season === null || episode === null ? (tvdb_id ?? imdb_id) : createEpisodeKey(season, episode),
  );
  return new Set(keys).size;
}

export function summarizeImport({
  source,
  row_count,
  items,
  member_values,
}: ImportContent): ImportSummary {
  const countItems = (predicate: (item: ImportItem) => unknown): number =>
    items.filter(predicate).length;
  const ratings = compact(items.map(({ rating }) => rating));
  const statusCounts = STATUSES.map((status) => [
    status,
    countItems((item) => item.status === status),
  ]);
  return {
    source,
    row_count,
    distinct_titles: countItems(({ status }) => status !== null),
    list_only_titles: countItems(({ status }) => status === null),
    rated_count: ratings.length,
    rating_sum_1_10: round(sum(ratings), 1),
    rated_episodes: countItems((item) => item.is_episode && item.rating !== null),
    episodes: sumBy(items, countEpisodes),
    reviews: countItems((item) => item.review ?? item.exported_values?.comment),
    lists: Object.keys(member_values.lists).length,
    shared_lists: Object.values(member_values.lists).filter((list) => list.is_shared).length,
    rated_series_without_episodes: countItems(isRatedSeriesWithoutEpisodes),
    status: Object.fromEntries(statusCounts) as Record<Status, number>,
  };
}

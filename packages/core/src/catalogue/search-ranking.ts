import { sortBy } from 'es-toolkit';
import { normalizeText } from '../common/index.ts';
import type { TitleSummary } from './title.ts';

/**
 * Merges lists that their sources have already ranked. Scores of different sources cannot be
 * compared, so the lists take turns, and within a turn a title equal to `query` comes first.
 */
export function mergeRankedLists(lists: TitleSummary[][], query?: string): TitleSummary[] {
  const normalizedQuery = query && normalizeText(query);
  const rankedTitles = lists.flatMap((titles) => titles.map((title, rank) => ({ title, rank })));
  return sortBy(rankedTitles, [
    'rank',
    ({ title }) => (normalizeText(title.title) === normalizedQuery ? 0 : 1),
  ]).map(({ title }) => title);
}

import {
  getTitleType,
  type TitleKey,
  type TitleSummary,
  type TitleType,
} from '@tracker/core/catalogue';
import type { SuggestionSources } from '@tracker/core/discover';
import { withTimeout } from 'es-toolkit';
import type { Database } from '../../../platform/database/connection.ts';
import { readTitleSummaries, type Catalogue } from '../../catalogue/index.ts';
import { readNeighbours } from './neighbours.ts';

/** After this many failed lists of one type, its catalogue counts as down and is not asked again. */
const MAX_FAILURE_COUNT = 6;

/** For one request or one batch of members, within which each catalogue list is read once. */
export function createSuggestionSources(
  db: Database,
  catalogue: Catalogue,
  timeoutMs: number,
): SuggestionSources & { hasCatalogueFailed(): boolean } {
  const listsByName = new Map<string, Promise<TitleKey[]>>();
  const failureCounts: Record<TitleType, number> = { film: 0, series: 0, book: 0 };

  async function fetchKeys(
    type: TitleType,
    listTitles: () => Promise<TitleSummary[]>,
  ): Promise<TitleKey[]> {
    if (failureCounts[type] >= MAX_FAILURE_COUNT) return [];
    try {
      return (await withTimeout(listTitles, timeoutMs)).map((title) => title.id);
    } catch {
      // The catalogue logs its failures, and a call that timed out still fills its cache.
      failureCounts[type] += 1;
      return [];
    }
  }

  function getKeys(
    name: string,
    type: TitleType,
    listTitles: () => Promise<TitleSummary[]>,
  ): Promise<TitleKey[]> {
    const list = listsByName.get(name) ?? fetchKeys(type, listTitles);
    listsByName.set(name, list);
    return list;
  }

  return {
    hasCatalogueFailed: () => Object.values(failureCounts).some((count) => count > 0),
    readNeighbours: (titleKeys) => readNeighbours(db, titleKeys),
    readTitles: (titleKeys) => readTitleSummaries(db, titleKeys),
    listSimilarKeys: (titleKey) =>
      getKeys(`similar ${titleKey}`, getTitleType(titleKey), () =>
        catalogue.listSimilarTitles(titleKey, 'background'),
      ),
    listPopularKeys: (type, genre) =>
      getKeys(`popular ${type} ${genre}`, type, () =>
        catalogue.listPopularTitles({ type, genre }, 'background'),
      ),
  };
}

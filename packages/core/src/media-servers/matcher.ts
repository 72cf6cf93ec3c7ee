import { uniqBy } from 'es-toolkit';
import type { TitleKey } from '../catalogue/index.ts';
import type { ServerItem } from './server-item.ts';

/** One of the titles of a type that share a normalised name. */
export interface Namesake {
  key: TitleKey;
  year: number | null;
}

export interface CandidateTitle extends Namesake {
  imdb_id: string | null;
  tvdb_id: number | null;
  normalized_title: string;
  normalized_original_title: string | null;
}

export interface MatchCandidates {
  /** Cached titles of the item's type that share an external id or a name with it. */
  cachedTitles: CandidateTitle[];
  /** What a catalogue search found for each of the item's names that has been searched for. */
  searchedNames: { normalized_title: string; namesakes: Namesake[] }[];
}

export interface ItemMatch {
  titleKey: TitleKey;
  /**
   * The normalised names for which a catalogue search could still change the result. The cache may
   * hold only one of two remakes, or only the title that fits the item's second name.
   */
  unsearchedNames: string[];
}

/** Only a confirmed match is shown. */
export function isMatchConfirmed({ unsearchedNames }: ItemMatch): boolean {
  return unsearchedNames.length === 0;
}

type MatchableItem = Omit<ServerItem, 'server_item_id' | 'type' | 'tmdb_id'>;

/** One result for each external id that both sides have. */
function compareExternalIds(item: MatchableItem, title: CandidateTitle): boolean[] {
  return (['imdb_id', 'tvdb_id'] as const)
    .filter((field) => item[field] !== null && title[field] !== null)
    .map((field) => item[field] === title[field]);
}

/** Servers and the catalogue can disagree on a year by one. */
function filterByYear(namesakes: Namesake[], year: number | null): Namesake[] {
  if (year === null) return namesakes;
  const sameYear = namesakes.filter((namesake) => namesake.year === year);
  if (sameYear.length > 0) return sameYear;
  return namesakes.filter((namesake) => namesake.year === year - 1 || namesake.year === year + 1);
}

function matchByName(item: MatchableItem, candidates: MatchCandidates): ItemMatch | null {
  const names = [
    { name: item.normalized_title, year: item.year },
    { name: item.alternative_title, year: item.alternative_year },
  ];
  const unsearchedNames: string[] = [];
  for (const { name, year } of names) {
    if (name === null) continue;
    const cachedNamesakes = candidates.cachedTitles.filter(
      (title) => title.normalized_title === name || title.normalized_original_title === name,
    );
    const search = candidates.searchedNames.find((row) => row.normalized_title === name);
    if (!search) unsearchedNames.push(name);
    const namesakes = uniqBy([...cachedNamesakes, ...(search?.namesakes ?? [])], ({ key }) => key);
    const [match, ...otherMatches] = filterByYear(namesakes, year);
    if (!match) continue;
    if (otherMatches.length > 0) return null;
    return { titleKey: match.key, unsearchedNames };
  }
  return null;
}

/**
 * Matches an item that has no TMDB id: by its IMDb or TVDB id, and otherwise by name and year.
 * Any ambiguity gives null.
 */
export function matchServerItem(
  item: MatchableItem,
  candidates: MatchCandidates,
): ItemMatch | null {
  const { cachedTitles } = candidates;
  const titleWithId = cachedTitles.find((title) => compareExternalIds(item, title).includes(true));
  if (titleWithId) return { titleKey: titleWithId.key, unsearchedNames: [] };

  const match = matchByName(item, candidates);
  const hasConflictingId = cachedTitles.some(
    (title) => title.key === match?.titleKey && compareExternalIds(item, title).includes(false),
  );
  return hasConflictingId ? null : match;
}

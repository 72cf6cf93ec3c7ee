import { compact, uniqBy } from 'es-toolkit';
import type { TitleSummary } from '../../catalogue/index.ts';
import { normalizeText } from '../../common/index.ts';
import type { ImportItem } from '../import-item.ts';

export interface MatchCandidate extends Pick<TitleSummary, 'id' | 'title' | 'year' | 'authors'> {
  original_title: string | null;
}

/** Ignores case, accents, punctuation and spacing: "Spider-Man" equals "Spiderman". */
export function foldName(name: string): string {
  return normalizeText(name).replace(/ /g, '') || name.trim();
}

/** The item's distinct names, its main title first. */
export function listItemNames({ title, alternative_titles }: ImportItem): string[] {
  return uniqBy([title, ...alternative_titles], foldName).filter((name) => name.trim() !== '');
}

/** The distinct candidates whose title or original title is one of `names`. */
export function filterNamesakes<Candidate extends MatchCandidate>(
  candidates: Candidate[],
  names: string[],
): Candidate[] {
  const foldedNames = new Set(names.map(foldName));
  return uniqBy(candidates, ({ id }) => id).filter(({ title, original_title }) =>
    compact([title, original_title]).some((name) => foldedNames.has(foldName(name))),
  );
}

/** The films or series with the item's name and a year within `yearTolerance`. None without a year. */
export function filterScreenMatches(
  item: ImportItem,
  candidates: MatchCandidate[],
  yearTolerance: number,
): MatchCandidate[] {
  return filterNamesakes(candidates, listItemNames(item)).filter(
    ({ year }) =>
      item.year !== null && year !== null && Math.abs(year - item.year) <= yearTolerance,
  );
}

import { MAX_SEARCH_LENGTH, type TitleKey, type TitleType } from '@tracker/core/catalogue';
import { removeUnstorableCharacters } from '@tracker/core/common';
import {
  filterNamesakes,
  filterScreenMatches,
  findBookMatch,
  getSurname,
  listItemNames,
  parseBookTitle,
  type ImportItem,
  type MatchCandidate,
} from '@tracker/core/transfer';
import { compact, uniq } from 'es-toolkit';
import type { ListedTitle, TitleSearch } from '../../catalogue/index.ts';
import type { MatchCatalogue, NameSearchResult } from './match-result.ts';

interface SearchStep {
  type: TitleType;
  yearTolerance: 0 | 1;
}

export function searchCatalogue(
  catalogue: MatchCatalogue,
  search: TitleSearch,
): Promise<ListedTitle[]> {
  const query = removeUnstorableCharacters(search.query.slice(0, MAX_SEARCH_LENGTH));
  return catalogue.searchTitles({ ...search, query }, 'background');
}

function listKeys(...candidateGroups: MatchCandidate[][]): TitleKey[] {
  return uniq(candidateGroups.flat().map(({ id }) => id));
}

/** Strictest first. Services disagree by a year on titles that premiered at a festival. */
function listSearchSteps({ type, year, is_type_uncertain }: ImportItem): SearchStep[] {
  const steps: SearchStep[] = [{ type, yearTolerance: 0 }];
  if (year === null) return steps;
  if (is_type_uncertain) steps.push({ type: 'series', yearTolerance: 0 });
  return [...steps, { type, yearTolerance: 1 }];
}

async function searchFilmOrSeries(
  catalogue: MatchCatalogue,
  item: ImportItem,
): Promise<NameSearchResult> {
  const names = listItemNames(item);
  const allResults: ListedTitle[] = [];
  let matches: MatchCandidate[] = [];
  for (const { type, yearTolerance } of listSearchSteps(item)) {
    const year = yearTolerance === 0 ? (item.year ?? undefined) : undefined;
    const results: ListedTitle[] = [];
    for (const query of names)
      results.push(...(await searchCatalogue(catalogue, { query, type, year })));
    allResults.push(...results);
    matches = filterScreenMatches(item, results, yearTolerance);
    if (matches.length > 0) break;
  }
  const [match, otherMatch] = matches;
  return {
    titleKey: match && !otherMatch ? match.id : null,
    candidateKeys: listKeys(matches, filterNamesakes(allResults, names), allResults),
  };
}

async function searchBook(catalogue: MatchCatalogue, item: ImportItem): Promise<NameSearchResult> {
  const query = parseBookTitle(item.title).mainTitle;
  if (query === '') return { titleKey: null, candidateKeys: [] };
  // Initials are spelt in too many ways to search by. The last search has no author.
  const surnames = [...compact(item.authors.slice(0, 1).map(getSurname)), undefined];
  const results: ListedTitle[] = [];
  for (const author of surnames) {
    results.push(...(await searchCatalogue(catalogue, { query, type: 'book', author })));
    const match = findBookMatch(item, results);
    if (match) return { titleKey: match.id, candidateKeys: [match.id] };
  }
  return { titleKey: null, candidateKeys: listKeys(results) };
}

export function searchByName(
  catalogue: MatchCatalogue,
  item: ImportItem,
): Promise<NameSearchResult> {
  return item.type === 'book' ? searchBook(catalogue, item) : searchFilmOrSeries(catalogue, item);
}

import { uniqBy } from 'es-toolkit';
import { normalizeText } from '../../common/index.ts';
import type { ImportItem } from '../import-item.ts';
import { foldName, type MatchCandidate } from './screen-match.ts';

const SERIES_SUFFIX = / \([^()]*#([^()]*)\)$/;
const NAME_SUFFIX = / (?:jr|sr|ii|iii|iv|phd|md)$/;
const DESCRIPTIVE_SUBTITLE = /^(?:a|an|how|why|what|or) /;
const VOLUME_SUBTITLE = /\b(?:vol|volume|book|part|tome)\b/;

interface BookTitle {
  fullTitle: string;
  mainTitle: string;
  /** Empty when the title has no colon. */
  subtitle: string;
}

/** Goodreads appends the series: "The Subtle Knife (His Dark Materials, #2)". */
export function removeSeriesSuffix(title: string): string {
  return title.trim().replace(SERIES_SUFFIX, '').trim();
}

export function parseBookTitle(title: string): BookTitle {
  const fullTitle = removeSeriesSuffix(title);
  const [mainTitle = '', ...subtitleParts] = fullTitle.split(': ');
  return { fullTitle, mainTitle, subtitle: subtitleParts.join(': ') };
}

export function getSurname(author: string): string {
  return normalizeText(author).replace(NAME_SUFFIX, '').split(' ').at(-1) ?? '';
}

/** Joined initials, as in "TJ Klune", give their first letter. */
function getFirstName(author: string): string {
  const [firstName = ''] = normalizeText(author).split(' ');
  return /^[A-Z]{2,3} /.test(author) ? firstName.charAt(0) : firstName;
}

/** "J.R.R. Tolkien" is "John Ronald Reuel Tolkien", but "Jane Smith" is not "John Smith". */
function isSameAuthor(left: string, right: string): boolean {
  const leftName = getFirstName(left);
  const rightName = getFirstName(right);
  const isAbbreviation = leftName.startsWith(rightName) || rightName.startsWith(leftName);
  return isAbbreviation && getSurname(left) === getSurname(right);
}

/**
 * Whether one title is the other plus a subtitle that names the same book. "Sapiens: A Brief History"
 * is "Sapiens", but "Mistborn: The Hero of Ages" is a sequel to "Mistborn".
 */
function differsBySubtitleOnly(item: ImportItem, candidate: MatchCandidate): boolean {
  const itemTitle = parseBookTitle(item.title);
  const candidateTitle = parseBookTitle(candidate.title);
  if (foldName(itemTitle.mainTitle) !== foldName(candidateTitle.mainTitle)) return false;
  if (itemTitle.subtitle && candidateTitle.subtitle) return false;
  const subtitle = normalizeText(itemTitle.subtitle || candidateTitle.subtitle);
  if (VOLUME_SUBTITLE.test(subtitle)) return false;
  if (item.year !== null && item.year === candidate.year) return true;
  return DESCRIPTIVE_SUBTITLE.test(subtitle);
}

function isOtherVolume(item: ImportItem, candidate: MatchCandidate): boolean {
  const [itemVolume, candidateVolume] = [item, candidate].map(
    ({ title }) => SERIES_SUFFIX.exec(title.trim())?.[1],
  );
  return Boolean(itemVolume && candidateVolume) && itemVolume !== candidateVolume;
}

/**
 * The only book with the item's title and one of its authors, or else the only one of them with its
 * year. Duplicates of a work look the same as an author's collections or volumes of one name.
 */
export function findBookMatch(
  item: ImportItem,
  candidates: MatchCandidate[],
): MatchCandidate | undefined {
  const authorBooks = uniqBy(candidates, ({ id }) => id)
    .filter((book) => !isOtherVolume(item, book))
    .filter(({ authors }) =>
      authors.some((author) => item.authors.some((itemAuthor) => isSameAuthor(author, itemAuthor))),
    );
  const foldTitle = ({ title }: { title: string }): string =>
    foldName(parseBookTitle(title).fullTitle);
  let matches = authorBooks.filter((book) => foldTitle(book) === foldTitle(item));
  if (matches.length === 0)
    matches = authorBooks.filter((book) => differsBySubtitleOnly(item, book));
  if (matches.length > 1)
    matches = matches.filter(({ year }) => year !== null && year === item.year);
  return matches.length === 1 ? matches[0] : undefined;
}

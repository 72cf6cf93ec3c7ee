import { takeRightWhile } from 'es-toolkit';
import { parseYear, type ItemName, type ServerTitle } from './server-item.ts';

function createTagSet(spaceSeparatedTags: string): Set<string> {
  return new Set(spaceSeparatedTags.split(/\s+/));
}

/** Quality and audio tags that end no real title. */
const RELEASE_TAGS = createTagSet(
  `480P 576P 720P 1080P 2160P 4K 8K UHD FHD HD SD HDR HDR10 HEVC X264 X265 H264 H265 BLURAY BDRIP
   BRRIP DVDRIP HDRIP HDTV HDCAM WEBRIP WEB-DL REMUX AAC AC3 MULTI-SUB MULTI-SUBS MULTISUB
   MULTI-AUDIO VOSTFR VOST TRUEFRENCH`,
);
/** Language, country and streaming-service codes. */
const SOURCE_TAGS = createTagSet(
  `EN ENG UK FR VF VO QC DE GER ES ESP LAT ITA PT BR NL PL TR AR RU SE DK FI GR RO HU CZ BG AL EXYU
   IR NF AMZ AMZN DSNP D+ A+ ATV HBO VOD`,
);
/** Tags that are also words of real titles: "It", "Us", "Madame Web", "Piranha 3D". */
const AMBIGUOUS_TAGS = createTagSet(
  'IT US NO IN BE PK TOP WEB CAM TS 3D MULTI SUB SUBS DUB DUBBED AUDIO 720 1080 2160',
);

const MAX_RAW_NAME_LENGTH = 500;
const PIPED_PREFIX = /^[|┃│][^|┃│]{1,12}[|┃│][\s:-]*(?=\S)/;
const BRACKETED_PREFIX = /^[[(]([^\])]+)[\])][\s:-]*(?=\S)/;
const SEPARATED_PREFIX = /^([A-Z0-9+]+(?:[ /-][A-Z0-9+]+)*?)\s*(?:[-–:]\s|[|┃│])\s*(?=\S)/;
/** A bracketed group, or a word. Release names separate words with dots or underscores. */
const TOKEN = /\([^()]*\)|\[[^[\]]*\]|[^\s._|┃│()[\]]+/g;
const BRACKETED_YEAR = /^[[(](\d{4})[\])]$/;

function isTag(word: string): boolean {
  const tag = word.toUpperCase();
  return RELEASE_TAGS.has(tag) || SOURCE_TAGS.has(tag) || AMBIGUOUS_TAGS.has(tag);
}

/** Also true for punctuation alone. */
function hasOnlyTags(text: string): boolean {
  return isTag(text) || text.split(/[\s,/()[\]–-]+/).every((word) => !word || isTag(word));
}

function removePrefixes(name: string, keptTags?: Set<string>): string {
  const match =
    PIPED_PREFIX.exec(name) ?? BRACKETED_PREFIX.exec(name) ?? SEPARATED_PREFIX.exec(name);
  if (!match) return name;
  const [prefix, tags = ''] = match;
  if (!hasOnlyTags(tags) || keptTags?.has(tags)) return name;
  return removePrefixes(name.slice(prefix.length), keptTags);
}

function readBracketedYear(token: string): number | null {
  return parseYear(BRACKETED_YEAR.exec(token)?.[1]);
}

function isUnambiguousSuffix(token: string): boolean {
  if (/^[[(]/.test(token))
    return readBracketedYear(token) !== null || hasOnlyTags(token.slice(1, -1));
  return RELEASE_TAGS.has(token.toUpperCase());
}

/** Removes trailing tags and a bracketed year. The first token always stays. */
function removeSuffixes(name: string): { tokens: string[]; year: number | null } {
  const tokens: string[] = name.match(TOKEN) ?? [];
  const trailingTokens = takeRightWhile(
    tokens.slice(1),
    (token) => isUnambiguousSuffix(token) || hasOnlyTags(token),
  );
  const suffixIndex = trailingTokens.findIndex(isUnambiguousSuffix);
  const suffixes = suffixIndex === -1 ? [] : trailingTokens.slice(suffixIndex);
  return {
    tokens: tokens.slice(0, tokens.length - suffixes.length),
    year: suffixes.map(readBracketedYear).find((year) => year !== null) ?? null,
  };
}

function parseLiteralName(rawName: string, listedYear: number | null): ItemName {
  const { tokens, year } = removeSuffixes(removePrefixes(rawName, AMBIGUOUS_TAGS));
  return { title: tokens.join(' '), year: year ?? listedYear };
}

function parseCleanedName(rawName: string, listedYear: number | null, maxYear: number): ItemName {
  const { tokens, year: bracketedYear } = removeSuffixes(removePrefixes(rawName));
  const knownYear = bracketedYear ?? listedYear;
  const yearIndex = tokens.length - 1 - takeRightWhile(tokens, hasOnlyTags).length;
  const bareYear = yearIndex > 0 ? parseYear(Number(tokens[yearIndex])) : null;
  const isReleaseYear =
    bareYear !== null && bareYear <= maxYear && Math.abs(bareYear - (knownYear ?? bareYear)) <= 1;
  return isReleaseYear
    ? { title: tokens.slice(0, yearIndex).join(' '), year: knownYear ?? bareYear }
    : { title: tokens.join(' '), year: knownYear };
}

/**
 * Reads a name such as "EN - Dune (2021) HEVC". `name` lacks only what cannot be part of a title.
 * `alternativeName` also lacks what can: the number in "Wonder Woman 1984" or "Rampage 2018", and
 * the prefix of "IT - Chapter Two" or "IT - Pinocchio".
 */
export function parseXtreamName(
  rawName: string,
  listedYear: number | null,
  currentYear: number,
): Pick<ServerTitle, 'name' | 'alternativeName'> {
  const boundedName = rawName.trim().slice(0, MAX_RAW_NAME_LENGTH);
  const name = parseLiteralName(boundedName, listedYear);
  const cleanedName = parseCleanedName(boundedName, listedYear, currentYear + 1);
  return { name, alternativeName: cleanedName.title === name.title ? null : cleanedName };
}

/** Plex and Jellyfin names are clean, except for the year in one such as "Doctor Who (2005)". */
export function parseLibraryName(rawName: string, listedYear: number | null): ItemName {
  const [, title = rawName, bracketedYear] = /^(.+) \((\d{4})\)$/.exec(rawName) ?? [];
  return { title, year: listedYear ?? parseYear(bracketedYear) };
}

import { uniq } from 'es-toolkit';
import { truncateText } from '../../common/index.ts';
import { MAX_VIEWING_NOTE_LENGTH } from '../../library/index.ts';
import { SAVE_AS_UTF8, SkipRowError } from '../files/import-error.ts';
import { importItemSchema, MAX_NAME_COUNT, type ImportItem } from '../import-item.ts';
import { isGarbled } from '../text.ts';

const GARBLED_NAME_WARNING = `Unreadable titles and names are not used for matching. ${SAVE_AS_UTF8}`;
const GARBLED_TEXT_WARNING = `Reviews and notes with unreadable characters are left out. ${SAVE_AS_UTF8}`;
const LONG_TEXT_WARNING = `Reviews and notes are shortened to ${MAX_VIEWING_NOTE_LENGTH.toLocaleString('en-US')} characters.`;

function hasId({ ids }: ImportItem): boolean {
  return Boolean(ids.title_key ?? ids.tmdb ?? ids.imdb ?? ids.tvdb ?? ids.isbns?.length);
}

/**
 * Removes garbled text from `item` and validates it, reporting each loss to `addWarning`.
 * Throws a `SkipRowError` when nothing identifies the title or a value is out of bounds.
 */
export function cleanItem(item: ImportItem, addWarning: (message: string) => void): ImportItem {
  function cleanNames(names: string[]): string[] {
    if (names.some(isGarbled)) addWarning(GARBLED_NAME_WARNING);
    return uniq(names.filter((name) => name !== '' && !isGarbled(name))).slice(0, MAX_NAME_COUNT);
  }

  function cleanText(text: string | null | undefined): string | null {
    if (!text) return null;
    if (isGarbled(text)) {
      addWarning(GARBLED_TEXT_WARNING);
      return null;
    }
    if (text.length > MAX_VIEWING_NOTE_LENGTH) addWarning(LONG_TEXT_WARNING);
    return truncateText(text, MAX_VIEWING_NOTE_LENGTH);
  }

  if (!hasId(item)) {
    if (item.title === '') throw new SkipRowError('The row has no title and no id');
    if (isGarbled(item.title))
      throw new SkipRowError(`The title has unreadable characters. ${SAVE_AS_UTF8}`);
  }

  const reviewText = cleanText(item.review?.text);
  const result = importItemSchema.safeParse({
    ...item,
    title: cleanNames([item.title])[0] ?? '',
    alternative_titles: cleanNames(item.alternative_titles.filter((title) => title !== item.title)),
    authors: cleanNames(item.authors),
    review: reviewText === null ? null : { ...item.review, text: reviewText },
    private_notes: cleanText(item.private_notes),
    viewings: item.viewings.map((viewing) => ({ ...viewing, note: cleanText(viewing.note) })),
  });
  if (result.success) return result.data;
  const field = String(result.error.issues[0]?.path[0]).replace(/_/g, ' ');
  throw new SkipRowError(`The value for ${field} is too long or out of range`);
}

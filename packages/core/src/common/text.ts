import { deburr } from 'es-toolkit';
import { z } from 'zod';

// In a Unicode pattern the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Text of at most `maxLength` UTF-16 code units that PostgreSQL can store unchanged. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains a character that is not text');
}

/** Pasted text can hold a NUL, and a length limit can cut an emoji in half. */
export function removeUnstorableCharacters(text: string): string {
  return text.split(UNSTORABLE_CHARACTER).join('');
}

/** Ends shortened text with an ellipsis, and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const keptText = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${keptText.trimEnd()}…`;
}

const APOSTROPHES = /['’‘`´]/g;
// Whitespace and the ASCII, Latin-1, general and CJK punctuation ranges.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3001-\u3003\u3008-\u3011\u30fb]+/g;

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

function foldCaseAndPunctuation(text: string): string {
  return text.toLowerCase().replace(/&/g, ' and ').replace(SEPARATORS, ' ').trim();
}

/** Folds case, accents and punctuation for searching and matching. Non-Latin letters are kept. */
export function normalizeText(text: string): string {
  const joinedText = text.replace(APOSTROPHES, '');
  // Removing accents would take most of the time of sorting a large library by title.
  if (!NON_ASCII_CHARACTER.test(joinedText)) return foldCaseAndPunctuation(joinedText);
  return foldCaseAndPunctuation(deburr(joinedText.normalize('NFKD'))).normalize('NFC');
}

import { sumBy } from 'es-toolkit';
import { normalizeText } from '../../common/index.ts';
import type { Status } from '../../library/index.ts';

/** Null for anything but a whole ISBN with the right check digit. Lost zeros are not restored. */
export function parseIsbn(text: string): string | null {
  // A spreadsheet may have formatted it as a number: 9,780,441,013,593.00.
  const isbn = text
    .replace(/[.,]00?$/, '')
    .replace(/[\s',.-]/g, '')
    .toUpperCase();
  if (!/^(?:\d{9}[\dX]|97[89]\d{10})$/.test(isbn)) return null;
  const digits = [...isbn].map((digit) => (digit === 'X' ? 10 : Number(digit)));
  if (digits.length === 10) {
    return sumBy(digits, (digit, index) => digit * (10 - index)) % 11 === 0 ? isbn : null;
  }
  // A spreadsheet turns 9.78053E+12 into 9780530000000, whose check digit fits one time in ten.
  if (isbn.endsWith('000000')) return null;
  return sumBy(digits, (digit, index) => digit * (index % 2 === 0 ? 1 : 3)) % 10 === 0
    ? isbn
    : null;
}

const STATUSES_BY_STANDARD_SHELF = new Map<string, Status>([
  ['read', 'done'],
  ['to read', 'watchlist'],
  ['currently reading', 'in_progress'],
  ['did not finish', 'dropped'],
  ['paused', 'paused'],
]);

export function isStandardShelf(shelf: string): boolean {
  return STATUSES_BY_STANDARD_SHELF.has(normalizeText(shelf));
}

/** `hasBeenRead` decides when the row has no shelf. A custom shelf of unknown meaning is paused. */
export function getShelfStatus(shelf: string, hasBeenRead: boolean): Status {
  const name = normalizeText(shelf);
  if (name === '') return hasBeenRead ? 'done' : 'watchlist';
  const standardStatus = STATUSES_BY_STANDARD_SHELF.get(name);
  if (standardStatus) return standardStatus;
  if (/\b(?:dnf|abandon|drop|stop|quit|gave up|unfinished|(?:not|didnt|never) finish)/.test(name))
    return 'dropped';
  return /\b(?:wish|want|tbr|to read|to buy)/.test(name) ? 'watchlist' : 'paused';
}

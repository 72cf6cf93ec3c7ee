import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_UNAVAILABLE_MESSAGE = 'Sign-in unavailable, retry';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASTED_CODE_LENGTH = 100;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.org';
const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`;

// Zero-width and text direction characters, which contact lists add to copied text.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Both ranges start at a multiple of 16.
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Reduces `Name <address>`, `mailto:address` and full-width text to the lower-case address. */
function normalizeEmail(text: string): string {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  const address = /^[^<>]*<([^<>]+)>$/.exec(visibleText)?.[1] ?? visibleText;
  return address.toLowerCase().replace(/^mailto:/, '');
}

function extractDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE);

export const signInCodeSchema = z
  .string()
  .max(MAX_PASTED_CODE_LENGTH, INVALID_CODE_MESSAGE)
  .overwrite(extractDigits)
  .refine((digits) => digits.length === SIGN_IN_CODE_LENGTH, INVALID_CODE_MESSAGE);

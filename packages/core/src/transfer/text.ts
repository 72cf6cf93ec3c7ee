import { decodeHTMLStrict, escapeText } from 'entities';

// The decoder's replacement character, NUL, and UTF-8 that was read as Windows-1252: accented
// letters, punctuation, emoji, Cyrillic and Greek, kana.
const GARBLED_TEXT = /[\0\ufffd]|[ÂÃ][\u0080-\u00bf‰‡œŸ]|â€|ðŸ|[ÎÐ][°-¿][ÎÏÐÑ]|ã[\u0081‚ƒ]/;

export function isGarbled(text: string): boolean {
  return GARBLED_TEXT.test(text);
}

// Only known tags are removed, so "I <3 it" and "a <b and c> d" keep their angle brackets.
const LINE_BREAK_TAG = /<br\s?\/?>/gi;
const BLOCK_TAG = /<\/?(?:p|div|blockquote|pre|ul|ol|li|h[1-6])(?:\s[\w-]+=[^<>]*)?>/gi;
const INLINE_TAG =
  /<\/?(?:a|b|i|u|s|em|strong|span|del|strike|sub|sup|cite|img|spoiler)(?:\s[\w-]+=[^<>]*)?\s?>/gi;

export function convertHtmlToText(html: string): string {
  const text = html.replace(LINE_BREAK_TAG, '\n').replace(BLOCK_TAG, '\n').replace(INLINE_TAG, '');
  return decodeHTMLStrict(text)
    .replace(/\u00a0/g, ' ')
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function hasSpoilerTag(html: string): boolean {
  return /<spoiler>/i.test(html);
}

export function splitCommaList(text: string): string[] {
  return text
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

export function convertTextToHtml(text: string): string {
  return escapeText(text).replace(/\r?\n/g, '<br/>');
}

import { COVER_GRADIENTS } from './tokens.ts';

/** The same `key` gives the same gradient on every device. */
export function getCoverGradient(key: string): readonly [string, string] {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return COVER_GRADIENTS[hash % COVER_GRADIENTS.length] ?? COVER_GRADIENTS[0];
}

const AVERAGE_GLYPH_WIDTH_EM = 0.66;

/** The largest font size, within bounds, at which the longest word of `title` fits one line. */
export function getCoverFontSize(title: string, lineWidth: number): number {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fittingSize = lineWidth / (longestWordLength * AVERAGE_GLYPH_WIDTH_EM);
  const maxSize = lineWidth / (title.length > 24 ? 7.5 : 5);
  return Math.floor(Math.max(lineWidth / 10, Math.min(fittingSize, maxSize)));
}

import type { ViewStyle } from 'react-native';
import { getInitials } from './format.ts';
import { COVER_GRADIENTS } from './tokens.ts';

function hashKey(key: string): number {
  let hash = 0;
  for (const character of key) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return hash;
}

/** The same `key` gives the same gradient on every device. */
export function getCoverGradient(key: string): readonly [string, string] {
  return COVER_GRADIENTS[hashKey(key) % COVER_GRADIENTS.length] ?? COVER_GRADIENTS[0];
}

/** Rings and discs, in fractions of the cover's width. */
const COVER_MOTIFS = [
  { diameter: 1, top: -0.25, left: 0.35, thickness: 0.2 },
  { diameter: 0.56, top: 0.26, left: 0.32, thickness: 0.28 },
  { diameter: 1.5, top: 0.42, left: -0.05, thickness: 0.26 },
  { diameter: 0.9, top: 0.08, left: 0.5, thickness: 0.08 },
  { diameter: 1.4, top: -0.66, left: -0.6, thickness: 0.7 },
] as const;

/** The layout of the circle that tells apart two covers with the same gradient. */
export function getCoverMotifStyle(key: string, coverWidth: number): ViewStyle {
  const motif = COVER_MOTIFS[hashKey(key) % COVER_MOTIFS.length] ?? COVER_MOTIFS[0];
  return {
    width: motif.diameter * coverWidth,
    height: motif.diameter * coverWidth,
    top: motif.top * coverWidth,
    left: motif.left * coverWidth,
    borderWidth: Math.ceil(motif.thickness * coverWidth),
  };
}

/** Skips articles and linking words, which would give many thumbnails the same letters. */
export function getCoverInitials(title: string): string {
  return getInitials(title.replace(/^(?:the|an?) /i, '').replace(/ (?:of|and|the)(?= )/gi, ''));
}

const AVERAGE_GLYPH_WIDTH_EM = 0.66;

/** The largest font size, within bounds, at which the longest word of `title` fits one line. */
export function getCoverFontSize(title: string, lineWidth: number): number {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fittingSize = lineWidth / (longestWordLength * AVERAGE_GLYPH_WIDTH_EM);
  const maxSize = lineWidth / (title.length > 24 ? 7.5 : 5);
  return Math.floor(Math.max(lineWidth / 10, Math.min(fittingSize, maxSize)));
}

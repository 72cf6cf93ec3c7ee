import { createContext, use } from 'react';

const MIN_LARGE_FONT_SCALE = 1.5;
const MAX_POSTER_SCALE = 1.5;

/** The system's text size. A context, so that list rows need no subscription to the window. */
export const FontScaleContext = createContext(1);

/** The factor for a length that has to hold text. It is 1 when the text is reduced. */
export function useFontScale(): number {
  return Math.max(1, use(FontScaleContext));
}

/** True when text needs the full width, so that what sits beside it has to move or shrink. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}

/** The factor for the width of a poster that has a caption under it. */
export function usePosterScale(): number {
  return Math.min(useFontScale(), MAX_POSTER_SCALE);
}

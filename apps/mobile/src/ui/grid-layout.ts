import { spacing } from './tokens.ts';

export const GRID_GAP = spacing.md;
const PHONE_COLUMN_COUNT = 3;
const TARGET_POSTER_WIDTH = 128;

export function getGridLayout(
  contentWidth: number,
  posterScale: number,
): { columnCount: number; posterWidth: number } {
  const targetWidth = TARGET_POSTER_WIDTH * posterScale;
  const fittingCount = Math.floor((contentWidth + GRID_GAP) / (targetWidth + GRID_GAP));
  const columnCount = Math.max(Math.round(PHONE_COLUMN_COUNT / posterScale), fittingCount);
  const posterWidth = Math.floor((contentWidth - GRID_GAP * (columnCount - 1)) / columnCount);
  return { columnCount, posterWidth };
}

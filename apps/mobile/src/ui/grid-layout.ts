import { spacing } from './tokens.ts';

export const GRID_GAP = spacing.md;
const MIN_COLUMN_COUNT = 3;
const TARGET_POSTER_WIDTH = 128;

export function getGridLayout(contentWidth: number): { columnCount: number; posterWidth: number } {
  const fittingCount = Math.floor((contentWidth + GRID_GAP) / (TARGET_POSTER_WIDTH + GRID_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  const posterWidth = Math.floor((contentWidth - GRID_GAP * (columnCount - 1)) / columnCount);
  return { columnCount, posterWidth };
}

import { isEqual } from 'es-toolkit';
import type { CellCombiner } from '../library/index.ts';

/** Keeps the cells of the left record that the right record lacks or holds differently. */
export const pickDifferingCell: CellCombiner = (left, right) =>
  left === right || isEqual(left, right) ? undefined : left;

/** Keeps the cells of the left record that the right record lacks. */
export const pickUnmatchedCell: CellCombiner = (left, right) => (right ? undefined : left);

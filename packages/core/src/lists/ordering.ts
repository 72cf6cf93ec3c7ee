import { clamp } from 'es-toolkit';
import type { TitleKey } from '../catalogue/index.ts';
import type { ListItem } from './lists.ts';

/** Well above the rounding error of a double, for positions up to a million. */
const MIN_POSITION_STEP = 1e-8;

/**
 * The new positions that move `movedKey` to `targetIndex` of the ordered `items`. That is one
 * position, between those of the new neighbours. Only when they leave no gap are the items after
 * it spread out too, as far as the next gap.
 */
export function planListMove(
  items: readonly ListItem[],
  movedKey: TitleKey,
  targetIndex: number,
): ListItem[] {
  const currentIndex = items.findIndex(({ titleKey }) => titleKey === movedKey);
  const startIndex = clamp(targetIndex, 0, items.length - 1);
  if (currentIndex === -1 || currentIndex === startIndex) return [];

  const otherItems = items.filter(({ titleKey }) => titleKey !== movedKey);
  const lowerBound = otherItems[startIndex - 1]?.position ?? (otherItems[0]?.position ?? 0) - 2;

  function getStep(endIndex: number): number {
    const upperBound = otherItems[endIndex]?.position;
    return upperBound === undefined ? 1 : (upperBound - lowerBound) / (endIndex - startIndex + 2);
  }

  let endIndex = startIndex;
  while (getStep(endIndex) < MIN_POSITION_STEP) endIndex += 1;
  const step = getStep(endIndex);
  const displacedKeys = otherItems.slice(startIndex, endIndex).map(({ titleKey }) => titleKey);
  return [movedKey, ...displacedKeys].map((titleKey, index) => ({
    titleKey,
    position: lowerBound + (index + 1) * step,
  }));
}

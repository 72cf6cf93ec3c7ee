import { expect, test } from 'vitest';
import { getGridLayout } from '../../../../apps/mobile/src/ui/grid-layout.ts';

test.each([
  [288, 1, { columnCount: 3, posterWidth: 88 }],
  [288, 1.5, { columnCount: 2, posterWidth: 138 }],
  [1040, 1, { columnCount: 7, posterWidth: 138 }],
  [1040, 1.5, { columnCount: 5, posterWidth: 198 }],
])('contentWidth %d at posterScale %d gives %o', (contentWidth, posterScale, expected) => {
  expect(getGridLayout(contentWidth, posterScale)).toEqual(expected);
});

import { expect, test } from 'vitest';
import { getCoverInitials } from '../../../../apps/mobile/src/ui/cover.ts';

test.each([
  ['The Bear', 'B'],
  ['The Last of Us', 'LU'],
  ['The Lord of the Rings', 'LR'],
  ['Theodora', 'T'],
  ['A', 'A'],
])('the thumbnail of "%s" shows %s', (title, expected) => {
  expect(getCoverInitials(title)).toBe(expected);
});

import { memoizeBounded } from '@tracker/core/common';
import { expect, test, vi } from 'vitest';

test('a repeated key is computed once, even if its value is zero', () => {
  const getLength = vi.fn((text: string) => text.length);
  expect(['', 'ab', '', 'ab'].map(memoizeBounded(getLength, 2))).toEqual([0, 2, 0, 2]);
  expect(getLength).toHaveBeenCalledTimes(2);
});

test('a key is computed again after the cache has reached maxSize', () => {
  const getLength = vi.fn((text: string) => text.length);
  expect(['a', 'ab', 'abc', 'a'].map(memoizeBounded(getLength, 2))).toEqual([1, 2, 3, 1]);
  expect(getLength).toHaveBeenCalledTimes(4);
});

import { expect, test, vi } from 'vitest';
import { createBatchedLookup } from '../../../../apps/server/src/platform/database/batched-lookup.ts';

async function readLengths(keys: string[]) {
  return new Map(keys.map((key) => [key, key.length]));
}

test('simultaneous look-ups share one read of their distinct keys', async () => {
  const readValues = vi.fn(readLengths);
  const findLength = createBatchedLookup(readValues);
  expect(await Promise.all(['a', 'abc', 'a'].map(findLength))).toEqual([1, 3, 1]);
  expect(readValues.mock.calls).toEqual([[['a', 'abc']]]);
});

test('a look-up that starts during a read gets a new read', async () => {
  const readValues = vi.fn(readLengths);
  const findLength = createBatchedLookup(readValues);
  let laterLookup: Promise<number | undefined> | undefined;
  readValues.mockImplementationOnce(async () => {
    laterLookup = findLength('a');
    return new Map([['a', 0]]);
  });
  expect([await findLength('a'), await laterLookup]).toEqual([0, 1]);
});

test('a failed read rejects only the look-ups of its own batch', async () => {
  const findLength = createBatchedLookup(
    vi.fn(readLengths).mockRejectedValueOnce(new Error('Connection lost')),
  );
  await expect(findLength('a')).rejects.toThrow('Connection lost');
  expect(await findLength('a')).toBe(1);
});

import { DAY_MS } from '@tracker/core/common';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBoundedCache } from '../../../../apps/mobile/src/features/catalogue/bounded-cache.ts';

const MAX_BYTE_COUNT = 250;
const LARGE_VALUE = 'x'.repeat(100);

function createDevice() {
  const items = new Map<string, string>();
  const clock = { now: 0 };
  const storage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
  const openCache = (keyPrefix = 'first.') =>
    createBoundedCache({
      storage,
      keyPrefix,
      maxByteCount: MAX_BYTE_COUNT,
      getNow: () => clock.now,
    });
  return { items, clock, storage, openCache };
}

test('a value survives a restart', async () => {
  const { openCache } = createDevice();
  await openCache().writeValue('key', { title: 'Dune' });
  expect(await openCache().readValue('key')).toEqual({ title: 'Dune' });
});

test('the value written longest ago is evicted first', async () => {
  const cache = createDevice().openCache();
  for (const key of ['a', 'b', 'a', 'c']) await cache.writeValue(key, LARGE_VALUE);
  const values = await Promise.all(['a', 'b', 'c'].map((key) => cache.readValue(key)));
  expect(values).toEqual([LARGE_VALUE, undefined, LARGE_VALUE]);
});

test('simultaneous writes are all kept', async () => {
  const cache = createDevice().openCache();
  await Promise.all([cache.writeValue('a', 1), cache.writeValue('b', 2)]);
  expect([await cache.readValue('a'), await cache.readValue('b')]).toEqual([1, 2]);
});

test('stored values never exceed the limit', async () => {
  const write = fc.tuple(
    fc.constantFrom('a', 'b', 'c', 'd'),
    fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(write), async (writes) => {
      const { items, openCache } = createDevice();
      const cache = openCache();
      await Promise.all(writes.map(([key, value]) => cache.writeValue(key, value)));
      items.delete('first.index');
      const byteCount = sumBy([...items.values()], (json) => Buffer.byteLength(json));
      expect(byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
    }),
  );
});

test('a value above the limit evicts nothing', async () => {
  const cache = createDevice().openCache();
  await cache.writeValue('small', 1);
  expect(await cache.writeValue('huge', LARGE_VALUE.repeat(3))).toBe(false);
  expect(await cache.readValue('small')).toBe(1);
});

test('a value expires after 150 days', async () => {
  const { clock, openCache } = createDevice();
  await openCache().writeValue('key', 1);
  clock.now += 150 * DAY_MS;
  expect(await openCache().readValue('key')).toBeUndefined();
});

test('a corrupt index is replaced, and the values that it listed are deleted', async () => {
  const { items, openCache } = createDevice();
  await openCache().writeValue('old', 1);
  items.set('first.index', '[{"key');
  await openCache().writeValue('new', 2);
  expect([...items.keys()].sort()).toEqual(['first.index', 'first.value.new']);
});

test('a full storage does not throw', async () => {
  const { storage, openCache } = createDevice();
  storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  expect(await openCache().writeValue('key', 1)).toBe(false);
});

test("deleting one account's values keeps another's", async () => {
  const { items, openCache } = createDevice();
  await openCache('first.').writeValue('key', 1);
  await openCache('second.').writeValue('key', 2);
  await openCache('first.').deleteValues();
  expect([...items.keys()].sort()).toEqual(['second.index', 'second.value.key']);
});

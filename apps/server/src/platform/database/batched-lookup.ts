import { setImmediate } from 'node:timers/promises';

interface Batch<Value> {
  keys: Set<string>;
  valuesByKey: Promise<Map<string, Value>>;
}

/**
 * Look-ups that start in the same turn of the event loop share one call of `readValues`, so the
 * busier the server, the fewer statements it sends per request. Nothing is cached: each value is
 * read after its look-up has started.
 */
export function createBatchedLookup<Value>(
  readValues: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let pendingBatch: Batch<Value> | undefined;

  function scheduleBatch(): Batch<Value> {
    const keys = new Set<string>();
    const valuesByKey = setImmediate().then(() => {
      pendingBatch = undefined;
      return readValues([...keys]);
    });
    return { keys, valuesByKey };
  }

  return async (key) => {
    pendingBatch ??= scheduleBatch();
    pendingBatch.keys.add(key);
    const valuesByKey = await pendingBatch.valuesByKey;
    return valuesByKey.get(key);
  };
}

/** Memoizes a pure function of untrusted input. The cache is emptied when it holds `maxSize` keys. */
export function memoizeBounded<Key extends string | number, Value extends string | number>(
  computeValue: (key: Key) => Value,
  maxSize: number,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size >= maxSize) valuesByKey.clear();
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

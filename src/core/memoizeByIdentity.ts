/** Caches `computeValue` for each immutable `key`, for as long as that object is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const entries = new WeakMap<Key, { readonly value: Value }>();
  return (key) => {
    let entry = entries.get(key);
    if (!entry) {
      entry = { value: computeValue(key) };
      entries.set(key, entry);
    }
    return entry.value;
  };
}

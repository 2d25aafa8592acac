/** Caches a pure function of one immutable object for as long as that object lives. */
export function memoizeByReference<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>()
  return (key) => {
    const cachedValue = valuesByKey.get(key)
    if (cachedValue !== undefined) return cachedValue
    const value = computeValue(key)
    valuesByKey.set(key, value)
    return value
  }
}

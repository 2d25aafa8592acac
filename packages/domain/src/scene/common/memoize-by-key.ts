/** Caches `compute` by its arguments, which must come from a small set of strings or numbers. */
export function memoizeByKey<Arguments extends readonly (string | number)[], Result>(
  compute: (...keyParts: Arguments) => Result,
): (...keyParts: Arguments) => Result {
  const resultsByKey = new Map<string, Result>()
  return (...keyParts) => {
    const key = keyParts.join("|")
    const result = resultsByKey.get(key) ?? compute(...keyParts)
    resultsByKey.set(key, result)
    return result
  }
}

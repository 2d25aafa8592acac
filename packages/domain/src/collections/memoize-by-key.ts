/** Caches `computeResult` by its arguments, which must come from a small set of strings or numbers. */
export function memoizeByKey<Arguments extends readonly (string | number)[], Result>(
  computeResult: (...keyParts: Arguments) => Result,
): (...keyParts: Arguments) => Result {
  const resultsByKey = new Map<string, Result>()
  return (...keyParts) => {
    const key = keyParts.join("|")
    const cachedResult = resultsByKey.get(key)
    if (cachedResult !== undefined) return cachedResult
    const result = computeResult(...keyParts)
    resultsByKey.set(key, result)
    return result
  }
}

function isRecord(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === "object" && value !== null
}

/** Compares JSON values. An `undefined` property equals an absent one, as it does once stored. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true
  if (!isRecord(first) || !isRecord(second)) return false
  return (
    Object.keys(first).every((key) => isDeepEqual(first[key], second[key])) &&
    Object.keys(second).every((key) => key in first || second[key] === undefined)
  )
}

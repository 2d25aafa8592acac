/** The first of the values with the lowest score, or undefined when there are none. */
export function findMinimum<Value>(
  values: readonly Value[],
  getScore: (value: Value) => number,
): Value | undefined {
  const scores = values.map(getScore)
  return values[scores.indexOf(Math.min(...scores))]
}

export function sumValues<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  let total = 0
  for (const value of values) total += getAmount(value)
  return total
}

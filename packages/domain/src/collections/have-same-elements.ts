/** Compares two lists in order: each pair by identity, and then by `isEqual` if it is given. */
export function haveSameElements<Element>(
  first: readonly Element[],
  second: readonly Element[],
  isEqual?: (first: Element, second: Element) => boolean,
): boolean {
  if (first.length !== second.length) return false
  for (let index = 0; index < first.length; index++) {
    if (first[index] === second[index]) continue
    if (!isEqual?.(first[index] as Element, second[index] as Element)) return false
  }
  return true
}

/** Joins phrases as "a, b and c". */
export function joinPhrases(phrases: readonly string[], conjunction: "and" | "or"): string {
  if (phrases.length < 2) return phrases.join("")
  return `${phrases.slice(0, -1).join(", ")} ${conjunction} ${phrases[phrases.length - 1]}`
}

export function formatCount(count: number, noun: string): string {
  // Some item names, such as "anchor bolts", are plural already.
  if (count === 1 || /[^s]s$/.test(noun)) return `${count} ${noun}`
  if (/[^aeiou]y$/.test(noun)) return `${count} ${noun.slice(0, -1)}ies`
  return `${count} ${noun}${/(ch|x|ss)$/.test(noun) ? "es" : "s"}`
}

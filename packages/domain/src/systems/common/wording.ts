import { type CatalogItem, getCatalogItem, type ItemId } from "../../catalog"
import { groupValues, memoizeByReference } from "../../collections"
import type { PlacedComponent } from "../../project"

const createNoun = memoizeByReference(({ id, name }: CatalogItem): string => {
  const noun = name
    .replace(/ (\(|with ).*/, "")
    .replace(/^[A-Z](?=[a-z]{2})/, (letter) => letter.toLowerCase())
  // A second part that the id does not mention is an accessory, as in "Light and wall switch".
  const [mainPart = noun, secondPart = ""] = noun.split(" and ")
  const isSecondPartNamed = id.split("-").some((word) => secondPart.includes(word))
  return isSecondPartNamed ? noun : mainPart
})

/** An item's name for the middle of a sentence: "Beam (girder)" gives "beam". */
export function getItemNoun(itemId: ItemId): string {
  return createNoun(getCatalogItem(itemId))
}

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

export interface ItemCount {
  readonly itemId: ItemId
  readonly count: number
}

/** As in "2 toilets and 1 bathtub". */
export function describeItemCounts(itemCounts: readonly ItemCount[]): string {
  const phrases = itemCounts.map(({ itemId, count }) => formatCount(count, getItemNoun(itemId)))
  return joinPhrases(phrases, "and")
}

export function describeComponents(components: readonly PlacedComponent[]): string {
  const itemCounts: ItemCount[] = []
  groupValues(components, (component) => component.itemId).forEach((instances, itemId) => {
    itemCounts.push({ itemId, count: instances.length })
  })
  return describeItemCounts(itemCounts)
}

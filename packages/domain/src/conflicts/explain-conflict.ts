import {
  type CatalogItem,
  getCatalogItem,
  getItemNoun,
  type ItemId,
  type ItemTrait,
} from "../catalog"

/** Why an overlap with an item of this trait matters. The first trait found in the pair applies. */
const CONSEQUENCES: readonly (readonly [ItemTrait, string])[] = [
  ["post", "A post needs its whole section to carry its load, so it cannot be cut."],
  ["header", "A header carries the wall over an opening, so it must not be drilled or notched."],
  ["beam", "A hole that size would cut away much of the beam's strength."],
  ["footing", "A gap in a footing stops it from spreading its load evenly over the soil."],
  [
    "foundationWall",
    "A pipe can pass through in a sleeve, but an opening this big weakens the wall.",
  ],
  ["bearingWall", "Making room would mean cutting studs that hold up the floor or roof above."],
  ["opening", "Nothing can stand in an opening, or it could not be framed or used."],
  ["solarArray", "Modules need a clear stretch of roof with nothing rising through them."],
  ["panel", "A panel needs a space of its own, so that it stays dry and safe to reach."],
  ["drain", "A drain must keep a steady fall, so it cannot be squeezed past on site."],
  ["duct", "Crushing a duct to make it fit would choke its airflow."],
]

const DEFAULT_CONSEQUENCE = "Whichever is installed second will not fit, and neither could be used."

function isRun(item: CatalogItem): boolean {
  return item.conflictClass === "rigidRun"
}

/** Two sentences for the learner: what overlaps, and why that matters. */
export function explainConflict(itemAId: ItemId, itemBId: ItemId): string {
  const itemA = getCatalogItem(itemAId)
  const itemB = getCatalogItem(itemBId)
  const [subject, object] = isRun(itemB) && !isRun(itemA) ? [itemB, itemA] : [itemA, itemB]
  const verb = isRun(subject) ? "runs through" : "takes the same space as"
  const traits = new Set([...itemA.traits, ...itemB.traits])
  const consequence = CONSEQUENCES.find(([trait]) => traits.has(trait))?.[1] ?? DEFAULT_CONSEQUENCE
  return `The ${getItemNoun(subject.id)} ${verb} the ${getItemNoun(object.id)}. ${consequence}`
}

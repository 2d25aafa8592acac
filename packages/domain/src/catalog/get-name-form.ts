import type { ItemId } from "./item-ids"

/** A `compound` name takes an article and a plural verb: "a header and jack studs need". */
type NameForm = "singular" | "plural" | "mass" | "compound"

const NAME_FORMS_BY_ITEM_ID: Readonly<Partial<Record<ItemId, NameForm>>> = {
  "utility-locate": "plural",
  "building-stakeout": "plural",
  "anchor-bolt": "plural",
  "wall-sheathing": "plural",
  rafter: "plural",
  "hurricane-tie": "plural",
  "roof-underlayment": "plural",
  "asphalt-shingle": "plural",
  gutter: "plural",
  "interior-paint": "plural",
  cabinet: "plural",
  "grounding-electrode": "plural",
  "address-sign": "plural",
  "crawlspace-vent": "plural",
  "attic-vent": "plural",
  "wall-insulation": "plural",
  "floor-insulation": "plural",
  "solar-racking": "plural",

  "rough-grading": "mass",
  backfill: "mass",
  "final-grading": "mass",
  "roof-sheathing": "mass",
  "lap-siding": "mass",
  "gypsum-board": "mass",
  "finish-flooring": "mass",
  fireblocking: "mass",
  "penetration-seal": "mass",
  "water-resistive-barrier": "mass",
  "slab-edge-insulation": "mass",
  "continuous-insulation": "mass",
  "attic-insulation": "mass",
  "air-sealing": "mass",
  "solar-conduit": "mass",

  "lot-boundary": "compound",
  header: "compound",
  "final-inspection": "compound",
  "meter-base": "compound",
  "light-fixture": "compound",
  "return-duct": "compound",
  bathtub: "compound",
  "washer-standpipe": "compound",
  "sprinkler-riser": "compound",
}

/** The grammatical number of an item's name, which decides its article and its verb. */
export function getNameForm(itemId: ItemId): NameForm {
  return NAME_FORMS_BY_ITEM_ID[itemId] ?? "singular"
}

import { memoizeByReference } from "../collections"
import { getCatalogItem } from "./get-catalog-item"
import type { ItemId } from "./item-ids"
import type { CatalogItem } from "./types"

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

import { getCatalogItem, type ItemId } from "../catalog"

/** An item's name for the middle of a sentence: "Beam (girder)" gives "beam". */
export function getItemNoun(itemId: ItemId): string {
  return getCatalogItem(itemId)
    .name.replace(/ (\(|with ).*/, "")
    .replace(/^[A-Z](?=[a-z]{2})/, (letter) => letter.toLowerCase())
}

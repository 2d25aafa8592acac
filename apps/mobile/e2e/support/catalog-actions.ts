import type { Page } from "@playwright/test"

import { getField, tapButton } from "./actions"

/** Opens the card of an item that is not placed yet, from the drawer or the docked catalog. */
export async function openCatalogItem(page: Page, itemName: string) {
  const searchField = getField(page, "Search components")
  if (!(await searchField.isVisible())) await tapButton(page, "Catalog")
  await searchField.fill(itemName)
  await tapButton(page, itemName)
}

export async function armPlacement(page: Page, itemName: string) {
  await openCatalogItem(page, itemName)
  await tapButton(page, "Place")
}

export async function placeAtCenter(page: Page, itemName: string) {
  await armPlacement(page, itemName)
  await tapButton(page, "Place at centre")
}

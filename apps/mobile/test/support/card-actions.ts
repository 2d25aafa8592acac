import { getCatalogItem, type ItemId } from "@housewright/domain/catalog"
import type { Point } from "@housewright/domain/geometry"
import { fireEvent, screen, within } from "@testing-library/react-native"

import { enterText, pressButton } from "./control-actions"

const SEARCH_LABEL = "Search components"

/** Opens the catalog from Build, unless it is open or docked already. */
export async function openCatalog() {
  if (!screen.queryByLabelText(SEARCH_LABEL)) await pressButton("Catalog")
}

export async function searchCatalog(query: string) {
  await openCatalog()
  enterText(SEARCH_LABEL, query)
}

/** Opens the card of an item that is not placed yet. */
export async function openItemCard(itemId: ItemId) {
  const { name } = getCatalogItem(itemId)
  await searchCatalog(name)
  await pressButton(name)
}

/** Presses one choice of the picker or segmented control called `fieldLabel`. */
export function chooseOption(fieldLabel: string, choiceLabel: string) {
  const field = within(screen.getByLabelText(fieldLabel))
  fireEvent.press(field.getByRole("radio", { name: choiceLabel }))
}

/** Fills the open card in order: text for a numeric field, a choice's label for a picker. */
export function fillCard(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (screen.getByLabelText(label).props.role === "radiogroup") chooseOption(label, value)
    else enterText(label, value)
  }
}

/** Opens an item's card, fills it and presses Place. Follow it with `tapPlan` or `dragOnPlan`. */
export async function armPlacement(itemId: ItemId, valuesByLabel: Record<string, string> = {}) {
  await openItemCard(itemId)
  fillCard(valuesByLabel)
  await pressButton("Place")
}

/**
 * Places an item without the canvas. `position` is the start of a line, the north-west corner of an
 * area or the centre of any other item, in metres.
 */
export async function placeItemAt(
  itemId: ItemId,
  position: Point,
  valuesByLabel: Record<string, string> = {},
) {
  await armPlacement(itemId, {
    ...valuesByLabel,
    "Distance east": `${position.x} m`,
    "Distance south": `${position.y} m`,
  })
}

/** Asserts the large verdict of the check result that is open. */
export function expectVerdict(verdict: "PASS" | "FAIL") {
  expect(screen.getByRole("heading", { name: verdict })).toBeOnTheScreen()
}

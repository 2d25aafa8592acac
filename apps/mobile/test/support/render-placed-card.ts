import { getCatalogItem, type ItemId } from "@housewright/domain/catalog"
import { type NewDocumentOptions } from "@housewright/domain/commands"
import { fireEvent, screen } from "@testing-library/react-native"

import { flushUpdates, openTab } from "./control-actions"
import { renderHome } from "./render-app"
import { createDocumentWithItems, type InputsByItemId } from "./test-documents"

export async function pressSequenceRow(itemId: ItemId) {
  fireEvent.press(await screen.findByText(getCatalogItem(itemId).name))
  await flushUpdates()
}

/** Launches the app and opens the card of the first item from the Sequence tab. */
export async function renderPlacedCard(
  inputsByItemId: InputsByItemId,
  options: Partial<NewDocumentOptions> = {},
) {
  const document = createDocumentWithItems(inputsByItemId, options)
  const services = await renderHome(document)
  await openTab("Sequence")
  await pressSequenceRow(document.components[0]!.itemId)
  return services
}

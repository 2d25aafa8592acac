import { getCatalogItem, type ItemId } from "@housewright/domain/catalog"
import { assignHosts, type NewDocumentOptions } from "@housewright/domain/commands"
import { createDraft, withInputs } from "@housewright/domain/project"
import { fireEvent, screen } from "@testing-library/react-native"

import { openTab } from "../form-actions"
import { createTestDocument, flushUpdates, renderHome } from "../render-app"

type InputsByItemId = Partial<Record<ItemId, Record<string, number>>>

/** A project with one component of each item, in the middle of the footprint. */
export function createDocumentWith(
  inputsByItemId: InputsByItemId,
  options: Partial<NewDocumentOptions> = {},
) {
  const { project } = createTestDocument(options)
  const components = Object.entries(inputsByItemId).map(([itemId, inputs]) => ({
    ...withInputs(createDraft(itemId as ItemId, project), inputs),
    id: itemId,
    placedAt: project.createdAt,
  }))
  return createTestDocument({ ...options, components: assignHosts(components) })
}

export async function pressSequenceRow(itemId: ItemId) {
  fireEvent.press(await screen.findByText(getCatalogItem(itemId).name))
  await flushUpdates()
}

/** Launches the app and opens the card of the first item from the Sequence tab. */
export async function renderPlacedCard(
  inputsByItemId: InputsByItemId,
  options: Partial<NewDocumentOptions> = {},
) {
  const document = createDocumentWith(inputsByItemId, options)
  const services = await renderHome(document)
  await openTab("Sequence")
  await pressSequenceRow(document.components[0]!.itemId)
  return services
}

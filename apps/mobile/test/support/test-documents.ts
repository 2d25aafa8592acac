import { type ItemId } from "@housewright/domain/catalog"
import { assignHosts, createDocument, type NewDocumentOptions } from "@housewright/domain/commands"
import { createDraft, withInputs } from "@housewright/domain/project"

import { createTestComponent } from "../../../../packages/domain/test/create-test-component"
import { createFakeServices } from "./create-fake-services"

const DEFAULT_PROJECT: NewDocumentOptions = {
  name: "Test",
  mode: "free",
  units: "metric",
  widthM: 10,
  depthM: 12,
  storeys: 1,
  climateZone: 4,
}

export const HIDDEN_ISSUES_CHALLENGE = {
  challengeId: "before-the-drywall",
  revealedHintCount: 0,
  hidesIssues: true,
  solvedAt: null,
}

export function createTestDocument(options: Partial<NewDocumentOptions> = {}) {
  return createDocument({ ...DEFAULT_PROJECT, ...options }, createFakeServices())
}

/** One strip footing, 4 m long and too narrow for its load. */
export function createFootingDocument(options: Partial<NewDocumentOptions> = {}) {
  const footing = createTestComponent("strip-footing", { inputs: { widthM: 0.3 } })
  return createTestDocument({ components: [footing], ...options })
}

export type InputsByItemId = Partial<Record<ItemId, Record<string, number>>>

/** A project with one component of each item, in the middle of the footprint. */
export function createDocumentWithItems(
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

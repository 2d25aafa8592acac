import { createDocument, type NewDocumentOptions } from "@housewright/domain/commands"

import { createFakeServices } from "./fakes/create-fake-services"

const DEFAULT_PROJECT: NewDocumentOptions = {
  name: "Test",
  mode: "free",
  units: "metric",
  widthM: 10,
  depthM: 12,
  storeys: 1,
  climateZone: 4,
}

export function createTestDocument(options: Partial<NewDocumentOptions> = {}) {
  return createDocument({ ...DEFAULT_PROJECT, ...options }, createFakeServices())
}

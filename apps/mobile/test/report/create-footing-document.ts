import type { NewDocumentOptions } from "@housewright/domain/commands"

import { createTestComponent } from "../../../../packages/domain/test/create-test-component"
import { createTestDocument } from "../create-test-document"

/** One strip footing, 4 m long and too narrow for its load. */
export function createFootingDocument(options: Partial<NewDocumentOptions> = {}) {
  const footing = createTestComponent("strip-footing", { inputs: { widthM: 0.3 } })
  return createTestDocument({ components: [footing], ...options })
}

import { findFlaggedIds, findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const sill = createTestComponent("sill-plate")

test("one error lists every missing prerequisite", () => {
  expect(findFlags("missing-prerequisite", [sill])).toMatchObject([
    {
      id: `missing-prerequisite:${sill.id}`,
      severity: "error",
      text: "Missing what must come first: foundation wall or slab on grade; anchor bolts.",
      action: { type: "showItem", itemId: "foundation-wall" },
    },
  ])
})

test("one alternative of each group, anywhere in the project, clears it", () => {
  const prerequisites = ["slab-on-grade", "anchor-bolt"].map((itemId) =>
    createTestComponent(itemId, { center: [-4, -4] }),
  )
  expect(findFlaggedIds("missing-prerequisite", [sill, ...prerequisites])).not.toContain(sill.id)
})

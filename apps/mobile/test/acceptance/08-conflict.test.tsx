import { screen } from "@testing-library/react-native"

import { dragOnPlan } from "../support/canvas-actions"
import { armPlacement } from "../support/card-actions"
import { pressButton } from "../support/control-actions"
import { readStoredDocument, renderBuild } from "../support/render-app"

test("acceptance check 8: a duct through a beam opens the Conflict panel, and Undo removes the duct", async () => {
  const services = await renderBuild()
  await armPlacement("beam")
  await dragOnPlan({ x: 3.5, y: 6 }, { x: 6.5, y: 6 })
  await pressButton("Keep")

  await armPlacement("supply-trunk-duct")
  await dragOnPlan({ x: 5, y: 3 }, { x: 5, y: 9 })
  expect(screen.getByRole("heading", { name: "Coordination conflict" })).toBeOnTheScreen()
  await pressButton("Undo")

  expect(await readStoredDocument(services)).toMatchObject({
    components: [{ itemId: "beam" }],
    conflicts: [{ status: "undone" }],
  })
  await pressButton(/^Issues/)
  expect(screen.getByText("Supply trunk duct and beam")).toBeOnTheScreen()
  expect(screen.getByText("Undone")).toBeOnTheScreen()
})

import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import {
  createPanEvents,
  fireGesture,
  layOutCanvas,
  listDrawnPaths,
  tapPlan,
} from "../../support/canvas-actions"
import { pressButton, queryButton, toggleSwitch } from "../../support/control-actions"
import { renderBuild } from "../../support/render-app"
import { createTestDocument, HIDDEN_ISSUES_CHALLENGE } from "../../support/test-documents"

const components = [createTestComponent("toilet"), createTestComponent("partition-wall")]

test("an empty canvas points to the catalog", async () => {
  await renderBuild()
  expect(screen.getByText(/your first component/)).toBeOnTheScreen()
})

test("a generated house opens in 3D", async () => {
  await renderBuild(
    createTestDocument({
      components: [createTestComponent("subfloor", { generatorKey: "subfloor/1" })],
    }),
  )
  await layOutCanvas()
  expect(screen.getByLabelText(/^3D view showing 1 of 1/)).toBeOnTheScreen()
})

test("a hidden discipline leaves the plan until Show all", async () => {
  await renderBuild(createTestDocument({ components }))
  await layOutCanvas()
  await pressButton("View options")
  await toggleSwitch("Show Plumbing")
  await pressButton("Done")
  expect(screen.getByLabelText("Plan showing 1 of 2 components")).toBeOnTheScreen()
  await pressButton("View options")
  await pressButton("Show all")
  await pressButton("Done")
  expect(screen.getByLabelText("Plan showing 2 of 2 components")).toBeOnTheScreen()
})

test("only an isolated discipline takes taps", async () => {
  await renderBuild(createTestDocument({ components }))
  await layOutCanvas()
  await pressButton("View options")
  await toggleSwitch("Isolate Architectural")
  await pressButton("Done")
  await tapPlan({ x: 5, y: 6 })
  expect(screen.getByRole("heading", { name: "Partition wall" })).toBeOnTheScreen()
})

test("a swipe to the left closes the catalog drawer", async () => {
  await renderBuild()
  await pressButton("Catalog")
  expect(screen.getByLabelText("Search components")).toBeOnTheScreen()
  await fireGesture("catalog-swipe", createPanEvents({ x: 300, y: 400 }, { x: 20, y: 400 }))
  expect(screen.queryByLabelText("Search components")).toBeNull()
})

test("a challenge that hides its issues shows no Issues button and no marks", async () => {
  const document = createTestDocument({ components })
  await renderBuild(document)
  await layOutCanvas()
  const markedPathCount = listDrawnPaths().length
  screen.unmount()

  await renderBuild(createTestDocument({ components, challenge: HIDDEN_ISSUES_CHALLENGE }))
  await layOutCanvas()
  expect(queryButton(/^Issues/)).toBeNull()
  expect(listDrawnPaths().length).toBeLessThan(markedPathCount)
})

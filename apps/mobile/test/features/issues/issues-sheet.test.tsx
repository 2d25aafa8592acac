import { fireEvent, screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { layOutCanvas, tapPlan } from "../../support/canvas-actions"
import { getButton, pressButton } from "../../support/control-actions"
import { readStoredDocument, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

async function openIssues(options: Parameters<typeof createTestDocument>[0]) {
  await renderBuild(createTestDocument(options))
  await pressButton(/^Issues/)
}

test("the all-clear state names the disciplines with nothing placed", async () => {
  await openIssues({ components: [createTestComponent("drain-stack")] })
  expect(screen.getByText("No open issues")).toBeOnTheScreen()
  expect(screen.getByText("Electrical")).toBeOnTheScreen()
  expect(screen.queryByText("Plumbing")).toBeNull()
})

test("tapping a flag closes the sheet and selects its component on its storey", async () => {
  await openIssues({ storeys: 2, components: [createTestComponent("toilet", { storey: 2 })] })
  await pressButton(/^Error: Toilet/)
  expect(screen.queryByRole("heading", { name: "Issues" })).toBeNull()
  expect(getButton(/^Storey 2/)).toBeOnTheScreen()
  expect(screen.getByText("Toilet")).toBeOnTheScreen()
})

test("a failed check's flag opens its result in place of the sheet", async () => {
  const stack = createTestComponent("drain-stack", { inputs: { fixtureUnits: 50 } })
  await openIssues({ components: [stack] })
  await pressButton("Show result")
  await pressButton("Keep")
  expect(getButton("Issues, 1 open")).toBeOnTheScreen()
})

test("work of a later tutorial step is listed as coming up", async () => {
  await openIssues({ mode: "tutorial", components: [createTestComponent("exterior-stud-wall")] })
  expect(screen.getByRole("heading", { name: "Coming up" })).toBeOnTheScreen()
  expect(getButton(/^Step \d+: Exterior stud wall/)).toBeOnTheScreen()
})

function createFootings(inputsList) {
  return inputsList.map((inputs, index) =>
    createTestComponent("strip-footing", { center: [5, 2 * index], inputs }),
  )
}

test("components that lack the same prerequisite share one row", async () => {
  await openIssues({ components: createFootings([{}, {}, {}, {}]) })
  expect(getButton(/^Error: Strip footing\. 4 components/)).toBeOnTheScreen()
})

test("Fix all gives each failing component of an item its own hint, in one undo entry", async () => {
  const footings = createFootings([{ wallLoadKnPerM: 45 }, { wallLoadKnPerM: 60 }, {}])
  const services = await renderBuild(createTestDocument({ components: footings }))
  await tapPlan({ x: 5, y: 0 })
  await pressButton("Check result: FAIL")
  await pressButton("Fix all 2")

  const { components, history } = await readStoredDocument(services)
  expect(components.map(({ inputs }) => inputs.widthM)).toEqual([0.6, 0.8, undefined])
  expect(history.entries).toHaveLength(1)
})

test("an item that a flag suggests starts on the storey of the flagged component", async () => {
  await openIssues({ storeys: 2, components: [createTestComponent("beam", { storey: 2 })] })
  await pressButton("Add a post")
  await pressButton("Close catalog")
  expect(getButton("Storey 2")).toBeOnTheScreen()
})

test("in 3D, tapping the flag of concealed work turns on X-ray", async () => {
  await renderBuild(createTestDocument({ components: [createTestComponent("beam")] }))
  fireEvent.press(screen.getByRole("radio", { name: "3D" }))
  await layOutCanvas()
  await pressButton(/^Issues/)
  await pressButton(/^Error: Beam/)
  await pressButton("View options")
  expect(screen.getByRole("switch", { name: /X-ray/ })).toBeChecked()
})

import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../packages/domain/test/create-test-component"
import { createTestDocument } from "../create-test-document"
import { pressButton, renderBuild } from "../render-app"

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
  expect(screen.getByRole("button", { name: /^Storey 2/ })).toBeOnTheScreen()
  expect(screen.getByText("Toilet")).toBeOnTheScreen()
})

test("a failed check's flag opens its result in place of the sheet", async () => {
  const stack = createTestComponent("drain-stack", { inputs: { fixtureUnits: 50 } })
  await openIssues({ components: [stack] })
  await pressButton("Show result")
  await pressButton("Keep")
  expect(screen.getByRole("button", { name: "Issues, 1 open" })).toBeOnTheScreen()
})

test("work of a later tutorial step is listed as coming up", async () => {
  await openIssues({ mode: "tutorial", components: [createTestComponent("exterior-stud-wall")] })
  expect(screen.getByRole("heading", { name: "Coming up" })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /^Step \d+: Exterior stud wall/ })).toBeOnTheScreen()
})

import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { openTab, pressButton, selectOption } from "../../support/control-actions"
import { renderHome } from "../../support/render-app"
import { createFootingDocument, createTestDocument } from "../../support/test-documents"

async function renderQuantities(document = createFootingDocument()) {
  await renderHome(document)
  await openTab("Sequence")
  await selectOption("Quantities")
}

test("a footing is listed under its discipline and in the concrete total", async () => {
  await renderQuantities()
  expect(screen.getByRole("heading", { name: "Structural" })).toBeOnTheScreen()
  expect(screen.getByText("0.30 m wide, 0.25 m deep")).toBeOnTheScreen()
  expect(screen.getAllByText("0.30 m³")).toHaveLength(2)
})

test("the list follows a change made on another screen", async () => {
  await renderQuantities()
  await openTab("Home")
  await pressButton("Actions for Test")
  await pressButton("Project settings")
  await selectOption("Imperial")
  await pressButton("Save")
  await openTab("Sequence")
  expect(screen.getAllByText("0.39 yd³")).toHaveLength(2)
})

test("the methods in use are explained on request", async () => {
  await renderQuantities()
  await pressButton("How these are measured")
  expect(screen.getByText("Concrete and earthwork")).toBeOnTheScreen()
  expect(screen.queryByText("Stud walls")).toBeNull()
})

test("a project with only a lot says what to place", async () => {
  await renderQuantities(createTestDocument({ components: [createTestComponent("lot-boundary")] }))
  expect(screen.getByText("No materials yet")).toBeOnTheScreen()
})

import { act, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"

import { tapPlan } from "../../support/canvas-actions"
import { enterText, flushUpdates, pressButton, queryButton } from "../../support/control-actions"
import { renderBuild } from "../../support/render-app"
import { createDocumentWithItems } from "../../support/test-documents"

type BackListener = Parameters<typeof BackHandler.addEventListener>[1]

const backListeners = new Set<BackListener>()

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    backListeners.add(listener)
    return { remove: () => backListeners.delete(listener) }
  })
})

async function pressBack() {
  await act(async () => [...backListeners].findLast((listener) => listener()))
  await flushUpdates()
}

async function renderSelectedFooting() {
  await renderBuild(createDocumentWithItems({ "pad-footing": {} }))
  await tapPlan({ x: 5, y: 6 })
  await screen.findByRole("button", { name: "Delete" })
}

test("back closes the catalog drawer and keeps the selection", async () => {
  await renderSelectedFooting()
  await pressButton("Catalog")

  await pressBack()

  expect(queryButton("Close catalog")).toBeNull()
  expect(queryButton("Delete")).toBeOnTheScreen()
})

test("back clears the selection, and a second back leaves Build", async () => {
  await renderSelectedFooting()

  await pressBack()
  expect(queryButton("Delete")).toBeNull()
  expect(queryButton("Catalog")).toBeOnTheScreen()

  await pressBack()
  expect(queryButton("New project")).toBeOnTheScreen()
})

test("back closes the timeline", async () => {
  await renderBuild(createDocumentWithItems({ "pad-footing": {} }))
  await pressButton("Timeline")

  await pressBack()

  expect(screen.queryByLabelText("Construction stage")).toBeNull()
  expect(queryButton("Catalog")).toBeOnTheScreen()
})

test("the header's arrow leaves Build at once with a selection", async () => {
  await renderSelectedFooting()

  await pressButton("Back")

  expect(queryButton("New project")).toBeOnTheScreen()
})

test("back asks before it closes a sheet with typed text", async () => {
  await renderBuild()
  await pressButton("Project menu")
  await pressButton("Rename")
  enterText("Name", "Cabin")

  await pressBack()

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen()
})

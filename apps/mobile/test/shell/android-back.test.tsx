import { act, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"

import { tapPlan } from "../canvas-driver"
import { createDocumentWith } from "../card/render-placed-card"
import { enterText } from "../form-actions"
import { flushUpdates, pressButton, renderBuild } from "../render-app"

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

function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name })
}

async function renderSelectedFooting() {
  await renderBuild(createDocumentWith({ "pad-footing": {} }))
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
  await renderBuild(createDocumentWith({ "pad-footing": {} }))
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

import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { rejectWrites } from "../../../dev/memory-storage"
import { layOutCanvas } from "../../support/canvas-actions"
import { expectVerdict, placeItemAt } from "../../support/card-actions"
import {
  doubleTapControl,
  getButton,
  pressButton,
  queryButton,
  selectOption,
} from "../../support/control-actions"
import { SAVE_FAILURE_MESSAGE } from "../../support/messages"
import {
  openProject,
  readStoredComponents,
  readStoredDocument,
  restartApp,
} from "../../support/render-app"
import { openStepLesson, renderTutorialAtStep } from "../../support/tutorial-actions"

test("a step without a calculation appears piece by piece, then shows inspection points", async () => {
  await renderTutorialAtStep(2)
  await layOutCanvas()
  fireEvent.press(getButton("Next step"))
  expect(screen.getByLabelText(/^3D view showing 2 of/)).toBeOnTheScreen()

  await screen.findByText("What the inspector looks at")
  expect(screen.queryByText(/PASS/)).toBeNull()
  await pressButton("Continue")
  expect(screen.getByLabelText("3D view showing 6 of 6 components")).toBeOnTheScreen()
  expect(screen.getByText("Step 3 of 14")).toBeOnTheScreen()
})

test("the step advances only after its last result, and one undo takes it back", async () => {
  const services = await renderTutorialAtStep(4)
  const { components } = await readStoredDocument(services)
  await pressButton("Next step")
  await screen.findByText("Strip footing × 4")
  expectVerdict("PASS")
  await pressButton("Next result")
  await pressButton("Close")
  expect(screen.getByText("Step 4 of 14")).toBeOnTheScreen()
  expect(screen.getByText(/1 result left to view/)).toBeOnTheScreen()

  await pressButton("Next step")
  await pressButton("Continue")
  expect(screen.getByText("Step 5 of 14")).toBeOnTheScreen()

  await pressButton("Undo")
  expect(screen.getByText("Step 4 of 14")).toBeOnTheScreen()
  expect(await readStoredComponents(services)).toEqual(components)
})

test("quitting between results resumes at the same result with nothing doubled", async () => {
  const services = await renderTutorialAtStep(4)
  await pressButton("Next step")
  await pressButton("Next result")
  const { components } = await readStoredDocument(services)

  const restartedServices = await restartApp(services)
  await openProject("Test")
  await openStepLesson(6)
  expect(getButton("Build up to here")).toBeDisabled()
  await pressButton("Close")
  await pressButton("Next step")

  expect(screen.getByText(/^Result 2 of 2/)).toBeOnTheScreen()
  expect(await readStoredComponents(restartedServices)).toEqual(components)
})

test("a double tap places one step and turns one page", async () => {
  const services = await renderTutorialAtStep(4)
  const nextStepButton = getButton("Next step")
  doubleTapControl(nextStepButton)
  const nextResultButton = await screen.findByRole("button", { name: "Next result" })
  doubleTapControl(nextResultButton)

  expect(screen.getByText(/^Result 2 of 2/)).toBeOnTheScreen()
  const { history, components } = await readStoredDocument(services)
  expect(history.entries).toHaveLength(4)
  expect(components.filter(({ itemId }) => itemId === "strip-footing")).toHaveLength(4)
})

test("a step that is undone while it appears opens no review", async () => {
  await renderTutorialAtStep(1)
  fireEvent.press(getButton("Next step"))
  fireEvent.press(getButton("Undo"))
  await waitFor(() => expect(getButton("Next step")).toBeEnabled())
  expect(queryButton("Close")).toBeNull()
})

test("the learner's failing footing governs its group and can be fixed within the review", async () => {
  await renderTutorialAtStep(4)
  await placeItemAt("strip-footing", { x: 0, y: 0 }, { "Wall load": "30", "Footing width": "0.3" })
  await pressButton("Keep")
  await pressButton("Deselect")
  await pressButton("Next step")
  await screen.findByText(/^1 of 4 failed/)

  await pressButton("Apply")
  expectVerdict("PASS")
  expect(screen.getByText(/^All 4 pass/)).toBeOnTheScreen()
})

test("a step that cannot be saved is rolled back and opens no review", async () => {
  const services = await renderTutorialAtStep(1)
  services.storage.setInterceptor(rejectWrites)
  await pressButton("Next step")
  await screen.findByText(SAVE_FAILURE_MESSAGE)
  await waitFor(() => expect(getButton("Next step")).toBeEnabled())
  expect(getButton("Undo")).toBeDisabled()
})

test("the learner's footing is checked against the finished house as soon as it is placed", async () => {
  await renderTutorialAtStep(4)
  await placeItemAt("strip-footing", { x: 0, y: 0 })
  expect(screen.getByText("Sized for the finished house")).toBeOnTheScreen()
})

test("after a move to a colder zone, the next step upgrades the insulation and says so", async () => {
  await renderTutorialAtStep(8)
  await pressButton("Project menu")
  await pressButton("Project settings")
  await selectOption(/^Zone 8/)
  await pressButton("Save")
  await pressButton("Next step")
  expect(screen.getByText("Insulation upgraded for zone 8")).toBeOnTheScreen()
  expect(screen.getByLabelText("Issues, 0 open", { includeHiddenElements: true })).toBeTruthy()
})

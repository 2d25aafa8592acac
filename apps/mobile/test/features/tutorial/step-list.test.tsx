import { screen } from "@testing-library/react-native"

import { layOutCanvas } from "../../support/canvas-actions"
import { getButton, pressButton } from "../../support/control-actions"
import { readStoredComponents, readStoredDocument } from "../../support/render-app"
import { openStepLesson, renderTutorialAtStep } from "../../support/tutorial-actions"

test("the banner opens the current lesson, whose parts open their cards", async () => {
  await renderTutorialAtStep(4)
  await pressButton("Lesson and steps")
  for (const name of ["What is built", "Why now", "Who does it", "What the inspector looks at"]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen()
  }
  await pressButton("Strip footing")
  expect(getButton("Place")).toBeEnabled()
})

test("the electrical lesson of a large house explains its panels", async () => {
  await renderTutorialAtStep(1, { widthM: 20, depthM: 20 })
  await openStepLesson(10)
  expect(screen.getByText(/divided among 2 panels/)).toBeOnTheScreen()
})

test("skipped steps are built only after a confirmation", async () => {
  const services = await renderTutorialAtStep(1)
  await openStepLesson(4)
  await pressButton("Go here without building")
  await pressButton("Next step")
  expect(screen.getByText(/You skipped steps 1 to 3/)).toBeOnTheScreen()
  expect(await readStoredComponents(services)).toEqual([])

  await pressButton("Build and continue")
  await screen.findByText("Strip footing × 4")
  const { project } = await readStoredDocument(services)
  expect(project.stepStatuses.slice(0, 4)).toEqual(Array(4).fill("placed"))
})

test("building up to the last step leads back to the unreviewed ones instead of completing", async () => {
  const services = await renderTutorialAtStep(1, { widthM: 4, depthM: 4 })
  await openStepLesson(14)
  await pressButton("Build up to here")
  await pressButton("Next step")
  await pressButton("Review step 1")
  expect((await readStoredDocument(services)).project).toMatchObject({
    tutorialStep: 1,
    completedAt: null,
  })
})

test("X-ray turns on at a trade's step and off again after an undo", async () => {
  await renderTutorialAtStep(1)
  await layOutCanvas()
  await openStepLesson(9)
  await pressButton("Go here without building")
  await pressButton("View options")
  expect(screen.getByRole("switch", { name: /X-ray/ })).toBeChecked()

  await pressButton("Close")
  await pressButton("Undo")
  await pressButton("View options")
  expect(screen.getByRole("switch", { name: /X-ray/ })).not.toBeChecked()
})

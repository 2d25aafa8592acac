import { screen, within } from "@testing-library/react-native"

import { armPlacement } from "../support/card-actions"
import { pressButton } from "../support/control-actions"
import { readStoredComponents, renderApp } from "../support/render-app"
import { openStepLesson, renderTutorialAtStep } from "../support/tutorial-actions"

function expectMissingSupportDialog() {
  const dialog = within(screen.getByLabelText("Blocked move"))
  expect(dialog.getByText(/Floor joist needs a foundation wall or sill plate/)).toBeOnTheScreen()
}

test("acceptance check 3: a floor joist is blocked in an empty tutorial at Foundations", async () => {
  const services = await renderApp()
  await pressButton("Start tutorial")
  await pressButton(/^Create/)
  await openStepLesson(4)
  await pressButton("Go here without building")
  expect(screen.getByRole("heading", { name: "Foundations" })).toBeOnTheScreen()

  await armPlacement("floor-joist")

  expectMissingSupportDialog()
  expect(await readStoredComponents(services)).toEqual([])
})

test("a floor joist is also blocked for a learner who reached Foundations step by step", async () => {
  await renderTutorialAtStep(4)
  await armPlacement("floor-joist")
  expectMissingSupportDialog()
})

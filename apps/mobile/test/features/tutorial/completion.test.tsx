import { CHECK_NAMES } from "@housewright/domain/checks"
import { screen } from "@testing-library/react-native"

import { getButton, pressButton } from "../../support/control-actions"
import { readStoredDocument } from "../../support/render-app"
import { renderTutorialAtStep } from "../../support/tutorial-actions"

const SMALL_HOUSE = { widthM: 5, depthM: 4 }

async function openSummary() {
  const services = await renderTutorialAtStep(15, SMALL_HOUSE)
  await pressButton("Summary")
  return services
}

test("finishing step 14 completes the project and summarises all eight checks", async () => {
  const services = await renderTutorialAtStep(14, SMALL_HOUSE)
  await pressButton("Next step")
  await pressButton("Finish")

  expect(screen.getByRole("img", { name: "Your finished house" })).toBeOnTheScreen()
  for (const name of Object.values(CHECK_NAMES)) expect(screen.getByText(name)).toBeOnTheScreen()
  expect((await readStoredDocument(services)).project.completedAt).not.toBeNull()
})

test("Replay construction plays the timeline", async () => {
  await openSummary()
  await pressButton("Replay construction")
  expect(getButton("Pause")).toBeOnTheScreen()
})

test("Continue in free build keeps the house and its completion", async () => {
  const services = await openSummary()
  const { components, project } = await readStoredDocument(services)
  await pressButton("Continue in free build")
  expect(await readStoredDocument(services)).toMatchObject({
    components,
    project: { mode: "free", completedAt: project.completedAt },
  })
})

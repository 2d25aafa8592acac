import { screen } from "@testing-library/react-native"

import { pressButton } from "../../support/control-actions"
import { readStoredComponents, readStoredDocument, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"
import { renderTutorialAtStep } from "../../support/tutorial-actions"

test("a detour through free build keeps the step and the components", async () => {
  const services = await renderTutorialAtStep(5)
  const { components } = await readStoredDocument(services)
  await pressButton("Mode")
  await pressButton("Switch to free build")
  expect(screen.queryByText("Step 5 of 14")).toBeNull()

  await pressButton("Mode")
  await pressButton("Return to tutorial")
  expect(screen.getByText("Step 5 of 14")).toBeOnTheScreen()
  expect(await readStoredComponents(services)).toEqual(components)
})

test("a free build offers a new tutorial of the same size and stays untouched", async () => {
  const settings = { widthM: 7, depthM: 9, storeys: 3, climateZone: 6 }
  const freeDocument = createTestDocument(settings)
  const services = await renderBuild(freeDocument)
  await pressButton("Mode")
  await pressButton("New tutorial")
  await pressButton(/^Create/)

  expect(await screen.findByText("Step 1 of 14")).toBeOnTheScreen()
  expect((await readStoredDocument(services)).project).toMatchObject({
    mode: "tutorial",
    ...settings,
  })
  expect((await readStoredDocument(services, freeDocument.project.id)).project).toEqual(
    freeDocument.project,
  )
})

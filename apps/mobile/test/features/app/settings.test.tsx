import { applyCommand } from "@housewright/domain/commands"
import { screen } from "@testing-library/react-native"
import { Uniwind } from "uniwind"

import { openTab, pressButton, selectOption, toggleSwitch } from "../../support/control-actions"
import { createFakeServices } from "../../support/create-fake-services"
import { openProject, readStoredDocument, renderHome, restartApp } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

async function renderSettings() {
  const services = await renderHome(createTestDocument())
  await openTab("Settings")
  return services
}

test("text size, theme and haptics apply and survive a restart", async () => {
  const services = await renderSettings()
  await selectOption("Presentation")
  await selectOption("Dark")
  await toggleSwitch("Haptics")
  expect(Uniwind.currentTheme).toBe("dark")
  expect(Uniwind.getCSSVariable("--text-xl")).toBe(29)

  await restartApp(services)
  await openTab("Settings")
  expect(screen.getByRole("radio", { name: "Presentation" })).toBeChecked()
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked()
  expect(screen.getByRole("switch", { name: "Haptics" })).not.toBeChecked()
})

test("the units of new projects leave the current project alone", async () => {
  await renderSettings()
  await selectOption("Imperial for new projects")
  await openTab("Home")
  expect(screen.getByText("Free build · 10 × 12 m")).toBeOnTheScreen()
  await pressButton("New project")
  expect(screen.getByRole("radio", { name: "Imperial" })).toBeChecked()
})

test("the units of the current project change its display", async () => {
  await renderSettings()
  expect(screen.getByText("Current project: Test")).toBeOnTheScreen()
  await selectOption("Imperial for the current project")
  await openTab("Home")
  expect(screen.getByText("Free build · 32.8 × 39.4 ft")).toBeOnTheScreen()
})

test("About has the educational disclaimer", async () => {
  await renderSettings()
  await pressButton("About")
  expect(screen.getByText(/not construction documents/)).toBeOnTheScreen()
})

test("Reset names the tutorials, returns them to step 1 and leaves free builds alone", async () => {
  const freeBuild = createTestDocument()
  const { document: tutorial } = applyCommand(
    createTestDocument({ name: "Lesson", mode: "tutorial" }),
    { type: "updateProject", changes: { tutorialStep: 5 } },
    createFakeServices(),
  )
  const services = await renderHome(freeBuild, tutorial)
  await openProject("Lesson")
  await pressButton("Back")
  await openTab("Settings")
  expect(screen.getByText("Step 5, Structural Frame")).toBeOnTheScreen()

  await pressButton("Reset tutorial progress")
  expect(screen.getByText(/^“Lesson” will go back to step 1/)).toBeOnTheScreen()
  await pressButton("Reset")

  expect(screen.getByText("Not started")).toBeOnTheScreen()
  expect((await readStoredDocument(services, tutorial.project.id)).project.tutorialStep).toBe(1)
  expect((await readStoredDocument(services, freeBuild.project.id)).revision).toBe(0)
})

import { screen } from "@testing-library/react-native"
import { Uniwind } from "uniwind"

import { openTab, selectOption, toggleSwitch } from "../form-actions"
import { createTestDocument, pressButton, renderHome, restartApp } from "../render-app"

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

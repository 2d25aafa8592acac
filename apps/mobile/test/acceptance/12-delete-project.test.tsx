import { screen } from "@testing-library/react-native"

import { getButton, pressButton } from "../support/control-actions"
import { renderHome, restartApp } from "../support/render-app"
import { createTestDocument } from "../support/test-documents"

test("acceptance check 12: deleting the only project leaves Home empty", async () => {
  const services = await renderHome(createTestDocument())

  await pressButton("Actions for Test")
  await pressButton("Delete")
  await pressButton("Delete project")
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()

  await restartApp(services)
  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
})

test("cancelling the confirmation keeps the project", async () => {
  await renderHome(createTestDocument())

  await pressButton("Actions for Test")
  await pressButton("Delete")
  await pressButton("Cancel")
  await pressButton("Close")

  expect(getButton("Test")).toBeOnTheScreen()
})

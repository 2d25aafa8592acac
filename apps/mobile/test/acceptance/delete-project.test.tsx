import { screen } from "@testing-library/react-native"

import { createTestDocument, pressButton, renderHome, restartApp } from "../render-app"

test("deleting the only project leaves Home empty", async () => {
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

  expect(screen.getByRole("button", { name: "Test" })).toBeOnTheScreen()
})

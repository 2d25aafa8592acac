import { screen } from "@testing-library/react-native"

import { getButton } from "../support/control-actions"
import { renderApp } from "../support/render-app"

test("acceptance check 1: a fresh install shows no projects and both start buttons", async () => {
  await renderApp()

  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
  expect(getButton("Start tutorial")).toBeEnabled()
  expect(getButton("New free build")).toBeEnabled()
})

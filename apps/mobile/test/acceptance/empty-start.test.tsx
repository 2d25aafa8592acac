import { screen } from "@testing-library/react-native"

import { renderApp } from "../render-app"

test("a fresh install shows no projects and both start buttons", async () => {
  await renderApp()

  expect(screen.getByText("No projects yet")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Start tutorial" })).toBeEnabled()
  expect(screen.getByRole("button", { name: "New free build" })).toBeEnabled()
})

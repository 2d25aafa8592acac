import { screen, within } from "@testing-library/react-native"

import { enterText, getButton, pressButton, selectOption } from "../support/control-actions"
import { renderApp } from "../support/render-app"

test("acceptance check 2: a new free project opens in Build and is on Home after returning", async () => {
  await renderApp()

  await pressButton("New free build")
  enterText("Name", "Test")
  enterText("Width", "10")
  enterText("Depth", "12")
  await selectOption("1 storey")
  await pressButton("Create project")
  expect(await screen.findByRole("button", { name: "Catalog" })).toBeOnTheScreen()
  expect(screen.getByRole("heading", { name: "Test" })).toBeOnTheScreen()

  await pressButton("Back")
  const row = within(getButton("Test"))
  for (const text of ["Free build · 10 × 12 m", "Just now", "0 PASS", "0 FAIL", "0 issues"]) {
    expect(row.getByText(text)).toBeOnTheScreen()
  }
})

import { screen, within } from "@testing-library/react-native"

import { enterText, selectOption } from "../form-actions"
import { pressButton, renderApp } from "../render-app"

test("a new free project opens in Build and is on Home after returning", async () => {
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
  const row = within(screen.getByRole("button", { name: "Test" }))
  for (const text of ["Free build · 10 × 12 m", "Just now", "0 PASS", "0 FAIL", "0 issues"]) {
    expect(row.getByText(text)).toBeOnTheScreen()
  }
})

import { screen } from "@testing-library/react-native"

import { openTab } from "../form-actions"
import { createTestDocument, pressButton, renderHome } from "../render-app"

jest.mock("@/screens/about-screen", () => ({
  AboutScreen: () => {
    throw new Error("render failed")
  },
}))

test("a render error shows the recovery screen, which returns to Home with nothing lost", async () => {
  await renderHome(createTestDocument())
  await openTab("Settings")
  jest.spyOn(console, "error").mockImplementation(() => undefined)

  await pressButton("About")
  await pressButton("Back to Home")

  expect(screen.getByRole("button", { name: "Test" })).toBeOnTheScreen()
})

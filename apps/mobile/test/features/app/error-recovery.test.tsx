import { getButton, openTab, pressButton } from "../../support/control-actions"
import { renderHome } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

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

  expect(getButton("Test")).toBeOnTheScreen()
})

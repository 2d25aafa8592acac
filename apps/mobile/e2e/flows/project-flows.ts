import { getField, tapButton, tapControl } from "../support/actions"
import type { Flow } from "../support/run-flow"
import { simulateKeyboard } from "../support/simulate-keyboard"

export const freshInstallFlow: Flow = {
  title: "fresh install",
  async visitScreens(page, inspectScreen) {
    await inspectScreen("Home", "empty")
    await tapButton(page, "New free build")
    await inspectScreen("NewProject")
    await getField(page, "Name").fill(" ")
    await getField(page, "Width").fill("45")
    await inspectScreen("NewProject", "errors")
    await simulateKeyboard(getField(page, "Width"), () => inspectScreen("NewProject", "keyboard"))
    await tapButton(page, "Close")
    await tapButton(page, "Discard")
    await tapControl(page, "tab", "Sequence")
    await inspectScreen("Sequence", "empty")
    await tapControl(page, "tab", "Settings")
    await inspectScreen("Settings")
    await tapButton(page, "About")
    await inspectScreen("About")
  },
}

export const projectListFlow: Flow = {
  title: "project lists",
  scenarioName: "many-projects",
  async visitScreens(page, inspectScreen) {
    await inspectScreen("Home")
    await page.getByRole("button", { name: /^Second-year/ }).scrollIntoViewIfNeeded()
    await inspectScreen("Home", "long-name")
    await tapButton(page, /^Actions for Second-year/)
    await inspectScreen("ProjectActions", "long-name")
    await tapButton(page, "Delete")
    await inspectScreen("ProjectActions", "delete")
    await tapButton(page, "Cancel")
    await tapButton(page, "Rename")
    await simulateKeyboard(getField(page, "Name"), () => inspectScreen("RenameProject", "keyboard"))
    await tapButton(page, "Close")
    await tapButton(page, "Actions for Solar cottage")
    await tapButton(page, "Project settings")
    await inspectScreen("ProjectSettings")
    await tapButton(page, "Close")

    await tapControl(page, "tab", "Sequence")
    await inspectScreen("Sequence")
    await tapControl(page, "radio", "Quantities")
    await inspectScreen("Sequence", "quantities")
    await tapButton(page, "How these are measured")
    await inspectScreen("Sequence", "quantity-methods")
    await tapButton(page, "Share")
    await inspectScreen("Share")
    await tapButton(page, "Close")
    await tapButton(page, /^Switch project/)
    await inspectScreen("ProjectSwitcher")
    await page
      .getByRole("dialog")
      .getByText(/^Second-year/)
      .tap()
    await page.getByRole("button", { name: /^Switch project.*Second-year/ }).waitFor()
    await inspectScreen("Sequence", "long-name")
  },
}

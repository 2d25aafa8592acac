import { tapButton, tapControl } from "../support/actions"
import { defineScreenshots } from "../support/define-screenshots"

defineScreenshots({ title: "fresh install" }, async (page, saveScreenshot) => {
  await saveScreenshot("home-empty")
  await tapButton(page, "New free build")
  await saveScreenshot("new-project")
  await page.getByRole("textbox", { name: "Name" }).fill(" ")
  await page.getByRole("textbox", { name: "Width" }).fill("45")
  await saveScreenshot("new-project-errors")
  await tapButton(page, "Close")
  await tapButton(page, "Discard")
  await tapControl(page, "tab", "Sequence")
  await saveScreenshot("sequence-empty")
  await tapControl(page, "tab", "Settings")
  await tapButton(page, "About")
  await saveScreenshot("about")
})

defineScreenshots(
  { title: "project lists", scenarioName: "many-projects" },
  async (page, saveScreenshot) => {
    await saveScreenshot("home")
    await tapButton(page, "Actions for Solar cottage")
    await saveScreenshot("project-actions")
    await tapButton(page, "Delete")
    await saveScreenshot("delete-project")
    await tapButton(page, "Cancel")
    await tapButton(page, "Project settings")
    await saveScreenshot("project-settings")
    await tapButton(page, "Close")
    await tapButton(page, "Actions for Solar cottage")
    await tapButton(page, "Rename")
    await saveScreenshot("rename-project")
    await tapButton(page, "Close")
    await tapControl(page, "tab", "Settings")
    await saveScreenshot("settings")
    await tapControl(page, "tab", "Sequence")
    await saveScreenshot("sequence")
    await tapButton(page, /^Switch project/)
    await saveScreenshot("project-switcher")
  },
)

defineScreenshots(
  { title: "unavailable projects", scenarioName: "corrupt-project" },
  (_page, saveScreenshot) => saveScreenshot("home-unavailable"),
)

import { createFreeBuild, tapButton, tapControl } from "../support/actions"
import { INJECTED_ERROR_MESSAGE } from "../support/app-test"
import { placeAtCenter } from "../support/catalog-actions"
import type { Flow } from "../support/run-flow"

/** Runs in the page. Breaks a method of `localStorage`, which backs AsyncStorage in a browser. */
function injectStorageError(methodName: "key" | "setItem") {
  Storage.prototype[methodName] = () => {
    throw new Error(`Storage.${methodName} is unavailable`)
  }
}

export const damagedFileFlow: Flow = {
  title: "damaged projects and files",
  scenarioName: "corrupt-project",
  async visitScreens(page, inspectScreen) {
    await inspectScreen("Home", "unavailable")
    const [fileChooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tapButton(page, "Import project"),
    ])
    await fileChooser.setFiles(__filename)
    await page.getByRole("button", { name: "OK" }).waitFor()
    await inspectScreen("Home", "import-error")
  },
}

export const failedSaveFlow: Flow = {
  title: "a failed save",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    await page.evaluate(injectStorageError, "setItem" as const)
    await placeAtCenter(page, "Strip footing")
    await page.getByRole("alert").waitFor()
    await inspectScreen("CheckResult", "save-error")
  },
}

export const slowSaveFlow: Flow = {
  title: "a slow save",
  scenarioName: "slow-storage",
  async visitScreens(page, inspectScreen) {
    await tapButton(page, "New project")
    await tapButton(page, "Create project")
    await inspectScreen("NewProject", "saving")
  },
}

/** Runs in the page. Makes the next render of an SVG element throw. */
function injectRenderError(message: string) {
  document.createElementNS = () => {
    throw new Error(message)
  }
}

export const recoveryFlow: Flow = {
  title: "a render error and unreadable storage",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    await page.evaluate(injectRenderError, INJECTED_ERROR_MESSAGE)
    await tapControl(page, "radio", "3D")
    await page.getByRole("button", { name: "Back to Home" }).waitFor()
    await inspectScreen("Build", "render-error")

    await page.addInitScript(injectStorageError, "key" as const)
    await page.reload()
    await page.getByRole("button", { name: "Try again" }).waitFor()
    await inspectScreen("Home", "load-error")
  },
}

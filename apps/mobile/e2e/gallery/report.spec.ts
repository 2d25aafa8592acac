import { tapButton, tapControl } from "../support/actions"
import { defineScreenshots } from "../support/define-screenshots"

defineScreenshots(
  { title: "quantities and sharing", scenarioName: "complete-house" },
  async (page, saveScreenshot) => {
    await tapControl(page, "tab", "Sequence")
    await tapControl(page, "radio", "Quantities")
    await saveScreenshot("quantities")
    await tapButton(page, "Share")
    await saveScreenshot("share")
    await tapButton(page, "Close")
    await tapButton(page, "How these are measured")
    await saveScreenshot("quantity-methods")
  },
)

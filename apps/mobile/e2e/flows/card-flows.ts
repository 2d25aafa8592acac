import { createFreeBuild, getField, tapButton } from "../support/actions"
import { tapPlan } from "../support/canvas-actions"
import { openCatalogItem } from "../support/catalog-actions"
import type { Flow } from "../support/run-flow"
import { simulateKeyboard } from "../support/simulate-keyboard"

const LONGEST_ITEM_NAME = "Kitchen small-appliance circuit (20 A)"

/** One item for each check, with a typed value that makes it fail where a number can. */
const CHECK_EXAMPLES = [
  { name: "footing", itemName: "Strip footing", label: "Footing width", text: "0.3" },
  { name: "beam", itemName: "Beam (girder)", label: "Load", text: "9" },
  { name: "service", itemName: "Service panel", label: "Heating", text: "45000" },
  { name: "circuit", itemName: "Branch circuit (15 A general)", label: "Other load", text: "1500" },
  { name: "duct", itemName: "Supply branch duct", label: "Area served", text: "15" },
  { name: "drain", itemName: "Branch drain", label: "Fixture units", text: "9" },
  { name: "r-value", itemName: "Exterior wall assembly" },
  { name: "solar", itemName: "Solar array", label: "Array size (DC)", text: "8" },
]

export const cardFlow: Flow = {
  title: "catalog and cards",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    await openCatalogItem(page, "Strip footing")
    const widthField = getField(page, "Footing width")
    await widthField.fill("9")
    await simulateKeyboard(widthField, () => inspectScreen("EngineeringCard", "keyboard"))
    await tapButton(page, "Close")
    await inspectScreen("EngineeringCard", "discard")
    await tapButton(page, "Discard")

    const searchField = getField(page, "Search components")
    await searchField.fill("circuit")
    await simulateKeyboard(searchField, () => inspectScreen("Build", "catalog-keyboard"))
    await searchField.fill("xylophone")
    await inspectScreen("Build", "catalog-no-matches")
    await tapButton(page, "Clear search")
    await inspectScreen("Build", "catalog")
    for (const name of ["Structural", "Floor framing"]) await tapButton(page, name)
    await inspectScreen("Build", "catalog-expanded")

    await openCatalogItem(page, LONGEST_ITEM_NAME)
    await inspectScreen("EngineeringCard", "long-title")
    await tapButton(page, "Place")
    await inspectScreen("Build", "placing-long-title")
    await tapPlan(page, { x: 5, y: 6 })
    await inspectScreen("CheckResult", "long-title")
    await tapButton(page, "Keep")
    await inspectScreen("Build", "selection-long-title")
    await tapButton(page, "Card")
    await page.getByRole("button", { name: "Show in the house" }).scrollIntoViewIfNeeded()
    await inspectScreen("EngineeringCard", "placed")
  },
}

export const checkResultFlow: Flow = {
  title: "check results",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    for (const [index, { name, itemName, label, text }] of CHECK_EXAMPLES.entries()) {
      await openCatalogItem(page, itemName)
      await inspectScreen("EngineeringCard", name)
      if (label) await getField(page, label).fill(text)
      await tapButton(page, "Place")
      // Each item has a row of its own, so that none conflicts with another.
      await tapPlan(page, { x: 5, y: 2 + index })
      await inspectScreen("CheckResult", name)
      await page.getByRole("heading", { name: "In real practice" }).scrollIntoViewIfNeeded()
      await inspectScreen("CheckResult", `${name}-working`)
      await tapButton(page, "Keep")
    }
  },
}

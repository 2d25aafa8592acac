import { tapButton } from "../support/actions"
import { openCatalogItem } from "../support/catalog-actions"
import { defineScreenshots } from "../support/define-screenshots"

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

for (const { name, itemName, label, text } of CHECK_EXAMPLES) {
  defineScreenshots({ title: `${name} check` }, async (page, saveScreenshot) => {
    await tapButton(page, "New free build")
    await tapButton(page, /^Create/)
    await openCatalogItem(page, itemName)
    if (label) await page.getByRole("textbox", { name: label, exact: true }).fill(text)
    await tapButton(page, "Run check")
    await saveScreenshot(`check-${name}`)
    await page.getByRole("heading", { name: "In real practice" }).scrollIntoViewIfNeeded()
    await saveScreenshot(`check-${name}-working`)
  })
}

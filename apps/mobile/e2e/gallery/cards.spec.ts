import { tapButton } from "../support/actions"
import { armPlacement, openCatalogItem } from "../support/catalog-actions"
import { defineScreenshots } from "../support/define-screenshots"

const ITEM_NAMES_BY_FILE_NAME = {
  "card-footing": "Strip footing",
  "card-beam": "Beam (girder)",
  "card-panel": "Service panel",
  "card-wall-assembly": "Exterior wall assembly",
  "card-toilet": "Toilet",
}

defineScreenshots({ title: "engineering cards" }, async (page, saveScreenshot) => {
  await tapButton(page, "New free build")
  await tapButton(page, "Create project")
  for (const [fileName, itemName] of Object.entries(ITEM_NAMES_BY_FILE_NAME)) {
    await openCatalogItem(page, itemName)
    await saveScreenshot(fileName)
    await tapButton(page, "Close")
  }
  for (const name of ["Clear search", "Structural", "Floor framing"]) await tapButton(page, name)
  await saveScreenshot("catalog")
})

defineScreenshots({ title: "blocked move" }, async (page, saveScreenshot) => {
  await tapButton(page, "Start tutorial")
  await tapButton(page, "Create project")
  await armPlacement(page, "Floor joist")
  await saveScreenshot("blocked-move")
  await tapButton(page, "Show prerequisite")
  await saveScreenshot("catalog-prerequisite")
})

import { createFreeBuild, tapButton } from "../support/actions"
import { placeAtCenter } from "../support/catalog-actions"
import type { Flow } from "../support/run-flow"

export const coordinationFlow: Flow = {
  title: "issues, conflicts and connections",
  async visitScreens(page, inspectScreen) {
    await createFreeBuild(page)
    await tapButton(page, "Issues, 0 open")
    await inspectScreen("Issues", "empty")
    await tapButton(page, "Close")

    await placeAtCenter(page, "Beam (girder)")
    await tapButton(page, "Keep")
    await placeAtCenter(page, "Branch drain")
    await tapButton(page, "Review")
    await placeAtCenter(page, "Supply trunk duct")
    await inspectScreen("Conflict")
    await tapButton(page, "Reroute")

    await placeAtCenter(page, "Kitchen sink")
    await tapButton(page, "Change")
    await inspectScreen("Connect")
    await tapButton(page, "Disconnect from branch drain")
    await tapButton(page, "Close")

    await tapButton(page, /^Issues, /)
    await inspectScreen("Issues")
  },
}

import { openApp } from "./support/actions"
import { test } from "./support/app-test"
import { expectAccessible } from "./support/expect-accessible"
import { runCoordinationFlow } from "./support/run-coordination-flow"

test("the Issues, Conflict and Connect sheets are accessible", async ({ page }) => {
  await openApp(page)
  await runCoordinationFlow(page, () => expectAccessible(page))
})

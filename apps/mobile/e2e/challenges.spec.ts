import { expect } from "@playwright/test"

import { openApp } from "./support/actions"
import { test } from "./support/app-test"
import { expectAccessible } from "./support/expect-accessible"
import { runChallengeFlow } from "./support/run-challenge-flow"

test("a challenge can be solved by touch, and each of its screens is accessible", async ({
  page,
}) => {
  test.slow()
  await openApp(page)
  await runChallengeFlow(page, () => expectAccessible(page))
  await expect(page.getByText(/The drain narrows/)).toBeVisible()
})

import { expect } from "@playwright/test"

import { openApp } from "./support/actions"
import { test } from "./support/app-test"
import {
  finishReview,
  openReview,
  startTutorial,
  TUTORIAL_STEP_COUNT,
} from "./support/tutorial-actions"

test("all 14 steps end with no FAIL, no open issue and no network request", async ({ page }) => {
  test.slow()
  await openApp(page)
  await page.waitForLoadState("networkidle")
  const requestedUrls: string[] = []
  page.on("request", (request) => requestedUrls.push(request.url()))
  page.on("websocket", (socket) => requestedUrls.push(socket.url()))
  await startTutorial(page)

  for (let stepNumber = 1; stepNumber <= TUTORIAL_STEP_COUNT; stepNumber++) {
    await expect(page.getByText(`Step ${stepNumber} of 14`, { exact: true })).toBeVisible()
    await expect(page.getByLabel("Issues, 0 open")).toBeVisible()
    await openReview(page)
    await finishReview(page, async () => {
      await expect(page.getByRole("heading", { name: "FAIL", exact: true })).toHaveCount(0)
      await expect(page.getByLabel("Issues, 0 open")).toBeAttached()
    })
  }

  await expect(page.getByRole("heading", { name: "Your house is complete" })).toBeVisible()
  await expect(page.getByText("No open issues")).toBeVisible()
  await expect(page.getByRole("button").getByText("PASS", { exact: true })).toHaveCount(8)
  expect(requestedUrls).toEqual([])
})

test("reduced motion shows a step's components at once", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" })
  await openApp(page)
  await startTutorial(page)
  await openReview(page)
  await finishReview(page)
  await page.getByRole("button", { name: "Next step" }).tap()
  const firstLabel = await page.getByLabel(/^3D view showing [2-6] of/).getAttribute("aria-label")
  expect(firstLabel).toBe("3D view showing 6 of 6 components")
})

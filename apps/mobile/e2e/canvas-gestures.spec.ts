import { expect, type Page } from "@playwright/test"

import { createFreeBuild, openApp, tapButton } from "./support/actions"
import { test } from "./support/app-test"
import { createTouchscreen, dragOnPlan, getPagePoint } from "./support/canvas-actions"
import { armPlacement, placeAtCenter } from "./support/catalog-actions"

const ORIGIN = { x: 0, y: 0 }

async function getScale(page: Page) {
  return (await getPagePoint(page, { x: 1, y: 0 })).x - (await getPagePoint(page, ORIGIN)).x
}

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await createFreeBuild(page)
})

test("a pan moves the plan, does not jump at release, and Fit returns it", async ({ page }) => {
  const touchscreen = await createTouchscreen(page)
  const fittedPoint = await getPagePoint(page, ORIGIN)
  await touchscreen.pressFingers([{ x: 150, y: 350 }])
  await touchscreen.moveFingers([{ x: 150, y: 350 }], [{ x: 250, y: 400 }])
  const pannedPoint = await getPagePoint(page, ORIGIN)
  await touchscreen.releaseFingers()

  expect(pannedPoint.x).toBeGreaterThan(fittedPoint.x + 70)
  expect(await getPagePoint(page, ORIGIN)).toEqual({
    x: expect.closeTo(pannedPoint.x, 1),
    y: expect.closeTo(pannedPoint.y, 1),
  })
  await tapButton(page, "Fit to screen")
  await expect.poll(async () => (await getPagePoint(page, ORIGIN)).x).toBeCloseTo(fittedPoint.x, 1)
})

test("a second finger 30 ms after the first pinches and places nothing", async ({ page }) => {
  await armPlacement(page, "Partition wall")
  const touchscreen = await createTouchscreen(page)
  const fittedScale = await getScale(page)
  const startPoints = [
    { x: 160, y: 380 },
    { x: 230, y: 380 },
  ]
  await touchscreen.pressFingers(startPoints.slice(0, 1))
  await page.waitForTimeout(30)
  await touchscreen.pressFingers(startPoints)
  await touchscreen.moveFingers(startPoints, [
    { x: 80, y: 380 },
    { x: 310, y: 380 },
  ])
  await touchscreen.releaseFingers()

  expect(await getScale(page)).toBeGreaterThan(fittedScale * 1.5)
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled()
  await expect(page.getByRole("button", { name: "Place at centre" })).toBeVisible()
})

test("a drag draws a wall, and its handle resizes it", async ({ page }) => {
  await armPlacement(page, "Partition wall")
  await dragOnPlan(page, { x: 2, y: 6 }, { x: 6.5, y: 6 })
  await expect(page.getByText("4.50 m")).toBeVisible()
  await dragOnPlan(page, { x: 6.5, y: 6 }, { x: 9, y: 6 })
  await expect(page.getByText("7.00 m")).toBeVisible()
})

test("tapping an issue zooms to its component", async ({ page }) => {
  const fittedScale = await getScale(page)
  await placeAtCenter(page, "Toilet")
  await tapButton(page, /^Issues/)
  await tapButton(page, /no sanitary connection/)
  await expect.poll(() => getScale(page)).toBeGreaterThan(fittedScale * 2)
})

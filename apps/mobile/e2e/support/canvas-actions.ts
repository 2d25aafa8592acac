import type { Page } from "@playwright/test"

export interface Point {
  x: number
  y: number
}

const MOVE_COUNT = 12
/** Longer than the camera's spring and a sheet's entrance. */
const ANIMATION_TIMEOUT_MS = 600

/** The page position at which a plan position, in metres, is drawn. */
export function getPagePoint(page: Page, planPoint: Point): Promise<Point> {
  const sceneRoot = page.getByTestId("canvas-scene").first().locator("g").first()
  return sceneRoot.evaluate((group: SVGGElement, { x, y }) => {
    const pagePoint = new DOMPoint(x, y).matrixTransform(group.getScreenCTM()!)
    return { x: pagePoint.x, y: pagePoint.y }
  }, planPoint)
}

/** Sends real touch events. Each call lists the page position of every finger that is down. */
export async function createTouchscreen(page: Page) {
  const protocol = await page.context().newCDPSession(page)
  const dispatchTouch = (type: "touchStart" | "touchMove" | "touchEnd", points: Point[]) =>
    protocol.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    })
  return {
    pressFingers: (points: Point[]) => dispatchTouch("touchStart", points),
    async moveFingers(startPoints: Point[], endPoints: Point[]) {
      for (let index = 1; index <= MOVE_COUNT; index++) {
        const points = startPoints.map((start, fingerIndex) => ({
          x: start.x + ((endPoints[fingerIndex]!.x - start.x) * index) / MOVE_COUNT,
          y: start.y + ((endPoints[fingerIndex]!.y - start.y) * index) / MOVE_COUNT,
        }))
        await dispatchTouch("touchMove", points)
      }
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
    },
    async releaseFingers() {
      await dispatchTouch("touchEnd", [])
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
    },
  }
}

/**
 * Runs in the page. A browser follows a tap with a synthetic click, which would press a control on
 * the sheet that the tap opened. A phone sends no such click.
 */
function preventSyntheticClick() {
  addEventListener("touchend", (event) => event.preventDefault(), { once: true, capture: true })
}

export async function tapPlan(page: Page, planPoint: Point) {
  const { x, y } = await getPagePoint(page, planPoint)
  await page.evaluate(preventSyntheticClick)
  await page.touchscreen.tap(x, y)
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
}

/** Drags one finger between two plan positions. `onBeforeRelease` runs while it is still down. */
export async function dragOnPlan(
  page: Page,
  planStart: Point,
  planEnd: Point,
  onBeforeRelease?: () => Promise<void>,
) {
  const touchscreen = await createTouchscreen(page)
  const start = await getPagePoint(page, planStart)
  await touchscreen.pressFingers([start])
  await touchscreen.moveFingers([start], [await getPagePoint(page, planEnd)])
  await onBeforeRelease?.()
  await touchscreen.releaseFingers()
}

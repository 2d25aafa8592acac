import { expect } from "@playwright/test"

import { FLOWS, FLOWS_BY_ROUTE_NAME } from "./flows"
import { test } from "./support/app-test"
import { expectAccessible } from "./support/expect-accessible"
import { formatScreenName, runFlow, type Variant } from "./support/run-flow"

/** The gallery runs the same assertions on the other sizes, themes and text sizes. */
const VARIANT: Variant = { size: "phone", theme: "light", textSize: "Standard" }

for (const flow of FLOWS) {
  test(`every screen is accessible: ${flow.title}`, async ({ page }) => {
    const visitedRouteNames: string[] = []
    await runFlow(page, flow, VARIANT, async (routeName, stateName) => {
      visitedRouteNames.push(routeName)
      await expectAccessible(page, formatScreenName(routeName, stateName))
    })

    const expectedRouteNames = Object.entries(FLOWS_BY_ROUTE_NAME)
      .filter(([, routeFlow]) => routeFlow === flow)
      .map(([routeName]) => routeName)
    expect(visitedRouteNames).toEqual(expect.arrayContaining(expectedRouteNames))
  })
}

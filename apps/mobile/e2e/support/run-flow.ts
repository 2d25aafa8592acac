import type { Page } from "@playwright/test"

import type { StackParams, TabParams } from "@/navigation/routes"

import { openApp, tapControl } from "./actions"
import { VIEWPORTS } from "./viewports"

/** Chromium starts no idle period while a finger is down. */
const IDLE_TIMEOUT_MS = 300

export type RouteName = Exclude<keyof StackParams, "Tabs"> | keyof TabParams

/** Called while `routeName` is on screen. `stateName` distinguishes the states of one route. */
export type InspectScreen = (routeName: RouteName, stateName?: string) => Promise<void>

/** A path through the app from Home. The accessibility tests and the gallery run the same flows. */
export interface Flow {
  title: string
  /** A key of `scenariosByName`. Without it, the flow starts on a fresh install. */
  scenarioName?: string
  visitScreens: (page: Page, inspectScreen: InspectScreen) => Promise<void>
}

export interface Variant {
  size: keyof typeof VIEWPORTS
  theme: "light" | "dark"
  textSize: "Standard" | "Presentation"
}

/** Runs in the page. Resolves once the CSS animations and the deferred renders have finished. */
async function waitUntilIdle(timeout: number) {
  await Promise.allSettled(document.getAnimations().map((animation) => animation.finished))
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout }))
}

export async function runFlow(
  page: Page,
  flow: Flow,
  { size, theme, textSize }: Variant,
  inspectScreen: InspectScreen,
) {
  await page.setViewportSize(VIEWPORTS[size])
  await page.emulateMedia({ colorScheme: theme, reducedMotion: "reduce" })
  await openApp(page, flow.scenarioName)
  if (textSize !== "Standard") {
    await tapControl(page, "tab", "Settings")
    await tapControl(page, "radio", textSize)
    await tapControl(page, "tab", "Home")
  }
  await flow.visitScreens(page, async (routeName, stateName) => {
    await page.evaluate(waitUntilIdle, IDLE_TIMEOUT_MS)
    await inspectScreen(routeName, stateName)
  })
}

/** Formats ("CheckResult", "beam") as "check-result-beam". */
export function formatScreenName(routeName: RouteName, stateName?: string) {
  const routeSlug = routeName.replace(/\B[A-Z]/g, "-$&").toLowerCase()
  return stateName ? `${routeSlug}-${stateName}` : routeSlug
}

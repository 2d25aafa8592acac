import { defineConfig } from "@playwright/test"

import { findChromium } from "./e2e/support/find-chromium"
import { VIEWPORTS } from "./e2e/support/viewports"

const PREVIEW_URL = "http://127.0.0.1:4173"

export default defineConfig({
  fullyParallel: true,
  // The tests spend most of their time waiting between taps, so two workers suit two cores.
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: ["**/gallery/**", "**/bench/**"] },
    {
      name: "screenshots",
      testDir: "e2e/gallery",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "e2e/bench", workers: 1, timeout: 0 },
  ],
  webServer: { command: "npm run serve:preview", url: PREVIEW_URL },
})

import { test as baseTest, expect } from "@playwright/test"

/** The message of an error that a test causes on purpose. React's log of it is not a failure. */
export const INJECTED_ERROR_MESSAGE = "injected error"

/** Playwright's `test`, which also fails on a page error, a console error or a network request. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors: string[] = []
    page.on("pageerror", (error) => errors.push(error.message))
    page.on("console", (message) => {
      const isInjected = message.text().includes(INJECTED_ERROR_MESSAGE)
      if (message.type() === "error" && !isInjected) errors.push(message.text())
    })
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        errors.push(`unexpected request to ${route.request().url()}`)
        return route.abort()
      },
    )
    await runTest(page)
    expect(errors).toEqual([])
  },
})

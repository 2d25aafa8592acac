import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

const MIN_TARGET_SIZE_PT = 44
const CONTROL_SELECTOR =
  "button, input, [role=button], [role=radio], [role=switch], [role=tab], [role=slider], [role=link]"

function listSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSizePt) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSizePt)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE_PT,
  )
}

/** Asserts that axe finds no violation on the current screen and that every control is 44 pt. */
export async function expectAccessible(page: Page, screenName: string) {
  // The app has no iframes, so axe does not need the second page that its default mode opens.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
  const violationTexts = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)
  expect.soft(violationTexts, `axe violations on ${screenName}`).toEqual([])
  expect.soft(await listSmallControls(page), `small controls on ${screenName}`).toEqual([])
}

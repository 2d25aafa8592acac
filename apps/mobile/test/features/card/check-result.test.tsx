import { screen } from "@testing-library/react-native"

import { createTestComponent } from "../../../../../packages/domain/test/create-test-component"
import { expectVerdict } from "../../support/card-actions"
import { pressButton, queryButton } from "../../support/control-actions"
import { readStoredDocument, renderBuild } from "../../support/render-app"
import { createTestDocument } from "../../support/test-documents"

async function openFootingResult(inputs = {}, projectOptions = {}) {
  const footing = createTestComponent("strip-footing", {
    id: "footing",
    inputs: { widthM: 0.3, ...inputs },
  })
  const services = await renderBuild(
    createTestDocument({ components: [footing], ...projectOptions }),
  )
  await pressButton(/^Issues/)
  await pressButton("Show result")
  return services
}

test("a failed result shows its verdict, working, caveats and time", async () => {
  await openFootingResult()
  expectVerdict("FAIL")
  for (const text of [
    "133% of what the soil can carry",
    "Increase footing width to at least 0.40 m.",
    /^Wall load divided by footing width/,
    "30 kN/m ÷ 0.30 m = 100 kPa",
    "100 kPa against a limit of 75 kPa",
    "In real practice",
    "Simplified for teaching. Not for construction.",
    /^Checked \d+ \w+ \d{4} at \d\d:\d\d/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test("a given that differs from its default is pointed out", async () => {
  await openFootingResult({ allowablePressureKpa: 90 })
  expect(screen.getByText("Changed from the default of 75 kPa")).toBeOnTheScreen()
})

test.each([
  ["metric", 0.4],
  ["imperial", 0.4064],
])("Apply makes one edit to a round %s width and shows PASS", async (units, expectedWidthM) => {
  const services = await openFootingResult({}, { units })
  await pressButton("Apply")
  expectVerdict("PASS")
  const { components, history } = await readStoredDocument(services)
  expect(components).toMatchObject([{ id: "footing", inputs: { widthM: expectedWidthM } }])
  expect(history.entries).toHaveLength(1)
})

test("a hint that needs a design change has no Apply button", async () => {
  await openFootingResult({ wallLoadKnPerM: 300 })
  expect(screen.getByText(/Add a bearing wall or a line of posts/)).toBeOnTheScreen()
  expect(queryButton("Apply")).toBeNull()
})

test.each(["Keep", "Close"])(
  "%s closes the sheet and marks the result as viewed",
  async (buttonName) => {
    const services = await openFootingResult()
    await pressButton(buttonName)
    expect(screen.queryByRole("heading", { name: "FAIL" })).toBeNull()
    const { resultsByComponentId } = await readStoredDocument(services)
    expect(resultsByComponentId.get("footing")).toMatchObject({
      outcome: "fail",
      viewedAt: expect.any(String),
    })
  },
)

test("Adjust inputs replaces the result with the same component's card", async () => {
  await openFootingResult()
  await pressButton("Adjust inputs")
  expect(screen.getByLabelText("Footing width")).toHaveDisplayValue("0.30 m")
  await pressButton("Close")
  expect(queryButton("Keep")).toBeNull()
})

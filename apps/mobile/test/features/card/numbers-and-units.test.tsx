import { getLengthM } from "@housewright/domain/project"
import { screen } from "@testing-library/react-native"

import { dragOnPlan, tapPlan } from "../../support/canvas-actions"
import { armPlacement, chooseOption, fillCard, openItemCard } from "../../support/card-actions"
import { openTab, pressButton } from "../../support/control-actions"
import {
  readStoredComponents,
  readStoredDocument,
  renderBuild,
  restartApp,
} from "../../support/render-app"
import { pressSequenceRow, renderPlacedCard } from "../../support/render-placed-card"

test("every way of typing 0.45 m gives the same result", async () => {
  await renderPlacedCard({ "strip-footing": {} })
  for (const text of ["0,45", ".45", " 0.45 ", "0.45 m", "450 mm"]) {
    fillCard({ "Footing width": "1" })
    fillCard({ "Footing width": text })
    expect(screen.getByRole("img", { name: /66\.7 kPa/ })).toBeOnTheScreen()
  }
})

test("an imperial length is read as feet and inches", async () => {
  const services = await renderPlacedCard({ "partition-wall": {} }, { units: "imperial" })
  for (const [text, expectedLengthM] of [
    [`3' 5 7/32"`, 1.04696],
    [`12'6"`, 3.81],
    ["20", 6.096],
    ["12 ft 6 in", 3.81],
    ["3’ 5 7/32”", 1.04696],
  ]) {
    fillCard({ Length: text })
    await pressButton("Edit")
    expect(getLengthM((await readStoredComponents(services))[0])).toBeCloseTo(expectedLengthM, 5)
    await pressSequenceRow("partition-wall")
  }
})

test("a separator that can be read both ways gets a message that names it", async () => {
  await renderPlacedCard({ "pad-footing": {} })
  fillCard({ "Post load": "1,000" })
  expect(screen.getByText(/comma could mark decimals or thousands/)).toBeOnTheScreen()
})

test("switching units ten times and saving an untouched card changes no stored value", async () => {
  const services = await renderPlacedCard({ "strip-footing": { widthM: 0.6095 } })
  const { components } = await readStoredDocument(services)

  for (let switchCount = 0; switchCount < 10; switchCount += 2) {
    chooseOption("Units", "Imperial")
    expect(screen.getByLabelText("Footing width")).toHaveDisplayValue("2'")
    chooseOption("Units", "Metric")
  }
  await pressButton("Edit")

  const storedDocument = await readStoredDocument(services)
  expect(storedDocument.components).toEqual(components)
  expect(storedDocument.history.entries).toEqual([])
})

test("invalid and out-of-range text is rejected inline and places nothing", async () => {
  const services = await renderBuild()
  await openItemCard("strip-footing")
  fillCard({ "Distance east": "1" })

  for (const [text, expectedMessage] of [
    ["", "Enter a number."],
    ["abc", /not a number/],
    ["1.2.3", /not a number/],
    ["1e999", /too large/],
    ["-1", /from 0\.3 m to 2 m/],
    ["2.5", /from 0\.3 m to 2 m/],
  ]) {
    fillCard({ "Footing width": text })
    await pressButton("Place")
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  }

  expect(await readStoredDocument(services)).toMatchObject({
    components: [],
    history: { entries: [] },
  })
})

test.each([
  ["solar-array", { "Array size (DC)": "9.88", "Inverter (AC)": "7.6 kW" }],
  ["strip-footing", { "Wall load": "21", "Footing width": "0.35", "Soil pressure": "60" }],
  [
    "supply-trunk-duct",
    {
      Units: "Imperial",
      Airflow: "600",
      "Duct size type": "Rectangular",
      "Duct size": "12 × 8 in",
    },
  ],
])("a %s exactly at its limit passes", async (itemId, valuesByLabel) => {
  await renderPlacedCard({ [itemId]: {} })
  fillCard(valuesByLabel)
  expect(await screen.findByText("PASS · 100% of limit")).toBeOnTheScreen()
})

test("a typed length of 5.10 m stays off the grid after a move and a restart", async () => {
  const services = await renderBuild()
  await armPlacement("partition-wall", { Length: "5.10" })
  await tapPlan({ x: 5, y: 4 })
  await tapPlan({ x: 5, y: 4 })
  await dragOnPlan({ x: 5, y: 4 }, { x: 6.1, y: 7 })
  expect((await readStoredComponents(services))[0].path[0].y).toBe(7)

  await restartApp(services)
  await openTab("Sequence")
  await pressSequenceRow("partition-wall")

  expect(screen.getByLabelText("Length")).toHaveDisplayValue("5.10 m")
})

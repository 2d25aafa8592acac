import { getCatalogItem } from "@housewright/domain/catalog"
import { screen } from "@testing-library/react-native"

import {
  chooseOption,
  expectVerdict,
  fillCard,
  openItemCard,
  placeItemAt,
} from "../../support/card-actions"
import { getButton, pressButton, queryButton } from "../../support/control-actions"
import { readStoredComponents, renderBuild } from "../../support/render-app"
import { pressSequenceRow, renderPlacedCard } from "../../support/render-placed-card"
import { createDocumentWithItems, createTestDocument } from "../../support/test-documents"

describe("an item that is not placed yet", () => {
  test("shows all nine sections", async () => {
    await renderBuild()
    await openItemCard("toilet")
    const texts = Object.values(getCatalogItem("toilet").card).flatMap((text) => text.split("\n"))
    for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test("is placed at a typed position without the canvas", async () => {
    const services = await renderBuild(createTestDocument({ storeys: 2 }))
    await placeItemAt(
      "beam",
      { x: 1.1, y: 2 },
      { Span: "2.4", Direction: "North–south", Storey: "2" },
    )

    expectVerdict("PASS")
    expect(await readStoredComponents(services)).toMatchObject([
      {
        storey: 2,
        path: [
          { x: 1.1, y: 2 },
          { x: 1.1, y: 4.4 },
        ],
      },
    ])
  })

  test("takes a hint from Run check and places nothing", async () => {
    const services = await renderBuild()
    await openItemCard("strip-footing")
    fillCard({ "Footing width": "0.3" })
    expect(screen.getByText("FAIL · 133% of limit")).toBeOnTheScreen()
    await pressButton("Run check")
    await pressButton("Apply")
    await pressButton("Adjust inputs")

    expect(screen.getByLabelText("Footing width")).toHaveDisplayValue("0.40 m")
    expect(await readStoredComponents(services)).toEqual([])
  })
})

describe("a placed component", () => {
  test("drops a typed value with “use model”", async () => {
    const services = await renderPlacedCard({ "service-panel": { floorAreaM2: 60 } })
    await pressButton("Use model for Floor area")
    expect(screen.getByLabelText("Floor area")).toHaveDisplayValue("120 m²")
    await pressButton("Edit")
    expect((await readStoredComponents(services))[0].inputs).toEqual({})
  })

  test("takes its soil pressure from a preset", async () => {
    await renderPlacedCard({ "strip-footing": {} })
    chooseOption("Soil pressure presets", "Gravel")
    expect(screen.getByLabelText("Soil pressure")).toHaveDisplayValue("144 kPa")
  })

  test("changes its wire with its breaker", async () => {
    await renderPlacedCard({ "branch-circuit": {} })
    chooseOption("Breaker", "20 A")
    expect(screen.getByRole("radio", { name: "12 AWG" })).toBeChecked()
    expect(screen.getByText("Follows the 20 A breaker")).toBeOnTheScreen()
  })

  test("shows a locked input as locked", async () => {
    await renderPlacedCard(
      { "strip-footing": { wallLoadKnPerM: 36 } },
      { lockedInputs: ["wallLoadKnPerM"] },
    )
    expect(screen.getByLabelText("Wall load")).toBeDisabled()
    expect(screen.getByText("Fixed in this challenge")).toBeOnTheScreen()
    expect(screen.getByLabelText("Footing width")).toBeEnabled()
  })

  test("lists its open flags and its connections", async () => {
    await renderPlacedCard({ toilet: {} })
    expect(screen.getByText(/no sanitary connection/i)).toBeOnTheScreen()
    expect(screen.getByRole("heading", { name: "Connections" })).toBeOnTheScreen()
  })

  test("cannot be moved outside the site", async () => {
    await renderPlacedCard({ "strip-footing": {} })
    fillCard({ "Distance east": "15.9" })
    expect(screen.getByText(/outside the site/)).toBeOnTheScreen()
    expect(getButton("Edit")).toBeDisabled()
  })

  test("asks before a typed edit is discarded", async () => {
    await renderPlacedCard({ "strip-footing": {} })
    fillCard({ "Footing width": "0.6" })
    await pressButton("Close")
    await pressButton("Keep editing")
    expect(screen.getByLabelText("Footing width")).toHaveDisplayValue("0.6")
  })

  test("is deleted from Sequence, and restored from the toast", async () => {
    const services = await renderPlacedCard({ toilet: {} })
    await pressButton("Delete")
    expect(screen.getByText("Nothing placed yet.")).toBeOnTheScreen()
    await pressButton("Undo")
    expect(await readStoredComponents(services)).toHaveLength(1)
  })
})

describe("the layer editor", () => {
  test("fails an assembly whose insulation is removed", async () => {
    await renderPlacedCard({ "floor-assembly": {} })
    await pressButton(/^Layer \d: Fibreglass batt/)
    await pressButton("Remove layer")
    await pressButton("Edit")
    expectVerdict("FAIL")
  })

  test("on an insulation item edits the host assembly", async () => {
    const services = await renderPlacedCard({ "wall-insulation": {}, "wall-assembly": {} })
    await pressButton("Add layer")
    fillCard({ Material: "Rigid EPS foam", Thickness: "76.2 mm" })
    await pressButton("Edit")

    const [insulation, assembly] = await readStoredComponents(services)
    expect(insulation.layers).toBeUndefined()
    expect(assembly.layers).toContainEqual({ materialId: "eps-board", thicknessM: 0.0762 })
  })
})

test("a component that the timeline hides is read-only until it is shown", async () => {
  await renderBuild(createDocumentWithItems({ toilet: {} }))
  for (const name of ["Timeline", "Frame", "Sequence"]) await pressButton(name)
  await pressSequenceRow("toilet")
  expect(screen.getByLabelText("Fixture units")).toBeDisabled()
  expect(queryButton(/^(Edit|Delete|Place .*)$/)).toBeNull()

  await pressButton("Show it to edit")
  expect(screen.getByLabelText("Fixture units")).toBeEnabled()
})

import { catalogItems } from "@housewright/domain/catalog"
import { evaluateComponent } from "@housewright/domain/evaluation"
import { createDraft } from "@housewright/domain/project"
import { render, screen } from "@testing-library/react-native"
import { Circle, Path, Rect, Text } from "react-native-svg"

import { CheckDiagram } from "./check-diagram"

const SETTINGS = { widthM: 10, depthM: 12, storeys: 1, climateZone: 4 }
const checkedItems = catalogItems.filter((item) => item.checkType !== null)

function renderDiagram(itemId, fields = {}, unitSystem = "metric") {
  const evaluation = evaluateComponent(
    { ...createDraft(itemId, SETTINGS), ...fields },
    {},
    SETTINGS,
  )
  render(<CheckDiagram evaluation={evaluation} unitSystem={unitSystem} />)
}

function listLabels() {
  return screen.UNSAFE_getAllByType(Text).map((label) => label.props.children)
}

/** A coordinate that is not a finite number crashes the native path parser. */
function listInvalidShapeProps() {
  return [Circle, Path, Rect, Text]
    .flatMap((type) => screen.UNSAFE_queryAllByType(type))
    .flatMap(({ props }) => Object.values(props))
    .filter((value) => /NaN|Infinity/.test(String(value)))
}

describe("CheckDiagram", () => {
  test.each([
    ["strip-footing", ["30 kN/m", "0.45 m", "66.7 kPa", "75 kPa"]],
    ["pad-footing", ["Post load", "40 kN", "62.5 kPa"]],
    ["beam", ["Span 3.00 m", "Sag 4.42 mm", "Moment 5.625 kN·m"]],
    ["service-panel", ["Likely peak: 35.25 A", "200 A panel"]],
    ["branch-circuit", ["80% = 1,440 VA", "14 AWG wire, safe to 15 A"]],
    ["supply-trunk-duct", ["406 × 203 mm", "3.39 m/s"]],
    ["drain-stack", ["Load 6 DFU", "capacity 20 DFU"]],
    ["wall-assembly", ["21 °C", "−8 °C", "Total RSI 4.6"]],
    ["solar-array", ["Inverter 5 kW", "DC/AC 1.2"]],
  ])("labels the figures of a %s", (itemId, expectedLabels) => {
    renderDiagram(itemId)
    expect(listLabels()).toEqual(expect.arrayContaining(expectedLabels))
  })

  test.each([
    [{}, ["2 receptacle outlets 360 VA", "1 light 60 VA"]],
    [{ connectedLoadVa: 900 }, ["Connected 900 VA"]],
  ])("a circuit with the inputs %j stacks %j", (inputs, expectedEntries) => {
    const outlet = { itemId: "receptacle", value: 180 }
    const terms = [outlet, { itemId: "light-fixture", value: 60 }, outlet]
    const derivedInputs = { connectedLoadVa: { value: 420, source: [], terms } }
    const draft = { ...createDraft("branch-circuit", SETTINGS), inputs }
    const evaluation = evaluateComponent(draft, derivedInputs, SETTINGS)
    render(
      <CheckDiagram evaluation={evaluation} derivedInputs={derivedInputs} unitSystem="metric" />,
    )
    for (const entry of expectedEntries) {
      expect(screen.getByText(entry, { includeHiddenElements: true })).toBeOnTheScreen()
    }
  })

  test("follows the unit system", () => {
    renderDiagram("wall-assembly", {}, "imperial")
    expect(listLabels()).toEqual(expect.arrayContaining(["70 °F", "Total R-26.1", "minimum R-25"]))
  })

  test("is one image that states the result to a screen reader", () => {
    renderDiagram("strip-footing", { inputs: { widthM: 0.3 } })
    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Footing bearing capacity diagram. Bearing pressure 100 kPa, limit 75 kPa.",
    )
  })

  test.each([
    [4, 1],
    [6, 0],
  ])("with a %d kW inverter on 6 kW, draws %d clipped regions", (inverterKwAc, expectedCount) => {
    renderDiagram("solar-array", { inputs: { inverterKwAc } })
    const paths = screen.UNSAFE_getAllByType(Path)
    expect(paths.filter(({ props }) => props.fillRule === "evenodd")).toHaveLength(expectedCount)
  })

  test.each(checkedItems)("draws $id with finite coordinates at the ends of its ranges", (item) => {
    for (const [givenBound, designBound] of [
      ["max", "min"],
      ["min", "max"],
    ]) {
      const entries = item.inputSchema.map((input) => [
        input.name,
        input[input.role === "given" ? givenBound : designBound],
      ])
      renderDiagram(item.id, { inputs: Object.fromEntries(entries), layers: [] })
      expect(listInvalidShapeProps()).toEqual([])
    }
  })
})

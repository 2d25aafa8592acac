import { createTestComponent } from "../../../test/create-test-component"
import { createTestContext } from "../../../test/create-test-context"
import { analyzeHouse } from "../../analysis"
import { catalogItems } from "../../catalog"
import { assignHosts } from "../../commands"
import { generateHouse } from "../../generator"
import { getCorners } from "../../geometry"
import { formatAmount } from "./amounts"
import { computeQuantities } from "./compute-quantities"
import { describeQuantityRow } from "./describe-quantity-row"

const SETTINGS = { widthM: 6, depthM: 4, storeys: 1, climateZone: 4 }
const FOOTPRINT = { area: [0, 0, 6, 4] }
const CORNERS = getCorners({ x: 0, y: 0, w: 6, h: 4 }).map(({ x, y }) => [x, y])
const PERIMETER = { line: [...CORNERS, CORNERS[0]] }
const SIDES = CORNERS.map((_, index) => ({ line: PERIMETER.line.slice(index, index + 2) }))
const [NORTH_SIDE] = SIDES

function measureHouse(components) {
  return computeQuantities(analyzeHouse(SETTINGS, assignHosts(components)))
}

/** Amount texts by "name, size". */
function formatRows(components, unitSystem = "metric") {
  const rows = measureHouse(components).sections.flatMap((section) => section.rows)
  return Object.fromEntries(
    rows.map((row) => [
      [row.name, describeQuantityRow(row, unitSystem)].filter(Boolean).join(", "),
      formatAmount(row.amount, unitSystem),
    ]),
  )
}

describe("a 6 × 4 m house", () => {
  const components = [
    ...[
      "strip-footing",
      "foundation-wall",
      "anchor-bolt",
      "sill-plate",
      "exterior-stud-wall",
      "wall-sheathing",
      "wall-assembly",
      "wall-insulation",
      "continuous-insulation",
    ].map((itemId) => createTestComponent(itemId, PERIMETER)),
    ...["floor-joist", "subfloor", "roof-truss", "asphalt-shingle", "gypsum-board", "room"].map(
      (itemId) => createTestComponent(itemId, FOOTPRINT),
    ),
    ...["beam", "branch-drain", "supply-branch-duct", "branch-circuit"].map((itemId) =>
      createTestComponent(itemId, NORTH_SIDE),
    ),
    createTestComponent("pad-footing", { center: [3, 2] }),
    createTestComponent("drain-stack", { center: [1, 1] }),
    createTestComponent("window", { center: [2, 4] }),
    createTestComponent("window", { center: [4, 4] }),
  ]

  test("matches a take-off by hand", () => {
    // The perimeter is 20 m, the windows are 2 × 1.2² = 2.88 m², and the roof rises 1 m over 2 m.
    expect(formatRows(components)).toEqual({
      "Strip footing, 0.45 m wide, 0.25 m deep": "2.25 m³", // 20 × 0.45 × 0.25
      "Pad footing, 0.80 m square, 0.25 m deep · 1 piece": "0.16 m³", // 0.8² × 0.25
      "Foundation wall, 0.20 m wide, 1.00 m deep": "4.00 m³", // 20 × 0.2 × 1
      "Anchor bolts": "18", // 2 × (⌈6 ÷ 1.8⌉ + 1) + 2 × (⌈4 ÷ 1.8⌉ + 1)
      "Sill plate, 2×6": "20.0 m",
      "Beam (girder), 2×10 spruce-pine-fir · 3 pieces": "18.0 m", // 3 plies × 6
      "Floor joist, 2×10 spruce-pine-fir": "64.0 m", // (⌈6 ÷ 0.4064⌉ + 1) × 4
      Subfloor: "24.0 m²",
      "Exterior stud wall, 2×6 studs · 54 pieces": "126.1 m", // 2 × (16 + 11) × (2.45 − 0.1143)
      "Exterior stud wall, 2×6 plates": "60.0 m", // 3 × 20
      "Wall sheathing and bracing": "56.1 m²", // 20 × 2.75 − 2.88 + 2 gables × 4 × 1 ÷ 2
      "Roof truss, 4.00 m long": "11", // ⌈6 ÷ 0.6096⌉ + 1
      "Asphalt shingles": "26.8 m²", // 24 × √(1 + 0.5²)
      "Flashed window, 1.20 m × 1.20 m": "2",
      "Gypsum board (walls and ceilings)": "70.1 m²", // 24 + 20 × 2.45 − 2.88
      "Wall insulation, Fibreglass batt, 140 mm": "46.1 m²", // 20 × 2.45 − 2.88
      "Wall insulation, Rigid XPS foam, 25.4 mm": "46.1 m²",
      "Branch drain, 50 mm": "6.0 m",
      "Drain stack, 75 mm": "2.8 m", // one storey of 2.75
      "Supply branch duct, 152 mm round": "6.0 m",
      "Branch circuit (15 A general), 14 AWG": "6.0 m",
    })
  })

  test("has a total for each material", () => {
    const totals = measureHouse(components).totals.map(({ material, amount }) => [
      material,
      amount.value,
    ])
    expect(Object.fromEntries(totals)).toEqual({
      Concrete: expect.closeTo(2.25 + 0.16 + 4),
      Lumber: expect.closeTo(20 + 18 + 64 + 126.13 + 60),
      Insulation: expect.closeTo(2 * 46.12),
      Pipe: expect.closeTo(6 + 2.75),
      Duct: 6,
      Cable: 6,
    })
  })

  test("is shown in imperial trade units", () => {
    expect(formatRows(components, "imperial")).toMatchObject({
      "Pad footing, 2 ft 7½ in square, 9¾ in deep · 1 piece": "0.21 yd³",
      Subfloor: "258.3 ft²",
      "Branch drain, 2 in": "19.7 ft",
    })
  })
})

describe("overlaps", () => {
  test("four separate footings equal one drawn around the perimeter", () => {
    const footings = SIDES.map((side) => createTestComponent("strip-footing", side))
    expect(formatRows(footings)).toEqual(
      formatRows([createTestComponent("strip-footing", PERIMETER)]),
    )
  })

  test.each([
    ["strip-footing", NORTH_SIDE],
    ["lap-siding", NORTH_SIDE],
    ["subfloor", FOOTPRINT],
    ["roof-assembly", FOOTPRINT],
  ])("a second %s in the same position adds nothing", (itemId, geometry) => {
    const [first, second] = [0, 1].map(() => createTestComponent(itemId, geometry))
    expect(formatRows([first, second])).toEqual(formatRows([first]))
  })

  test("a slab omits the part that its thickened edge fills", () => {
    const rows = formatRows([
      createTestComponent("slab-on-grade", FOOTPRINT),
      createTestComponent("thickened-edge-footing", PERIMETER),
    ])
    expect(rows["Slab on grade, 0.10 m deep"]).toBe("1.97 m³") // 5.55 × 3.55 × 0.1
  })

  test("gypsum board drawn room by room covers each side of a partition once", () => {
    const rows = formatRows([
      createTestComponent("partition-wall", {
        line: [
          [3, 0],
          [3, 4],
        ],
      }),
      createTestComponent("gypsum-board", { area: [0, 0, 3, 4] }),
      createTestComponent("gypsum-board", { area: [3, 0, 3, 4] }),
    ])
    expect(rows["Gypsum board (walls and ceilings)"]).toBe("43.6 m²") // 24 + 2 × 4 × 2.45
  })

  test("arrays on one inverter count their own modules", () => {
    const inverter = createTestComponent("solar-inverter")
    const arrays = [{ arrayKwDc: 2 }, {}].map((inputs) =>
      createTestComponent("solar-array", { inputs, connectedTo: [inverter.id] }),
    )
    expect(formatRows([inverter, ...arrays])["Solar array, 0.4 kW modules"]).toBe("20") // (2 + 6) ÷ 0.4
  })
})

test("rafters follow the slope", () => {
  // 16 pairs × 4 × √(1 + 0.5²)
  expect(formatRows([createTestComponent("rafter", FOOTPRINT)])).toEqual({
    "Rafters and ridge board, 2×8 spruce-pine-fir": "71.6 m",
  })
})

test("cable is grouped by the wire size that its breaker implies", () => {
  const circuits = [15, 20, 20].map((breakerRatingA) =>
    createTestComponent("branch-circuit", { ...NORTH_SIDE, inputs: { breakerRatingA } }),
  )
  expect(formatRows(circuits)).toEqual({
    "Branch circuit (15 A general), 14 AWG": "6.0 m",
    "Branch circuit (15 A general), 12 AWG": "12.0 m",
  })
})

test("the sizes of an item are in numeric order", () => {
  const drains = [100, 50].map((nominalDiameterMm) =>
    createTestComponent("branch-drain", { inputs: { nominalDiameterMm } }),
  )
  expect(Object.keys(formatRows(drains))).toEqual(["Branch drain, 50 mm", "Branch drain, 100 mm"])
})

test("a steel beam is not lumber", () => {
  const beam = createTestComponent("beam", { selectedOptions: { section: "steel-W8x10" } })
  expect(measureHouse([beam]).totals).toEqual([])
})

test("only rooms, surveys, tests and inspections have no quantity", () => {
  const unmeasuredIds = catalogItems
    .map(({ id }) => id)
    .filter((id) => measureHouse([createTestComponent(id)]).sections.length === 0)
  expect(unmeasuredIds.filter((id) => !/-(test|inspection)$/.test(id)).sort()).toEqual([
    "building-stakeout",
    "lot-boundary",
    "room",
    "utility-locate",
  ])
})

test("the totals of a complete house do not depend on the order of its components", () => {
  const components = generateHouse(SETTINGS, createTestContext())
  const expectedValues = measureHouse(components).totals.map(({ amount }) =>
    expect.closeTo(amount.value),
  )
  const { totals } = measureHouse([...components].reverse())
  expect(totals.map(({ amount }) => amount.value)).toEqual(expectedValues)
  expect(totals).toHaveLength(6)
})

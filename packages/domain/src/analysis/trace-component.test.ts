import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { createTestFloor } from "../../test/create-test-frame"
import { formatMessage } from "../units"
import { analyzeHouse } from "./analyze-house"
import { traceComponent } from "./trace-component"

function formatTraces(component, components) {
  const analysis = analyzeHouse(TEST_SETTINGS, components)
  return traceComponent(analysis, component.id).map(({ destination, steps, breakMessage }) => ({
    destination,
    steps: steps.map(({ componentId, value }) =>
      `${analysis.index.componentsById.get(componentId).itemId} ${formatMessage(value, "metric")}`.trim(),
    ),
    breakText: breakMessage && formatMessage(breakMessage, "metric"),
  }))
}

/** Connects each item to the next. */
function createChain(...itemIds) {
  return itemIds.map((itemId, index) =>
    createTestComponent(itemId, { id: `link-${index}`, connectedTo: [`link-${index + 1}`] }),
  )
}

function traceChain(...itemIds) {
  const chain = createChain(...itemIds)
  return formatTraces(chain[0], chain)
}

const floor = createTestFloor()

test("a floor is traced through its heaviest support to the soil", () => {
  expect(formatTraces(floor.joists, Object.values(floor))).toEqual([
    {
      destination: "soil",
      steps: ["floor-joist 115.2 kN", "beam 9.6 kN/m", "post 19.2 kN", "pad-footing 19.2 kN"],
      breakText: null,
    },
  ])
})

test.each(["westPad", "eastPad"])(
  "the load path stops at the post whose %s is missing",
  (padName) => {
    const components = Object.values(floor).filter((component) => component !== floor[padName])
    expect(formatTraces(floor.girder, components)).toEqual([
      {
        destination: "soil",
        steps: ["beam 9.6 kN/m", "post 19.2 kN"],
        breakText: "A support is missing under the post.",
      },
    ])
  },
)

test("an outlet is traced to the panel and no further", () => {
  expect(traceChain("receptacle", "branch-circuit", "service-panel", "meter-base")).toEqual([
    {
      destination: "panel",
      steps: ["receptacle 180 VA", "branch-circuit 180 VA", "service-panel 35.25 A"],
      breakText: null,
    },
  ])
})

test("a toilet is traced to the sewer", () => {
  expect(traceChain("toilet", "drain-stack", "building-drain", "sewer-lateral")).toEqual([
    {
      destination: "sewer",
      steps: ["toilet 3 DFU", "drain-stack 3 DFU", "building-drain 3 DFU", "sewer-lateral"],
      breakText: null,
    },
  ])
})

test("an array is traced through its inverter to the panel", () => {
  expect(traceChain("solar-array", "solar-inverter", "service-panel")).toMatchObject([
    { steps: ["solar-array 6 kW", "solar-inverter 5 kW", "service-panel"], breakText: null },
  ])
})

test("a register is traced to the air handler with the airflow at each step", () => {
  const itemIds = ["supply-register", "supply-branch-duct", "supply-trunk-duct", "air-handler"]
  expect(traceChain(...itemIds)).toEqual([
    {
      destination: "airHandler",
      steps: itemIds.map((itemId) => `${itemId} 50.8 L/s`),
      breakText: null,
    },
  ])
})

test("a register's trace names the duct at which it stops", () => {
  expect(traceChain("supply-register", "supply-branch-duct", "supply-trunk-duct")).toMatchObject([
    {
      destination: "airHandler",
      breakText: "The path stops at the supply trunk duct and never reaches an air handler.",
    },
  ])
})

test("a loop ends the trace", () => {
  const [circuit, junction] = createChain("branch-circuit", "junction-box")
  expect(
    formatTraces(circuit, [circuit, { ...junction, connectedTo: [circuit.id] }]),
  ).toMatchObject([{ breakText: "The path runs in a loop and never reaches a panel." }])
})

test("an item outside every system and an unknown id have no trace", () => {
  expect(traceChain("interior-paint")).toEqual([])
  expect(formatTraces({ id: "deleted" }, [])).toEqual([])
})

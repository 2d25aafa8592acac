import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { analyzeHouse } from "../analysis"

const panel = createTestComponent("service-panel")
const feeder = createTestComponent("branch-circuit")
const junction = createTestComponent("junction-box", { connectedTo: [feeder.id] })
const extension = createTestComponent("branch-circuit", { connectedTo: [junction.id] })
const outlet = createTestComponent("receptacle", { connectedTo: [extension.id] })

function listFlagIds(components) {
  return analyzeHouse(TEST_SETTINGS, [panel, ...components])
    .flags.filter((flag) => flag.componentId !== panel.id)
    .map((flag) => flag.id)
}

test("only the circuit at the break is flagged", () => {
  expect(listFlagIds([feeder, junction, extension, outlet])).toEqual([
    `circuit-without-panel:${feeder.id}`,
  ])
})

test("a path through a junction box to the panel clears it", () => {
  expect(
    listFlagIds([{ ...feeder, connectedTo: [panel.id] }, junction, extension, outlet]),
  ).toEqual([])
})

test("a circuit on an unfed junction box is flagged instead of the box", () => {
  expect(listFlagIds([junction, extension, outlet])).toEqual([
    `circuit-without-panel:${extension.id}`,
  ])
})

test("circuits that feed each other are both flagged", () => {
  const returnJunction = createTestComponent("junction-box", { connectedTo: [extension.id] })
  const loop = [
    { ...feeder, connectedTo: [returnJunction.id] },
    junction,
    extension,
    returnJunction,
  ]
  expect(new Set(listFlagIds(loop))).toEqual(
    new Set([`circuit-without-panel:${feeder.id}`, `circuit-without-panel:${extension.id}`]),
  )
})

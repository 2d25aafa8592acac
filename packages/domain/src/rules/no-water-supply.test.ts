import { findFlags } from "../../test/analyze-test-house"
import { createTestComponent } from "../../test/create-test-component"

const foundation = createTestComponent("foundation-wall")
const coldPipe = createTestComponent("cold-water-pipe")
const hotPipe = createTestComponent("hot-water-pipe")

function findSinkFlags(connectedTo) {
  const sink = createTestComponent("kitchen-sink", { connectedTo })
  return findFlags("no-water-supply", [foundation, coldPipe, hotPipe, sink]).filter(
    (flag) => flag.componentId === sink.id,
  )
}

test("a sink without either supply has one flag", () => {
  expect(findSinkFlags([])).toMatchObject([
    { text: "This kitchen sink has no water supply.", action: { connectionKind: "coldWater" } },
  ])
})

test("with cold water connected, the flag asks for hot water", () => {
  expect(findSinkFlags([coldPipe.id])).toMatchObject([{ action: { connectionKind: "hotWater" } }])
})

test("connecting both clears it", () => {
  expect(findSinkFlags([coldPipe.id, hotPipe.id])).toEqual([])
})

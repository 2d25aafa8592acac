import { createTestComponent } from "../../test/create-test-component"
import { createTestEditor } from "../../test/create-test-editor"
import { positionAt, withInputs } from "../project"

test.each([
  [
    "first",
    [
      [2, 2],
      [6, 2],
    ],
  ],
  [
    "last",
    [
      [6, 2],
      [2, 2],
    ],
  ],
] as const)("a circuit connects to a panel at its %s vertex", (_name, line) => {
  const editor = createTestEditor()
  const targetId = editor.placeItem("service-panel", { center: [2, 2] })
  const outcome = editor.runCommand({
    type: "place",
    drafts: [createTestComponent("branch-circuit", { line })],
  })
  expect(outcome.automaticConnections).toEqual([{ componentId: outcome.componentIds[0], targetId }])
})

test.each([
  [0.6, 1],
  [0.61, 0],
])("a gap of %d m makes %d connections", (gapM, expectedCount) => {
  const editor = createTestEditor()
  const stack = editor.getComponent(editor.placeItem("drain-stack", { center: [2, 2] }))
  const drainId = editor.placeItem("branch-drain", {
    line: [
      [stack.x + stack.w + gapM, 2],
      [6, 2],
    ],
  })
  expect(editor.getComponent(drainId).connectedTo).toHaveLength(expectedCount)
})

test("a run that only passes a target does not connect to it", () => {
  const editor = createTestEditor()
  editor.placeItem("service-panel", { center: [4, 2] })
  const circuitId = editor.placeItem("branch-circuit", {
    line: [
      [1, 2],
      [8, 2],
    ],
  })
  expect(editor.getComponent(circuitId).connectedTo).toEqual([])
})

test("a drain drawn from a sink to a stack connects at both ends", () => {
  const editor = createTestEditor()
  const sinkId = editor.placeItem("kitchen-sink", { center: [2, 2] })
  const stackId = editor.placeItem("drain-stack", { center: [6, 2] })
  const drainId = editor.placeItem("branch-drain", {
    line: [
      [2, 2],
      [6, 2],
    ],
  })
  expect(editor.getComponent(sinkId).connectedTo).toEqual([drainId])
  expect(editor.getComponent(drainId).connectedTo).toEqual([stackId])
})

test("a circuit between a panel and a loose junction box joins the panel and feeds the box", () => {
  const editor = createTestEditor()
  const boxId = editor.placeItem("junction-box", { center: [6, 2] })
  const panelId = editor.placeItem("service-panel", { center: [1.5, 2] })
  const circuitId = editor.placeItem("branch-circuit", {
    line: [
      [2, 2],
      [6, 2],
    ],
  })
  expect(editor.getComponent(circuitId).connectedTo).toEqual([panelId])
  expect(editor.getComponent(boxId).connectedTo).toEqual([circuitId])
})

test("a ring of drains never closes into a loop", () => {
  const editor = createTestEditor()
  const corners = [
    [2, 2],
    [6, 2],
    [6, 6],
    [2, 6],
    [2, 2],
  ] as const
  for (const index of [0, 1, 2, 3])
    editor.placeItem("branch-drain", { line: corners.slice(index, index + 2) })
  expect(editor.document.components.flatMap(({ connectedTo }) => connectedTo)).toHaveLength(3)
})

test("a nearer target does not replace an existing connection", () => {
  const editor = createTestEditor()
  const stackId = editor.placeItem("drain-stack", { center: [2, 1.25] })
  const sinkId = editor.placeItem("kitchen-sink", { center: [2, 2] })
  editor.placeItem("drain-stack", { center: [2, 2] })
  expect(editor.getComponent(sinkId).connectedTo).toEqual([stackId])
})

test.each([
  [1, 0],
  [2, 1],
])(
  "a stack that ends on storey %d gives an upstairs toilet %d connections",
  (endStorey, expectedCount) => {
    const editor = createTestEditor({ storeys: 2 })
    editor.placeItem("drain-stack", { endStorey })
    const toiletId = editor.placeItem("toilet", { storey: 2 })
    expect(editor.getComponent(toiletId).connectedTo).toHaveLength(expectedCount)
  },
)

test("moving a component up to a target connects it", () => {
  const editor = createTestEditor()
  const stackId = editor.placeItem("drain-stack", { center: [2, 2] })
  const sinkId = editor.placeItem("kitchen-sink", { center: [8, 8] })
  editor.editComponent(sinkId, (sink) => positionAt(sink, { x: 2, y: 2.5 }))
  expect(editor.getComponent(sinkId).connectedTo).toEqual([stackId])
})

test("editing an input does not restore a connection that the learner removed", () => {
  const editor = createTestEditor()
  const targetId = editor.placeItem("drain-stack")
  const componentId = editor.placeItem("kitchen-sink")
  editor.runCommand({ type: "disconnect", componentId, targetId })
  editor.editComponent(componentId, (sink) => withInputs(sink, { fixtureUnits: 3 }))
  expect(editor.getComponent(componentId).connectedTo).toEqual([])
})

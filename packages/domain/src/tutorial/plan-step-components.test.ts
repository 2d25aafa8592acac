import { assert, constantFrom, array, nat, property, tuple } from "fast-check"

import { createTestTutorial } from "../../test/create-test-tutorial"
import { getLengthM, translateComponent } from "../project"
import { getReferenceHouse } from "./reference-house"
import { createBuildUpToCommand, createGoToStepCommand } from "./step-commands"

type TestTutorial = ReturnType<typeof createTestTutorial>

function createTutorialAtStep(stepNumber: number, options = {}) {
  const tutorial = createTestTutorial(options)
  tutorial.finishThroughStep(stepNumber - 1)
  return tutorial
}

function expectCompleteHouse(tutorial: TestTutorial, extraComponentCount = 0) {
  tutorial.finishThroughStep(14)
  const { components, project } = tutorial.document
  expect(tutorial.listFaults()).toEqual([])
  expect(components.length).toBe(getReferenceHouse(project).length + extraComponentCount)
}

describe("a component that the learner placed", () => {
  test("replaces the generated one and keeps its size", () => {
    const tutorial = createTutorialAtStep(4)
    const footingId = tutorial.placeItem("strip-footing", {
      line: [
        [0, 0],
        [10, 0],
      ],
      inputs: { widthM: 0.7 },
    })
    expectCompleteHouse(tutorial)
    expect(tutorial.getComponent(footingId)).toMatchObject({
      generatorKey: "strip-footing/north",
      inputs: { widthM: 0.7 },
    })
  })

  test("fails from the moment it is placed when the finished house would overload it", () => {
    const tutorial = createTutorialAtStep(4, { storeys: 3 })
    const footingId = tutorial.placeItem("strip-footing", {
      line: [
        [0, 0],
        [0, 12],
      ],
      inputs: { widthM: 0.4 },
    })
    expect(tutorial.document.resultsByComponentId.get(footingId)?.outcome).toBe("fail")
    tutorial.placeStep()
    expect(tutorial.document.resultsByComponentId.get(footingId)?.outcome).toBe("fail")
  })

  test("takes the load of the wall that it is moved under, and loses it when moved away", () => {
    const tutorial = createTutorialAtStep(4)
    const componentId = tutorial.placeItem("strip-footing", {
      line: [
        [2, 1],
        [5, 1],
      ],
    })
    const moveFooting = (y: number) => {
      const draft = translateComponent(tutorial.getComponent(componentId), { x: 0, y })
      tutorial.runCommand({ type: "edit", edits: [{ componentId, draft }] })
      return tutorial.getComponent(componentId)
    }
    const reference = getReferenceHouse(tutorial.document.project).find(
      ({ generatorKey }) => generatorKey === "strip-footing/north",
    )!
    expect(moveFooting(-1).designInputs).toEqual({ ...reference.designInputs })
    expect(moveFooting(1).designInputs).toBeUndefined()
  })

  test("is extended when it covers part of a wall", () => {
    const tutorial = createTutorialAtStep(4)
    const footingId = tutorial.placeItem("strip-footing", {
      line: [
        [2, 0],
        [5, 0],
      ],
    })
    expectCompleteHouse(tutorial)
    expect(getLengthM(tutorial.getComponent(footingId))).toBeCloseTo(10)
  })

  test("is left as drawn when another piece covers the rest", () => {
    const tutorial = createTutorialAtStep(4)
    const footingId = tutorial.placeItem("strip-footing", {
      line: [
        [0, 0],
        [4, 0],
      ],
    })
    tutorial.placeItem("strip-footing", {
      line: [
        [4, 0],
        [10, 0],
      ],
    })
    expectCompleteHouse(tutorial, 1)
    expect(getLengthM(tutorial.getComponent(footingId))).toBeCloseTo(4)
  })

  test("does not replace a support that belongs elsewhere", () => {
    const tutorial = createTutorialAtStep(4)
    const footingId = tutorial.placeItem("strip-footing", {
      line: [
        [1, 1],
        [1, 3],
      ],
    })
    const footing = tutorial.getComponent(footingId)
    expectCompleteHouse(tutorial, 1)
    expect(tutorial.getComponent(footingId)).toBe(footing)
  })

  test("stays where it is and gets the generated fixture's connections", () => {
    const tutorial = createTutorialAtStep(8)
    tutorial.runCommand({ type: "updateProject", changes: { mode: "free" } })
    const sinkId = tutorial.placeItem("kitchen-sink", { center: [2, 9] })
    tutorial.runCommand({ type: "updateProject", changes: { mode: "tutorial" } })
    const { x, y } = tutorial.getComponent(sinkId)
    expectCompleteHouse(tutorial)
    expect(tutorial.listComponents("kitchen-sink")).toMatchObject([{ id: sinkId, x, y }])
  })

  test("gets a circuit that is sized for its own load", () => {
    const tutorial = createTutorialAtStep(9, { widthM: 8, depthM: 7 })
    tutorial.placeItem("air-handler")
    expectCompleteHouse(tutorial)
  })

  test("is not doubled when it is the lot", () => {
    const tutorial = createTestTutorial()
    tutorial.placeItem("lot-boundary", { area: [-5, -5, 20, 22] })
    expectCompleteHouse(tutorial)
    expect(tutorial.listComponents("lot-boundary")).toMatchObject([{ w: 20 }])
  })
})

test("a revisit replaces a deleted component and reconnects what it served", () => {
  const tutorial = createTutorialAtStep(12)
  tutorial.runCommand({
    type: "delete",
    componentId: tutorial.listComponents("service-panel")[0]!.id,
  })
  tutorial.finishStep()
  expect(tutorial.listComponents("service-panel")).toEqual([])
  tutorial.runCommand(createGoToStepCommand(10))
  expectCompleteHouse(tutorial)
})

test("a later step leaves a disconnection alone", () => {
  const tutorial = createTutorialAtStep(9)
  const { id, connectedTo } = tutorial.listComponents("toilet")[0]!
  tutorial.runCommand({ type: "disconnect", componentId: id, targetId: connectedTo[0]! })
  tutorial.finishStep()
  expect(tutorial.getComponent(id).connectedTo).toEqual(connectedTo.slice(1))
})

test("the house follows a footprint that changes after step 1", () => {
  const tutorial = createTutorialAtStep(2)
  tutorial.runCommand({ type: "updateProject", changes: { widthM: 7, depthM: 6, storeys: 2 } })
  expectCompleteHouse(tutorial)
})

test.each([7, 10, 13])(
  "a milder zone chosen at step %i still ends in a sound house",
  (stepNumber) => {
    const tutorial = createTutorialAtStep(stepNumber, { climateZone: 8 })
    tutorial.runCommand({ type: "updateProject", changes: { climateZone: 1 } })
    expectCompleteHouse(tutorial)
  },
)

test.each([5, 7, 10, 14])(
  "a colder zone chosen at step %i is met by the next step",
  (stepNumber) => {
    const tutorial = createTutorialAtStep(stepNumber, { climateZone: 1 })
    tutorial.runCommand({ type: "updateProject", changes: { climateZone: 8 } })
    tutorial.placeStep()
    expect(tutorial.listFaults()).toEqual([])
    expectCompleteHouse(tutorial)
  },
)

test("an assembly that the learner made fail is not repaired by the next step", () => {
  const tutorial = createTutorialAtStep(8)
  const wall = tutorial.listComponents("wall-assembly")[0]!
  const draft = { ...wall, layers: wall.layers!.slice(0, 1) }
  tutorial.runCommand({ type: "edit", edits: [{ componentId: wall.id, draft }] })
  tutorial.placeStep()
  expect(tutorial.getComponent(wall.id).layers).toEqual(draft.layers)
})

test("no order of steps, jumps, deletions, undo and redo doubles or loses a component", () => {
  const actionArbitrary = constantFrom<(tutorial: TestTutorial, seed: number) => unknown>(
    (tutorial) => tutorial.placeStep(),
    (tutorial) => tutorial.finishStep(),
    (tutorial) => tutorial.runCommand({ type: "undo" }),
    (tutorial) => tutorial.runCommand({ type: "redo" }),
    (tutorial, seed) => tutorial.runCommand(createGoToStepCommand((seed % 14) + 1)),
    (tutorial, seed) =>
      tutorial.runCommand(
        createBuildUpToCommand(tutorial.document, (seed % 14) + 1, tutorial.context),
      ),
    (tutorial, seed) => {
      const { components } = tutorial.document
      tutorial.runCommand({
        type: "delete",
        componentId: components[seed % components.length]?.id ?? "",
      })
    },
  )
  assert(
    property(array(tuple(actionArbitrary, nat()), { minLength: 8, maxLength: 20 }), (actions) => {
      const tutorial = createTestTutorial({ widthM: 6, depthM: 5 })
      for (const [runAction, seed] of actions) runAction(tutorial, seed)
      tutorial.runCommand(createGoToStepCommand(1))
      expectCompleteHouse(tutorial)
    }),
    { seed: 14, numRuns: 15 },
  )
})

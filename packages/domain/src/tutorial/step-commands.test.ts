import { createTestTutorial } from "../../test/create-test-tutorial"
import { withInputs } from "../project"
import { formatGroupTitle } from "./describe-result-group"
import { listStepResultGroups } from "./result-groups"
import {
  createAdvanceCommand,
  createBuildUpToCommand,
  createGoToStepCommand,
  createResetCommand,
} from "./step-commands"
import { canJumpForward } from "./step-progress"

function createPlacedFoundations() {
  const tutorial = createTestTutorial()
  tutorial.finishThroughStep(3)
  tutorial.placeStep()
  return tutorial
}

test("placing a step again changes nothing", () => {
  expect(createPlacedFoundations().placeStep()).toEqual({ status: "unchanged" })
})

test("a pending step cannot advance", () => {
  const { document, context } = createTestTutorial()
  expect(createAdvanceCommand(document, context)).toBeNull()
})

test("unviewed results stop an advance and a forward jump", () => {
  const tutorial = createPlacedFoundations()
  for (const { components } of listStepResultGroups(tutorial.document)) {
    expect(createAdvanceCommand(tutorial.document, tutorial.context)).toBeNull()
    expect(canJumpForward(tutorial.document)).toBe(false)
    tutorial.runCommand({ type: "markResultsViewed", componentIds: components.map(({ id }) => id) })
  }
  expect(createAdvanceCommand(tutorial.document, tutorial.context)).not.toBeNull()
  expect(canJumpForward(tutorial.document)).toBe(true)
})

test("the worst result governs its group, and a FAIL does not stop the tutorial", () => {
  const tutorial = createPlacedFoundations()
  const footingId = tutorial.listComponents("strip-footing")[2]!.id
  tutorial.editComponent(footingId, (footing) => withInputs(footing, { wallLoadKnPerM: 60 }))
  const group = listStepResultGroups(tutorial.document)[0]!
  expect(formatGroupTitle(group)).toBe("Strip footing × 4")
  expect(group).toMatchObject({ failCount: 1, governingComponent: { id: footingId } })
  tutorial.finishThroughStep(14)
  expect(tutorial.document.project.completedAt).not.toBeNull()
})

test("one undo removes a finished step and redo restores the same ids", () => {
  const tutorial = createTestTutorial()
  tutorial.finishThroughStep(9)
  const before = tutorial.document
  tutorial.finishStep()
  const after = tutorial.document

  tutorial.runCommand({ type: "undo" })
  expect(tutorial.document.components).toEqual(before.components)
  expect(tutorial.document.project).toMatchObject({
    tutorialStep: 10,
    stepStatuses: before.project.stepStatuses,
  })
  tutorial.runCommand({ type: "redo" })
  expect(tutorial.document.components).toEqual(after.components)
  expect(tutorial.document.project.tutorialStep).toBe(11)
})

test("going to a step places nothing until the step is placed, which fills in the skipped ones", () => {
  const tutorial = createTestTutorial()
  tutorial.runCommand(createGoToStepCommand(4))
  expect(tutorial.document.components).toEqual([])
  tutorial.placeStep()
  expect(tutorial.document.components).toHaveLength(
    createPlacedFoundations().document.components.length,
  )
  expect(tutorial.listFaults()).toEqual([])
})

test("building up to a step earns completion only once the earlier steps are reviewed", () => {
  const tutorial = createTestTutorial()
  tutorial.runCommand(createBuildUpToCommand(tutorial.document, 9, tutorial.context))
  expect(tutorial.listFaults()).toEqual([])
  expect(tutorial.listComponents("air-handler")).toEqual([])

  tutorial.finishThroughStep(14)
  expect(tutorial.document.project).toMatchObject({ tutorialStep: 1, completedAt: null })
  tutorial.finishThroughStep(8)
  expect(tutorial.document.project).toMatchObject({
    tutorialStep: 14,
    completedAt: expect.any(String),
  })
})

test("a revisit after completion keeps the completion time", () => {
  const tutorial = createTestTutorial()
  tutorial.finishThroughStep(14)
  const { completedAt } = tutorial.document.project
  tutorial.runCommand(createGoToStepCommand(4))
  tutorial.finishStep()
  expect(tutorial.document.project).toMatchObject({ tutorialStep: 5, completedAt })
})

test("a reset returns to an empty step 1 as one undoable action", () => {
  const tutorial = createTestTutorial()
  tutorial.finishThroughStep(14)
  const { components, project } = tutorial.document

  tutorial.runCommand(createResetCommand(tutorial.document))
  expect(tutorial.document).toMatchObject({
    components: [],
    project: { tutorialStep: 1, completedAt: null, stepStatuses: Array(14).fill("pending") },
  })
  tutorial.runCommand({ type: "undo" })
  expect(tutorial.document.components).toEqual(components)
  expect(tutorial.document.project.completedAt).toBe(project.completedAt)
})

import { createTestAttempt } from "../../test/create-test-attempt"
import { createTestContext } from "../../test/create-test-context"
import { createTestEditor } from "../../test/create-test-editor"
import { applyCommand, findDraftError, type ProjectDocument } from "../commands"
import { exportProjectFile, importProjectFile } from "../persistence"
import { withInputs } from "../project"
import {
  createChallengeDocument,
  createRestartCommand,
  verifySolvedState,
} from "./challenge-commands"
import { challenges, findNextChallenge } from "./definitions"
import { moveItNorth } from "./definitions/move-it-north"
import { softGround } from "./definitions/soft-ground"
import { evaluateChallenge } from "./evaluate-challenge"

const FOOTING_ID = "strip-footing/1-south"

function exportAndImport(document: ProjectDocument) {
  const result = importProjectFile(exportProjectFile(document).text, createTestContext("imported"))
  if (!result.isValid) throw new Error(result.reason)
  return verifySolvedState(result.document)
}

test("there are twelve challenges, each with its own id", () => {
  expect(new Set(challenges.map(({ id }) => id)).size).toBe(12)
})

describe.each(challenges)("$title", (challenge) => {
  const context = createTestContext()
  const document = createChallengeDocument(challenge, "metric", context)
  const componentIds = document.components.map(({ id }) => id)

  test("starts unsolved, with only its own goals", () => {
    const { goals, isSolved } = evaluateChallenge(document)!
    expect(isSolved).toBe(false)
    expect(goals.map(({ id }) => id)).toEqual(challenge.goals.map(({ id }) => id))
  })

  test("has valid components, and names only ids that exist", () => {
    expect(
      document.components.filter((component) => findDraftError(component, challenge.settings)),
    ).toEqual([])
    expect(new Set(componentIds).size).toBe(componentIds.length)
    expect([null, ...componentIds]).toEqual(
      expect.arrayContaining([challenge.focusId, ...challenge.replaceableIds]),
    )
  })

  test("is not solved by deleting any one component", () => {
    const winningIds = componentIds.filter(
      (componentId) =>
        evaluateChallenge(
          applyCommand(document, { type: "delete", componentId }, context).document,
        )!.isSolved,
    )
    expect(winningIds).toEqual([])
  })

  test("rejects a change of climate zone", () => {
    const { outcome } = applyCommand(
      document,
      { type: "updateProject", changes: { climateZone: 1 } },
      context,
    )
    expect(outcome.status).toBe("rejected")
  })

  test("is marked the same after export and import", () => {
    expect(evaluateChallenge(exportAndImport(document))!.goals).toEqual(
      evaluateChallenge(document)!.goals,
    )
  })
})

describe("an imported file", () => {
  const document = createChallengeDocument(softGround, "metric", createTestContext())
  const claimedState = { ...document.project.challenge!, solvedAt: document.project.createdAt }

  test("loses a claim to be solved that its house does not earn", () => {
    const imported = exportAndImport({
      ...document,
      project: { ...document.project, challenge: claimedState },
    })
    expect(imported.project.challenge?.solvedAt).toBeNull()
  })

  test("is solved when its house is, with no claim", () => {
    const attempt = createTestAttempt(softGround)
    attempt.applyHint(FOOTING_ID)
    expect(exportAndImport(attempt.editor.document).project.challenge?.solvedAt).toEqual(
      expect.any(String),
    )
  })

  test("does not win with its locks removed and its soil changed", () => {
    const imported = exportAndImport({
      ...document,
      project: { ...document.project, lockedInputs: [] },
      components: document.components.map((component) =>
        component.id === FOOTING_ID
          ? withInputs(component, { allowablePressureKpa: 150 })
          : component,
      ),
    })
    expect(imported.analysis.flags).toEqual([])
    expect(evaluateChallenge(imported)!.isSolved).toBe(false)
  })

  test("does not win in another climate zone", () => {
    const attempt = createTestAttempt(moveItNorth)
    attempt.placeLine("wall-assembly", [8, 4], [8, 6])
    const { project } = attempt.editor.document
    const imported = exportAndImport({
      ...attempt.editor.document,
      project: { ...project, climateZone: 2 },
    })
    expect(imported.analysis.flags).toEqual([])
    expect(evaluateChallenge(imported)!.isSolved).toBe(false)
  })

  test("opens as a free build when its challenge is unknown", () => {
    const challenge = { ...claimedState, challengeId: "unknown", hidesIssues: true }
    const imported = exportAndImport({ ...document, project: { ...document.project, challenge } })
    expect(imported.project).toMatchObject({ challenge: null, lockedInputs: [] })
  })
})

test("a project without a challenge has no evaluation", () => {
  expect(evaluateChallenge(createTestEditor().document)).toBeNull()
})

test("a restart returns to the starting house, and one undo brings the work back", () => {
  const attempt = createTestAttempt(softGround)
  const { editor } = attempt
  const startingGoals = evaluateChallenge(editor.document)!.goals
  attempt.applyHint(FOOTING_ID)
  const padId = attempt.placePoint("pad-footing", [4, 3])

  editor.runCommand(createRestartCommand(softGround, editor.document, editor.context))
  expect(evaluateChallenge(editor.document)!.goals).toEqual(startingGoals)
  expect(editor.getComponent(padId)).toBeUndefined()

  editor.runCommand({ type: "undo" })
  expect(attempt.listUnmetIds()).toEqual([])
})

test("the next challenge skips solved ones and continues from the start of the list", () => {
  const ids = challenges.map(({ id }) => id)
  expect(findNextChallenge(challenges[11]!, [ids[0]!])).toBe(challenges[1])
  expect(findNextChallenge(softGround, ids)).toBeUndefined()
})

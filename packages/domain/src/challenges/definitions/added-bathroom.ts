import { getItemNoun } from "../../catalog"
import type { PlacedComponent } from "../../project"
import { createMessage, createQuantity } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  createUnmetResult,
  NO_ISSUES_GOAL,
  requireAll,
  requireJoint,
  requirePassingRuns,
  selectOnPaths,
  selectRetained,
} from "../goals"
import {
  BATHROOM_FIXTURE_IDS,
  BUNGALOW_SETTINGS,
  createBathroom,
  createBungalow,
  overrideFields,
} from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const STARTING_SIZE = createQuantity(50, "pipeSize")
const TOILET_DRAIN_SIZE = createQuantity(75, "pipeSize")

function requireVent(attempt: Attempt, fixture: PlacedComponent): GoalResult {
  const [stack] = selectOnPaths(attempt, "drain", [fixture], "drainStack")
  if (!stack)
    return createUnmetResult(`The ${getItemNoun(fixture.itemId)} does not drain through a stack.`)
  const [vent] = attempt.analysis.model.networks.vent.servedByComponent.get(stack) ?? []
  return vent ? requireJoint(vent, stack) : createUnmetResult("The stack has no vent.")
}

function evaluateVenting(attempt: Attempt): GoalResult {
  return requireAll(
    selectRetained(attempt, BATHROOM_FIXTURE_IDS).map((fixture) => requireVent(attempt, fixture)),
  )
}

export const addedBathroom: Challenge = {
  id: "added-bathroom",
  title: "Added bathroom",
  summary: "The toilet blocks and the tub gurgles.",
  difficulty: "intermediate",
  disciplineId: "plumbing",
  pictureItemId: "toilet",
  brief: createMessage`A toilet, a tub and a lavatory were added on an old ${STARTING_SIZE} drain with no vent. The toilet blocks, the tub gurgles and the room smells of the sewer. Put the drainage right, and leave the fixtures where they are.`,
  settings: BUNGALOW_SETTINGS,
  createComponents: () => {
    const inputs = { nominalDiameterMm: STARTING_SIZE.value }
    const bathroom = createBathroom().filter(({ id }) => id !== "stack-vent")
    return [
      ...createBungalow(),
      ...overrideFields(bathroom, { "branch-drain": { inputs }, "drain-stack": { inputs } }),
    ]
  },
  focusId: "branch-drain",
  zoomsToFocus: true,
  isXray: true,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: ["branch-drain", "drain-stack", "building-drain"],
  goals: [
    {
      id: "drains",
      text: ["Size every pipe down to the sewer"],
      evaluateAttempt: (attempt) =>
        requirePassingRuns(attempt, "drain", selectRetained(attempt, BATHROOM_FIXTURE_IDS)),
    },
    { id: "venting", text: ["Vent all three fixtures"], evaluateAttempt: evaluateVenting },
    NO_ISSUES_GOAL,
  ],
  hints: [
    ["Select the toilet and tap Trace. Look at the size of every pipe on its way to the sewer."],
    createMessage`The fixture units fit, but a toilet needs ${TOILET_DRAIN_SIZE} all the way down. The water also needs air behind it.`,
    createMessage`Make the branch drain and the stack ${TOILET_DRAIN_SIZE}. Then place a vent through the roof on top of the stack.`,
  ],
  explanation: createMessage`Six fixture units just fit a ${STARTING_SIZE} pipe, but solids do not, so a toilet needs ${TOILET_DRAIN_SIZE} and no pipe after it may be smaller. The gurgle was a flush pulling air through the tub’s trap. A vent supplies that air from the roof, so each trap keeps the water that seals out sewer gas.`,
}

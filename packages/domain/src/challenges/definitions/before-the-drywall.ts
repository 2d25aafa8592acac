import { isAreaCovered } from "../../geometry"
import { getPlanRectangles } from "../../project"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  createUnmetResult,
  requireNoIssues,
  requirePassing,
  requireSafeCircuits,
  requireSmokeAlarms,
  requirePassingRuns,
  selectPlaced,
  selectRetained,
} from "../goals"
import {
  BATHROOM_FIXTURE_IDS,
  BUNGALOW_SETTINGS,
  createBathroom,
  createBungalow,
  createDuctwork,
  createKitchenWiring,
  KITCHEN_OUTLET_IDS,
  overrideFields,
  REGISTER_IDS,
  UNDER_GIRDER_ELEVATION_M,
} from "../houses"
import type { Attempt, Challenge, Goal, GoalResult, StartingComponent } from "../types"

/** A header is narrower in plan than the window under it. */
const HEADER_TOLERANCE_M = 0.1

function createComponents(): StartingComponent[] {
  const validHouse = [
    ...createBungalow(),
    ...createKitchenWiring(),
    ...createBathroom(),
    ...createDuctwork({ trunkSizeId: "rect-16x8", trunkElevationM: UNDER_GIRDER_ELEVATION_M }),
  ]
  return overrideFields(validHouse, {
    "header/living": { selectedOptions: { section: "spf-2-2x4" } },
    "small-appliance-circuit": { inputs: { wireGaugeAwg: 14 } },
    "building-drain": { inputs: { nominalDiameterMm: 50 } },
    "supply-branch-duct/north-bedroom": { connectedTo: [] },
  }).filter(({ id }) => id !== "smoke-alarm/south")
}

function evaluateHeader(attempt: Attempt): GoalResult {
  const opening = attempt.retainedById.get("opening/living")
  const headers = selectPlaced(attempt, "header").filter(
    (header) => opening && isAreaCovered(opening, getPlanRectangles(header), HEADER_TOLERANCE_M),
  )
  if (headers.length === 0) return createUnmetResult("No header spans the living room window.")
  return requirePassing(attempt, headers)
}

function evaluateInspection(attempt: Attempt): GoalResult {
  return attempt.project.challenge?.hidesIssues
    ? createUnmetResult("Call the inspection when you are ready.")
    : requireNoIssues(attempt)
}

/** The goal's status names the fault, so it is withheld until the inspection. */
function createFaultGoal(trade: string, evaluateAttempt: Goal["evaluateAttempt"]): Goal {
  return {
    id: trade,
    text: [`Fix the ${trade} fault`],
    evaluateAttempt: (attempt) => {
      const result = evaluateAttempt(attempt)
      return attempt.project.challenge?.hidesIssues ? { ...result, status: null } : result
    },
  }
}

export const beforeTheDrywall: Challenge = {
  id: "before-the-drywall",
  title: "Before the drywall",
  summary: "Find five faults before the inspector does.",
  difficulty: "advanced",
  disciplineId: null,
  pictureItemId: "rough-in-inspection",
  brief: [
    "The drywall arrives tomorrow and will hide everything. Five trades have each left one fault, and the Issues panel stays hidden until you call the inspection. Walk the house: select parts, read their cards and trace their paths. Fix what you find, then make the call.",
  ],
  settings: BUNGALOW_SETTINGS,
  createComponents,
  focusId: null,
  isXray: true,
  hidesIssues: true,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: [
    "header/living",
    "small-appliance-circuit",
    "building-drain",
    "supply-branch-duct/north-bedroom",
    "alarm-cable",
  ],
  goals: [
    createFaultGoal("framing", evaluateHeader),
    createFaultGoal("plumbing", (attempt) =>
      requirePassingRuns(attempt, "drain", selectRetained(attempt, BATHROOM_FIXTURE_IDS)),
    ),
    createFaultGoal("ductwork", (attempt) =>
      requirePassingRuns(attempt, "air", selectRetained(attempt, REGISTER_IDS)),
    ),
    createFaultGoal("wiring", (attempt) =>
      requireSafeCircuits(attempt, selectRetained(attempt, KITCHEN_OUTLET_IDS)),
    ),
    createFaultGoal("life-safety", requireSmokeAlarms),
    { id: "inspection", text: ["Pass the inspection"], evaluateAttempt: evaluateInspection },
  ],
  hints: [
    [
      "Take one trade at a time. View options can show one discipline alone, and Trace follows a pipe, duct or cable to its end.",
    ],
    [
      "Look over the widest window, under the bathroom and behind the kitchen counter. Then compare the two bedrooms.",
    ],
    [
      "The living room header is too shallow, the building drain narrows, and the kitchen cable is too thin for its breaker. The north bedroom’s duct is not connected, and the south bedroom has no smoke alarm.",
    ],
  ],
  explanation: [
    "Each of these faults takes minutes to fix while the framing is open. Behind drywall they would show up as a sticking window, a blocked drain, a cold room, a hot cable and a fire that wakes nobody. That is why nothing may be covered until the rough-in inspection has passed.",
  ],
}

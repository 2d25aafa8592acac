import { MAX_LOWERED_RUN_HEIGHT_M } from "../../conflicts"
import { getFloorLevelM } from "../../geometry"
import { getBodySize, getComponentBoxes, type PlacedComponent } from "../../project"
import { getDuctSize, MAX_DUCT_VELOCITY_M_PER_S } from "../../reference"
import { createMessage, createQuantity, isAtMost, M3_PER_S_PER_CFM } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requireContinuous,
  requirePassingRuns,
  selectPlaced,
  selectRetained,
  UNMET,
} from "../goals"
import { BUNGALOW_SETTINGS, createBungalow, createDuctwork, REGISTER_IDS } from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const AIRFLOW = createQuantity(900 * M3_PER_S_PER_CFM, "airflow")
const MAX_VELOCITY = createQuantity(MAX_DUCT_VELOCITY_M_PER_S.trunk, "velocity")
const HEADROOM = createQuantity(MAX_LOWERED_RUN_HEIGHT_M, "thickness")
const REQUIRED_AREA = createQuantity(AIRFLOW.value / MAX_VELOCITY.value, "sectionArea")

/** The trade quotes these two figures in US units, so the metric brief gives both. */
const AIRFLOW_NOTE = { metric: " (900 CFM)", imperial: "" }
const VELOCITY_NOTE = { metric: " (900 fpm)", imperial: "" }

function isUnderFloor(duct: PlacedComponent): boolean {
  return getComponentBoxes(duct).every(({ minZ }) => minZ < getFloorLevelM(1))
}

/** Reroute applies this limit, but a duct can be enlarged after it was lowered. */
function fitsHeadroom(duct: PlacedComponent): boolean {
  const isLowered = duct.path?.some(({ elevationM = 0 }) => elevationM < 0)
  return !isLowered || isAtMost(getBodySize(duct).heightM, HEADROOM.value)
}

function evaluateClearance(attempt: Attempt): GoalResult {
  const girder = attempt.retainedById.get("beam")
  if (!girder) return UNMET
  const trunks = selectPlaced(attempt, "supply-trunk-duct")
  const isGirderHit = attempt.conflicts.some(
    ({ status, componentAId, componentBId }) =>
      (status === "open" || status === "reviewed") &&
      [componentAId, componentBId].includes(girder.id),
  )
  return requireAll([
    requireCondition(!isGirderHit, "The trunk runs into the girder."),
    requireCondition(
      trunks.every(fitsHeadroom),
      createMessage`Under the girder there is room for a duct ${HEADROOM} deep at most.`,
    ),
    requireCondition(
      trunks.every(isUnderFloor),
      "The trunk must stay under the floor, where its branches are.",
    ),
    requireContinuous(attempt, "air", selectRetained(attempt, REGISTER_IDS)),
  ])
}

export const whistlingTrunk: Challenge = {
  id: "whistling-trunk",
  title: "Whistling trunk",
  summary: "A noisy duct, with a girder in its way.",
  difficulty: "intermediate",
  disciplineId: "hvac",
  pictureItemId: "supply-trunk-duct",
  brief: createMessage`This trunk is so small that it would whistle, and it is drawn straight through the girder. Deliver all ${AIRFLOW}${AIRFLOW_NOTE} past the girder, under ${MAX_VELOCITY}${VELOCITY_NOTE}. The beam must stay untouched.`,
  settings: BUNGALOW_SETTINGS,
  createComponents: () => [
    ...createBungalow(),
    ...createDuctwork({
      trunkSizeId: "round-12",
      trunkElevationM: 0,
      branchInputs: { airflowM3PerS: AIRFLOW.value / REGISTER_IDS.length },
    }),
  ],
  focusId: "supply-trunk-duct",
  isXray: true,
  lockedInputs: [...GIVEN_INPUTS, "section"],
  replaceableIds: ["supply-trunk-duct"],
  goals: [
    {
      id: "delivery",
      text: createMessage`Deliver ${AIRFLOW} under ${MAX_VELOCITY}`,
      evaluateAttempt: (attempt) =>
        requirePassingRuns(attempt, "air", selectRetained(attempt, REGISTER_IDS)),
    },
    {
      id: "clearance",
      text: ["Get the trunk past the girder"],
      evaluateAttempt: evaluateClearance,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    createMessage`Velocity is airflow divided by area. The airflow is fixed, so the trunk needs over ${REQUIRED_AREA}.`,
    [
      "A round duct of that area is too deep to pass under the girder. A wide, flat one has the same area in less depth.",
    ],
    createMessage`Make the trunk ${getDuctSize("rect-20x8").name}. Then open its conflict from Issues and choose Reroute.`,
  ],
  explanation: [
    "Air gets noisy when it is forced through too small an area, and only a larger duct slows it down. Area can come from width as well as depth, so a flat trunk fits under a girder where a round one would not. When a duct meets structure, the duct moves: a hole of that size would destroy the beam.",
  ],
}

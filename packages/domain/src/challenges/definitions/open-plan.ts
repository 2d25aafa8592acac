import { type HouseSettings, selectByTrait } from "../../project"
import { createMessage, createQuantity } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requirePassing,
  selectAdded,
  selectPlaced,
  selectRetained,
  UNMET,
} from "../goals"
import {
  createFloorFraming,
  createFoundation,
  createGroundStorey,
  createLine,
  createPier,
  createRooms,
  type Room,
} from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const SETTINGS: HouseSettings = { widthM: 8, depthM: 7, storeys: 2, climateZone: 4 }
const UPPER_JOISTS_ID = "floor-joist/2"

const ROOMS: readonly Room[] = [
  { use: "kitchen", x: 0, y: 0, w: 8, h: 3.5 },
  { use: "living", x: 0, y: 3.5, w: 8, h: 3.5 },
]

function evaluateFloor(attempt: Attempt): GoalResult {
  const addedWalls = selectAdded(attempt, "bearingWall").filter(({ storey }) => storey === 1)
  return requireAll([
    requireCondition(addedWalls.length === 0, "The room must stay open. Remove the new wall."),
    requirePassing(attempt, [
      ...selectRetained(attempt, [UPPER_JOISTS_ID]),
      ...selectPlaced(attempt, "beam"),
    ]),
  ])
}

function evaluateLoadPath(attempt: Attempt): GoalResult {
  if (!evaluateFloor(attempt).isMet) return UNMET
  const { index, model } = attempt.analysis
  return requireAll([
    requireCondition(
      model.structure.unsupportedById.size === 0,
      "The load stops short of the ground. Issues shows where.",
    ),
    requirePassing(attempt, selectByTrait(index, "footing")),
  ])
}

export const openPlan: Challenge = {
  id: "open-plan",
  title: "Open plan",
  summary: "A bearing wall has been taken out.",
  difficulty: "advanced",
  disciplineId: "structural",
  pictureItemId: "bearing-wall",
  brief: createMessage`The owners wanted one big room, so the wall between the kitchen and the living room came out. It was holding up storey 2, whose joists now span ${createQuantity(SETTINGS.depthM, "length")}. Carry that floor down to footings that pass. Posts are welcome, but a new wall is not.`,
  settings: SETTINGS,
  createComponents: () => [
    ...createFoundation(SETTINGS, { widthM: 0.3 }),
    ...createPier("middle", [4, 3.5], 0.7),
    createLine(
      "beam",
      [
        [0, 3.5],
        [8, 3.5],
      ],
      { selectedOptions: { section: "lvl-2-11.875" } },
    ),
    ...createGroundStorey(SETTINGS),
    ...createRooms(ROOMS, []),
    ...createFloorFraming(SETTINGS, 2),
  ],
  focusId: UPPER_JOISTS_ID,
  isXray: false,
  lockedInputs: [...GIVEN_INPUTS, "spanDirection"],
  replaceableIds: [
    "beam",
    "post/middle",
    "pad-footing/middle",
    "strip-footing/1-north",
    "strip-footing/1-east",
    "strip-footing/1-south",
    "strip-footing/1-west",
  ],
  goals: [
    { id: "floor", text: ["Carry the upper floor with no wall"], evaluateAttempt: evaluateFloor },
    {
      id: "load-path",
      text: ["Bring its load to passing footings"],
      evaluateAttempt: evaluateLoadPath,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "The wall cut the joists’ span in half. What else could run across them, along the same line?",
    ],
    [
      "On storey 2, draw a beam from the middle of the west wall to the middle of the east wall. A post under its centre lets it be much smaller.",
    ],
    [
      "Stand a storey 2 post over the one in the crawlspace, and deepen the new beam until it passes. The pad under the posts now carries two floors, so widen it.",
    ],
  ],
  explanation: [
    "Taking out a wall does not take out its load. The wall spread the floor’s weight along a line. A beam gathers the same weight into a few points, and each point needs its own path to the soil. That is why opening up a room so often means digging under it.",
  ],
}

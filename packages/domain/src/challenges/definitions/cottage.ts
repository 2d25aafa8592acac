import { disciplines, getItemNoun, type ItemId } from "../../catalog"
import { listEmptyDisciplines } from "../../commands"
import { containsPoint, getCenter } from "../../geometry"
import { getFootprint, type HouseSettings, type PlacedComponent } from "../../project"
import { createMessage, formatFootprint, joinPhrases } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requireConnected,
  requireFootprintCover,
  requirePerimeterCover,
  requireSafeCircuits,
  requireSmokeAlarms,
  selectPlaced,
} from "../goals"
import {
  createFrame,
  createHeader,
  createLine,
  createPier,
  createRooms,
  type Opening,
  type Partition,
  type Room,
} from "../houses"
import type { Attempt, Challenge, GoalResult, StartingComponent } from "../types"

const SETTINGS: HouseSettings = { widthM: 6, depthM: 8, storeys: 1, climateZone: 5 }
const FOOTPRINT_TEXT = {
  metric: formatFootprint(SETTINGS.widthM, SETTINGS.depthM, "metric"),
  imperial: formatFootprint(SETTINGS.widthM, SETTINGS.depthM, "imperial"),
}

const ROOMS: readonly Room[] = [
  { use: "bedroom", x: 0, y: 0, w: 3.5, h: 4 },
  { use: "bathroom", x: 3.5, y: 0, w: 2.5, h: 2 },
  { use: "utility", x: 3.5, y: 2, w: 2.5, h: 2 },
  { use: "living", x: 0, y: 4, w: 6, h: 4 },
]

const PARTITIONS: readonly Partition[] = [
  [0, 4, 2.5, 4],
  [3.5, 0, 3.5, 1],
  [3.5, 2, 3.5, 4],
  [3.5, 2, 6, 2],
  [4.5, 4, 6, 4],
]

const ROUGH_OPENINGS: readonly Opening[] = [
  { label: "entrance", itemId: "exterior-door", center: [4.5, 8], facing: "north", widthM: 0.95 },
  { label: "bedroom", itemId: "egress-window", center: [1.75, 0], facing: "north", widthM: 1.2 },
  { label: "living", itemId: "window", center: [1.75, 8], facing: "south", widthM: 1.2 },
]

function createComponents(): StartingComponent[] {
  return [
    ...createFrame(SETTINGS),
    ...createPier("north", [3, 2.75], 0.7),
    ...createPier("south", [3, 5.25], 0.7),
    createLine(
      "beam",
      [
        [3, 0],
        [3, 8],
      ],
      { selectedOptions: { section: "lvl-2-9.5" } },
    ),
    ...createRooms(ROOMS, PARTITIONS),
    ...ROUGH_OPENINGS.map(createHeader),
    createLine("sewer-lateral", [
      [5.5, 1],
      [8.5, 1],
    ]),
    createLine("water-service", [
      [8.5, 2.5],
      [5.5, 2.5],
      [5.5, 2.5, 1.8],
    ]),
  ]
}

function requireIndoors(attempt: Attempt, itemId: ItemId): GoalResult {
  const isIndoors = (component: PlacedComponent): boolean =>
    containsPoint(getFootprint(attempt.project), getCenter(component))
  return requireCondition(
    selectPlaced(attempt, itemId).some(isIndoors),
    `Place a ${getItemNoun(itemId)} in the house.`,
  )
}

function evaluateWeatherproofing(attempt: Attempt): GoalResult {
  return requireAll([
    requireFootprintCover(attempt, "roof-underlayment"),
    requireFootprintCover(attempt, "asphalt-shingle"),
    requirePerimeterCover(attempt, "water-resistive-barrier"),
    requireCondition(
      selectPlaced(attempt, "exterior-door").some((door) => door.hostId),
      "Place an exterior door in an outside wall.",
    ),
    requirePerimeterCover(attempt, "lap-siding"),
  ])
}

function evaluateInsulation(attempt: Attempt): GoalResult {
  return requireAll([
    requirePerimeterCover(attempt, "wall-assembly"),
    requireFootprintCover(attempt, "roof-assembly"),
    requireFootprintCover(attempt, "floor-assembly"),
  ])
}

function evaluatePlumbing(attempt: Attempt): GoalResult {
  return requireAll([
    requireIndoors(attempt, "toilet"),
    requireConnected(attempt, "drain", selectPlaced(attempt, "toilet")),
  ])
}

function evaluateHeating(attempt: Attempt): GoalResult {
  return requireAll([
    requireIndoors(attempt, "supply-register"),
    requireConnected(attempt, "air", selectPlaced(attempt, "supply-register")),
  ])
}

function evaluatePower(attempt: Attempt): GoalResult {
  return requireAll([
    requireIndoors(attempt, "light-fixture"),
    requireSafeCircuits(attempt, selectPlaced(attempt, "light-fixture")),
    requireSmokeAlarms(attempt),
  ])
}

function evaluateDisciplines(attempt: Attempt): GoalResult {
  const missingNames = listEmptyDisciplines(attempt).map(({ name }) => name)
  return requireCondition(
    missingNames.length === 0,
    `Nothing yet from ${joinPhrases(missingNames, "or")}.`,
  )
}

export const cottage: Challenge = {
  id: "cottage",
  title: "Cottage",
  summary: "Turn a bare frame into a home.",
  difficulty: "advanced",
  disciplineId: null,
  pictureItemId: "roof-truss",
  brief: createMessage`The framers have left you a ${FOOTPRINT_TEXT} cottage in zone 5, with the water and the sewer brought in under the floor. Make it dry, warm and safe to sleep in, with all 11 disciplines and no open issue. About 30 parts will do it, so allow a whole lesson.`,
  settings: SETTINGS,
  createComponents,
  focusId: null,
  isXray: false,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: [
    "sewer-lateral",
    "water-service",
    ...ROUGH_OPENINGS.map(({ label }) => `header/${label}`),
  ],
  goals: [
    {
      id: "weatherproofing",
      text: ["Keep the weather out"],
      evaluateAttempt: evaluateWeatherproofing,
    },
    {
      id: "insulation",
      text: ["Insulate the walls, roof and floor"],
      evaluateAttempt: evaluateInsulation,
    },
    { id: "plumbing", text: ["Drain a toilet to the sewer"], evaluateAttempt: evaluatePlumbing },
    { id: "heating", text: ["Duct warm air to a room"], evaluateAttempt: evaluateHeating },
    { id: "power", text: ["Power a light and a smoke alarm"], evaluateAttempt: evaluatePower },
    {
      id: "disciplines",
      text: [`Use all ${disciplines.length} disciplines`],
      evaluateAttempt: evaluateDisciplines,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "Work in a builder’s order: roof, house wrap, door, escape window and siding, then pipes, ducts and wires. “Fill footprint” and “Around perimeter” place a whole layer in one tap.",
    ],
    [
      "Build each system from its source. Building drain, stack, vent, toilet. Shutoff valve, cold pipe. Air handler, trunk, branch, register. Meter, panel, circuit, light, alarm cable, alarm. Issues names whatever is missing.",
    ],
    [
      "The air handler needs a 240 V circuit. For the last three disciplines, add a fire extinguisher, an EV charging circuit, and a network demarcation connected to ground rods.",
    ],
  ],
  explanation: [
    "Even the smallest house is 11 systems sharing one frame. Each is a chain from a source to the person who uses it, and each depends on another: the heating needs power, the power needs a dry roof, and the roof needs the frame. Most of building is getting that order right.",
  ],
}

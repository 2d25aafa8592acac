import { getFootprint, type HouseSettings, withPath } from "../../project"
import { getClimateZone, getDefaultLayers } from "../../reference"
import { GIVEN_INPUTS } from "../given-inputs"
import { NO_ISSUES_GOAL, requireFootprintCover, requirePerimeterCover } from "../goals"
import {
  createArea,
  createExterior,
  createFrame,
  createLine,
  createOpening,
  createPier,
  createRooms,
  type Opening,
} from "../houses"
import type { Challenge, StartingComponent } from "../types"

const DESIGN_ZONE = getClimateZone(2)
const SITE_ZONE = getClimateZone(7)
const SETTINGS: HouseSettings = { widthM: 8, depthM: 6, storeys: 1, climateZone: SITE_ZONE.zone }

/** The east wall stops here, 2 m short of the south-east corner. */
const GAP_START = { x: 8, y: 4 }
const EAST_WALL_IDS = [
  "exterior-stud-wall/1-east",
  "wall-sheathing/1-east",
  "water-resistive-barrier/1-east",
  "lap-siding/1-east",
]

const OPENINGS: readonly Opening[] = [
  { label: "entrance", itemId: "exterior-door", center: [4, 6], facing: "north", widthM: 0.95 },
  { label: "south-west", itemId: "window", center: [1.75, 6], facing: "south", widthM: 1.2 },
  { label: "south-east", itemId: "window", center: [6.25, 6], facing: "south", widthM: 1.2 },
  { label: "east", itemId: "window", center: [8, 2], facing: "east", widthM: 1.2 },
]

function createComponents(): StartingComponent[] {
  const shell = [
    ...createFrame(SETTINGS),
    ...createExterior({ ...SETTINGS, climateZone: DESIGN_ZONE.zone }),
  ]
  return [
    ...shell.map((component) =>
      EAST_WALL_IDS.includes(component.id)
        ? withPath(component, [{ x: GAP_START.x, y: 0 }, GAP_START])
        : component,
    ),
    ...createPier("middle", [4, 3], 0.7),
    createLine(
      "beam",
      [
        [0, 3],
        [8, 3],
      ],
      { selectedOptions: { section: "lvl-2-11.875" } },
    ),
    ...createRooms([{ use: "living", ...getFootprint(SETTINGS) }], []),
    ...OPENINGS.flatMap(createOpening),
    createLine(
      "wall-assembly",
      [
        [8, 6],
        [0, 6],
        [0, 0],
        [8, 0],
        [GAP_START.x, GAP_START.y],
      ],
      { layers: getDefaultLayers("wall", DESIGN_ZONE.zone) },
    ),
    createArea("floor-assembly", getFootprint(SETTINGS), {
      layers: getDefaultLayers("floor", DESIGN_ZONE.zone),
    }),
  ]
}

export const moveItNorth: Challenge = {
  id: "move-it-north",
  title: "Move it north",
  summary: "A Texas cabin meets a Minnesota winter.",
  difficulty: "intermediate",
  disciplineId: "envelope",
  pictureItemId: "wall-assembly",
  brief: [
    `This cabin was insulated for ${DESIGN_ZONE.city}, in zone ${DESIGN_ZONE.zone}. It now stands in ${SITE_ZONE.city}, in zone ${SITE_ZONE.zone}, with a gap in the east wall where its porch used to be. Close the envelope, and bring the walls, roof and floor up to the new climate.`,
  ],
  settings: SETTINGS,
  createComponents,
  focusId: "wall-assembly",
  isXray: false,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: ["wall-assembly", "roof-assembly", "floor-assembly", ...EAST_WALL_IDS],
  goals: [
    {
      id: "walls",
      text: ["Insulate the walls all the way round"],
      evaluateAttempt: (attempt) => requirePerimeterCover(attempt, "wall-assembly"),
    },
    {
      id: "roof",
      text: ["Insulate the roof for zone 7"],
      evaluateAttempt: (attempt) => requireFootprintCover(attempt, "roof-assembly"),
    },
    {
      id: "floor",
      text: ["Insulate the floor for zone 7"],
      evaluateAttempt: (attempt) => requireFootprintCover(attempt, "floor-assembly"),
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "An envelope has six sides. Issues lists three assemblies that fail, and the plan marks the gap.",
    ],
    [
      "The R-values of layers add up. A stud cavity holds only so much, so the walls also need continuous insulation outside the studs.",
    ],
    [
      "Draw a wall assembly across the gap. Then open the results of the old walls, the roof and the floor, and apply the change that each suggests.",
    ],
  ],
  explanation: [
    "Heat loss is area times temperature difference, divided by R. On a cold night that difference is more than twice as large in Duluth as in Houston, so every surface needs far more insulation. Heat also takes the easiest way out: one open stretch undoes thick walls everywhere else.",
  ],
}

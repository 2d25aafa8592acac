import { getCatalogItem, hasTrait } from "../../catalog"
import { sumValues } from "../../collections"
import {
  containsRectangle,
  createCenteredRectangle,
  expandRectangle,
  getArea,
  getCenter,
  intersectRectangles,
  type Rectangle,
} from "../../geometry"
import {
  type ComponentDraft,
  getPlanRectangles,
  getSelectedOption,
  type PlacedComponent,
} from "../../project"
import type { SceneLabel } from "../types"
import type { PlanEntry } from "./list-plan-entries"

const CHARACTER_WIDTH_PT = 6.5
const LABEL_HEIGHT_PT = 13
const SYMBOL_CLEARANCE_PT = 5
const LINE_CLEARANCE_PT = 1
const WALL_CLEARANCE_PT = 3
/** Candidate label centres as shares of a room's size, best first. */
const LABEL_POSITION_RATIOS = [0.5, 0.38, 0.62, 0.26, 0.74, 0.16, 0.84]

export interface RoomLabel extends SceneLabel {
  /** The estimated outline of the text. */
  readonly bounds: Rectangle
}

function getRoomName(room: ComponentDraft): string {
  const { name, optionSchema } = getCatalogItem(room.itemId)
  const useId = getSelectedOption(room, "use")
  const choices = optionSchema.flatMap((option) => option.choices)
  return choices.find(({ id }) => id === useId)?.label.metric ?? name
}

/** The position inside `room` at which a label of `w` by `h` overlaps `obstacles` least. */
function findLabelBounds(
  room: Rectangle,
  w: number,
  h: number,
  obstacles: readonly Rectangle[],
): Rectangle | null {
  let bestBounds: Rectangle | null = null
  let leastOverlapM2 = Infinity
  for (const ratioX of LABEL_POSITION_RATIOS) {
    for (const ratioY of LABEL_POSITION_RATIOS) {
      const center = { x: room.x + room.w * ratioX, y: room.y + room.h * ratioY }
      const bounds = createCenteredRectangle(center, w, h)
      if (!containsRectangle(room, bounds)) continue
      const overlapM2 = sumValues(obstacles, (obstacle) => {
        const overlap = intersectRectangles(bounds, obstacle)
        return overlap ? getArea(overlap) : 0
      })
      if (overlapM2 === 0) return bounds
      if (overlapM2 >= leastOverlapM2) continue
      bestBounds = bounds
      leastOverlapM2 = overlapM2
    }
  }
  return bestBounds
}

function createRoomLabel(
  room: PlacedComponent,
  obstacles: readonly Rectangle[],
  labelPointM: number,
): RoomLabel[] {
  const name = getRoomName(room)
  const lengthM = name.length * CHARACTER_WIDTH_PT * labelPointM
  const heightM = LABEL_HEIGHT_PT * labelPointM
  const interior = expandRectangle(room, -WALL_CLEARANCE_PT * labelPointM)
  const isVertical = lengthM > interior.w
  const [w, h] = isVertical ? [heightM, lengthM] : [lengthM, heightM]
  const roomObstacles = obstacles.filter((obstacle) => intersectRectangles(room, obstacle))
  const bounds = findLabelBounds(interior, w, h, roomObstacles)
  return bounds ? [{ key: room.id, ...getCenter(bounds), text: [name], isVertical, bounds }] : []
}

function listObstacles({ component, prominence }: PlanEntry, scale: number): readonly Rectangle[] {
  const { placementKind, shape } = getCatalogItem(component.itemId)
  if (shape === "duct" || shape === "stair") return getPlanRectangles(component)
  if (prominence !== "full") return []
  if (shape === "pipe" || shape === "cable")
    return getPlanRectangles(component).map((segment) =>
      expandRectangle(segment, LINE_CLEARANCE_PT / scale),
    )
  return placementKind === "point" ? [expandRectangle(component, SYMBOL_CLEARANCE_PT / scale)] : []
}

/** Names each room that is large enough on screen, clear of the symbols in it. */
export function createRoomLabels(
  entries: readonly PlanEntry[],
  scale: number,
  textScale: number,
): RoomLabel[] {
  const obstacles = entries.flatMap((entry) => listObstacles(entry, scale))
  return entries
    .filter(({ component }) => hasTrait(component.itemId, "room"))
    .flatMap(({ component }) => createRoomLabel(component, obstacles, textScale / scale))
}

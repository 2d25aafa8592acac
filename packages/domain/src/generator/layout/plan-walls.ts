import type { CompassDirection, Rectangle } from "../../geometry"
import { getEdge, isCollinear, isSamePosition, mergeEdges, SIDES } from "./edges"
import type { InteriorWall, Room } from "./types"

function listWalledSides(room: Room): readonly CompassDirection[] {
  if (!room.isOpen) return SIDES
  if (room.cellKind === "stair") return ["west", "east", room.outerSide]
  return room.band === "hall" ? [] : [room.outerSide]
}

/** The interior walls around `rooms`, which are those of `storey`. */
export function planWalls(
  footprint: Rectangle,
  storey: number,
  rooms: readonly Room[],
  bearingLinesM: readonly number[],
): InteriorWall[] {
  const edges = rooms.flatMap((room) =>
    listWalledSides(room)
      .filter((side) => !isCollinear(getEdge(room, side), getEdge(footprint, side)))
      .map((side) => getEdge(room, side)),
  )
  return mergeEdges(edges).map((edge) => ({
    ...edge,
    storey,
    isBearing:
      edge.axis === "x" && bearingLinesM.some((lineM) => isSamePosition(lineM, edge.offsetM)),
  }))
}

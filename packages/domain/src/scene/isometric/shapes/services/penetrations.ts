import { containsRectangle } from "../../../../geometry"
import type { ComponentDraft } from "../../../../project"
import type { Part, Sign, Vector3 } from "../../drawing"
import { CLADDING_FACE_M, type HouseLayout, type Wall } from "../../layout"
import { getTubeBox, type Tube } from "./tube"

/** The exterior walls that a run may pass through. Empty for a run that stays indoors. */
export function readPenetrations(draft: ComponentDraft, layout: HouseLayout): readonly Wall[] {
  if (containsRectangle(layout.outline, draft)) return []
  return layout.getWalls(draft.storey).filter((wall) => wall.isExterior)
}

function getOutwardDistanceM(vertex: Vector3, wall: Wall): number {
  return (vertex[wall.axis === "x" ? 1 : 0] - wall.offsetM) * wall.outwardSide
}

/**
 * Splits a tube where it leaves the house. The indoor piece sorts as if it ended at the wall's inner
 * face, so the wall hides it while the outdoor piece stays in front.
 */
export function splitAtPenetration(
  tube: Tube,
  walls: readonly Wall[],
  createPiece: (tube: Tube) => Part,
): Part[] {
  for (const wall of walls) {
    const ends = [tube.start, tube.end]
    const indoorEnd = ends.find((end) => getOutwardDistanceM(end, wall) < -CLADDING_FACE_M)
    const outdoorEnd = ends.find((end) => getOutwardDistanceM(end, wall) > CLADDING_FACE_M)
    if (!indoorEnd || !outdoorEnd) continue
    const getFaceVertex = (side: Sign): Vector3 => {
      const positionM = wall.offsetM + side * wall.outwardSide * CLADDING_FACE_M
      return wall.axis === "x"
        ? [indoorEnd[0], positionM, indoorEnd[2]]
        : [positionM, indoorEnd[1], indoorEnd[2]]
    }
    const indoorTube = { ...tube, start: indoorEnd, end: getFaceVertex(1), elbows: [] }
    return [
      { ...createPiece(indoorTube), box: getTubeBox({ ...indoorTube, end: getFaceVertex(-1) }) },
      createPiece({ ...indoorTube, start: outdoorEnd }),
    ]
  }
  return [createPiece(tube)]
}

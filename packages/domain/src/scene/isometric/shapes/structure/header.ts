import { getFloorLevelM, getIntervalCenter, getRunPoint } from "../../../../geometry"
import { getElevationRange } from "../../../../project"
import { getItemColor, LAYERS } from "../../drawing"
import { findWall, getRuns } from "../../layout"
import { defineContextualShape } from "../define-shape"
import { createRunPart } from "./block"

/** A header fills the width of its wall. Without a wall it stands on its own jack studs. */
export const headerShape = defineContextualShape(
  (draft, layout) =>
    getRuns(draft).map((run) => {
      const center = getRunPoint(run, getIntervalCenter(run))
      return { run, wallWidthM: findWall(layout.getWalls(draft.storey), center, run.axis)?.widthM }
    }),
  (draft, headers) => {
    const { minZ, maxZ } = getElevationRange(draft)
    const color = getItemColor(draft.itemId)
    return headers.flatMap(({ run, wallWidthM }) => {
      const header = createRunPart(
        { ...run, widthM: wallWidthM ?? run.widthM },
        [minZ, maxZ],
        LAYERS.blocking,
        color,
      )
      const jackStartsM = wallWidthM ? [] : [run.startM, run.endM - run.widthM]
      const jacks = jackStartsM.map((startM) =>
        createRunPart(
          { ...run, startM, endM: startM + run.widthM },
          [getFloorLevelM(draft.storey), minZ],
          LAYERS.framing,
          color,
        ),
      )
      return [header, ...jacks]
    })
  },
)

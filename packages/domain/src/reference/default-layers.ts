import { convertInchesToM } from "../units"
import { getZoneRow } from "./climate-zones"
import type { AssemblyKind } from "./insulation-minimums"
import type { AssemblyLayer } from "./layer-materials"

/** The material that each assembly is usually insulated with between its framing members. */
export const CAVITY_MATERIAL_IDS: Readonly<Record<AssemblyKind, string>> = {
  wall: "fiberglass-batt",
  roof: "blown-cellulose",
  floor: "fiberglass-batt",
}
export const CONTINUOUS_MATERIAL_ID = "xps-board"

function createLayer(materialId: string, thicknessIn: number): AssemblyLayer {
  return { materialId, thicknessM: convertInchesToM(thicknessIn) }
}

function createWall(battIn: number, foamIn: number): AssemblyLayer[] {
  return [
    createLayer("gypsum-board", 0.5),
    createLayer(CAVITY_MATERIAL_IDS.wall, battIn),
    createLayer("wood-sheathing", 0.5),
    ...(foamIn > 0 ? [createLayer(CONTINUOUS_MATERIAL_ID, foamIn)] : []),
    createLayer("wood-siding", 0.5),
  ]
}

/** The attic is vented, so the roof deck and shingles are outside the thermal envelope. */
function createRoof(celluloseIn: number): AssemblyLayer[] {
  return [createLayer("gypsum-board", 0.5), createLayer(CAVITY_MATERIAL_IDS.roof, celluloseIn)]
}

function createFloor(battIn: number): AssemblyLayer[] {
  return [createLayer("wood-subfloor", 0.75), createLayer(CAVITY_MATERIAL_IDS.floor, battIn)]
}

const HOT_WALL = createWall(3.5, 0)
const WARM_WALL = createWall(5.5, 0)
const COLD_WALL = createWall(5.5, 1)

const LAYERS_BY_ASSEMBLY: Readonly<Record<AssemblyKind, AssemblyLayer[][]>> = {
  wall: [HOT_WALL, HOT_WALL, WARM_WALL, COLD_WALL, COLD_WALL, COLD_WALL, COLD_WALL, COLD_WALL],
  roof: [10, 16, 16, 20, 20, 20, 20, 20].map(createRoof),
  floor: [3.5, 3.5, 5.5, 5.5, 9.25, 9.25, 11.25, 11.25].map(createFloor),
}

/** The usual build-up for the zone, with each insulation layer at the thinnest size that passes. */
export function getDefaultLayers(
  assembly: AssemblyKind,
  climateZone: number,
): readonly AssemblyLayer[] {
  return getZoneRow(LAYERS_BY_ASSEMBLY[assembly], climateZone)
}

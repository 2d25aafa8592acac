import { isAtLeast, R_PER_RSI } from "../units"
import { getZoneRow } from "./climate-zones"

export const ASSEMBLY_KINDS = ["wall", "roof", "floor"] as const

export type AssemblyKind = (typeof ASSEMBLY_KINDS)[number]

/** One way to comply: `totalRsi` is enough when at least `continuousRsi` of it covers the framing. */
interface InsulationAlternative {
  readonly totalRsi: number
  readonly continuousRsi: number
}

function createAlternative(cavityR: number, continuousR: number): InsulationAlternative {
  return { totalRsi: (cavityR + continuousR) / R_PER_RSI, continuousRsi: continuousR / R_PER_RSI }
}

const HOT_WALL = [createAlternative(13, 0), createAlternative(0, 10)]
const WARM_WALL = [createAlternative(20, 0), createAlternative(13, 5), createAlternative(0, 15)]
const COLD_WALL = [
  createAlternative(30, 0),
  createAlternative(20, 5),
  createAlternative(13, 10),
  createAlternative(0, 20),
]

/** IECC 2021 Table R402.1.3, for zones 1 to 8. */
const ALTERNATIVES_BY_ASSEMBLY: Readonly<Record<AssemblyKind, InsulationAlternative[][]>> = {
  wall: [HOT_WALL, HOT_WALL, WARM_WALL, COLD_WALL, COLD_WALL, COLD_WALL, COLD_WALL, COLD_WALL],
  roof: [30, 49, 49, 60, 60, 60, 60, 60].map((ceilingR) => [createAlternative(ceilingR, 0)]),
  floor: [13, 13, 19, 19, 30, 30, 38, 38].map((floorR) => [createAlternative(floorR, 0)]),
}

function listInsulationAlternatives(
  assembly: AssemblyKind,
  climateZone: number,
): readonly InsulationAlternative[] {
  return getZoneRow(ALTERNATIVES_BY_ASSEMBLY[assembly], climateZone)
}

/** The lowest total among the alternatives whose continuous insulation the assembly has. */
export function getRequiredRsi(
  assembly: AssemblyKind,
  climateZone: number,
  continuousRsi: number,
): number {
  return Math.min(
    ...listInsulationAlternatives(assembly, climateZone)
      .filter((alternative) => isAtLeast(continuousRsi, alternative.continuousRsi))
      .map((alternative) => alternative.totalRsi),
  )
}

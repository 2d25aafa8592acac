import { getArea } from "@housewright/domain/geometry"
import type { Conflict } from "@housewright/domain/project"
import { formatQuantity, type UnitSystem } from "@housewright/domain/units"

const AREA_DECIMAL_COUNT = 2

export function formatOverlap({ region }: Conflict, unitSystem: UnitSystem): string {
  const areaM2 = Number(getArea(region).toFixed(AREA_DECIMAL_COUNT))
  return `overlap ${formatQuantity(areaM2, "area", unitSystem)}`
}

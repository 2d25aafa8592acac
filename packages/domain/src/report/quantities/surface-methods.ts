import { getCatalogItem } from "../../catalog"
import { sumValues } from "../../collections"
import { getArea } from "../../geometry"
import { selectByTrait } from "../../project"
import { type AssemblyKind, getLayerMaterial } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import { computeGableEndAreaM2, getSlopeFactor } from "./roof-geometry"
import {
  computeIndoorFaceAreaM2,
  computeNetAreaM2,
  listUncoveredAreas,
  listUncoveredRuns,
} from "./surface-areas"
import type { Amount, MeasurementMethod } from "./types"

const INSULATION_NAMES_BY_ASSEMBLY: Readonly<Record<AssemblyKind, string>> = {
  wall: "Wall insulation",
  floor: "Floor insulation",
  roof: "Attic insulation",
}

function createArea(areaM2: number): Amount {
  return { kind: "area", value: areaM2 }
}

export const planAreaMethod: MeasurementMethod = {
  name: "Floors and ground",
  assumption: "Plan area as drawn, with overlaps counted once. Stair openings are not deducted.",
  measureComponent: (component, { index }) => [
    { amount: createArea(computeNetAreaM2(component, index)) },
  ],
}

export const roofAreaMethod: MeasurementMethod = {
  name: "Roof surfaces",
  assumption:
    "Area along the slope, which adds 11.8% to the plan area at 6 in 12. The widest roofs are flatter. Eaves and laps are not added.",
  measureComponent: (component, { index }) => [
    { amount: createArea(computeNetAreaM2(component, index) * getSlopeFactor(component, index)) },
  ],
}

export const wallAreaMethod: MeasurementMethod = {
  name: "Wall coverings",
  assumption:
    "Centre-line length times storey height, plus the gable ends, less windows and doors. Laps are not added.",
  measureComponent: (component, { index, model }) => {
    const topRuns =
      component.storey === model.settings.storeys ? listUncoveredRuns(component, index) : []
    const gableAreaM2 = sumValues(topRuns, (run) => computeGableEndAreaM2(run, index))
    return [{ amount: createArea(computeNetAreaM2(component, index) + gableAreaM2) }]
  },
}

export const liningMethod: MeasurementMethod = {
  name: "Gypsum board and paint",
  assumption:
    "The ceiling, the inside of exterior walls and both sides of interior walls, less windows and doors.",
  measureComponent: (component, { index }) => {
    const walls = selectByTrait(index, "wall").filter(({ storey }) => storey === component.storey)
    const areaM2 = sumValues(
      listUncoveredAreas(component, index),
      (area) =>
        getArea(area) + sumValues(walls, (wall) => computeIndoorFaceAreaM2(wall, area, index)),
    )
    return [{ amount: createArea(areaM2) }]
  },
}

export const insulationMethod: MeasurementMethod = {
  name: "Insulation",
  assumption:
    "Each insulating layer of a wall, floor or roof assembly, over its area less windows and doors. Batts and boards placed in an assembly are those same layers, so they are not added again. Framing is not deducted.",
  measureComponent: (component, { index }) => {
    const { assembly, checkType } = getCatalogItem(component.itemId)
    const isLayerOfHost = assembly !== null && checkType === null && component.hostId !== undefined
    if (isLayerOfHost) return []
    const amount = createArea(computeNetAreaM2(component, index))
    if (assembly === null || checkType === null) return [{ amount, material: "Insulation" }]
    return (component.layers ?? [])
      .filter(({ materialId }) => getLayerMaterial(materialId).isInsulation)
      .map(({ materialId, thicknessM }) => ({
        amount,
        material: "Insulation",
        name: INSULATION_NAMES_BY_ASSEMBLY[assembly],
        size: createMessage`${getLayerMaterial(materialId).name}, ${createQuantity(thicknessM, "thickness")}`,
      }))
  },
}

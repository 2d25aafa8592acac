import { sumValues } from "../../collections"
import { getIntervalLength, splitIntoRuns } from "../../geometry"
import { getElevationRange, getLengthM, getStoredInput, type PlacedComponent } from "../../project"
import { roundUpToMultiple } from "../../units"

/** The length of a line with its rises and drops, or the height of a riser. */
export function getRunLengthM(component: PlacedComponent): number {
  if (component.path) return getLengthM(component)
  const { minZ, maxZ } = getElevationRange(component)
  return maxZ - minZ
}

/** The fewest members that reach both ends of `lengthM` without exceeding the spacing. */
export function countSpacedMembers(component: PlacedComponent, lengthM: number): number {
  return roundUpToMultiple(lengthM / getStoredInput(component, "spacingM"), 1) + 1
}

export function countSpacedMembersOnPath(component: PlacedComponent): number {
  return sumValues(splitIntoRuns(component.path ?? []), (run) =>
    countSpacedMembers(component, getIntervalLength(run)),
  )
}

import { getFloorLevelM } from "../../../geometry"
import { type Range, splitRange } from "../../common"

/** A vertical member is behind the floor above it and in front of the floor below, so it is split. */
export function splitAtFloors(z: Range): Range[] {
  const levelsM: number[] = []
  for (let storey = 1; getFloorLevelM(storey) < z[1]; storey++) levelsM.push(getFloorLevelM(storey))
  return splitRange(z, levelsM)
}

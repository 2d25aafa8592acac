import fc from "fast-check"

import type { HouseSettings } from "../src/project"

const NAMED_FOOTPRINTS_M = [
  [4, 4],
  [4, 30],
  [30, 4],
  [30, 30],
  [10, 12],
  [8.4, 6.6],
  [6, 8],
] as const

/** The extreme and the most used footprints, at each storey count, in the coldest zone. */
export const namedHouseSettings: HouseSettings[] = NAMED_FOOTPRINTS_M.flatMap(([widthM, depthM]) =>
  [1, 2, 3].map((storeys) => ({ widthM, depthM, storeys, climateZone: 8 })),
)

/** Most sides are short, because a small house has the least space to spare. */
const sideArbitrary = fc
  .oneof(
    { arbitrary: fc.integer({ min: 40_000, max: 100_000 }), weight: 2 },
    { arbitrary: fc.integer({ min: 100_000, max: 300_000 }), weight: 1 },
  )
  .map((tenthsOfMillimeter) => tenthsOfMillimeter / 10_000)

/** A seeded sample of fractional footprints that cycles through the storey counts and zones. */
export function sampleHouseSettings(sampleCount: number): HouseSettings[] {
  return fc
    .sample(fc.noBias(fc.tuple(sideArbitrary, sideArbitrary)), { seed: 5, numRuns: sampleCount })
    .map(([widthM, depthM], index) => ({
      widthM,
      depthM,
      storeys: (index % 3) + 1,
      climateZone: (index % 8) + 1,
    }))
}

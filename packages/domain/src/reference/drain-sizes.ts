interface DrainSize {
  readonly nominalDiameterMm: number
  readonly capacityFixtureUnits: number
}

/** IRC Table P3005.4.1, horizontal branches of 1½, 2, 3 and 4 in. */
const drainSizes: readonly DrainSize[] = [
  { nominalDiameterMm: 40, capacityFixtureUnits: 3 },
  { nominalDiameterMm: 50, capacityFixtureUnits: 6 },
  { nominalDiameterMm: 75, capacityFixtureUnits: 20 },
  { nominalDiameterMm: 100, capacityFixtureUnits: 160 },
]

export const DRAIN_DIAMETERS_MM: readonly number[] = drainSizes.map(
  (size) => size.nominalDiameterMm,
)
export const MIN_TOILET_DRAIN_DIAMETER_MM = 75

export function getDrainCapacity(nominalDiameterMm: number): number {
  const size = drainSizes.find((row) => row.nominalDiameterMm === nominalDiameterMm)
  if (!size) {
    throw new RangeError(
      `nominalDiameterMm must be one of ${DRAIN_DIAMETERS_MM.join(", ")}, received ${nominalDiameterMm}`,
    )
  }
  return size.capacityFixtureUnits
}

export interface ClimateZone {
  readonly zone: number
  readonly name: string
  /** An example city, which the weather figures describe. */
  readonly city: string
  /** Daily mean on a south-facing array tilted 20°, from TMY3 weather. */
  readonly peakSunHours: number
  /** ASHRAE 99% heating design temperature. */
  readonly winterDesignC: number
}

export const climateZones: readonly ClimateZone[] = [
  { zone: 1, name: "Very hot", city: "Miami, FL", peakSunHours: 5, winterDesignC: 10.9 },
  { zone: 2, name: "Hot", city: "Houston, TX", peakSunHours: 4.7, winterDesignC: 0.5 },
  { zone: 3, name: "Warm", city: "Atlanta, GA", peakSunHours: 5, winterDesignC: -3.1 },
  { zone: 4, name: "Mixed", city: "Baltimore, MD", peakSunHours: 4.4, winterDesignC: -8.2 },
  { zone: 5, name: "Cool", city: "Chicago, IL", peakSunHours: 4.2, winterDesignC: -16.6 },
  { zone: 6, name: "Cold", city: "Rochester, MN", peakSunHours: 4.1, winterDesignC: -22.3 },
  { zone: 7, name: "Very cold", city: "Duluth, MN", peakSunHours: 4.1, winterDesignC: -25.4 },
  { zone: 8, name: "Subarctic", city: "Fairbanks, AK", peakSunHours: 2.9, winterDesignC: -39.1 },
]

/** The row for `climateZone` of a table that lists zones 1 to 8 in order. */
export function getZoneRow<Row>(rows: readonly Row[], climateZone: number): Row {
  const row = rows[climateZone - 1]
  if (row === undefined) {
    throw new RangeError(
      `climateZone must be an integer from 1 to ${rows.length}, received ${climateZone}`,
    )
  }
  return row
}

export function getClimateZone(climateZone: number): ClimateZone {
  return getZoneRow(climateZones, climateZone)
}

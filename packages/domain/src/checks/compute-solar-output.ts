import { SYSTEM_EFFICIENCY } from "./check-solar"
import type { SolarInputs } from "./types"

/**
 * The array's output on an idealized day, before the inverter clips it. The curve is a squared
 * cosine that reaches full sun at noon, so its area equals the check's daily energy.
 */
export function computeSolarOutputKw(
  { arrayKwDc, peakSunHours }: SolarInputs,
  hoursFromNoon: number,
): number {
  if (Math.abs(hoursFromNoon) >= peakSunHours) return 0
  return (
    arrayKwDc * SYSTEM_EFFICIENCY * Math.cos((Math.PI * hoursFromNoon) / (2 * peakSunHours)) ** 2
  )
}

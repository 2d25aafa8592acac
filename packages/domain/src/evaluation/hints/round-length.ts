import { formatQuantity, M_PER_IN, type UnitSystem, type UnitText } from "../../units"

const METRIC_INCREMENT_M = 0.05

interface RoundedLength {
  readonly lengthsM: Readonly<Record<UnitSystem, number>>
  readonly text: UnitText
}

/** Rounds separately to 50 mm and to a whole inch, so the text is safe to type in either system. */
export function roundLength(
  lengthM: number,
  roundToMultiple: (value: number, increment: number) => number,
): RoundedLength {
  const metric = roundToMultiple(lengthM, METRIC_INCREMENT_M)
  const imperial = roundToMultiple(lengthM, M_PER_IN)
  return {
    lengthsM: { metric, imperial },
    text: {
      metric: formatQuantity(metric, "length", "metric"),
      imperial: formatQuantity(imperial, "length", "imperial"),
    },
  }
}

import { formatAmount, type MaterialTotal } from "@housewright/domain/report"
import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"

/** Three tiles fit across the smallest phone at the standard text size. */
const MIN_TILE_WIDTH_PT = 102

interface MaterialTotalsProps {
  readonly totals: readonly MaterialTotal[]
  readonly unitSystem: UnitSystem
}

export function MaterialTotals({ totals, unitSystem }: MaterialTotalsProps): ReactElement {
  const textScale = useTextScale()
  return (
    <View className="flex-row flex-wrap gap-2 pt-3">
      {totals.map(({ material, amount }) => (
        <View
          key={material}
          accessible
          className="w-[30%] grow rounded-2xl bg-group px-3 py-2.5"
          style={{ minWidth: MIN_TILE_WIDTH_PT * textScale }}
        >
          <Text variant="caption">{material}</Text>
          <Text variant="figure">{formatAmount(amount, unitSystem)}</Text>
        </View>
      ))}
    </View>
  )
}

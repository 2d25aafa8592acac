import type { DisciplineId } from "@housewright/domain/catalog"
import { describeQuantityRow, formatAmount, type QuantityRow } from "@housewright/domain/report"
import type { UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineStripe } from "@/components/ui/discipline-stripe"
import { Text } from "@/components/ui/text"

interface QuantityListRowProps {
  readonly row: QuantityRow
  readonly disciplineId: DisciplineId
  readonly unitSystem: UnitSystem
}

export function QuantityListRow({
  row,
  disciplineId,
  unitSystem,
}: QuantityListRowProps): ReactElement {
  const description = describeQuantityRow(row, unitSystem)
  return (
    <View
      accessible
      className="min-h-12 flex-row items-center gap-2.5 border-b border-border py-2.5"
    >
      <DisciplineStripe disciplineId={disciplineId} />
      <View className="flex-1">
        <Text variant="label">{row.name}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <Text variant="figure">{formatAmount(row.amount, unitSystem)}</Text>
    </View>
  )
}

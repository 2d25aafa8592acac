import type { CheckDescription } from "@housewright/domain/checks"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

import { UtilizationBar } from "./utilization-bar"

interface CheckCriteriaProps extends Pick<CheckDescription, "criteria" | "governingCriterion"> {
  readonly unitSystem: UnitSystem
}

export function CheckCriteria({
  criteria,
  governingCriterion,
  unitSystem,
}: CheckCriteriaProps): ReactElement {
  const hasSeveralCriteria = criteria.length > 1
  return (
    <View>
      <SectionLabel label={hasSeveralCriteria ? "Against the limits" : "Against the limit"} />
      {criteria.map(
        ({ id, label, value, limit, limitLabel, outcome, utilization, percentText }) => (
          <View key={id} accessible className="gap-1.5 border-b border-border py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <Text variant="label">
                {hasSeveralCriteria && id === governingCriterion.id ? `${label} (governs)` : label}
              </Text>
              <OutcomeBadge outcome={outcome} detail={percentText} />
            </View>
            <UtilizationBar utilization={utilization} outcome={outcome} />
            <Text variant="secondary" className="tabular-nums">
              {formatMessage([value, ` against a ${limitLabel} of `, limit], unitSystem)}
            </Text>
          </View>
        ),
      )}
    </View>
  )
}

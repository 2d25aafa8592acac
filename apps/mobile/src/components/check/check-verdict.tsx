import type { CheckDescription } from "@housewright/domain/checks"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { LiveRegion } from "@/components/ui/live-region"
import { Text } from "@/components/ui/text"
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window"

import { UtilizationBar } from "./utilization-bar"

interface CheckVerdictProps {
  readonly description: CheckDescription
  readonly unitSystem: UnitSystem
}

export function CheckVerdict({ description, unitSystem }: CheckVerdictProps): ReactElement {
  const { outcome, utilization, value, limit, limitLabel, caption } = description.governingCriterion
  const isNarrowWindow = useIsNarrowWindow()
  return (
    <LiveRegion announcement={`${outcome}, ${caption}`}>
      <Text variant="secondary">{description.name}</Text>
      <View className="mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2">
          <Icon name={outcome === "pass" ? "check-circle" : "x-circle"} size={34} tone={outcome} />
          <Text role="heading" variant={isNarrowWindow ? "title" : "display"} tone={outcome}>
            {outcome.toUpperCase()}
          </Text>
        </View>
        <View className="grow items-end">
          <Text variant={isNarrowWindow ? "heading" : "title"}>
            {formatMessage([value], unitSystem)}
          </Text>
          <Text variant="secondary">{formatMessage([limitLabel, " ", limit], unitSystem)}</Text>
        </View>
      </View>
      <UtilizationBar utilization={utilization} outcome={outcome} />
      <Text variant="secondary" className="mt-0.5">
        {caption}
      </Text>
    </LiveRegion>
  )
}

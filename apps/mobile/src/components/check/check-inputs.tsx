import type { DescribedInput } from "@housewright/domain/checks"
import type { InputSource } from "@housewright/domain/evaluation"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

interface CheckInputsProps {
  readonly inputs: readonly DescribedInput[]
  readonly sourcesByName: Readonly<Record<string, InputSource>>
  readonly unitSystem: UnitSystem
}

export function CheckInputs({ inputs, sourcesByName, unitSystem }: CheckInputsProps): ReactElement {
  return (
    <View>
      <SectionLabel label="Inputs used" />
      {inputs.map(({ name, label, value }) => {
        const source = sourcesByName[name]
        return (
          <View key={name} accessible className="border-b border-border py-2.5">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text tone="mutedForeground">{label}</Text>
              <Text className="grow text-right">{formatMessage(value, unitSystem)}</Text>
            </View>
            {source && (
              <Text variant="caption" tone={source.isChangedGiven ? "warning" : "mutedForeground"}>
                {formatMessage(source.message, unitSystem)}
              </Text>
            )}
          </View>
        )
      })}
    </View>
  )
}

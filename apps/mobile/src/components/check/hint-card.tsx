import { formatMessage, type Message, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"

interface HintCardProps {
  readonly message: Message
  readonly unitSystem: UnitSystem
  /** Absent when the fix is a design change that the learner has to make. */
  readonly onApply?: () => void
  /** Shown before the Apply button. */
  readonly secondaryAction?: ReactNode
}

export function HintCard({
  message,
  unitSystem,
  onApply,
  secondaryAction,
}: HintCardProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-2xl bg-warning-muted px-4 py-3">
      <Text className="min-w-44 flex-1">
        {message.map((part, index) =>
          typeof part === "string" ? (
            part
          ) : (
            <Text key={index} className="font-bold">
              {formatMessage([part], unitSystem)}
            </Text>
          ),
        )}
      </Text>
      {onApply && (
        <View className="max-w-full flex-row flex-wrap justify-end gap-2">
          {secondaryAction}
          <Button label="Apply" size="small" onPress={onApply} />
        </View>
      )}
    </View>
  )
}

import type { CheckDescription } from "@housewright/domain/checks"
import { formatMessage, type Message, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

interface CheckStepsProps extends Pick<CheckDescription, "formula" | "steps"> {
  readonly unitSystem: UnitSystem
}

const NO_BREAK_SPACE = "\u00a0"

/** Keeps each number on the same line as its unit. */
function formatExpression(expression: Message, unitSystem: UnitSystem): string {
  return expression
    .map((part) =>
      typeof part === "string"
        ? part
        : formatMessage([part], unitSystem).replaceAll(" ", NO_BREAK_SPACE),
    )
    .join("")
}

export function CheckSteps({ formula, steps, unitSystem }: CheckStepsProps): ReactElement {
  return (
    <View>
      <SectionLabel label="How it is worked out" />
      <Text className="mt-2 mb-1">{formatMessage(formula, unitSystem)}</Text>
      {steps.map(({ label, method, arithmetic, result }, index) => (
        <View
          key={label}
          accessible
          className="flex-row items-start gap-3 border-b border-border py-3"
        >
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-muted">
            <Text variant="caption" className="font-semibold">
              {index + 1}
            </Text>
          </View>
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="secondary">{formatMessage(method, unitSystem)}</Text>
            <Text className="mt-1 tabular-nums">
              {arithmetic && formatExpression([...arithmetic, ` =${NO_BREAK_SPACE}`], unitSystem)}
              <Text className="font-bold tabular-nums">
                {formatExpression([result], unitSystem)}
              </Text>
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}

import type { EvaluatedGoal } from "@housewright/domain/challenges"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"

interface GoalRowProps {
  readonly goal: EvaluatedGoal
  readonly units: UnitSystem
  /** Limits the text to the lines that fit over the canvas. */
  readonly isCompact?: boolean
}

export function GoalRow({ goal, units, isCompact = false }: GoalRowProps): ReactElement {
  const iconSize = (isCompact ? 15 : 18) * useTextScale()
  const text = formatMessage(goal.text, units)
  const status = goal.status && formatMessage(goal.status, units)

  return (
    <View accessible className="flex-row gap-2">
      <View role="img" aria-label={goal.isMet ? "Done" : "To do"} className="pt-0.5">
        <Icon
          name={goal.isMet ? "check-circle" : "circle"}
          size={iconSize}
          tone={goal.isMet ? "pass" : "mutedForeground"}
        />
      </View>
      <View className="flex-1">
        <Text variant="label" className={isCompact ? "text-sm" : undefined}>
          {text}
        </Text>
        {status ? (
          <Text variant="secondary" numberOfLines={isCompact ? 2 : undefined}>
            {status}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

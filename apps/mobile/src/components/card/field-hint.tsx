import type { CardField } from "@housewright/domain/card"
import type { ComponentDraft } from "@housewright/domain/project"
import { formatMessage, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"

interface FieldHintProps {
  readonly field: CardField
  readonly unitSystem: UnitSystem
  readonly isReadOnly: boolean
  readonly onChange: (draft: ComponentDraft) => void
}

/** The line under a field's label: its lock, or its source with a link that drops a typed value. */
export function FieldHint({
  field,
  unitSystem,
  isReadOnly,
  onChange,
}: FieldHintProps): ReactElement {
  const { label, hint = [], reset, isLocked } = field
  if (isLocked) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="lock" size={12} tone="mutedForeground" />
        <Text variant="caption" className="shrink">
          Fixed in this challenge
        </Text>
      </View>
    )
  }

  const text = formatMessage(hint, unitSystem)
  if (!reset || isReadOnly) return <Text variant="caption">{text}</Text>
  return (
    // The padding makes a 44 pt target, and the negative margin keeps the row at its height.
    <Pressable
      isRow
      accessibilityLabel={`Use ${reset.source} for ${label}`}
      accessibilityHint={text}
      className="-mt-5 -mb-2 pt-5 pb-2"
      onPress={() => onChange(reset.draft)}
    >
      <Text variant="caption">
        {text} ·{" "}
        <Text variant="caption" tone="foreground" className="underline">
          {`use\u00A0${reset.source}`}
        </Text>
      </Text>
    </Pressable>
  )
}

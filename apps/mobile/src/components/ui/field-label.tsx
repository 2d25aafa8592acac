import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Text } from "./text"

interface FieldLabelProps {
  readonly label: string
  /** A string is set as a caption. Any other node is drawn as it is. */
  readonly hint?: ReactNode
  readonly className?: string
}

export function FieldLabel({ label, hint, className }: FieldLabelProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="label">{label}</Text>
      {typeof hint === "string" ? <Text variant="caption">{hint}</Text> : hint}
    </View>
  )
}

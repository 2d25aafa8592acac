import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { SectionLabel } from "./section-label"
import { Text } from "./text"

interface SectionProps {
  readonly label: string
  /** A paragraph between the label and `children`. */
  readonly text?: string
  readonly className?: string
  readonly children?: ReactNode
}

export function Section({ label, text, className, children }: SectionProps): ReactElement {
  return (
    <View className={mergeClassNames("gap-2", className)}>
      <SectionLabel label={label} />
      {text ? <Text>{text}</Text> : null}
      {children}
    </View>
  )
}

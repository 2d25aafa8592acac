import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/merge-class-names"

import { Text } from "./text"

interface SectionLabelProps {
  /** In sentence case. The capitals are a style. */
  readonly label: string
  readonly trailing?: ReactNode
  readonly className?: string
}

export function SectionLabel({ label, trailing, className }: SectionLabelProps): ReactElement {
  return (
    <View className={mergeClassNames("flex-row items-center justify-between gap-3", className)}>
      <Text
        role="heading"
        variant="caption"
        className="shrink font-bold tracking-[0.6px] uppercase"
      >
        {label}
      </Text>
      {trailing}
    </View>
  )
}

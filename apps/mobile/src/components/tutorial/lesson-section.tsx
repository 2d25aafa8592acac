import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

interface LessonSectionProps {
  readonly label: string
  readonly text?: string
  readonly children?: ReactNode
}

export function LessonSection({ label, text, children }: LessonSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel label={label} />
      {text ? <Text>{text}</Text> : null}
      {children}
    </View>
  )
}

import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"

interface SettingsGroupProps {
  readonly label: string
  readonly children: ReactNode
}

export function SettingsGroup({ label, children }: SettingsGroupProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel label={label} className="px-1" />
      <View className="rounded-2xl border border-border bg-card px-3.5">{children}</View>
    </View>
  )
}

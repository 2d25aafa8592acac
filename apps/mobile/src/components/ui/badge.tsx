import { cva } from "class-variance-authority"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "./icon"
import { Text } from "./text"

export const getBadgeClassName = cva("flex-row items-center gap-1 rounded-full px-2 py-0.75", {
  variants: {
    tone: {
      neutral: "bg-muted",
      pass: "bg-pass-muted",
      fail: "bg-fail-muted",
      warning: "bg-warning-muted",
    },
  },
})

export interface BadgeProps {
  readonly label: string
  readonly tone?: "neutral" | "pass" | "fail" | "warning"
  readonly icon?: IconName
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const contentTone = tone === "neutral" ? "mutedForeground" : tone
  return (
    <View className={getBadgeClassName({ tone })}>
      {icon && <Icon name={icon} size={13} tone={contentTone} />}
      <Text variant="caption" tone={contentTone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  )
}

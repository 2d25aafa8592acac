import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "./icon"
import { Text } from "./text"

interface NoticeProps {
  readonly icon: IconName
  readonly message: string
}

export function Notice({ icon, message }: NoticeProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-muted px-4 py-3">
      <Icon name={icon} size={18} tone="mutedForeground" />
      <Text variant="secondary" tone="foreground" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

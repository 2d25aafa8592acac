import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "./icon"
import { Text, type Tone } from "./text"

export interface EmptyStateProps {
  readonly title: string
  readonly message: string
  readonly icon?: IconName
  readonly iconTone?: Tone
  readonly picture?: ReactNode
  /** Buttons, stacked under the message. */
  readonly children?: ReactNode
}

export function EmptyState({
  title,
  message,
  icon,
  iconTone = "mutedForeground",
  picture,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-md grow items-center justify-center gap-2 self-center px-2 py-4">
      {picture}
      {icon && (
        <View className="mb-2 size-18 items-center justify-center rounded-full bg-muted">
          <Icon name={icon} size={30} tone={iconTone} />
        </View>
      )}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="mutedForeground" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
    </View>
  )
}

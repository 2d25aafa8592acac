import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { Pressable } from "./pressable"
import { Text } from "./text"

export interface ScreenHeaderProps {
  readonly title: string
  readonly subtitle?: string
  readonly onBack?: () => void
  /** One `IconButton`. */
  readonly action?: ReactNode
  /** Makes the title block a button, marked by a chevron after the subtitle. */
  readonly menu?: { readonly accessibilityLabel: string; readonly onPress: () => void }
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  action,
  menu,
}: ScreenHeaderProps): ReactElement {
  const titleClassName = "min-h-11 flex-1 justify-center"
  const titleBlock = (
    <>
      <Text
        role="heading"
        aria-level={1}
        variant="heading"
        numberOfLines={1}
        className="text-center"
      >
        {title}
      </Text>
      {subtitle ? (
        <View className="flex-row items-center justify-center gap-0.5">
          <Text variant="caption" numberOfLines={1} className="shrink">
            {subtitle}
          </Text>
          {menu && <Icon name="chevron-down" size={14} tone="mutedForeground" />}
        </View>
      ) : null}
    </>
  )

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">
      <View className="w-11">
        {onBack && (
          <IconButton
            ignoresDoubleTap
            icon="arrow-left"
            accessibilityLabel="Back"
            onPress={onBack}
          />
        )}
      </View>
      {menu ? (
        <Pressable ignoresDoubleTap className={titleClassName} {...menu}>
          {titleBlock}
        </Pressable>
      ) : (
        <View className={titleClassName}>{titleBlock}</View>
      )}
      <View className="w-11">{action}</View>
    </View>
  )
}

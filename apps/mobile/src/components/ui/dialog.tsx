import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Backdrop } from "./backdrop"
import { Text } from "./text"

export interface DialogProps {
  readonly title: string
  readonly message?: string
  /** Drawn above the title, such as an icon tile. */
  readonly picture?: ReactNode
  /** Buttons, stacked and pinned under the scrolling body, the main action first. */
  readonly actions: ReactNode
  readonly onClose: () => void
  readonly children?: ReactNode
}

/** A centred card over a dimmed backdrop. It fills a `transparentModal` route or a `Modal`. */
export function Dialog({
  title,
  message,
  picture,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 items-center justify-center p-6">
      <Backdrop onPress={onClose} />
      <View
        aria-modal
        accessibilityViewIsModal
        role="dialog"
        aria-label={title}
        className="w-full max-w-sm shrink rounded-3xl border border-border bg-card"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2 px-5 pt-6"
        >
          {picture ? <View className="mb-1 items-center">{picture}</View> : null}
          <Text role="heading" variant="heading" className="text-center text-xl">
            {title}
          </Text>
          {message ? (
            <Text tone="mutedForeground" className="text-center">
              {message}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        <View className="gap-2 p-5">{actions}</View>
      </View>
    </View>
  )
}

import { type ReactElement, type ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from "react-native-keyboard-controller"
import Animated from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useCloseRoute } from "@/hooks/use-close-route"
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window"
import { mergeClassNames } from "@/lib/merge-class-names"

import { Backdrop } from "./backdrop"
import { IconButton } from "./icon-button"
import { SheetCloseGuard, type SheetCloseGuardProps } from "./sheet-close-guard"
import { Text } from "./text"
import { useSheetDrag } from "./use-sheet-drag"

const TOP_GAP_PT = 12
const MIN_SIDE_BY_SIDE_WIDTH_PT = 1000
/** Keeps a focused field and its error above the pinned footer. */
const FOCUSED_FIELD_CLEARANCE_PT = 140

interface SheetProps extends SheetCloseGuardProps {
  /** The heading, and the sheet's accessible name. */
  readonly title: string
  readonly subtitle?: string
  /** Drawn above the title, such as a discipline badge. */
  readonly overline?: ReactNode
  /** Replaces the overline, title, subtitle and close button. */
  readonly header?: ReactNode
  /** Pinned under the body and above the keyboard, laid out as a row. */
  readonly footer?: ReactNode
  /** Fills the space between the top of the screen and the sheet, or beside it in a wide window. */
  readonly above?: ReactNode
  /** Fills the screen's height instead of fitting the content. */
  readonly isTall?: boolean
  readonly isDimmed?: boolean
  /** False when `children` scroll themselves, as a virtualized list does. They get no padding. */
  readonly isScrollable?: boolean
  readonly children?: ReactNode
}

/** The content of a `transparentModal` route. It closes by drag, backdrop, button and Android back. */
export function Sheet({
  title,
  subtitle,
  overline,
  header,
  footer,
  above,
  isTall = false,
  isDimmed = true,
  isScrollable = true,
  hasUnsavedChanges = false,
  isLocked = false,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH_PT && Boolean(above)
  const closeRoute = useCloseRoute()
  const { dragGesture, offsetStyle } = useSheetDrag(closeRoute, hasUnsavedChanges || isLocked)

  return (
    <View
      aria-modal
      accessibilityViewIsModal
      role="dialog"
      aria-label={title}
      className="flex-1 overflow-hidden"
      onAccessibilityEscape={closeRoute}
    >
      <Backdrop isDimmed={isDimmed} onPress={closeRoute} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          isSideBySide && styles.sideBySide,
          { marginTop: insets.top + TOP_GAP_PT },
        ]}
      >
        {above ? <View className="pointer-events-none min-h-36 flex-1">{above}</View> : null}
        <Animated.View
          className={mergeClassNames(
            "w-full max-w-xl shrink self-center rounded-t-3xl bg-card",
            isTall && "flex-1",
            isSideBySide && "mr-6 max-h-full self-end",
            !isDimmed && "border border-b-0 border-border shadow-2xl",
          )}
          style={[{ paddingBottom: insets.bottom }, offsetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-5 pb-2">
              <View className="my-2.5 h-1 w-10 self-center rounded-full bg-selected" />
              {header ?? (
                <>
                  {overline}
                  <SheetTitle
                    title={title}
                    subtitle={subtitle}
                    isLocked={isLocked}
                    onClose={closeRoute}
                  />
                </>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? <SheetScrollView isTall={isTall}>{children}</SheetScrollView> : children}
          {footer ? (
            <View className="flex-row gap-3 border-t border-border px-5 py-3">{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <SheetCloseGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isLocked={isLocked}
        onDismiss={onDismiss}
      />
    </View>
  )
}

interface SheetTitleProps extends Pick<SheetProps, "title" | "subtitle" | "isLocked"> {
  readonly onClose: () => void
}

function SheetTitle({ title, subtitle, isLocked, onClose }: SheetTitleProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const titleVariant = useIsNarrowWindow() ? "heading" : "title"
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-11 flex-1 justify-center">
        <Text role="heading" variant={titleVariant} numberOfLines={isKeyboardVisible ? 1 : 3}>
          {title}
        </Text>
        {subtitle && !isKeyboardVisible ? (
          <Text variant="secondary" className="mt-0.5 mb-1.5">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        ignoresDoubleTap
        icon="x"
        accessibilityLabel="Close"
        disabled={isLocked}
        className="-mr-2.5"
        onPress={onClose}
      />
    </View>
  )
}

/**
 * A content-height sheet rises with the keyboard, which keeps its fields visible. A tall sheet
 * cannot rise, so it scrolls to the focused field.
 */
function SheetScrollView({
  isTall,
  children,
}: Pick<SheetProps, "isTall" | "children">): ReactElement {
  const content = <View className="px-5 pb-5">{children}</View>
  return isTall ? (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FOCUSED_FIELD_CLEARANCE_PT}
      keyboardShouldPersistTaps="handled"
    >
      {content}
    </KeyboardAwareScrollView>
  ) : (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      {content}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // No utility class sets "box-none", which lets a tap beside the sheet reach the backdrop.
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sideBySide: { flexDirection: "row" },
})

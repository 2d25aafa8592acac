import { type ReactElement, useEffect, useState } from "react"
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"

import { CatalogPanel } from "@/components/catalog/catalog-panel"
import { Backdrop } from "@/components/ui/backdrop"
import { useCanvasView } from "@/hooks/use-stores"
import { MOVEMENT_SPRING } from "@/lib/springs"

const MAX_WIDTH_PT = 360
const MIN_BACKDROP_WIDTH_PT = 56
const SWIPE_ACTIVATION_PT = 16
/** A release is judged by where its velocity would carry the drawer in this time. */
const FLING_PROJECTION_S = 0.15

function SlidingCatalog({ isOpen }: { readonly isOpen: boolean }): ReactElement {
  const closeCatalog = useCanvasView((view) => view.closeCatalog)
  const insets = useSafeAreaInsets()
  const width = Math.min(useWindowDimensions().width - MIN_BACKDROP_WIDTH_PT, MAX_WIDTH_PT)

  const openRatio = useSharedValue(0)
  useEffect(() => {
    openRatio.set(withSpring(isOpen ? 1 : 0, MOVEMENT_SPRING))
    if (!isOpen) Keyboard.dismiss()
  }, [isOpen, openRatio])

  const swipe = Gesture.Pan()
    .withTestId("catalog-swipe")
    .activeOffsetX(-SWIPE_ACTIVATION_PT)
    .failOffsetY([-SWIPE_ACTIVATION_PT, SWIPE_ACTIVATION_PT])
    .onUpdate(({ translationX }) => {
      "worklet"
      openRatio.set(clamp(1 + translationX / width, 0, 1))
    })
    .onEnd(({ translationX, velocityX }) => {
      "worklet"
      if (translationX + velocityX * FLING_PROJECTION_S < -width / 2) scheduleOnRN(closeCatalog)
      else openRatio.set(withSpring(1, MOVEMENT_SPRING))
    })
  const displayStyle = useAnimatedStyle(() => ({
    display: isOpen || openRatio.get() > 0 ? "flex" : "none",
  }))
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (openRatio.get() - 1) * width }],
  }))

  // The detector wraps the hidden view, because iOS unmounts a view whose display is "none" and
  // its gesture recognizer does not return with it.
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        aria-hidden={!isOpen}
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
        style={!isOpen && styles.closed}
        onAccessibilityEscape={closeCatalog}
      >
        <Animated.View className="flex-1" style={displayStyle}>
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <Backdrop onPress={closeCatalog} />
          </Animated.View>
          <Animated.View
            className="flex-1 overflow-hidden rounded-r-3xl bg-card"
            style={[{ width, paddingTop: insets.top, paddingLeft: insets.left }, slideStyle]}
          >
            <CatalogPanel onClose={closeCatalog} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

/** The catalog over the canvas. It stays mounted when closed, so it keeps its scroll position. */
export function CatalogDrawer({
  isPreloaded,
}: {
  readonly isPreloaded: boolean
}): ReactElement | null {
  const isOpen = useCanvasView((view) => view.isCatalogOpen)
  const [isMounted, setIsMounted] = useState(false)
  if ((isOpen || isPreloaded) && !isMounted) setIsMounted(true)
  return isMounted ? <SlidingCatalog isOpen={isOpen} /> : null
}

const styles = StyleSheet.create({ closed: { pointerEvents: "none" } })

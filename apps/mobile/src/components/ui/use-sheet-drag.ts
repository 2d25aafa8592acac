import { useEffect } from "react"
import { useWindowDimensions, type ViewStyle } from "react-native"
import { Gesture, type PanGesture } from "react-native-gesture-handler"
import { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { MOVEMENT_SPRING } from "@/lib/springs"

const ACTIVATION_DISTANCE_PT = 8
const CLOSE_DISTANCE_PT = 100
const CLOSE_VELOCITY_PT_PER_S = 800
/** The fraction of the window height from which a sheet slides in while its route fades in. */
const ENTRY_OFFSET_RATIO = 0.3

interface SheetDrag {
  readonly dragGesture: PanGesture
  readonly offsetStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>
}

/** Slides a sheet in, and calls `onClose` after a long or fast downward drag. */
export function useSheetDrag(onClose: () => void, isCloseGuarded: boolean): SheetDrag {
  const { height: windowHeightPt } = useWindowDimensions()
  const offsetPt = useSharedValue(windowHeightPt * ENTRY_OFFSET_RATIO)

  useEffect(() => {
    offsetPt.set(withSpring(0, MOVEMENT_SPRING))
  }, [offsetPt])

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(ACTIVATION_DISTANCE_PT)
    .onUpdate((event) => {
      offsetPt.set(Math.max(0, event.translationY))
    })
    .onEnd((event, isCompleted) => {
      const isClosing =
        isCompleted &&
        (event.translationY > CLOSE_DISTANCE_PT || event.velocityY > CLOSE_VELOCITY_PT_PER_S)
      const targetPt = isClosing && !isCloseGuarded ? windowHeightPt : 0
      offsetPt.set(withSpring(targetPt, MOVEMENT_SPRING))
      if (isClosing) scheduleOnRN(onClose)
    })

  const offsetStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetPt.get() }],
  }))
  return { dragGesture, offsetStyle }
}

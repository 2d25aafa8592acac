import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import type { CameraController } from "./use-camera"

interface CameraTransformProps {
  readonly cameraController: CameraController
  /** Laid out for the committed camera. */
  readonly children: ReactNode
}

/** Points per metre between the two transforms. It keeps both scale factors near 1. */
export const REFERENCE_SCALE = 32

/**
 * The outer view applies the live camera on the UI thread and the inner view inverts the committed
 * camera. A commit changes the inner view and `children` in one React update and leaves the outer
 * view untouched, so no frame combines an old transform with a new drawing.
 */
export function CameraTransform({
  cameraController: { camera, liveCamera },
  children,
}: CameraTransformProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get()
    return {
      transform: [
        { translateX: -x * scale },
        { translateY: -y * scale },
        { scale: scale / REFERENCE_SCALE },
      ],
    }
  })
  const inverseTransform = [
    { translateX: camera.x * REFERENCE_SCALE },
    { translateY: camera.y * REFERENCE_SCALE },
    { scale: REFERENCE_SCALE / camera.scale },
  ]

  return (
    <Animated.View
      testID="canvas-camera"
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, liveStyle]}
    >
      <View style={[StyleSheet.absoluteFill, { transform: inverseTransform }]}>{children}</View>
    </Animated.View>
  )
}

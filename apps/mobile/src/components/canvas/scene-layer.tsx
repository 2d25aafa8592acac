import { type Camera, convertToScreenPoint, type Viewport } from "@housewright/domain/editing"
import type { Rectangle } from "@housewright/domain/geometry"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { G, Svg } from "react-native-svg"

/** The committed camera and the canvas size that a layer is laid out for. */
export interface LayerProps {
  readonly camera: Camera
  readonly viewport: Viewport
}

interface SceneLayerProps extends LayerProps {
  /** The scene region to draw. Android allocates a bitmap of its size on screen. */
  readonly region: Rectangle
  readonly testID: string
  readonly children: ReactNode
}

/** An `Svg` that covers `region`, with `children` in scene units. */
export function SceneLayer({
  camera,
  viewport,
  region,
  testID,
  children,
}: SceneLayerProps): ReactElement {
  const { scale } = camera
  const corner = convertToScreenPoint(camera, viewport, region)
  const origin = convertToScreenPoint(camera, viewport, { x: 0, y: 0 })
  const left = Math.round(corner.x)
  const top = Math.round(corner.y)
  return (
    <View testID={testID} className="absolute" style={{ left, top }}>
      <Svg width={Math.round(region.w * scale)} height={Math.round(region.h * scale)}>
        <G transform={`matrix(${scale} 0 0 ${scale} ${origin.x - left} ${origin.y - top})`}>
          {children}
        </G>
      </Svg>
    </View>
  )
}

import { formatViewBox, type Scene } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Svg } from "react-native-svg"

import { ScenePaths } from "./scene-paths"

interface ScenePictureProps {
  readonly scene: Scene
  /** Omit it for a decorative picture, which screen readers then skip. */
  readonly accessibilityLabel?: string
  /** Must give the picture a width and a height. */
  readonly className: string
}

/** Draws a whole scene, centred and scaled to fit its box. */
export function ScenePicture({
  scene,
  accessibilityLabel,
  className,
}: ScenePictureProps): ReactElement {
  const isDecorative = accessibilityLabel === undefined
  return (
    <View
      className={className}
      accessible={!isDecorative}
      role={isDecorative ? undefined : "img"}
      aria-label={accessibilityLabel}
      aria-hidden={isDecorative}
    >
      <Svg width="100%" height="100%" viewBox={formatViewBox(scene.bounds)} pointerEvents="none">
        <ScenePaths paths={scene.paths} />
      </Svg>
    </View>
  )
}

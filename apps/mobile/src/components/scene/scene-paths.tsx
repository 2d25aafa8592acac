import type { ScenePath } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { G, Path } from "react-native-svg"

interface ScenePathsProps {
  readonly paths: readonly ScenePath[]
}

/** Paints a scene's paths in order. Render it inside an `Svg`. */
export function ScenePaths({ paths }: ScenePathsProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {paths.map((path, paintIndex) => (
        <Path key={paintIndex} {...path} fill={path.fill ?? "none"} />
      ))}
    </G>
  )
}

import { buildHousePicture } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { ScenePicture } from "@/components/scene/scene-picture"
import { useDocument } from "@/hooks/use-document"
import { useTheme } from "@/lib/theme"

const WINDOW_HEIGHT_FRACTION = 0.34

export function FinishedHousePicture(): ReactElement {
  const { project, components } = useDocument()
  const theme = useTheme()
  const { height } = useWindowDimensions()
  return (
    <View style={{ height: height * WINDOW_HEIGHT_FRACTION }}>
      <ScenePicture
        scene={buildHousePicture(project, components, theme.name)}
        accessibilityLabel="Your finished house"
        className="absolute inset-0"
      />
    </View>
  )
}

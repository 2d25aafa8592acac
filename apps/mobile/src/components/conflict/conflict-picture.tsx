import { getItemNoun } from "@housewright/domain/catalog"
import type { ConflictDetails } from "@housewright/domain/commands"
import { buildConflictScene } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { useWindowDimensions, View } from "react-native"

import { ScenePicture } from "@/components/scene/scene-picture"
import { useDocument } from "@/hooks/use-document"
import { useTheme } from "@/lib/theme"

/** The pair and their overlap, with the route that Reroute would take. */
export function ConflictPicture({ details }: { readonly details: ConflictDetails }): ReactElement {
  const { project } = useDocument()
  const { width, height } = useWindowDimensions()
  const theme = useTheme()
  const { componentA, componentB, reroute } = details
  const scene = buildConflictScene({
    settings: project,
    componentA,
    componentB,
    preview: reroute.isAvailable ? reroute.preview : null,
    theme: theme.name,
  })

  return (
    <>
      {/* The ground reaches past the picture and under the sheet, so that it hides the plan behind. */}
      <View
        className="absolute left-0 bg-canvas"
        style={{ width, top: -height, bottom: -height }}
      />
      <ScenePicture
        scene={scene}
        accessibilityLabel={`The overlap of the ${getItemNoun(componentA.itemId)} and the ${getItemNoun(componentB.itemId)}`}
        className="absolute inset-x-4 top-0 bottom-3"
      />
    </>
  )
}

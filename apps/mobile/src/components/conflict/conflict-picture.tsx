import type { ConflictDetails } from "@housewright/domain/commands"
import { buildConflictScene } from "@housewright/domain/scene"
import { getItemNoun } from "@housewright/domain/systems"
import type { ReactElement } from "react"
import { View } from "react-native"

import { ScenePicture } from "@/components/scene/scene-picture"
import { useDocument } from "@/hooks/use-document"
import { useTheme } from "@/lib/theme"

/** The pair and their overlap, with the route that Reroute would take. */
export function ConflictPicture({ details }: { readonly details: ConflictDetails }): ReactElement {
  const { project } = useDocument()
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
    <View className="w-full max-w-xl flex-1 self-center px-3 pb-3">
      <View className="flex-1 overflow-hidden rounded-3xl border border-border bg-canvas">
        <ScenePicture
          scene={scene}
          accessibilityLabel={`The overlap of the ${getItemNoun(componentA.itemId)} and the ${getItemNoun(componentB.itemId)}`}
          className="absolute inset-2"
        />
      </View>
    </View>
  )
}

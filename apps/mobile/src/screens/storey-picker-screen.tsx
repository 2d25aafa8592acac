import type { ReactElement } from "react"
import { View } from "react-native"

import { describeStorey, formatStorey, type StoreyChoice } from "@/components/build/storey-labels"
import { useSceneView } from "@/components/canvas/use-scene-view"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useCanvasView } from "@/hooks/use-stores"

export function StoreyPickerScreen(): ReactElement {
  const { viewMode, storey, settings } = useSceneView()
  const setViewOptions = useCanvasView((view) => view.setViewOptions)
  const closeRoute = useCloseRoute()
  const storeys = Array.from({ length: settings.storeys }, (_, index) => settings.storeys - index)
  const choices: StoreyChoice[] = viewMode === "plan" ? storeys : ["all", ...storeys]

  function chooseStorey(choice: StoreyChoice): void {
    setViewOptions({
      ...(choice !== "all" && { storey: choice }),
      ...(viewMode === "isometric" && { showsAllStoreys: choice === "all" }),
    })
    closeRoute()
  }

  return (
    <Sheet title="Storey">
      <View role="radiogroup" aria-label="Storey">
        {choices.map((choice) => (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={choice === storey}
            icon={choice === "all" ? "home" : "layers"}
            title={formatStorey(choice)}
            subtitle={describeStorey(choice, settings.storeys)}
            trailing={choice === storey && <Icon name="check" />}
            hasDivider={choice !== 1}
            onPress={() => chooseStorey(choice)}
          />
        ))}
      </View>
    </Sheet>
  )
}

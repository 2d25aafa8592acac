import { getCatalogItem } from "@housewright/domain/catalog"
import type { PlacedComponent } from "@housewright/domain/project"
import { isInView } from "@housewright/domain/scene"
import type { ReactElement } from "react"

import { useSceneView } from "@/components/canvas/use-scene-view"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { IconTile } from "@/components/ui/icon-tile"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useCanvasView } from "@/hooks/use-stores"

import { CanvasPanel } from "./canvas-panel"

interface ConnectingBarProps {
  readonly component: PlacedComponent
  readonly targets: readonly PlacedComponent[]
}

export function ConnectingBar({ component, targets }: ConnectingBarProps): ReactElement {
  const navigation = useAppNavigation()
  const view = useSceneView()
  const selectComponent = useCanvasView((state) => state.selectComponent)
  const hasTargetInView = targets.some((target) => isInView(view, target))

  function openTargetList(): void {
    selectComponent(component.id)
    navigation.navigate("Connect", { componentId: component.id })
  }

  return (
    <CanvasPanel
      title={getCatalogItem(component.itemId).name}
      subtitle={
        hasTargetInView
          ? "Tap a highlighted part to connect"
          : "Nothing in this view connects to it"
      }
      leading={<IconTile name="link" />}
      trailing={
        <IconButton
          icon="x"
          accessibilityLabel="Cancel"
          onPress={() => selectComponent(component.id)}
        />
      }
    >
      <Button
        variant="secondary"
        size="small"
        icon="list"
        label="Choose from a list"
        className="mx-3 mb-3"
        onPress={openTargetList}
      />
    </CanvasPanel>
  )
}

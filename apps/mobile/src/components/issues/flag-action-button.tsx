import { getIndefiniteNoun } from "@housewright/domain/card"
import { listConnections } from "@housewright/domain/commands"
import type { FlagAction, PlacedComponent } from "@housewright/domain/project"
import type { ReactElement } from "react"

import { CONNECTION_LABELS } from "@/components/connection/connection-labels"
import { PlaceTargetButton } from "@/components/connection/place-target-button"
import { Button } from "@/components/ui/button"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useSheetNavigation } from "@/hooks/use-sheet-navigation"
import { useCanvasView } from "@/hooks/use-stores"

const BUTTON_PROPS = { size: "small", variant: "secondary", className: "shrink" } as const

interface FlagActionButtonProps {
  readonly action: FlagAction
  readonly component: PlacedComponent
}

export function FlagActionButton({ action, component }: FlagActionButtonProps): ReactElement {
  const document = useDocument()
  const closeRoute = useCloseRoute()
  const { showSheet } = useSheetNavigation()
  const showCatalogItem = useCanvasView((state) => state.showCatalogItem)
  const setViewOptions = useCanvasView((state) => state.setViewOptions)
  const revealItem = useCanvasView((state) => state.revealItem)
  const componentId = component.id

  /** A component that the timeline hides cannot be edited, so it is revealed first. */
  function showComponentSheet(name: "CheckResult" | "EngineeringCard"): void {
    revealItem(component.itemId)
    showSheet({ name, params: { componentId } })
  }

  switch (action.type) {
    case "connect": {
      const { connectionKind } = action
      const connection = listConnections(document, component).find(
        ({ definition }) => definition.kind === connectionKind,
      )
      return connection?.candidates.length === 0 ? (
        <PlaceTargetButton
          component={component}
          definition={connection.definition}
          className="shrink"
        />
      ) : (
        <Button
          {...BUTTON_PROPS}
          icon="link"
          label={CONNECTION_LABELS[connectionKind].action}
          onPress={() => showSheet({ name: "Connect", params: { componentId, connectionKind } })}
        />
      )
    }
    case "showItem":
      return (
        <Button
          {...BUTTON_PROPS}
          icon="plus"
          label={`Add ${getIndefiniteNoun(action.itemId)}`}
          accessibilityHint="Opens the catalog"
          onPress={() => {
            // The new item is then placed on the storey of the flagged component.
            setViewOptions({ storey: component.storey })
            showCatalogItem(action.itemId)
            closeRoute()
          }}
        />
      )
    case "showResult":
      return (
        <Button
          {...BUTTON_PROPS}
          icon="bar-chart-2"
          label="Show result"
          onPress={() => showComponentSheet("CheckResult")}
        />
      )
    case "openCard":
      return (
        <Button
          {...BUTTON_PROPS}
          icon="sliders"
          label="Adjust inputs"
          onPress={() => showComponentSheet("EngineeringCard")}
        />
      )
  }
}

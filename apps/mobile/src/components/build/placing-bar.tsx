import { getCatalogItem, type PlacementKind } from "@housewright/domain/catalog"
import {
  canFollowPerimeter,
  createCenteredDraft,
  createFootprintDraft,
  createPerimeterDrafts,
} from "@housewright/domain/editing"
import type { ComponentDraft } from "@housewright/domain/project"
import type { ReactElement } from "react"
import { View } from "react-native"

import { usePlaceDrafts } from "@/components/canvas/use-place-drafts"
import { Button } from "@/components/ui/button"
import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { IconButton } from "@/components/ui/icon-button"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"

import { CanvasPanel } from "./canvas-panel"

const HINTS_BY_PLACEMENT_KIND: Readonly<Record<PlacementKind, string>> = {
  point: "Tap the plan to place it",
  riser: "Tap the plan to place it",
  line: "Drag to draw, or tap to place",
  area: "Drag an area, or tap to place",
}

export function PlacingBar({ draft }: { readonly draft: ComponentDraft }): ReactElement {
  const { project } = useDocument()
  const setTool = useCanvasView((view) => view.setTool)
  const placeDrafts = usePlaceDrafts()
  const { name, disciplineId, placementKind } = getCatalogItem(draft.itemId)
  const buttonProps = {
    variant: "secondary",
    size: "small",
    className: "shrink grow px-2.5 py-1",
  } as const

  return (
    <CanvasPanel
      title={name}
      subtitle={HINTS_BY_PLACEMENT_KIND[placementKind]}
      leading={<DisciplineIcon disciplineId={disciplineId} />}
      trailing={
        <IconButton
          icon="x"
          accessibilityLabel="Cancel"
          onPress={() => setTool({ type: "idle" })}
        />
      }
    >
      <View className="flex-row gap-2 px-3 pb-3">
        <Button
          {...buttonProps}
          label="Place at centre"
          onPress={() => placeDrafts([createCenteredDraft(draft, project)])}
        />
        {canFollowPerimeter(draft.itemId) && (
          <Button
            {...buttonProps}
            label="Around perimeter"
            onPress={() => placeDrafts(createPerimeterDrafts(draft, project))}
          />
        )}
        {placementKind === "area" && (
          <Button
            {...buttonProps}
            label="Fill footprint"
            onPress={() => placeDrafts([createFootprintDraft(draft, project)])}
          />
        )}
      </View>
    </CanvasPanel>
  )
}

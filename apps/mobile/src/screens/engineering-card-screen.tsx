import { createPlacementDraft } from "@housewright/domain/project"
import type { ReactElement } from "react"

import { CardSheet } from "@/components/card/card-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function EngineeringCardScreen({
  route: { params },
}: ScreenProps<"EngineeringCard">): ReactElement {
  const { project, analysis } = useDocument()
  const storey = useCanvasView((view) => Math.min(view.storey, project.storeys))
  const armedDraft = useCanvasView(({ tool }) => (tool.type === "placing" ? tool.draft : null))

  if ("itemId" in params) {
    const draft =
      armedDraft?.itemId === params.itemId
        ? armedDraft
        : createPlacementDraft(params.itemId, project, storey)
    return <CardSheet key={params.itemId} savedDraft={draft} />
  }

  const component = analysis.index.componentsById.get(params.componentId)
  if (!component) {
    return (
      <Sheet title="Engineering card">
        <EmptyState
          icon="slash"
          title="Nothing to edit"
          message="This component is no longer in the house. You can place it again from the catalog."
        />
      </Sheet>
    )
  }
  return <CardSheet key={component.id} savedDraft={component} componentId={component.id} />
}

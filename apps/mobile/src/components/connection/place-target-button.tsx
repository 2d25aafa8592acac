import { getIndefiniteNoun } from "@housewright/domain/card"
import { type ConnectionDefinition, getCatalogItem } from "@housewright/domain/catalog"
import { createTargetDraft, findBlockedMove } from "@housewright/domain/commands"
import type { ComponentDraft, PlacedComponent } from "@housewright/domain/project"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"
import { useCanvasView } from "@/hooks/use-stores"

interface PlaceTargetButtonProps {
  readonly component: PlacedComponent
  readonly definition: ConnectionDefinition
  readonly className?: string
}

/** Adds the missing target of a connection and connects `component` to it, as one action. */
export function PlaceTargetButton({
  component,
  definition,
  className,
}: PlaceTargetButtonProps): ReactElement | null {
  const document = useDocument()
  const navigation = useAppNavigation()
  const runCommand = useRunCommand()
  const startPlacing = useCanvasView((state) => state.startPlacing)

  const targetDraft = createTargetDraft(document, component, definition)
  if (!targetDraft) return null

  /** A riser belongs right behind what it serves. The learner positions anything else. */
  function placeTarget(draft: ComponentDraft): void {
    const isRiser = getCatalogItem(draft.itemId).placementKind === "riser"
    if (isRiser || findBlockedMove(document, draft.itemId)) {
      runCommand({ type: "place", drafts: [draft], servedComponentId: component.id })
    } else {
      startPlacing(draft, component.id)
      navigation.popTo("Build")
    }
  }

  return (
    <Button
      size="small"
      variant="secondary"
      icon="plus"
      label={`Place ${getIndefiniteNoun(targetDraft.itemId)} and connect`}
      className={className}
      onPress={() => placeTarget(targetDraft)}
    />
  )
}

import { getCatalogItem, getItemNoun } from "@housewright/domain/catalog"
import { explainConflict } from "@housewright/domain/conflicts"
import type { Conflict, ConflictStatus } from "@housewright/domain/project"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { useDocument } from "@/hooks/use-document"
import { useSheetNavigation } from "@/hooks/use-sheet-navigation"
import { useCanvasView } from "@/hooks/use-stores"

import { IssueRow, type IssueStatus } from "./issue-row"

const ISSUE_STATUSES: Readonly<Record<ConflictStatus, IssueStatus>> = {
  open: { label: "Open conflict", icon: "layers", tone: "fail" },
  rerouted: { label: "Rerouted", icon: "corner-down-right", tone: "pass" },
  resized: { label: "Resized", icon: "minimize-2", tone: "pass" },
  reviewed: { label: "Accepted as designed", icon: "check", tone: "pass" },
  undone: { label: "Undone", icon: "corner-up-left", tone: "mutedForeground" },
}

export function ConflictRow({ conflict }: { readonly conflict: Conflict }): ReactElement {
  const { project, analysis } = useDocument()
  const { showSheet } = useSheetNavigation()
  const focusComponent = useCanvasView((state) => state.focusComponent)
  const obstacle = analysis.index.componentsById.get(conflict.componentBId)
  const isOpen = conflict.status === "open"

  function openConflict(): void {
    const component = analysis.index.componentsById.get(conflict.componentAId)
    if (component) focusComponent(component)
    showSheet({ name: "Conflict", params: { conflictIds: [conflict.id], canAccept: true } })
  }

  return (
    <IssueRow
      status={ISSUE_STATUSES[conflict.status]}
      title={`${getCatalogItem(conflict.itemAId).name} and ${getItemNoun(conflict.itemBId)}`}
      detail={obstacle && formatMessage(describeComponent(obstacle, project), project.units)}
      message={isOpen ? explainConflict(conflict.itemAId, conflict.itemBId) : undefined}
      onPress={isOpen ? openConflict : undefined}
    />
  )
}

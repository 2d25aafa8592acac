import { getCatalogItem } from "@housewright/domain/catalog"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"

import { FlagActionButton } from "./flag-action-button"
import type { ListedFlag } from "./group-flags"
import { IssueRow, type IssueStatus } from "./issue-row"
import { BADGES_BY_SEVERITY } from "./severity-badges"

interface FlagRowProps {
  readonly flag: ListedFlag
  /** True when a later tutorial step will clear the flag, so that there is nothing to fix. */
  readonly isUpcoming: boolean
}

export function FlagRow({ flag, isUpcoming }: FlagRowProps): ReactElement | null {
  const { project, analysis } = useDocument()
  const closeRoute = useCloseRoute()
  const focusComponent = useCanvasView((state) => state.focusComponent)
  const component = analysis.index.componentsById.get(flag.componentId)
  if (!component) return null

  const status: IssueStatus = isUpcoming
    ? { label: `Step ${flag.dueStep}`, icon: "clock", tone: "mutedForeground" }
    : BADGES_BY_SEVERITY[flag.severity]
  return (
    <IssueRow
      status={status}
      title={getCatalogItem(component.itemId).name}
      detail={
        flag.componentCount > 1
          ? `${flag.componentCount} components`
          : formatMessage(describeComponent(component, project), project.units)
      }
      message={formatMessage(flag.message, project.units)}
      remedy={isUpcoming ? undefined : formatMessage(flag.remedy, project.units)}
      action={
        !isUpcoming &&
        flag.action && <FlagActionButton action={flag.action} component={component} />
      }
      onPress={() => {
        focusComponent(component)
        closeRoute()
      }}
    />
  )
}

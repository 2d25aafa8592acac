import { getCatalogItem } from "@housewright/domain/catalog"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { CheckResultView } from "@/components/check/check-result-view"
import { Button } from "@/components/ui/button"
import { CompactSheetHeader } from "@/components/ui/compact-sheet-header"
import { EmptyState } from "@/components/ui/empty-state"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useProjects } from "@/hooks/use-stores"
import { capitalizeText } from "@/lib/capitalize-text"
import type { ScreenProps } from "@/navigation/routes"

export function CheckResultScreen({ route, navigation }: ScreenProps<"CheckResult">): ReactElement {
  const { componentId } = route.params
  const { project, analysis, resultsByComponentId } = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const closeRoute = useCloseRoute()
  const component = analysis.index.componentsById.get(componentId)
  const result = resultsByComponentId.get(componentId)

  if (!component || !result) {
    return (
      <Sheet title="Check result">
        <EmptyState
          icon="slash"
          title="No result to show"
          message="This component is no longer in the house. Place it again to run its check."
        />
      </Sheet>
    )
  }

  return (
    <Sheet
      isTall
      title="Check result"
      header={
        <CompactSheetHeader
          title={getCatalogItem(component.itemId).name}
          subtitle={capitalizeText(
            formatMessage(describeComponent(component, project), project.units),
          )}
        />
      }
      footer={
        <>
          <Button label="Keep" variant="secondary" className="shrink grow" onPress={closeRoute} />
          <Button
            label="Adjust inputs"
            className="shrink grow"
            onPress={() => navigation.replace("EngineeringCard", { componentId })}
          />
        </>
      }
      onDismiss={() => dispatch({ type: "markResultsViewed", componentIds: [componentId] })}
    >
      <CheckResultView result={result} component={component} />
    </Sheet>
  )
}

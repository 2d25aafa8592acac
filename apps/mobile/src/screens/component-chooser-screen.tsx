import { getCatalogItem, getDiscipline } from "@housewright/domain/catalog"
import { describeComponent } from "@housewright/domain/sequence"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { ListRow } from "@/components/ui/list-row"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"
import { capitalizeText } from "@/lib/capitalize-text"
import { findVisibleResult } from "@/lib/find-visible-result"
import type { ScreenProps } from "@/navigation/routes"

export function ComponentChooserScreen({ route }: ScreenProps<"ComponentChooser">): ReactElement {
  const document = useDocument()
  const { project, analysis } = document
  const selectComponent = useCanvasView((view) => view.selectComponent)
  const closeRoute = useCloseRoute()
  const components = route.params.componentIds.flatMap(
    (id) => analysis.index.componentsById.get(id) ?? [],
  )

  function chooseComponent(componentId: string): void {
    selectComponent(componentId)
    closeRoute()
  }

  return (
    <Sheet
      title="Which one?"
      subtitle={
        components.length > 0
          ? "These lie where you tapped."
          : "These components are no longer in the project."
      }
    >
      <View>
        {components.map((component, index) => {
          const { name, disciplineId } = getCatalogItem(component.itemId)
          const description = formatMessage(describeComponent(component, project), project.units)
          const result = findVisibleResult(document, component.id)
          return (
            <ListRow
              key={component.id}
              title={name}
              subtitle={capitalizeText(description) || getDiscipline(disciplineId).name}
              leading={<DisciplineIcon disciplineId={disciplineId} />}
              trailing={result && <OutcomeBadge outcome={result.outcome} />}
              hasDivider={index < components.length - 1}
              onPress={() => chooseComponent(component.id)}
            />
          )
        })}
      </View>
    </Sheet>
  )
}

import type { ProjectDocument } from "@housewright/domain/commands"
import { computeQuantities } from "@housewright/domain/report"
import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { ScrollView, SectionList } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"
import { SectionLabel } from "@/components/ui/section-label"
import { useDocument } from "@/hooks/use-document"

import { MaterialTotals } from "./material-totals"
import { MeasurementMethods } from "./measurement-methods"
import { QuantityListRow } from "./quantity-list-row"

/** The tab stays mounted under Build, where measuring the house would delay every edit. */
function useLastFocusedDocument(): ProjectDocument {
  const document = useDocument()
  const isFocused = useIsFocused()
  const [focusedDocument, setFocusedDocument] = useState(document)
  if (isFocused && focusedDocument !== document) setFocusedDocument(document)
  return focusedDocument
}

export function QuantityList(): ReactElement {
  const { project, analysis } = useLastFocusedDocument()
  const { totals, sections, methods } = computeQuantities(analysis)

  if (sections.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState
          icon="package"
          title="No materials yet"
          message="Place a footing, a wall or a pipe to see how much of it the house needs."
        />
      </ScrollView>
    )
  }
  return (
    <SectionList
      key={project.id}
      stickySectionHeadersEnabled
      sections={sections.map(({ discipline, rows }) => ({
        key: discipline.id,
        discipline,
        data: rows,
      }))}
      initialNumToRender={16}
      windowSize={7}
      contentContainerClassName="px-4 pb-6"
      ListHeaderComponent={
        <>
          <MaterialTotals totals={totals} unitSystem={project.units} />
          <MeasurementMethods methods={methods} />
        </>
      }
      renderSectionHeader={({ section }) => (
        <SectionLabel label={section.discipline.name} className="bg-background pt-4 pb-1" />
      )}
      renderItem={({ item, section }) => (
        <QuantityListRow
          row={item}
          disciplineId={section.discipline.id}
          unitSystem={project.units}
        />
      )}
    />
  )
}

import type { ProjectDocument } from "@housewright/domain/commands"
import { computeQuantities } from "@housewright/domain/report"
import { type ReactElement } from "react"
import { SectionList } from "react-native"

import { ScrollableEmptyState } from "@/components/ui/scrollable-empty-state"
import { SectionLabel } from "@/components/ui/section-label"

import { MaterialTotals } from "./material-totals"
import { MeasurementMethods } from "./measurement-methods"
import { QuantityListRow } from "./quantity-list-row"

export function QuantityList({ document }: { readonly document: ProjectDocument }): ReactElement {
  const { project, analysis } = document
  const { totals, sections, methods } = computeQuantities(analysis)

  if (sections.length === 0) {
    return (
      <ScrollableEmptyState
        icon="package"
        title="No materials yet"
        message="Place a footing, a wall or a pipe to see how much of it the house needs."
      />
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

import { getCatalogItem, getDiscipline, type ItemId, STAGE_LABELS } from "../../catalog"
import { groupValues } from "../../collections"
import type { PlacedComponent } from "../../project"
import { groupByStage } from "../../sequence"
import type { Content } from "./markup"
import { type Column, renderBadge, renderDiscipline, renderTitledTable } from "./render-elements"
import { formatSequenceNumbers, type ReportContext, type ReportSection } from "./report-context"

const COLUMNS: readonly Column[] = [
  { label: "No.", widthPercent: 12 },
  { label: "Item", widthPercent: 35 },
  { label: "Discipline", widthPercent: 28 },
  { label: "Placed", widthPercent: 7, isRightAligned: true },
  { label: "Checks", widthPercent: 18, isRightAligned: true },
]

function renderOutcomeCounts(
  components: readonly PlacedComponent[],
  { document }: ReportContext,
): Content {
  return (["pass", "fail"] as const).map((outcome) => {
    const count = components.filter(
      ({ id }) => document.resultsByComponentId.get(id)?.outcome === outcome,
    ).length
    return count > 0 && renderBadge(`${count} ${outcome.toUpperCase()}`, outcome)
  })
}

function createItemRow(
  itemId: ItemId,
  components: readonly PlacedComponent[],
  context: ReportContext,
): Content[] {
  const { name, disciplineId } = getCatalogItem(itemId)
  return [
    formatSequenceNumbers(components, context),
    name,
    renderDiscipline(getDiscipline(disciplineId)),
    components.length,
    context.showsResults && renderOutcomeCounts(components, context),
  ]
}

export function createSequenceSection(context: ReportContext): ReportSection {
  const { project, components } = context.document
  const storeyNote = project.storeys > 1 ? " On site, floors and walls repeat for each storey." : ""
  return {
    title: "Build sequence",
    introduction: `Everything placed, in the order that it would be built.${storeyNote}`,
    blocks: groupByStage(components).map((group) => {
      const rows = [...groupValues(group.components, ({ itemId }) => itemId)].map(
        ([itemId, instances]) => createItemRow(itemId, instances, context),
      )
      return renderTitledTable(STAGE_LABELS[group.stage], COLUMNS, rows)
    }),
  }
}

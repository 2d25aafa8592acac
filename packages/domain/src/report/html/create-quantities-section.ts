import {
  computeQuantities,
  formatAmount,
  formatAmountNumber,
  getAmountUnit,
  QUANTITY_BASIS,
  type QuantitySection,
} from "../quantities"
import { createMarkup, type Markup } from "./markup"
import { type Column, renderDiscipline, renderTitledTable } from "./render-elements"
import type { ReportContext, ReportSection } from "./report-context"

const QUANTITY_COLUMNS: readonly Column[] = [
  { label: "Item", widthPercent: 39 },
  { label: "Size", widthPercent: 34 },
  { label: "Pieces", widthPercent: 8, isRightAligned: true },
  { label: "Quantity", widthPercent: 13, isRightAligned: true },
  { label: "Unit", widthPercent: 6 },
]

const METHOD_COLUMNS: readonly Column[] = [
  { label: "Work", widthPercent: 28 },
  { label: "Method", widthPercent: 72 },
]

function renderSection(
  { discipline, rows }: QuantitySection,
  { document, formatText }: ReportContext,
): Markup {
  const { units } = document.project
  const tableRows = rows.map(({ name, size, pieceCount, amount }) => [
    name,
    formatText(size),
    pieceCount,
    formatAmountNumber(amount, units),
    getAmountUnit(amount, units),
  ])
  return renderTitledTable(renderDiscipline(discipline), QUANTITY_COLUMNS, tableRows)
}

export function createQuantitiesSection(context: ReportContext): ReportSection {
  const title = "Quantities"
  const { analysis, project } = context.document
  const { totals, sections, methods } = computeQuantities(analysis)
  if (sections.length === 0)
    return { title, introduction: "Nothing placed so far uses materials.", blocks: [] }
  const figures = totals.map(
    ({ material, amount }) =>
      createMarkup`<div><strong>${formatAmount(amount, project.units)}</strong>${material}</div>`,
  )
  return {
    title,
    introduction: QUANTITY_BASIS,
    blocks: [
      figures.length > 0 && createMarkup`<div class="figures totals">${figures}</div>`,
      ...sections.map((section) => renderSection(section, context)),
      renderTitledTable(
        "How these are measured",
        METHOD_COLUMNS,
        methods.map(({ name, assumption }) => [name, assumption]),
      ),
    ],
  }
}

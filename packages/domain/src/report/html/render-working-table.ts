import { getCatalogItem } from "../../catalog"
import type { Calculation, CalculationInput } from "./list-calculations"
import { type Content, createMarkup, type Markup } from "./markup"
import { renderNote, renderOutcome, renderTable } from "./render-elements"
import { describeScope, formatComparison, renderArithmetic } from "./render-working"
import { formatSequenceNumbers, type ReportContext } from "./report-context"

/** These follow from the section, and each appears in a step or as a limit. */
const SECTION_PROPERTY_NAMES: readonly string[] = [
  "sectionModulusM3",
  "momentOfInertiaM4",
  "shearAreaM2",
  "elasticModulusMpa",
  "allowableBendingMpa",
  "allowableShearMpa",
]

function renderInputs(inputs: readonly CalculationInput[]): Markup[] {
  return inputs
    .filter(({ name }) => !SECTION_PROPERTY_NAMES.includes(name))
    .map(
      ({ label, valueText, sourceText, isChangedGiven }) =>
        createMarkup`<div><span class="muted">${label}:</span> ${valueText}</div>
          ${isChangedGiven && renderNote(sourceText, "warning")}`,
    )
}

function createRow(calculation: Calculation, context: ReportContext): Content[] {
  const { components, inputs, description, result } = calculation
  const steps = description.steps.map(
    (step) =>
      createMarkup`<div><span class="muted">${step.label}:</span> ${renderArithmetic(step, context)}</div>`,
  )
  const criteria = description.criteria.map(
    (criterion) =>
      createMarkup`<div><span class="muted">${criterion.label}:</span> ${formatComparison(criterion, context)} ·
        <strong class="${criterion.outcome}">${criterion.percentText}</strong></div>`,
  )
  return [
    [
      createMarkup`<div><strong>No. ${formatSequenceNumbers(components, context)}</strong>
        <span class="muted">${describeScope(calculation, context)}</span></div>`,
      renderInputs(inputs),
    ],
    steps,
    [criteria, renderOutcome(result.outcome)],
  ]
}

/**
 * One row for each of an item's `calculations`, with its inputs, every step and every limit. The
 * formulas and the sources of the inputs are left to `example`, which precedes the table.
 */
export function renderWorkingTable(
  calculations: readonly Calculation[],
  example: Calculation,
  context: ReportContext,
): Markup {
  const columns = [
    { label: getCatalogItem(example.component.itemId).name, widthPercent: 25 },
    {
      label: `Working, as for No. ${context.getSequenceNumber(example.component)}`,
      widthPercent: 44,
    },
    { label: "Limits", widthPercent: 31 },
  ]
  const rows = calculations.map((calculation) => createRow(calculation, context))
  return createMarkup`<div class="working-table">${renderTable(columns, rows)}</div>`
}

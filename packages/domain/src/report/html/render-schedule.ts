import { getCatalogItem } from "../../catalog"
import type { Calculation, CalculationInput } from "./list-calculations"
import { type Content, type Markup } from "./markup"
import { renderNote, renderOutcome, renderTable } from "./render-elements"
import { describeScope, formatComparison } from "./render-working"
import { formatSequenceNumbers, type ReportContext } from "./report-context"

/** These follow from the section, which a row names. */
const SECTION_PROPERTY_NAMES: readonly string[] = [
  "sectionModulusM3",
  "momentOfInertiaM4",
  "shearAreaM2",
  "elasticModulusMpa",
  "allowableBendingMpa",
  "allowableShearMpa",
]

/** The governing criterion, preceded by the arithmetic that gives its value. */
function formatGoverningStep({ description }: Calculation, context: ReportContext): string {
  const { steps, governingCriterion } = description
  const { kind, value } = governingCriterion.value
  const step = steps.find(({ result }) => result.kind === kind && result.value === value)
  const arithmetic = step?.arithmetic ? `${context.formatText(step.arithmetic)} = ` : ""
  return `${governingCriterion.label}: ${arithmetic}${formatComparison(governingCriterion, context)}`
}

function formatInput({ label, valueText }: CalculationInput): string {
  return `${label}: ${valueText}`
}

function renderDifferences({ inputs }: Calculation, baseline: Calculation): Content {
  const baselineTexts = new Set(baseline.inputs.map(formatInput))
  const differingTexts = inputs
    .filter(({ name }) => !SECTION_PROPERTY_NAMES.includes(name))
    .map(formatInput)
    .filter((text) => !baselineTexts.has(text))
  return [
    renderNote(differingTexts.join(" · ")),
    inputs
      .filter((input) => input.isChangedGiven)
      .map(({ label, sourceText }) => renderNote(`${label}: ${sourceText}`, "warning")),
  ]
}

/** One row for each calculation, with the inputs in which it differs from `baseline`. */
export function renderSchedule(
  calculations: readonly Calculation[],
  baseline: Calculation,
  context: ReportContext,
): Markup {
  const baselineNumber = context.getSequenceNumber(baseline.component)
  const columns = [
    { label: getCatalogItem(baseline.component.itemId).name, widthPercent: 28 },
    { label: `Deciding step, and inputs that differ from No. ${baselineNumber}`, widthPercent: 57 },
    { label: "Used", widthPercent: 7, isRightAligned: true },
    { label: "Result", widthPercent: 8, isRightAligned: true },
  ]
  const rows = calculations.map((calculation) => [
    [
      `No. ${formatSequenceNumbers(calculation.components, context)}`,
      renderNote(describeScope(calculation, context)),
    ],
    [formatGoverningStep(calculation, context), renderDifferences(calculation, baseline)],
    calculation.description.governingCriterion.percentText,
    renderOutcome(calculation.result.outcome),
  ])
  return renderTable(columns, rows)
}

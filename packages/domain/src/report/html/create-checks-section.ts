import { CHECK_NAMES, type CheckType } from "../../checks"
import { groupValues } from "../../collections"
import { clampValue } from "../../units"
import { type Calculation, listCalculations } from "./list-calculations"
import { type Content, createMarkup, type Markup } from "./markup"
import { type Column, renderOutcome, renderTable } from "./render-elements"
import { renderWorking } from "./render-working"
import { renderWorkingTable } from "./render-working-table"
import type { ReportContext, ReportSection } from "./report-context"

/** A project with at most this many calculations has formulas and input sources for each. */
const MAX_UNTABULATED_CALCULATION_COUNT = 12
const MAX_EXAMPLES_PER_ITEM = 5

const SUMMARY_COLUMNS: readonly Column[] = [
  { label: "Check", widthPercent: 52 },
  { label: "Components", widthPercent: 12, isRightAligned: true },
  { label: "Passed", widthPercent: 12, isRightAligned: true },
  { label: "Failed", widthPercent: 12, isRightAligned: true },
  { label: "Result", widthPercent: 12, isRightAligned: true },
]

function countComponents(calculations: readonly Calculation[]): number {
  return calculations.flatMap(({ components }) => components).length
}

function isFailure({ result }: Calculation): boolean {
  return result.outcome === "fail"
}

function createSummaryRow(checkType: CheckType, calculations: readonly Calculation[]): Content[] {
  const componentCount = countComponents(calculations)
  const failCount = countComponents(calculations.filter(isFailure))
  return [
    CHECK_NAMES[checkType],
    componentCount,
    componentCount - failCount,
    failCount,
    renderOutcome(failCount > 0 ? "fail" : "pass"),
  ]
}

/** An item's failures, or else its highest utilization, are its examples. The rest form a table. */
function renderTabulatedItem(
  calculations: readonly Calculation[],
  context: ReportContext,
): Markup[] {
  const exampleCount = clampValue(calculations.filter(isFailure).length, 1, MAX_EXAMPLES_PER_ITEM)
  const examples = [...calculations]
    .sort((first, second) => second.result.utilization - first.result.utilization)
    .slice(0, exampleCount)
  const otherCalculations = calculations.filter((calculation) => !examples.includes(calculation))
  const workings = examples.map((calculation) => renderWorking(calculation, context))
  const lastExample = examples.at(-1)
  return lastExample && otherCalculations.length > 0
    ? [...workings, renderWorkingTable(otherCalculations, lastExample, context)]
    : workings
}

function renderCheckType(
  calculations: readonly Calculation[],
  isTabulated: boolean,
  context: ReportContext,
): Markup {
  const itemGroups = [...groupValues(calculations, ({ component }) => component.itemId).values()]
  const [firstBlock, ...otherBlocks] = isTabulated
    ? itemGroups.flatMap((itemCalculations) => renderTabulatedItem(itemCalculations, context))
    : calculations.map((calculation) => renderWorking(calculation, context))
  return createMarkup`<div class="unbroken">
      <h3>${calculations[0]?.description.name}</h3>
      <p class="note muted"><strong>In real practice.</strong> ${context.formatText(calculations[0]?.description.practice ?? [])}</p>
      ${firstBlock}
    </div>
    ${otherBlocks}`
}

export function createChecksSection(context: ReportContext): ReportSection {
  const title = "Checks and working"
  const calculations = listCalculations(context)
  if (calculations.length === 0) {
    return { title, introduction: "Nothing placed so far has an engineering check.", blocks: [] }
  }
  const isTabulated = calculations.length > MAX_UNTABULATED_CALCULATION_COUNT
  const checkGroups = [...groupValues(calculations, ({ result }) => result.checkType)]
  const tableNote = isTabulated
    ? " For each item, the worst case comes first with its formulas, and the others follow step by step in a table."
    : ""
  return {
    title,
    introduction: `Components are numbered as in the build sequence, and those with the same inputs share one calculation.${tableNote} A percentage is the share of the limit that is used.`,
    blocks: [
      renderTable(
        SUMMARY_COLUMNS,
        checkGroups.map(([checkType, group]) => createSummaryRow(checkType, group)),
      ),
      ...checkGroups.map(([, group]) => renderCheckType(group, isTabulated, context)),
    ],
  }
}

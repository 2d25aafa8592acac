import { CHECK_NAMES, type CheckType } from "../../checks"
import { groupValues } from "../../collections"
import { clampValue } from "../../geometry"
import { type Calculation, listCalculations } from "./list-calculations"
import { type Content, createMarkup, type Markup } from "./markup"
import { type Column, renderOutcome, renderTable } from "./render-elements"
import { renderSchedule } from "./render-schedule"
import { renderWorking } from "./render-working"
import type { ReportContext, ReportSection } from "./report-context"

/** A project with at most this many calculations has all of them worked in full. */
const MAX_UNABRIDGED_CALCULATION_COUNT = 12
const MAX_WORKED_FAILURES_PER_ITEM = 5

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

/** Works an item's failures in full, or else its highest utilization, and tabulates the rest. */
function renderAbridgedItem(
  calculations: readonly Calculation[],
  context: ReportContext,
): Markup[] {
  const workedCount = clampValue(
    calculations.filter(isFailure).length,
    1,
    MAX_WORKED_FAILURES_PER_ITEM,
  )
  const workedCalculations = [...calculations]
    .sort((first, second) => second.result.utilization - first.result.utilization)
    .slice(0, workedCount)
  const otherCalculations = calculations.filter(
    (calculation) => !workedCalculations.includes(calculation),
  )
  const workings = workedCalculations.map((calculation) => renderWorking(calculation, context))
  const baseline = workedCalculations.at(-1)
  return baseline && otherCalculations.length > 0
    ? [...workings, renderSchedule(otherCalculations, baseline, context)]
    : workings
}

function renderCheckType(
  calculations: readonly Calculation[],
  isAbridged: boolean,
  context: ReportContext,
): Markup {
  const itemGroups = [...groupValues(calculations, ({ component }) => component.itemId).values()]
  const [firstBlock, ...otherBlocks] = isAbridged
    ? itemGroups.flatMap((itemCalculations) => renderAbridgedItem(itemCalculations, context))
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
  const isAbridged = calculations.length > MAX_UNABRIDGED_CALCULATION_COUNT
  const checkGroups = [...groupValues(calculations, ({ result }) => result.checkType)]
  const scope = isAbridged
    ? "For each item, the worst case is worked in full and the others follow with their deciding step."
    : "Components with the same inputs share one calculation."
  return {
    title,
    introduction: `Components are numbered as in the build sequence. ${scope} A percentage is the share of the limit that is used.`,
    blocks: [
      renderTable(
        SUMMARY_COLUMNS,
        checkGroups.map(([checkType, group]) => createSummaryRow(checkType, group)),
      ),
      ...checkGroups.map(([, group]) => renderCheckType(group, isAbridged, context)),
    ],
  }
}

import { getCatalogItem } from "../../catalog"
import type { CalculationStep, DescribedCriterion } from "../../checks"
import { findHint } from "../../evaluation"
import type { Calculation, CalculationInput } from "./list-calculations"
import { createMarkup, type Markup } from "./markup"
import { renderNote, renderOutcome } from "./render-elements"
import { formatLocation, formatSequenceNumbers, type ReportContext } from "./report-context"

const COMPARISON_SIGNS = {
  atMost: { pass: "≤", fail: ">" },
  atLeast: { pass: "≥", fail: "<" },
} as const

/** "66.7 kPa ≤ 75 kPa". */
export function formatComparison(
  { value, limit, comparison, outcome }: DescribedCriterion,
  { formatText }: ReportContext,
): string {
  return formatText([value, ` ${COMPARISON_SIGNS[comparison][outcome]} `, limit])
}

/** The position of a single component, or the number of components that share the calculation. */
export function describeScope(
  { component, components }: Calculation,
  context: ReportContext,
): string {
  return components.length === 1 ? formatLocation(component, context) : `${components.length} alike`
}

function renderInput({ label, valueText, sourceText, isChangedGiven }: CalculationInput): Markup {
  return createMarkup`<div class="line">
    <div class="pair"><span>${label}</span><strong>${valueText}</strong></div>
    ${renderNote(sourceText, isChangedGiven ? "warning" : "muted")}
  </div>`
}

/** "30 kN/m ÷ 0.45 m = 66.7 kPa", or the result alone for a table look-up. */
export function renderArithmetic(
  { arithmetic, result }: CalculationStep,
  { formatText }: ReportContext,
): Markup {
  return createMarkup`${arithmetic && `${formatText(arithmetic)} = `}<strong>${formatText([result])}</strong>`
}

function renderStep(step: CalculationStep, context: ReportContext): Markup {
  return createMarkup`<div class="line">
    <div class="pair"><span>${step.label}</span><span class="muted">${context.formatText(step.method)}</span></div>
    <div>${renderArithmetic(step, context)}</div>
  </div>`
}

function renderCriterion(criterion: DescribedCriterion, context: ReportContext): Markup {
  const { label, utilization, percentText, outcome } = criterion
  const barPercent = Math.round(Math.min(utilization, 1) * 100)
  return createMarkup`<div class="criterion">
    <span>${label}</span>
    <strong>${formatComparison(criterion, context)}</strong>
    <span class="bar ${outcome}"><span style="width:${barPercent}%"></span></span>
    <strong class="percent ${outcome}">${percentText}</strong>
  </div>`
}

/** A calculation in full: its inputs with their sources, each step, and each limit. */
export function renderWorking(calculation: Calculation, context: ReportContext): Markup {
  const { component, components, result, description, inputs } = calculation
  const hint = findHint(component, result, context.document.project.units)
  return createMarkup`<article class="working unbroken">
    <div class="pair working-title">
      <h4>No. ${formatSequenceNumbers(components, context)} · ${getCatalogItem(component.itemId).name}
        <span class="note muted">${describeScope(calculation, context)}</span></h4>
      ${renderOutcome(result.outcome)}
    </div>
    <p class="formula note">${context.formatText(description.formula)}</p>
    <div class="columns">
      <div><div class="overline">Inputs</div>${inputs.map(renderInput)}</div>
      <div class="steps"><div class="overline">Working</div>${description.steps.map((step) => renderStep(step, context))}</div>
    </div>
    <div class="verdict">
      ${description.criteria.map((criterion) => renderCriterion(criterion, context))}
      <p>${context.formatText(description.interpretation)} <strong>${hint && context.formatText(hint.message)}</strong></p>
    </div>
  </article>`
}

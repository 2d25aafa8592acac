import { type CheckDescription, describeCheck } from "../../checks"
import { groupValues } from "../../collections"
import { describeInputSources, type InputSource } from "../../evaluation"
import type { CheckResult, PlacedComponent } from "../../project"
import { sortByBuildOrder } from "../../sequence"
import type { ReportContext } from "./report-context"

const NO_SOURCE: InputSource = { message: [], isChangedGiven: false }
const CHALLENGE_SOURCE: InputSource = { message: ["Set by the challenge"], isChangedGiven: false }

export interface CalculationInput {
  readonly name: string
  readonly label: string
  readonly valueText: string
  readonly sourceText: string
  readonly isChangedGiven: boolean
}

/** One check, shared by the components of an item whose inputs and results print alike. */
export interface Calculation {
  /** The first of `components`. */
  readonly component: PlacedComponent
  readonly components: readonly PlacedComponent[]
  readonly result: CheckResult
  readonly description: CheckDescription
  readonly inputs: readonly CalculationInput[]
}

function createCalculation(
  component: PlacedComponent,
  result: CheckResult,
  { document, formatText }: ReportContext,
): Calculation {
  const description = describeCheck(result)
  const derivedInputs = document.analysis.getDerivedInputs(component.id)
  const sourcesByName = describeInputSources(component, derivedInputs, document.project)
  const inputs = description.inputs.map(({ name, label, value }) => {
    const source = sourcesByName[name] ?? NO_SOURCE
    const isSetByChallenge = source.isChangedGiven && document.project.lockedInputs.includes(name)
    const { message, isChangedGiven } = isSetByChallenge ? CHALLENGE_SOURCE : source
    return {
      name,
      label,
      valueText: formatText(value),
      sourceText: formatText(message),
      isChangedGiven,
    }
  })
  return { component, components: [component], result, description, inputs }
}

function createGroupKey({ component, result, inputs }: Calculation): string {
  const inputKeys = inputs.map(({ label, valueText, isChangedGiven }) => [
    label,
    valueText,
    isChangedGiven,
  ])
  return JSON.stringify([component.itemId, result.outcome, inputKeys])
}

/** Drops each source that the two do not share, unless it reports a changed given. */
function mergeCalculations(first: Calculation, second: Calculation): Calculation {
  const inputs = first.inputs.map((input, index) =>
    input.isChangedGiven || input.sourceText === second.inputs[index]?.sourceText
      ? input
      : { ...input, sourceText: "" },
  )
  return { ...first, inputs, components: [...first.components, ...second.components] }
}

/** Every checked component belongs to exactly one calculation. They are in build order. */
export function listCalculations(context: ReportContext): Calculation[] {
  const { components, resultsByComponentId } = context.document
  const calculations = sortByBuildOrder(components).flatMap((component) => {
    const result = resultsByComponentId.get(component.id)
    return result ? createCalculation(component, result, context) : []
  })
  return [...groupValues(calculations, createGroupKey).values()].map((group) =>
    group.reduce(mergeCalculations),
  )
}

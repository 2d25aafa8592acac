import { createContext, runInContext } from "node:vm"

import fc from "fast-check"

import { evaluateComponent } from "."
import { checkedItems, createScenarioArbitrary } from "../../test/check-scenarios"
import { describeCheck } from "../checks"
import { formatMessage, UNIT_SYSTEMS } from "../units"

/** Operands and results are shown to three significant digits and at most six decimals. */
const RELATIVE_TOLERANCE = 0.015
const ABSOLUTE_TOLERANCE = 0.5e-6

const calculatorContext = createContext({ sqrt: Math.sqrt })

/** Does what a student does: drops the units and types the rest into a calculator. */
function calculateText(text) {
  const expression = text
    .replaceAll(",", "")
    .replace(/R-|[A-Za-z][A-Za-z·/²³⁴]*/g, "")
    .replace(
      /[×÷−²⁴√π]/g,
      (symbol) =>
        ({ "×": "*", "÷": "/", "−": "-", "²": "**2", "⁴": "**4", "√": "sqrt", π: Math.PI })[symbol],
    )
  return runInContext(expression, calculatorContext)
}

function listIncorrectSteps(evaluation, unitSystem) {
  return describeCheck(evaluation)
    .steps.filter(({ arithmetic }) => arithmetic !== null)
    .map(({ arithmetic, result }) => [
      formatMessage(arithmetic, unitSystem),
      formatMessage([result], unitSystem),
    ])
    .filter((texts) => {
      const [calculated, displayed] = texts.map(calculateText)
      return !(
        Math.abs(calculated - displayed) <=
        displayed * RELATIVE_TOLERANCE + ABSOLUTE_TOLERANCE
      )
    })
}

test.each(checkedItems)("the displayed working of $id gives its displayed results", (item) => {
  fc.assert(
    fc.property(createScenarioArbitrary(item), ({ component, derivedInputs, settings }) => {
      const evaluation = evaluateComponent(component, derivedInputs, settings)
      expect(
        UNIT_SYSTEMS.flatMap((unitSystem) => listIncorrectSteps(evaluation, unitSystem)),
      ).toEqual([])
    }),
    { seed: 1, numRuns: 30 },
  )
})

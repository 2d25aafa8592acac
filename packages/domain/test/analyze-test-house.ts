import { analyzeHouse } from "../src/analysis"
import type { HouseSettings, PlacedComponent } from "../src/project"
import { formatMessage } from "../src/units"
import { TEST_SETTINGS } from "./create-test-component"

/** The flags of one rule, with their message as metric text. */
export function findFlags(ruleId: string, components: readonly PlacedComponent[]) {
  return analyzeHouse(TEST_SETTINGS, components)
    .flags.filter((flag) => flag.ruleId === ruleId)
    .map((flag) => ({ ...flag, text: formatMessage(flag.message, "metric") }))
}

export function findFlaggedIds(ruleId: string, components: readonly PlacedComponent[]) {
  return findFlags(ruleId, components).map((flag) => flag.componentId)
}

/** One model value of `component` in a house that also holds `otherComponents`. */
export function findDerivedInput(
  component: PlacedComponent,
  inputName: string,
  otherComponents: readonly PlacedComponent[],
  settings: HouseSettings = TEST_SETTINGS,
) {
  const components = [...new Set([...otherComponents, component])]
  const input = analyzeHouse(settings, components).getDerivedInputs(component.id)[inputName]
  return input && { value: input.value, source: formatMessage(input.source, "metric") }
}

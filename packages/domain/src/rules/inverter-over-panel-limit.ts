import { groupValues, sumValues } from "../collections"
import { getStoredInput, type PlacedComponent, type RuleFlag } from "../project"
import { getMaxInverterKw } from "../reference"
import { type DerivedInputsById, filterByTrait, findPanel, type Network } from "../systems"
import { createMessage, createQuantity, isAtMost } from "../units"
import { createFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagInverters(solar: Network, sharedInputsById: DerivedInputsById): RuleFlag[] {
  const getOutputKw = (inverter: PlacedComponent): number =>
    sharedInputsById.get(inverter.id)?.inverterKwAc?.value ??
    getStoredInput(inverter, "inverterKwAc")
  const invertersByPanel = groupValues(filterByTrait(solar.components, "inverter"), (inverter) =>
    findPanel(solar, inverter),
  )
  return [...invertersByPanel].flatMap(([panel, inverters]) => {
    const lastInverter = inverters.at(-1)
    if (!panel || !lastInverter) return []
    const panelRatingA = getStoredInput(panel, "panelRatingA")
    const limitKw = getMaxInverterKw(panelRatingA)
    const totalKw = sumValues(inverters, getOutputKw)
    if (isAtMost(totalKw, limitKw)) return []
    const output = createQuantity(totalKw, "power")
    const limit = createQuantity(limitKw, "power")
    const rating = createQuantity(panelRatingA, "current")
    return createFlag("inverter-over-panel-limit", lastInverter, {
      severity: "error",
      message: createMessage`Inverter output of ${output} is over the 120% limit of the ${rating} panel, whose busbar could overheat.`,
      remedy: createMessage`Feed the panel at most ${limit}, or use a larger or a second panel.`,
      action: { type: "openCard" },
      dueStep: null,
    })
  })
}

/** One flag for each overfed panel, on the inverter that was placed last. */
export function flagInvertersOverPanelLimit(context: RuleContext): RuleFlag[] {
  return context.callMemoized(
    flagInverters,
    context.networks.solar,
    context.derivedInputsByCheckType.solar,
  )
}

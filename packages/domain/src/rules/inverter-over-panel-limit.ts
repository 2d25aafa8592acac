import { getStoredInput, type PlacedComponent, type RuleFlag } from "../project"
import { getMaxInverterKw } from "../reference"
import {
  type DerivedInputsById,
  filterByTrait,
  findPanel,
  groupValues,
  type Network,
} from "../systems"
import { createQuantity, isAtMost } from "../units"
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
    const lastInverter = inverters[inverters.length - 1]
    if (!panel || !lastInverter) return []
    const panelRatingA = getStoredInput(panel, "panelRatingA")
    const limitKw = getMaxInverterKw(panelRatingA)
    const totalKw = inverters.reduce((sumKw, inverter) => sumKw + getOutputKw(inverter), 0)
    if (isAtMost(totalKw, limitKw)) return []
    return createFlag("inverter-over-panel-limit", lastInverter, {
      severity: "error",
      message: [
        "Inverter output of ",
        createQuantity(totalKw, "power"),
        " is over the 120% limit of this ",
        createQuantity(panelRatingA, "current"),
        " panel, whose busbar could overheat.",
      ],
      remedy: [
        "Feed the panel at most ",
        createQuantity(limitKw, "power"),
        ", or use a larger or a second panel.",
      ],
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

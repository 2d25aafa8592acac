import type { RuleFlag } from "../project"
import { flagBedroomsWithoutEscapeWindow } from "./bedroom-without-escape-window"
import { flagBedroomsWithoutSmokeAlarm } from "./bedroom-without-smoke-alarm"
import { flagBreakersOverOutletLimit } from "./breaker-over-outlet-limit"
import { flagCircuitsWithoutPanel } from "./circuit-without-panel"
import { flagNarrowingDrains } from "./drain-narrows"
import { flagUphillDrains } from "./drain-runs-uphill"
import { flagDrainsWithoutSewer } from "./drain-without-sewer"
import { flagDrainsWithoutVent } from "./drain-without-vent"
import { flagDuctsWithoutAirHandler } from "./duct-without-air-handler"
import { flagFailedChecks } from "./failed-check"
import { flagInvertersOverPanelLimit } from "./inverter-over-panel-limit"
import { flagMissingConnections } from "./missing-connection"
import { flagMissingPrerequisites } from "./missing-prerequisite"
import { flagFixturesWithoutDrain } from "./no-sanitary-connection"
import { flagMissingWaterSupply } from "./no-water-supply"
import { flagOpenPerimeters } from "./open-perimeter"
import { flagOpeningsWithoutHeader } from "./opening-without-header"
import { flagTypedDemandsBelowModel } from "./typed-demand-below-model"
import type { Rule, RuleContext } from "./types"
import { flagUninsulatedRoof } from "./uninsulated-roof"
import { flagUnpoweredDevices } from "./unpowered-device"
import { flagUnsupportedBeams } from "./unsupported-beam"
import { flagUnsupportedFraming } from "./unsupported-framing"
import { flagUnsupportedPosts } from "./unsupported-post"

/** Errors that name the very thing which the component's prerequisite asks for. */
const ESSENTIAL_LINK_RULES = [
  flagUnsupportedBeams,
  flagFixturesWithoutDrain,
  flagCircuitsWithoutPanel,
]

/** Warnings about a support or a connection, which wait until the component's prerequisites exist. */
const OTHER_LINK_RULES = [
  flagUnsupportedPosts,
  flagUnsupportedFraming,
  flagOpeningsWithoutHeader,
  flagUnpoweredDevices,
  flagDuctsWithoutAirHandler,
  flagDrainsWithoutSewer,
  flagMissingWaterSupply,
  flagMissingConnections,
]

const INDEPENDENT_RULES = [
  flagTypedDemandsBelowModel,
  flagOpenPerimeters,
  flagUninsulatedRoof,
  flagDrainsWithoutVent,
  flagUphillDrains,
  flagBedroomsWithoutEscapeWindow,
  flagBedroomsWithoutSmokeAlarm,
  flagInvertersOverPanelLimit,
]

function applyRules(rules: readonly Rule[], context: RuleContext): RuleFlag[] {
  return rules.flatMap((rule) => rule(context))
}

/** Drops the flags of components for which one of `causes` already reports the same fault. */
function omitExplained(flags: readonly RuleFlag[], causes: readonly RuleFlag[]): RuleFlag[] {
  const explainedIds = new Set(causes.map((cause) => cause.componentId))
  return flags.filter((flag) => !explainedIds.has(flag.componentId))
}

export function runRules(context: RuleContext): RuleFlag[] {
  const essentialLinkFlags = applyRules(ESSENTIAL_LINK_RULES, context)
  const prerequisiteFlags = omitExplained(flagMissingPrerequisites(context), essentialLinkFlags)
  const narrowingFlags = flagNarrowingDrains(context)
  const failedCheckFlags = omitExplained(flagFailedChecks(context), narrowingFlags)
  return [
    ...essentialLinkFlags,
    ...prerequisiteFlags,
    ...omitExplained(applyRules(OTHER_LINK_RULES, context), prerequisiteFlags),
    ...narrowingFlags,
    ...failedCheckFlags,
    ...omitExplained(flagBreakersOverOutletLimit(context), failedCheckFlags),
    ...applyRules(INDEPENDENT_RULES, context),
  ]
}

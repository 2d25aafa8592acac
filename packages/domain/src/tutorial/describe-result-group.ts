import { getCatalogItem, getItemNoun } from "../catalog"
import { type CheckType, formatPercentUsed } from "../checks"
import type { HouseSettings } from "../project"
import { describeComponent } from "../sequence"
import { formatCount, joinPhrases, type Message } from "../units"
import type { ResultGroup } from "./types"

const QUESTIONS_BY_CHECK_TYPE: Readonly<Record<CheckType, string>> = {
  footing: "Can the soil carry the finished house without the footing sinking?",
  beam: "Can it bridge the gap between its supports without breaking or sagging?",
  rValue: "Do the layers slow the flow of heat enough for this climate?",
  plumbing: "Is the pipe wide enough for everything that drains into it?",
  duct: "Is the duct large enough to carry its air quietly?",
  serviceLoad: "Can the panel supply everything that is likely to be on at once?",
  branchCircuit: "Can the circuit run its load without tripping or overheating?",
  solar: "Is the inverter the right size for the panels that feed it?",
}

/** What a check asks, for a learner who meets it for the first time. */
export function getCheckQuestion(checkType: CheckType): string {
  return QUESTIONS_BY_CHECK_TYPE[checkType]
}

/** As in "Strip footing × 4" or "Solar array and solar inverter". */
export function formatGroupTitle({ components, governingComponent }: ResultGroup): string {
  const { id, name } = getCatalogItem(governingComponent.itemId)
  const otherItemIds = [...new Set(components.map(({ itemId }) => itemId))].filter(
    (itemId) => itemId !== id,
  )
  if (otherItemIds.length > 0) return joinPhrases([name, ...otherItemIds.map(getItemNoun)], "and")
  return components.length > 1 ? `${name} × ${components.length}` : name
}

/** Says which of several like components is shown, and why. Null when there is only one. */
export function describeGoverningCase(
  { components, governingComponent, failCount }: ResultGroup,
  settings: HouseSettings,
): Message | null {
  const likeCount = components.filter(({ itemId }) => itemId === governingComponent.itemId).length
  if (likeCount === 1) return null
  const verdict =
    failCount > 0
      ? `${failCount} of ${components.length} failed. This is the worst`
      : `${likeCount === 2 ? "Both" : `All ${likeCount}`} pass. This one is nearest its limit`
  const position = describeComponent(governingComponent, settings)
  return [verdict, ":\n", ...position]
}

/** As in "14 checks · up to 96% of limit" or "2 of 14 failed". */
export function summarizeGroup({ components, governingResult, failCount }: ResultGroup): string {
  if (failCount > 0) return `${failCount} of ${components.length} failed`
  const qualifier = components.length > 1 ? "up to " : ""
  return `${formatCount(components.length, "check")} · ${qualifier}${formatPercentUsed(governingResult)} of limit`
}

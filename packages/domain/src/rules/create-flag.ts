import {
  type ConnectionKind,
  getCatalogItem,
  getItemIdsWithTrait,
  getItemNoun,
  type ItemId,
  type ItemTrait,
} from "../catalog"
import type { PlacedComponent, RuleFlag } from "../project"
import { getTargetItemIds, type UnsupportedComponent } from "../systems"
import { joinPhrases } from "../units"

type FlagContent = Omit<RuleFlag, "id" | "ruleId" | "componentId">
type Suggestion = Pick<RuleFlag, "action" | "dueStep">
type FlagText = Pick<RuleFlag, "severity" | "message" | "remedy">

export function createFlag(
  ruleId: string,
  component: PlacedComponent,
  content: FlagContent,
): RuleFlag {
  return { id: `${ruleId}:${component.id}`, ruleId, componentId: component.id, ...content }
}

function getLastStep(itemIds: readonly ItemId[]): number {
  return Math.max(...itemIds.map((itemId) => getCatalogItem(itemId).tutorialStep))
}

/** Names the items that a connection accepts: "service panel or junction box". */
function describeTargets(component: PlacedComponent, kind: ConnectionKind): string {
  return joinPhrases(getTargetItemIds(component.itemId, kind).map(getItemNoun), "or")
}

/** A flag that connecting `component` clears. It is due once both ends have been taught. */
export function createConnectionFlag(
  ruleId: string,
  component: PlacedComponent,
  kind: ConnectionKind,
  text: Omit<FlagText, "remedy"> & Partial<FlagText>,
): RuleFlag {
  return createFlag(ruleId, component, {
    remedy: [`Connect it to the nearest ${describeTargets(component, kind)}.`],
    ...text,
    action: { type: "connect", connectionKind: kind },
    dueStep: getLastStep([component.itemId, ...getTargetItemIds(component.itemId, kind)]),
  })
}

/** The action and due step of a flag that placing the first of `itemIds` clears. */
export function suggestFirstItem([itemId]: readonly ItemId[]): Suggestion {
  if (!itemId) return { action: null, dueStep: null }
  return { action: { type: "showItem", itemId }, dueStep: getCatalogItem(itemId).tutorialStep }
}

export function suggestItem(trait: ItemTrait): Suggestion {
  return suggestFirstItem(getItemIdsWithTrait(trait))
}

/** A flag that marks where a component lacks support, and suggests its usual host. */
export function createSupportFlag(
  ruleId: string,
  { component, points, segments }: UnsupportedComponent,
  text: FlagText,
): RuleFlag {
  const { hosts, tutorialStep } = getCatalogItem(component.itemId)
  return createFlag(ruleId, component, {
    ...text,
    action: suggestFirstItem(hosts).action,
    dueStep: tutorialStep,
    points,
    segments,
  })
}

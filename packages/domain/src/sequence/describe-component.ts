import { findOptionDefinition, getCatalogItem } from "../catalog"
import { getArea, getCenter } from "../geometry"
import {
  type ComponentDraft,
  findFixedStorey,
  getEndStorey,
  getLengthM,
  getSelectedOption,
  type HouseSettings,
} from "../project"
import { createQuantity, type Message } from "../units"

type MessagePart = Message[number]

const ROOM_USE_OPTION_NAME = "use"

function describeRoomUse(component: ComponentDraft): MessagePart | null {
  const option = findOptionDefinition(component.itemId, ROOM_USE_OPTION_NAME)
  if (!option) return null
  const choiceId = getSelectedOption(component, option.name)
  return option.choices.find(({ id }) => id === choiceId)?.label ?? null
}

function describeStoreys(component: ComponentDraft, settings: HouseSettings): string | null {
  const hasFixedStorey = findFixedStorey(getCatalogItem(component.itemId), settings) !== null
  if (settings.storeys === 1 || hasFixedStorey) return null
  const endStorey = getEndStorey(component)
  return endStorey > component.storey
    ? `storeys ${component.storey} to ${endStorey}`
    : `storey ${component.storey}`
}

/** Returns the name of the outer third of `extentM` that `positionM` is in or beyond. */
function findOuterThird(
  positionM: number,
  extentM: number,
  [startName, endName]: readonly [string, string],
): string | null {
  if (positionM < extentM / 3) return startName
  return positionM > (extentM * 2) / 3 ? endName : null
}

function describePosition(component: ComponentDraft, settings: HouseSettings): string | null {
  const center = getCenter(component)
  const row = findOuterThird(center.y, settings.depthM, ["north", "south"])
  const column = findOuterThird(center.x, settings.widthM, ["west", "east"])
  if (row && column) return `${row}-${column}`
  const side = row ?? column
  if (side) return `${side} side`
  const spansHouse = component.w > settings.widthM / 2 && component.h > settings.depthM / 2
  return spansHouse ? null : "centre"
}

function describeSize(component: ComponentDraft): MessagePart | null {
  const { placementKind } = getCatalogItem(component.itemId)
  if (placementKind === "line") return createQuantity(getLengthM(component), "length")
  return placementKind === "area" ? createQuantity(getArea(component), "area") : null
}

/** Tells a component from others of its item, as in "storey 2 · north side · 8.40 m". */
export function describeComponent(component: ComponentDraft, settings: HouseSettings): Message {
  return [
    describeRoomUse(component),
    describeStoreys(component, settings),
    describePosition(component, settings),
    describeSize(component),
  ]
    .filter((part) => part !== null)
    .flatMap((part, index) => (index === 0 ? [part] : [" · ", part]))
}

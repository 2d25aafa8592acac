import { getCatalogItem, getItemNoun } from "../catalog"
import { groupValues } from "../collections"
import { findLockedInputError, type ProjectDocument } from "../commands"
import { getCenter, getCorners, getPointDistance, type Point } from "../geometry"
import {
  type ComponentDraft,
  getEndStorey,
  getVerticalZone,
  type HouseSettings,
  type PlacedComponent,
  selectByItemIds,
} from "../project"
import type { Message } from "../units"
import { GIVEN_INPUTS } from "./given-inputs"
import { getStartingComponents } from "./starting-components"
import type { Challenge, StartingComponent } from "./types"

/** A point item may shift by one grid step. The extent of a line or an area sets its load. */
const POINT_TOLERANCE_M = 0.4
const EXTENT_TOLERANCE_M = 0.05

/** A room's use decides which rules apply to it. It is not locked, so that new rooms can have any use. */
const ROOM_USE_OPTION = "use"

const SETTING_NAMES: readonly (keyof HouseSettings)[] = [
  "widthM",
  "depthM",
  "storeys",
  "climateZone",
]

interface Comparison {
  readonly retainedById: ReadonlyMap<string, PlacedComponent>
  /** The first way in which the problem differs from the one that was set. */
  readonly violation: Message | null
}

function areVerticesNear(vertices: readonly Point[], others: readonly Point[]): boolean {
  return vertices.every((vertex) =>
    others.some((other) => getPointDistance(vertex, other) <= EXTENT_TOLERANCE_M),
  )
}

function hasSamePosition(component: ComponentDraft, original: ComponentDraft): boolean {
  if (!original.path && getCatalogItem(original.itemId).placementKind !== "area") {
    return getPointDistance(getCenter(component), getCenter(original)) <= POINT_TOLERANCE_M
  }
  const vertices = component.path ?? getCorners(component)
  const originalVertices = original.path ?? getCorners(original)
  return areVerticesNear(vertices, originalVertices) && areVerticesNear(originalVertices, vertices)
}

function isAtSameLocation(component: ComponentDraft, original: ComponentDraft): boolean {
  return (
    component.storey === original.storey &&
    getEndStorey(component) === getEndStorey(original) &&
    getVerticalZone(component) === getVerticalZone(original) &&
    hasSamePosition(component, original)
  )
}

function describeDifference(
  original: StartingComponent,
  current: PlacedComponent | undefined,
): Message {
  const noun = getItemNoun(original.itemId)
  if (!current) return [`You deleted the ${noun}, which must stay. Undo brings it back.`]
  if (!isAtSameLocation(current, original)) {
    return [`You moved or resized the ${noun}, which must stay as drawn. Undo puts it back.`]
  }
  return [`You changed a given value of the ${noun}. Undo puts it back.`]
}

/** Commands enforce the locks, but an imported file may have been edited without them. */
function findBrokenLock(
  challenge: Challenge,
  { project, components }: ProjectDocument,
): Message | null {
  if (SETTING_NAMES.some((name) => project[name] !== challenge.settings[name])) {
    return ["The size of the house or its climate zone has changed. Restart the challenge."]
  }
  const originalsByItemId = groupValues(getStartingComponents(challenge), ({ itemId }) => itemId)
  const alteredComponent = components.find((component) =>
    [null, ...(originalsByItemId.get(component.itemId) ?? [])].every((original) =>
      findLockedInputError(component, original, challenge.lockedInputs),
    ),
  )
  if (!alteredComponent) return null
  return [
    `A fixed value of the ${getItemNoun(alteredComponent.itemId)} has changed. Restart the challenge.`,
  ]
}

/** Pairs each starting component that must stay with one that has its location and given values. */
export function compareWithStart(challenge: Challenge, document: ProjectDocument): Comparison {
  const { index } = document.analysis
  const originals = getStartingComponents(challenge)
  const fixedInputs = [...GIVEN_INPUTS, ROOM_USE_OPTION, ...challenge.lockedInputs]
  const reservedIds = new Set(originals.map(({ id }) => id))
  const retainedById = new Map<string, PlacedComponent>()
  let violation = findBrokenLock(challenge, document)

  for (const original of originals.filter(({ id }) => !challenge.replaceableIds.includes(id))) {
    const equivalent = selectByItemIds(index, [original.itemId]).find(
      (component) =>
        (component.id === original.id || !reservedIds.has(component.id)) &&
        isAtSameLocation(component, original) &&
        !findLockedInputError(component, original, fixedInputs),
    )
    if (equivalent) {
      reservedIds.add(equivalent.id)
      retainedById.set(original.id, equivalent)
    } else {
      violation ??= describeDifference(original, index.componentsById.get(original.id))
    }
  }
  return { retainedById, violation }
}

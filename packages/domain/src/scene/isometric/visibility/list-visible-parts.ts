import { getCatalogItem, type ItemId } from "../../../catalog"
import { memoizeByReference } from "../../../collections"
import { getComponentIndex, type PlacedComponent, selectByItemIds } from "../../../project"
import { isItemDimmed, isItemVisible } from "../../common"
import type { IsometricOptions } from "../../types"
import { isGroundLayer, type Part, type View } from "../drawing"
import { getHouseLayout, getShapeKind, type HouseLayout } from "../layout"
import { createViewPart } from "../rendering"
import { getParts } from "../shapes"
import { type ClipPart, createCutaway, isAboveStorey } from "./cutaway"
import { removeEnclosedComponents } from "./remove-enclosed-components"
import { removeHiddenParts } from "./remove-hidden-parts"
import type { ScenePart } from "./scene-part"
import { ROLES_BY_KIND } from "./shape-roles"

export interface VisibleParts {
  readonly solidParts: readonly ScenePart[]
  /** Parts that X-ray or an active discipline fades. */
  readonly fadedParts: readonly ScenePart[]
}

const getScenePartCache = memoizeByReference<View, WeakMap<Part, ScenePart>>(() => new WeakMap())

/** Faded parts are a backdrop, so they gain no detail from zooming in. */
const FADED_RESOLUTION_M = 0.245
/** In a large footprint, single studs and shingles only add up to a haze. */
const FADED_RESOLUTION_M_PER_M2 = 0.0005

const getFadedView = memoizeByReference((view: View): View => ({
  ...view,
  resolutionM: Math.max(
    view.resolutionM,
    FADED_RESOLUTION_M,
    view.widthM * view.depthM * FADED_RESOLUTION_M_PER_M2,
  ),
}))

/** True when X-ray or an active discipline lets the learner see through the ground and the house. */
export function isSeeThrough({ isXray, activeDisciplineId }: IsometricOptions): boolean {
  return isXray || activeDisciplineId !== null
}

function isItemFaded(itemId: ItemId, options: IsometricOptions): boolean {
  if (options.activeDisciplineId) return isItemDimmed(itemId, options)
  // A foundation's own drain and vents fade with it, so that they do not compete with the trades.
  const { stage, disciplineId } = getCatalogItem(itemId)
  const isFoundationWork = stage === "foundation" && disciplineId !== "plumbing"
  return (
    options.isXray && (isFoundationWork || ROLES_BY_KIND[getShapeKind({ itemId })] !== "service")
  )
}

/** Reuses a part's object while its clip is unchanged, which keeps its path data cached. */
function listSceneParts(
  components: readonly PlacedComponent[],
  layout: HouseLayout,
  view: View,
  clipPart: ClipPart,
): ScenePart[] {
  const cache = getScenePartCache(view)
  const sceneParts: ScenePart[] = []
  for (const component of components) {
    const kind = getShapeKind(component)
    for (const part of getParts(component, layout)) {
      const clip = clipPart(part, kind)
      if (!clip) continue
      let scenePart = cache.get(part)
      if (scenePart?.clip.minZ !== clip.minZ || scenePart.clip.maxZ !== clip.maxZ) {
        scenePart = {
          ...createViewPart(part, view, clip),
          component,
          kind,
        }
        cache.set(part, scenePart)
      }
      sceneParts.push(scenePart)
    }
  }
  return sceneParts
}

/** `isIncluded` leaves out items that a small picture has no room for. */
export function listVisibleParts(
  options: IsometricOptions,
  view: View,
  isIncluded: (itemId: ItemId) => boolean = () => true,
): VisibleParts {
  const { components, settings, storey } = options
  const index = getComponentIndex(components)
  const visibleItemIds = [...index.componentsByItemId.keys()].filter((itemId) =>
    isItemVisible(itemId, options),
  )
  const visibleKinds = new Set(visibleItemIds.map((itemId) => getShapeKind({ itemId })))

  const isCovered = (itemId: ItemId): boolean => {
    const { appearance, disciplineId } = getCatalogItem(itemId)
    const isRevealed =
      disciplineId === options.activeDisciplineId ||
      (options.isXray && ROLES_BY_KIND[appearance.kind] === "service")
    return (
      appearance.coveredBy !== undefined && visibleKinds.has(appearance.coveredBy) && !isRevealed
    )
  }
  const selectComponents = (isSelected: (itemId: ItemId) => boolean): PlacedComponent[] =>
    selectByItemIds(
      index,
      visibleItemIds.filter(
        (itemId) => isIncluded(itemId) && isSelected(itemId) && !isCovered(itemId),
      ),
    ).filter((component) => storey === "all" || !isAboveStorey(component, storey))
  const solidComponents = selectComponents((itemId) => !isItemFaded(itemId, options))
  const fadedComponents = selectComponents(
    (itemId) =>
      isItemFaded(itemId, options) && ROLES_BY_KIND[getShapeKind({ itemId })] !== "infill",
  )

  // The foundation stays in view until entry steps or a lawn stand on the ground.
  const isGroundClosed =
    visibleKinds.has("lawn") || (visibleKinds.has("backfill") && visibleKinds.has("door"))
  const minZ = isGroundClosed && !isSeeThrough(options) ? 0 : -Infinity
  const clipPart = createCutaway(solidComponents, storey, minZ, view)
  const layout = getHouseLayout(settings, components)
  const listSolidParts = (selection: readonly PlacedComponent[]): ScenePart[] =>
    listSceneParts(selection, layout, view, clipPart)
  const solidParts = listSolidParts(removeEnclosedComponents(solidComponents, listSolidParts))
  return {
    solidParts: options.isXray
      ? solidParts.filter(({ layer }) => !isGroundLayer(layer))
      : removeHiddenParts(solidParts),
    fadedParts: listSceneParts(fadedComponents, layout, getFadedView(view), clipPart),
  }
}

import { type CatalogItem, getCatalogItem } from "../catalog"
import { generateHouse } from "../generator"
import {
  getComponentIndex,
  type HouseSettings,
  type PlacedComponent,
  selectByTrait,
} from "../project"

let cachedHouse: { readonly key: string; readonly components: readonly PlacedComponent[] } | null =
  null

/**
 * The finished house that the steps are taken from, cached for the latest `settings`. Its ids and
 * timestamps are local to it, and are replaced before a component enters a project.
 */
export function getReferenceHouse(settings: HouseSettings): readonly PlacedComponent[] {
  const key = [settings.widthM, settings.depthM, settings.storeys, settings.climateZone].join()
  if (cachedHouse?.key !== key) {
    let idCount = 0
    const components = generateHouse(settings, {
      createId: () => `reference-${++idCount}`,
      getTimestamp: () => "",
    })
    cachedHouse = { key, components }
  }
  return cachedHouse.components
}

/** The items that a step places in a house of `settings`, in build order. */
export function listStepItems(stepNumber: number, settings: HouseSettings): CatalogItem[] {
  const { componentsByItemId } = getComponentIndex(getReferenceHouse(settings))
  return [...componentsByItemId.keys()]
    .map(getCatalogItem)
    .filter((item) => item.tutorialStep === stepNumber)
    .sort((first, second) => first.sequenceOrder - second.sequenceOrder)
}

/** Explains why the step places several service panels. Null when it places one or none. */
export function describePanelCount(stepNumber: number, settings: HouseSettings): string | null {
  const panels = selectByTrait(getComponentIndex(getReferenceHouse(settings)), "panel").filter(
    ({ itemId }) => getCatalogItem(itemId).tutorialStep === stepNumber,
  )
  if (panels.length < 2) return null
  return `A house this large can need more than a 200 A panel supplies, so it is divided among ${panels.length} panels, each checked as a home of its own. A real one might have a single, larger service instead.`
}

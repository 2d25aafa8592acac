import { hasTrait } from "../catalog"
import { getComponentIndex, type PlacedComponent, type Project, selectByItemIds } from "../project"
import { isCenteredOn, isCoveredBy } from "./find-equivalents"
import { getReferenceHouse } from "./reference-house"

/**
 * Gives a footing that the learner placed or moved in a tutorial the largest load that the finished
 * house puts on its position. Returns any other `component` itself.
 */
export function addDesignLoads(component: PlacedComponent, project: Project): PlacedComponent {
  const { itemId, generatorKey } = component
  if (project.mode !== "tutorial" || generatorKey || !hasTrait(itemId, "footing")) return component

  const ascendingLoads = selectByItemIds(getComponentIndex(getReferenceHouse(project)), [itemId])
    .filter(
      (reference) => isCenteredOn(component, reference) || isCoveredBy(reference, [component]),
    )
    .flatMap(({ designInputs = {} }) => Object.entries(designInputs))
    .sort(([, firstValue], [, secondValue]) => firstValue - secondValue)
  const { designInputs: _previousLoads, ...fields } = component
  return ascendingLoads.length > 0
    ? { ...fields, designInputs: Object.fromEntries(ascendingLoads) }
    : fields
}

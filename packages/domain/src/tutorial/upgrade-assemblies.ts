import { getCatalogItem } from "../catalog"
import { isDeepEqual } from "../collections"
import type { ProjectDocument } from "../commands"
import type { PlacedComponent } from "../project"
import { getDefaultLayers } from "../reference"

/**
 * The generated assemblies that fail only because the project moved to a colder zone, with that
 * zone's layers. Layers that the learner chose are left alone.
 */
export function upgradeAssemblies({
  project,
  components,
  resultsByComponentId,
}: ProjectDocument): PlacedComponent[] {
  const milderZones = Array.from({ length: project.climateZone - 1 }, (_, index) => index + 1)
  return components.flatMap((component) => {
    const { assembly } = getCatalogItem(component.itemId)
    const isOutdated =
      assembly !== null &&
      component.generatorKey !== undefined &&
      resultsByComponentId.get(component.id)?.outcome === "fail" &&
      milderZones.some((zone) => isDeepEqual(component.layers, getDefaultLayers(assembly, zone)))
    return isOutdated
      ? { ...component, layers: getDefaultLayers(assembly, project.climateZone) }
      : []
  })
}

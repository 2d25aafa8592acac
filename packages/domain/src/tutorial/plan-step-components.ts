import { getCatalogItem } from "../catalog"
import { assignHosts, type ProjectDocument } from "../commands"
import { type DomainContext, getComponentIndex, type PlacedComponent } from "../project"
import { type Equivalent, findEquivalents } from "./find-equivalents"
import { getReferenceHouse } from "./reference-house"
import { resizeNewComponents } from "./resize-new-components"
import { upgradeAssemblies } from "./upgrade-assemblies"

/** The learner's component takes over the reference's role, and the loads that will reach it. */
function adoptComponent({ reference, component }: Equivalent): PlacedComponent {
  const { generatorKey, designInputs } = reference
  return { ...component, generatorKey, ...(designInputs && { designInputs }) }
}

function copyReference(reference: PlacedComponent, id: string, placedAt: string): PlacedComponent {
  const { hostId: _hostId, ...fields } = reference
  return { ...fields, id, placedAt, connectedTo: [] }
}

/** Returns `component` itself when it already has a connection of the kind that `target` gives. */
function addConnection(
  component: PlacedComponent,
  target: PlacedComponent,
  componentsById: ReadonlyMap<string, PlacedComponent>,
): PlacedComponent {
  const connectedItemIds = component.connectedTo.flatMap(
    (id) => componentsById.get(id)?.itemId ?? [],
  )
  const isNeeded = getCatalogItem(component.itemId).connections.some(
    ({ targets }) =>
      targets.includes(target.itemId) && !connectedItemIds.some((id) => targets.includes(id)),
  )
  return isNeeded ? { ...component, connectedTo: [...component.connectedTo, target.id] } : component
}

/** Maps each reference's id to the id of the project's component with the same `generatorKey`. */
function matchGeneratorKeys(
  references: readonly PlacedComponent[],
  components: readonly PlacedComponent[],
): Map<string, string> {
  const idsByKey = new Map(components.map(({ generatorKey, id }) => [generatorKey, id]))
  return new Map(
    references.flatMap((reference) => {
      const id = idsByKey.get(reference.generatorKey)
      return id ? [[reference.id, id] as const] : []
    }),
  )
}

/**
 * The components that complete the steps in `stepNumbers`: new ones, the learner's that stand in
 * for generated ones, and earlier ones that gain a connection, a host or a colder zone's layers.
 */
export function planStepComponents(
  document: ProjectDocument,
  stepNumbers: readonly number[],
  context: DomainContext,
): PlacedComponent[] {
  const { project, components, analysis } = document
  const references = getReferenceHouse(project)
  const idsByReferenceId = matchGeneratorKeys(references, components)
  const missingReferences = references.filter(
    ({ id, itemId }) =>
      !idsByReferenceId.has(id) && stepNumbers.includes(getCatalogItem(itemId).tutorialStep),
  )
  const upgradedAssemblies = upgradeAssemblies(document)
  if (missingReferences.length === 0) return upgradedAssemblies

  const componentsById = new Map(analysis.index.componentsById)
  for (const assembly of upgradedAssemblies) componentsById.set(assembly.id, assembly)
  const findCounterpart = (referenceId: string): PlacedComponent | undefined =>
    componentsById.get(idsByReferenceId.get(referenceId) ?? "")

  for (const equivalent of findEquivalents(
    missingReferences,
    getComponentIndex(references),
    analysis.index,
  )) {
    const { id } = equivalent.component
    idsByReferenceId.set(equivalent.reference.id, id)
    if (!componentsById.get(id)?.generatorKey) componentsById.set(id, adoptComponent(equivalent))
  }

  const placedAt = context.getTimestamp()
  for (const reference of missingReferences.filter(({ id }) => !idsByReferenceId.has(id))) {
    const id = context.createId()
    idsByReferenceId.set(reference.id, id)
    componentsById.set(id, copyReference(reference, id, placedAt))
  }

  const missingIds = new Set(missingReferences.map(({ id }) => id))
  for (const reference of references) {
    for (const targetId of reference.connectedTo) {
      // A connection between two earlier components stays as the learner left it.
      if (!missingIds.has(reference.id) && !missingIds.has(targetId)) continue
      const source = findCounterpart(reference.id)
      const target = findCounterpart(targetId)
      if (source && target)
        componentsById.set(source.id, addConnection(source, target, componentsById))
    }
  }

  const changedComponents = assignHosts([...componentsById.values()]).filter(({ id, hostId }) => {
    const original = analysis.index.componentsById.get(id)
    return componentsById.get(id) !== original || (hostId !== undefined && !original?.hostId)
  })
  return resizeNewComponents(document, changedComponents)
}

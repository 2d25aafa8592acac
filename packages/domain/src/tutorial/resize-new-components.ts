import { analyzeHouse } from "../analysis"
import type { ProjectDocument } from "../commands"
import { findHint } from "../evaluation"
import type { PlacedComponent } from "../project"

/**
 * Enlarges each new component that fails in this project, as after a zone change or beside the
 * learner's larger heat pump. A solar hint is left to the learner, since it can alter their inverter.
 */
export function resizeNewComponents(
  { project, analysis }: ProjectDocument,
  batch: readonly PlacedComponent[],
): PlacedComponent[] {
  const componentsById = new Map(analysis.index.componentsById)
  for (const component of batch) componentsById.set(component.id, component)
  const failures = analyzeHouse(project, [...componentsById.values()], analysis).results.filter(
    ({ outcome, checkType, componentId }) =>
      outcome === "fail" &&
      checkType !== "solar" &&
      !analysis.index.componentsById.has(componentId),
  )
  const failuresByComponentId = new Map(failures.map((failure) => [failure.componentId, failure]))
  return batch.map((component) => {
    const failure = failuresByComponentId.get(component.id)
    const resizedDraft = failure && findHint(component, failure, project.units)?.draft
    return resizedDraft ? { ...component, ...resizedDraft } : component
  })
}

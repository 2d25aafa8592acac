import { traceConnections } from "./trace-connections"
import { traceLoadPath } from "./trace-load-path"
import type { HouseAnalysis, Trace } from "./types"

/** Empty for an unknown id, and for a component that is in no load path and has no traced connection. */
export function traceComponent(analysis: HouseAnalysis, componentId: string): Trace[] {
  const component = analysis.index.componentsById.get(componentId)
  if (!component) return []
  const loadPath = traceLoadPath(analysis.model.structure, component)
  return loadPath ? [loadPath] : traceConnections(analysis, component)
}

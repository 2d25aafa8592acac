import { type ConnectionKind, getItemNoun, hasTrait, type ItemTrait } from "../catalog"
import { getStoredInput, type PlacedComponent } from "../project"
import { getTargetItemIds, listPath } from "../systems"
import { createQuantity, type Message, type QuantityKind } from "../units"
import type { HouseAnalysis, Trace } from "./types"

interface Route {
  readonly connectionKind: ConnectionKind
  readonly destination: Trace["destination"] & ItemTrait
  readonly destinationText: string
  /** The value to show for a component with each trait. */
  readonly values: readonly (readonly [ItemTrait, valueName: string, QuantityKind])[]
}

const ROUTES: readonly Route[] = [
  {
    connectionKind: "air",
    destination: "airHandler",
    destinationText: "an air handler",
    values: [["duct", "airflowM3PerS", "airflow"]],
  },
  {
    connectionKind: "drain",
    destination: "sewer",
    destinationText: "the sewer",
    values: [
      ["fixture", "fixtureUnits", "fixtureUnits"],
      ["drain", "fixtureUnits", "fixtureUnits"],
    ],
  },
  {
    connectionKind: "power",
    destination: "panel",
    destinationText: "a panel",
    values: [
      ["electricalLoad", "loadVa", "apparentPower"],
      ["circuit", "loadVa", "apparentPower"],
      ["panel", "currentA", "current"],
    ],
  },
  {
    connectionKind: "solar",
    destination: "panel",
    destinationText: "a panel",
    values: [
      ["solarArray", "arrayKwDc", "power"],
      ["inverter", "inverterKwAc", "power"],
    ],
  },
]

/** Reads the value from the airflow model, the component's result or its own input. */
function describeValue(analysis: HouseAnalysis, route: Route, component: PlacedComponent): Message {
  const airflowM3PerS = analysis.model.airflow.airflowsByComponent.get(component)
  if (route.connectionKind === "air" && airflowM3PerS)
    return [createQuantity(airflowM3PerS, "airflow")]
  const entry = route.values.find(([trait]) => hasTrait(component.itemId, trait))
  if (!entry) return []
  const [, valueName, kind] = entry
  const result = analysis.results.find(({ componentId }) => componentId === component.id)
  const valuesByName: Record<string, unknown> = { ...result?.inputs, ...result?.computed }
  const value = valuesByName[valueName] ?? getStoredInput(component, valueName)
  return typeof value === "number" ? [createQuantity(value, kind)] : []
}

function traceRoute(analysis: HouseAnalysis, route: Route, start: PlacedComponent): Trace {
  const { destination, destinationText } = route
  const network = analysis.model.networks[route.connectionKind]
  const path = listPath(network, start)
  const destinationIndex = path.findIndex(({ itemId }) => hasTrait(itemId, destination))
  const steps = (destinationIndex < 0 ? path : path.slice(0, destinationIndex + 1)).map(
    (component) => ({
      componentId: component.id,
      value: describeValue(analysis, route, component),
    }),
  )
  if (destinationIndex >= 0) return { destination, steps, breakMessage: null }
  const last = path[path.length - 1] ?? start
  const cause = network.targetsByComponent.has(last)
    ? "runs in a loop"
    : `stops at the ${getItemNoun(last.itemId)}`
  return {
    destination,
    steps,
    breakMessage: [`The path ${cause} and never reaches ${destinationText}.`],
  }
}

/** One trace for each connection of `component` that leads to a panel, the sewer or an air handler. */
export function traceConnections(analysis: HouseAnalysis, component: PlacedComponent): Trace[] {
  const { itemId } = component
  return ROUTES.filter(
    (route) =>
      getTargetItemIds(itemId, route.connectionKind).length > 0 &&
      !hasTrait(itemId, route.destination),
  ).map((route) => traceRoute(analysis, route, component))
}

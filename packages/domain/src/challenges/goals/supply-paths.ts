import { getItemNoun, type ItemTrait } from "../../catalog"
import { getDistanceBetween, type PlacedComponent } from "../../project"
import { MAX_OUTLET_BREAKER_A } from "../../reference"
import { filterByTrait, listPath } from "../../systems"
import { createMessage, createQuantity, isAtMost } from "../../units"
import type { Attempt, GoalResult } from "../types"
import { requireAll, requireCondition, requirePassing, UNMET } from "./goal-results"
import { selectPlaced, selectResults } from "./select-components"

type PathKind = "power" | "drain" | "air"

const DESTINATIONS: Readonly<Record<PathKind, { trait: ItemTrait; noun: string }>> = {
  power: { trait: "panel", noun: "panel" },
  drain: { trait: "sewer", noun: "sewer" },
  air: { trait: "airHandler", noun: "air handler" },
}

/** The plan gap that a fitting bridges. */
const MAX_JOINT_GAP_M = 0.6

/** The components with `trait` on the paths from `starts`, once each. */
export function selectOnPaths(
  { analysis }: Attempt,
  kind: PathKind,
  starts: readonly PlacedComponent[],
  trait: ItemTrait,
): PlacedComponent[] {
  const steps = starts.flatMap((start) => listPath(analysis.model.networks[kind], start))
  return filterByTrait([...new Set(steps)], trait)
}

/** Met when `starts` is not empty and the connections of each reach the destination of `kind`. */
export function requireConnected(
  attempt: Attempt,
  kind: PathKind,
  starts: readonly PlacedComponent[],
): GoalResult {
  if (starts.length === 0) return UNMET
  const { trait, noun } = DESTINATIONS[kind]
  return requireAll(
    starts.map((start) =>
      requireCondition(
        selectOnPaths(attempt, kind, [start], trait).length > 0,
        `The path from the ${getItemNoun(start.itemId)} does not reach the ${noun}.`,
      ),
    ),
  )
}

export function requireJoint(component: PlacedComponent, target: PlacedComponent): GoalResult {
  const gapM = getDistanceBetween(component, target)
  return requireCondition(
    isAtMost(gapM, MAX_JOINT_GAP_M),
    createMessage`The ${getItemNoun(component.itemId)} is ${createQuantity(gapM, "length")} from the ${getItemNoun(target.itemId)}. Bring them together.`,
  )
}

/** As `requireConnected`, and each pipe or duct must also be drawn up to the next one. */
export function requireContinuous(
  attempt: Attempt,
  kind: PathKind,
  starts: readonly PlacedComponent[],
): GoalResult {
  const network = attempt.analysis.model.networks[kind]
  const joints = starts
    .flatMap((start) => listPath(network, start))
    .flatMap((component) => {
      const target = network.targetsByComponent.get(component)
      return target ? requireJoint(component, target) : []
    })
  return requireAll([requireConnected(attempt, kind, starts), ...joints])
}

/** The circuit check accepts any breaker on a thick enough wire, but ordinary outlets do not. */
export function requireOutletBreakers(
  attempt: Attempt,
  circuits: readonly PlacedComponent[],
): GoalResult {
  return requireCondition(
    selectResults(attempt, circuits, "branchCircuit").every(
      ({ inputs }) => inputs.breakerRatingA <= MAX_OUTLET_BREAKER_A,
    ),
    `These outlets are made for a breaker of ${MAX_OUTLET_BREAKER_A} A at most, whatever the wire.`,
  )
}

/** As `requireContinuous`, and every drain or duct on the way must pass its check. */
export function requirePassingRuns(
  attempt: Attempt,
  kind: "drain" | "air",
  starts: readonly PlacedComponent[],
): GoalResult {
  const runs = selectOnPaths(attempt, kind, starts, kind === "air" ? "duct" : "drain")
  return requireAll([requireContinuous(attempt, kind, starts), requirePassing(attempt, runs)])
}

/** Met when each outlet or light reaches the panel on circuits that pass and that suit it. */
export function requireSafeCircuits(
  attempt: Attempt,
  devices: readonly PlacedComponent[],
): GoalResult {
  const circuits = selectOnPaths(attempt, "power", devices, "circuit")
  return requireAll([
    requireConnected(attempt, "power", devices),
    requirePassing(attempt, circuits),
    requireOutletBreakers(attempt, circuits),
  ])
}

export function requireSmokeAlarms(attempt: Attempt): GoalResult {
  return requireAll([
    requireCondition(
      attempt.analysis.flags.every(({ ruleId }) => ruleId !== "bedroom-without-smoke-alarm"),
      "A bedroom has no smoke alarm.",
    ),
    requireConnected(attempt, "power", selectPlaced(attempt, "smoke-alarm")),
  ])
}

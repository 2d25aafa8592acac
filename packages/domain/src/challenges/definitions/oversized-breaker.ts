import { getCriterion } from "../../checks"
import type { PlacedComponent } from "../../project"
import { formatCount } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requireConnected,
  requireOutletBreakers,
  requirePassing,
  selectOnPaths,
  selectResults,
  selectRetained,
  UNMET,
} from "../goals"
import {
  BUNGALOW_SETTINGS,
  createBungalow,
  createKitchenWiring,
  KITCHEN_OUTLET_IDS,
  overrideFields,
} from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const REQUIRED_CIRCUIT_COUNT = 2

function selectKitchenCircuits(attempt: Attempt): PlacedComponent[] {
  return selectOnPaths(attempt, "power", selectRetained(attempt, KITCHEN_OUTLET_IDS), "circuit")
}

function evaluateProtection(attempt: Attempt): GoalResult {
  const circuits = selectKitchenCircuits(attempt)
  if (circuits.length === 0) return UNMET
  return requireAll([
    ...selectResults(attempt, circuits, "branchCircuit").map((result) =>
      requireCondition(
        getCriterion(result, "wireProtection").outcome === "pass",
        `A ${result.inputs.breakerRatingA} A breaker cannot protect ${result.inputs.wireGaugeAwg} AWG wire.`,
      ),
    ),
    requireOutletBreakers(attempt, circuits),
  ])
}

function evaluateSharing(attempt: Attempt): GoalResult {
  const circuits = selectKitchenCircuits(attempt)
  return requireAll([
    requireConnected(attempt, "power", selectRetained(attempt, KITCHEN_OUTLET_IDS)),
    requireCondition(
      circuits.length === REQUIRED_CIRCUIT_COUNT,
      `The three outlets are on ${formatCount(circuits.length, "circuit")}.`,
    ),
    requirePassing(attempt, circuits),
  ])
}

export const oversizedBreaker: Challenge = {
  id: "oversized-breaker",
  title: "Oversized breaker",
  summary: "It no longer trips, and that is the danger.",
  difficulty: "intermediate",
  disciplineId: "electrical",
  pictureItemId: "service-panel",
  brief: [
    "The kitchen breaker kept tripping, so someone fitted a 40 A one on the old 14 AWG cable. From west to east, the counter outlets run a 1,500 VA kettle, a 1,000 VA microwave and an 800 VA toaster. Make the kitchen safe with two circuits, and keep all three working.",
  ],
  settings: BUNGALOW_SETTINGS,
  createComponents: () => [
    ...createBungalow(),
    ...overrideFields(createKitchenWiring(), {
      "small-appliance-circuit": { inputs: { breakerRatingA: 40, wireGaugeAwg: 14 } },
      "gfci-receptacle/west": { inputs: { loadVa: 1500 } },
      "gfci-receptacle/middle": { inputs: { loadVa: 1000 } },
      "gfci-receptacle/east": { inputs: { loadVa: 800 } },
    }),
  ],
  focusId: "small-appliance-circuit",
  zoomsToFocus: true,
  isXray: true,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: ["small-appliance-circuit"],
  goals: [
    {
      id: "protection",
      text: ["Protect the wire and the outlets"],
      evaluateAttempt: evaluateProtection,
    },
    {
      id: "sharing",
      text: ["Share the load on two passing circuits"],
      evaluateAttempt: evaluateSharing,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "A breaker protects the wire, so the wire sets its size: 15 A for 14 AWG and 20 A for 12 AWG.",
    ],
    [
      "A 20 A circuit may carry 20 × 120 × 0.8 = 1,920 VA. Which two appliances fit on one together?",
    ],
    [
      "Set the circuit to 20 A and 12 AWG. Draw a second small-appliance circuit from the panel, then select the west outlet and connect it to the new circuit.",
    ],
  ],
  explanation: [
    "Together these appliances draw 27.5 A. That overheats 14 AWG cable inside the wall, and a 40 A breaker never notices. A breaker that keeps tripping is reporting an overload, so the cure is another circuit: here 1,500 VA on one and 1,800 VA on the other. This is why kitchens get at least two 20 A circuits.",
  ],
}

import { getStoredInput } from "../../project"
import { SERVICE_VOLTAGE_V } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  createUnmetResult,
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requireConnected,
  requirePassing,
  requirePassingResult,
  selectAdded,
  selectOnPaths,
  selectPlaced,
  selectResults,
  selectRetained,
  UNMET,
} from "../goals"
import {
  BUNGALOW_SETTINGS,
  createAirHandler,
  createBungalow,
  createCircuit,
  createLine,
  createPoint,
  createWaterSupply,
  createArea,
  overrideFields,
} from "../houses"
import type { Attempt, Challenge, GoalResult, StartingComponent } from "../types"

const STARTING_CHARGER_VA = 48 * SERVICE_VOLTAGE_V
const FASTEST_CHARGER = createQuantity(24 * SERVICE_VOLTAGE_V, "apparentPower")

function createAppliances(): StartingComponent[] {
  return [
    ...createWaterSupply(),
    ...createAirHandler(),
    createLine(
      "refrigerant-line",
      [
        [6.75, 2.25],
        [11, 2.25],
      ],
      { connectedTo: ["air-handler"] },
    ),
    createCircuit("appliance-circuit-240v", [11, 2.5], { id: "circuit/heat-pump" }),
    createPoint("heat-pump", [11, 2.5], {
      inputs: { loadVa: 2400 },
      connectedTo: ["refrigerant-line", "circuit/heat-pump"],
    }),
    createCircuit("appliance-circuit-240v", [8.5, 0.25], {
      id: "circuit/range",
      inputs: { breakerRatingA: 50 },
    }),
    createPoint("electric-range", [8.5, 0.45], { connectedTo: ["circuit/range"] }),
    createPoint("dryer-vent", [6, 0], { selectedOptions: { facing: "north" } }),
    createCircuit("appliance-circuit-240v", [6, 0.75], { id: "circuit/dryer" }),
    createPoint("clothes-dryer", [6, 0.45], { connectedTo: ["dryer-vent", "circuit/dryer"] }),
  ]
}

function evaluateService(attempt: Attempt): GoalResult {
  if (selectAdded(attempt, "panel").length > 0) {
    return createUnmetResult("The house has one 100 A service. Remove the new panel.")
  }
  const [result] = selectResults(attempt, selectRetained(attempt, ["service-panel"]), "serviceLoad")
  if (!result) return UNMET
  return requirePassingResult(result)
}

function evaluateCharger(attempt: Attempt): GoalResult {
  const chargers = selectPlaced(attempt, "ev-charger")
  if (chargers.length === 0) return createUnmetResult("The car still needs a charger.")
  if (!evaluateService(attempt).isMet) return UNMET
  return requireAll([
    requireCondition(
      chargers.some((charger) => getStoredInput(charger, "loadVa") >= FASTEST_CHARGER.value),
      "The service has room for a faster charger.",
    ),
    requireConnected(attempt, "power", chargers),
    requirePassing(attempt, selectOnPaths(attempt, "power", chargers, "circuit")),
  ])
}

export const evOn100A: Challenge = {
  id: "ev-on-100-a",
  title: "EV on 100 A",
  summary: "How fast a charger will the service take?",
  difficulty: "beginner",
  disciplineId: "renewable",
  pictureItemId: "ev-charger",
  brief: [
    "The owners ordered the biggest charger in the shop, at 48 A. Their all-electric house has a 100 A service that cannot be upgraded, and every appliance stays as it is. Choose the fastest charger that the service allows.",
  ],
  settings: BUNGALOW_SETTINGS,
  createComponents: () => [
    ...overrideFields(createBungalow(), { "service-panel": { inputs: { panelRatingA: 100 } } }),
    ...createAppliances(),
    createArea("driveway", { x: 10.25, y: 5, w: 2.25, h: 4.5 }),
    createCircuit("ev-circuit", [10.2, 6], { inputs: { breakerRatingA: 60 } }),
    createPoint("ev-charger", [10.2, 6], {
      inputs: { loadVa: STARTING_CHARGER_VA },
      selectedOptions: { facing: "east" },
      connectedTo: ["ev-circuit"],
    }),
  ],
  focusId: "ev-charger",
  isXray: false,
  // The charger's rating shares the name `loadVa` with the appliances, which are marked as given.
  lockedInputs: [...GIVEN_INPUTS.filter((name) => name !== "loadVa"), "panelRatingA"],
  replaceableIds: ["ev-charger", "ev-circuit"],
  goals: [
    { id: "service", text: ["Keep the house within 100 A"], evaluateAttempt: evaluateService },
    {
      id: "charger",
      text: ["Fit the fastest charger that passes"],
      evaluateAttempt: evaluateCharger,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "The charger’s own circuit passes. The limit is at the service panel, so read that result first.",
    ],
    [
      "Beyond the first 10,000 VA, only 40% of the general load counts. Each 8 A off the charger takes 3.2 A off the service.",
    ],
    createMessage`The service is almost 8 A over, which is three sizes. Set the charger to ${FASTEST_CHARGER}, or 24 A.`,
  ],
  explanation: [
    "A service is sized for what runs at one time, so this calculation counts only 40% of the general load beyond 10,000 VA. A 24 A charger brings the house to 98 A, and a 32 A one to 101 A. Slower is seldom a hardship: 24 A puts about 46 kWh into a car in eight hours, which is several days of ordinary driving.",
  ],
}

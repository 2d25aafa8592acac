import type { SolarEvaluation } from "../../checks"
import { sumValues } from "../../collections"
import { SOLAR_MODULE_KW } from "../../reference"
import { filterByTrait, findPanel, listServedComponents } from "../../systems"
import {
  createMessage,
  createQuantity,
  formatNumber,
  isAtLeast,
  removeFloatError,
} from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  createUnmetResult,
  NO_ISSUES_GOAL,
  requireAll,
  requireCondition,
  requirePassing,
  selectPlaced,
  selectResults,
  UNMET,
} from "../goals"
import { BUNGALOW_SETTINGS, createArea, createBungalow, createPoint } from "../houses"
import type { Attempt, Challenge, GoalResult, StartingComponent } from "../types"

const TARGET_ENERGY = createQuantity(9000, "energy")
const PEAK_SUN_HOURS = 4.5
const FEWEST_MODULE_COUNT = 18

function createSolarSystem(): StartingComponent[] {
  const southSlope = { x: 0.25, y: 3.75, w: 9.5, h: 3.1 }
  const selectedOptions = { facing: "east" }
  return [
    createArea("solar-racking", southSlope),
    createArea("solar-array", southSlope, {
      inputs: { arrayKwDc: 4, peakSunHours: PEAK_SUN_HOURS },
      connectedTo: ["solar-conduit"],
    }),
    createPoint("solar-conduit", [10.15, 6], { connectedTo: ["solar-inverter"] }),
    createPoint("solar-inverter", [10.25, 5.5], {
      inputs: { inverterKwAc: 3.8, peakSunHours: PEAK_SUN_HOURS },
      selectedOptions,
      connectedTo: ["solar-disconnect"],
    }),
    createPoint("solar-disconnect", [10.2, 4.85], {
      selectedOptions,
      connectedTo: ["service-panel"],
    }),
  ]
}

/** One result for each inverter that has an array and reaches the panel. */
function listSystemResults(attempt: Attempt): SolarEvaluation[] {
  const { solar } = attempt.analysis.model.networks
  const inverters = selectPlaced(attempt, "solar-inverter").filter(
    (inverter) =>
      findPanel(solar, inverter) &&
      filterByTrait(listServedComponents(solar, inverter), "solarArray").length > 0,
  )
  return selectResults(attempt, inverters, "solar")
}

function evaluateEnergy(attempt: Attempt): GoalResult {
  const results = listSystemResults(attempt)
  if (results.length === 0)
    return createUnmetResult("No array reaches the panel through an inverter.")
  const energyKwh = sumValues(results, ({ computed }) => computed.annualEnergyKwh)
  return {
    isMet: isAtLeast(energyKwh, TARGET_ENERGY.value),
    status: createMessage`The roof makes ${createQuantity(energyKwh, "energy")} a year.`,
  }
}

function evaluateModuleCount(attempt: Attempt): GoalResult {
  const arrayKwDc = sumValues(listSystemResults(attempt), ({ inputs }) => inputs.arrayKwDc)
  const moduleCount = removeFloatError(arrayKwDc / SOLAR_MODULE_KW)
  const status = createMessage`${createQuantity(arrayKwDc, "power")} is ${formatNumber(moduleCount, Number.isInteger(moduleCount) ? 0 : 2)} × 400 W.`
  if (!evaluateEnergy(attempt).isMet) return createUnmetResult(status)
  return requireAll([
    requireCondition(
      Number.isInteger(moduleCount),
      createMessage`${status} Modules only come whole.`,
    ),
    requireCondition(moduleCount <= FEWEST_MODULE_COUNT, createMessage`${status} Fewer will do.`),
  ])
}

function evaluateInverter(attempt: Attempt): GoalResult {
  return evaluateEnergy(attempt).isMet
    ? requirePassing(attempt, selectPlaced(attempt, "solar-inverter"))
    : UNMET
}

export const solarBrief: Challenge = {
  id: "solar-brief",
  title: "Solar brief",
  summary: "Meet a year’s use with the fewest modules.",
  difficulty: "beginner",
  disciplineId: "renewable",
  pictureItemId: "solar-array",
  brief: createMessage`The owners use ${TARGET_ENERGY} a year and want their roof to make all of it. The site gets ${String(PEAK_SUN_HOURS)} peak sun hours a day, and the first quote falls well short. Meet the target with the fewest 400 W modules, on an inverter that suits them.`,
  settings: BUNGALOW_SETTINGS,
  createComponents: () => [...createBungalow(), ...createSolarSystem()],
  focusId: "solar-array",
  isXray: false,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: [
    "solar-racking",
    "solar-array",
    "solar-conduit",
    "solar-inverter",
    "solar-disconnect",
  ],
  goals: [
    {
      id: "energy",
      text: createMessage`Make ${TARGET_ENERGY} a year`,
      evaluateAttempt: evaluateEnergy,
    },
    {
      id: "module-count",
      text: ["Use the fewest 400 W modules"],
      evaluateAttempt: evaluateModuleCount,
    },
    {
      id: "inverter",
      text: ["Match the inverter to that array"],
      evaluateAttempt: evaluateInverter,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "A year’s energy is array size × sun hours × 365 × 0.8. Work out what one 0.4 kW module makes.",
    ],
    [
      "One module makes about 526 kWh a year. Divide, and round up. The array must then be 1.0 to 1.3 times the inverter.",
    ],
    ["18 modules make a 7.2 kW array. On a 6 kW inverter, the ratio is 1.2."],
  ],
  explanation: [
    "Each module makes about 526 kWh a year here, so 17 fall just short at 8,935 kWh and 18 give 9,461 kWh. The inverter is smaller than the array on purpose. Modules seldom reach their rated power, so a ratio near 1.2 loses very little energy and buys a cheaper inverter.",
  ],
}

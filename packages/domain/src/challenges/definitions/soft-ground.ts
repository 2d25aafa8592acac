import type { HouseSettings } from "../../project"
import { createMessage, createQuantity, isAtMost } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  NO_ISSUES_GOAL,
  requirePassingResult,
  selectResults,
  selectRetained,
  UNMET,
} from "../goals"
import { createFoundation, overrideFields } from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const SETTINGS: HouseSettings = { widthM: 8, depthM: 6, storeys: 1, climateZone: 4 }
const FOOTING_ID = "strip-footing/1-south"

const WALL_LOAD = createQuantity(36, "lineLoad")
const SOIL_PRESSURE = createQuantity(60, "pressure")
const MAX_WIDTH = createQuantity(0.65, "length")
/** As a quantity, the imperial width would round down to one that fails. */
const REQUIRED_WIDTH = { metric: "0.60 m", imperial: "about 2 ft" }

function evaluatePressure(attempt: Attempt): GoalResult {
  const [result] = selectResults(attempt, selectRetained(attempt, [FOOTING_ID]), "footing")
  if (!result) return UNMET
  return requirePassingResult(result)
}

function evaluateWidth(attempt: Attempt): GoalResult {
  const [result] = selectResults(attempt, selectRetained(attempt, [FOOTING_ID]), "footing")
  if (!result) return UNMET
  return {
    isMet: result.outcome === "pass" && isAtMost(result.inputs.widthM, MAX_WIDTH.value),
    status: createMessage`It is ${createQuantity(result.inputs.widthM, "length")} wide.`,
  }
}

export const softGround: Challenge = {
  id: "soft-ground",
  title: "Soft ground",
  summary: "A footing is too narrow for the clay.",
  difficulty: "beginner",
  disciplineId: "structural",
  pictureItemId: "strip-footing",
  brief: createMessage`The soil report came back late: this clay carries only ${SOIL_PRESSURE}. The front wall will put ${WALL_LOAD} on its footing. Resize that footing so that it passes and still fits its ${MAX_WIDTH} trench.`,
  settings: SETTINGS,
  createComponents: () => {
    const inputs = { widthM: 0.45, wallLoadKnPerM: 22, allowablePressureKpa: SOIL_PRESSURE.value }
    return overrideFields(createFoundation(SETTINGS, inputs), {
      [FOOTING_ID]: { inputs: { ...inputs, wallLoadKnPerM: WALL_LOAD.value } },
    })
  },
  focusId: FOOTING_ID,
  isXray: false,
  lockedInputs: GIVEN_INPUTS,
  replaceableIds: [],
  goals: [
    { id: "pressure", text: ["Make the front footing pass"], evaluateAttempt: evaluatePressure },
    {
      id: "width",
      text: createMessage`Pass at no more than ${MAX_WIDTH} wide`,
      evaluateAttempt: evaluateWidth,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "The soil and the load are fixed. Open the footing’s card and see what is left for you to choose.",
    ],
    ["Bearing pressure is the wall load divided by the width. Turn that round to find the width."],
    createMessage`${WALL_LOAD} ÷ ${SOIL_PRESSURE} = ${REQUIRED_WIDTH}. Enter a width from there up to ${MAX_WIDTH}.`,
  ],
  explanation: createMessage`A footing does not reduce the load. It spreads it, as a snowshoe does. ${WALL_LOAD} over ${REQUIRED_WIDTH} gives just the ${SOIL_PRESSURE} that this clay allows. On a narrower footing the front wall would settle more than the others and crack, which is why the soil is tested before the concrete is ordered.`,
}

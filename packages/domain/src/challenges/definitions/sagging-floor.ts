import type { BeamEvaluation } from "../../checks"
import type { HouseSettings } from "../../project"
import { getBeamSection } from "../../reference"
import { createMessage, createQuantity, isAtLeast, isAtMost } from "../../units"
import { GIVEN_INPUTS } from "../given-inputs"
import {
  createUnmetResult,
  NO_ISSUES_GOAL,
  requirePassingResult,
  selectPlaced,
  selectResults,
  UNMET,
} from "../goals"
import { createFloorFraming, createFoundation, createLine, overrideFields } from "../houses"
import type { Attempt, Challenge, GoalResult } from "../types"

const SPAN = createQuantity(4.8, "length")
const LOAD = createQuantity(4, "lineLoad")
const MAX_SECTION_AREA = createQuantity(0.027, "sectionArea")
const STARTING_SECTION = getBeamSection("lvl-2-9.5")
const DEEPER_SECTION = getBeamSection("lvl-2-11.875")

const SETTINGS: HouseSettings = { widthM: SPAN.value, depthM: 4, storeys: 1, climateZone: 4 }

/** Over the beam's tributary width of 2 m, these give `LOAD`. */
const FLOOR_LOADS = { liveLoadKpa: 1.5, deadLoadKpa: 0.5 }

/** The result of the beam that carries the whole load over the whole span. */
function findGirderResult(attempt: Attempt): BeamEvaluation | undefined {
  return selectResults(attempt, selectPlaced(attempt, "beam"), "beam").find(
    ({ componentId, inputs }) => {
      // A beam that carries nothing is checked under a default load, so the model's load is read.
      const loadKnPerM = attempt.analysis.getDerivedInputs(componentId).loadKnPerM?.value ?? 0
      return isAtLeast(inputs.spanM, SPAN.value) && isAtLeast(loadKnPerM, LOAD.value)
    },
  )
}

function evaluateStiffness(attempt: Attempt): GoalResult {
  if (selectPlaced(attempt, "post").length > 0) {
    return createUnmetResult("The space below must stay clear. Remove the post.")
  }
  const result = findGirderResult(attempt)
  if (!result) {
    return createUnmetResult(
      createMessage`One beam must carry the floor’s ${LOAD} over the whole ${SPAN}.`,
    )
  }
  return requirePassingResult(result)
}

function evaluateSectionArea(attempt: Attempt): GoalResult {
  const result = findGirderResult(attempt)
  if (!result?.inputs.sectionId) return UNMET
  const { areaM2 } = getBeamSection(result.inputs.sectionId)
  return {
    isMet: result.outcome === "pass" && isAtMost(areaM2, MAX_SECTION_AREA.value),
    status: createMessage`The section is ${createQuantity(areaM2, "sectionArea")}.`,
  }
}

export const saggingFloor: Challenge = {
  id: "sagging-floor",
  title: "Sagging floor",
  summary: "The beam is strong, but it bounces.",
  difficulty: "beginner",
  disciplineId: "structural",
  pictureItemId: "floor-joist",
  brief: createMessage`The beam under this studio is ${STARTING_SECTION.name}. It spans ${SPAN} under ${LOAD}. It passes on stress, but it sags too far. Fix it with no new post, and with a section of at most ${MAX_SECTION_AREA}.`,
  settings: SETTINGS,
  createComponents: () => [
    ...createFoundation(SETTINGS),
    createLine(
      "beam",
      [
        [0, 2],
        [SPAN.value, 2],
      ],
      { selectedOptions: { section: STARTING_SECTION.id } },
    ),
    ...overrideFields(createFloorFraming(SETTINGS, 1), {
      "floor-joist/1": { inputs: FLOOR_LOADS },
    }),
  ],
  focusId: "beam",
  isXray: false,
  lockedInputs: [...GIVEN_INPUTS, "spanDirection"],
  replaceableIds: ["beam"],
  goals: [
    {
      id: "stiffness",
      text: ["Make the beam pass with no new post"],
      evaluateAttempt: evaluateStiffness,
    },
    {
      id: "section-area",
      text: createMessage`Pass with at most ${MAX_SECTION_AREA}`,
      evaluateAttempt: evaluateSectionArea,
    },
    NO_ISSUES_GOAL,
  ],
  hints: [
    [
      "Open the beam’s result. Strength and stiffness are separate tests, and only one of them fails.",
    ],
    [
      "Stiffness grows in step with width, but with the cube of depth. Another ply spends the area badly.",
    ],
    createMessage`Keep two plies and go deeper: ${DEEPER_SECTION.name} is just inside the area limit.`,
  ],
  explanation: [
    "On a long span, deflection usually governs before strength does. Stiffness follows I = b × d³ ÷ 12, so a quarter more depth nearly doubles it, while a quarter more width adds only a quarter. That is why joists stand on edge, and why a steel beam keeps most of its metal at the top and bottom.",
  ],
}

import { type CatalogItem, getCatalogItem } from "../catalog"
import {
  checkBranchCircuit,
  checkDrainPipe,
  checkDuct,
  type CheckEvaluation,
  checkFooting,
  checkServiceLoad,
  checkSolar,
  type CheckType,
} from "../checks"
import {
  type ComponentDraft,
  type DerivedInputs,
  getSelectedOption,
  type HouseSettings,
} from "../project"
import {
  BRANCH_VOLTAGE_V,
  getBeamSection,
  getDefaultLayers,
  getDuctSize,
  SERVICE_VOLTAGE_V,
} from "../reference"
import { checkAssembly } from "./check-assembly"
import { checkMember, computeFramingLoads } from "./check-member"
import { getSpanM } from "./get-span"
import { getResolvedValue, type ResolvedInputs, resolveInputs } from "./resolve-inputs"

interface EvaluationContext {
  readonly draft: ComponentDraft
  readonly item: CatalogItem
  readonly inputs: ResolvedInputs
  readonly derivedInputs: DerivedInputs
  readonly settings: HouseSettings
}

function evaluateFooting({ inputs }: EvaluationContext): CheckEvaluation {
  const widthM = getResolvedValue(inputs, "widthM")
  const allowablePressureKpa = getResolvedValue(inputs, "allowablePressureKpa")
  const load = inputs.columnLoadKn
    ? { wallLoadKnPerM: inputs.columnLoadKn.value / widthM, isSquarePad: true }
    : { wallLoadKnPerM: getResolvedValue(inputs, "wallLoadKnPerM") }
  return checkFooting({ ...load, widthM, allowablePressureKpa })
}

function evaluateMember({ draft, inputs, derivedInputs }: EvaluationContext): CheckEvaluation {
  const section = getBeamSection(getSelectedOption(draft, "section"))
  const loads = inputs.loadKnPerM
    ? { loadKnPerM: inputs.loadKnPerM.value, deflectionLoadKnPerM: inputs.loadKnPerM.value }
    : computeFramingLoads({
        spacingM: getResolvedValue(inputs, "spacingM"),
        liveLoadKpa: getResolvedValue(inputs, "liveLoadKpa"),
        deadLoadKpa: getResolvedValue(inputs, "deadLoadKpa"),
      })
  return checkMember(section, getSpanM(draft, derivedInputs), loads)
}

function evaluatePanel({ inputs }: EvaluationContext): CheckEvaluation {
  const otherLoadVa = getResolvedValue(inputs, "otherLoadVa")
  return checkServiceLoad({
    floorAreaM2: getResolvedValue(inputs, "floorAreaM2"),
    smallApplianceCircuitCount: getResolvedValue(inputs, "smallApplianceCircuitCount"),
    fixedApplianceVa: getResolvedValue(inputs, "fixedApplianceVa") + otherLoadVa,
    heatingVa: getResolvedValue(inputs, "heatingVa"),
    coolingVa: getResolvedValue(inputs, "coolingVa"),
    panelRatingA: getResolvedValue(inputs, "panelRatingA"),
    otherLoadVa,
  })
}

function evaluateCircuit({ item, inputs }: EvaluationContext): CheckEvaluation {
  const otherLoadVa = getResolvedValue(inputs, "otherLoadVa")
  return checkBranchCircuit({
    loadVa: getResolvedValue(inputs, "connectedLoadVa") + otherLoadVa,
    breakerRatingA: getResolvedValue(inputs, "breakerRatingA"),
    voltageV: item.traits.includes("doublePoleCircuit") ? SERVICE_VOLTAGE_V : BRANCH_VOLTAGE_V,
    wireGaugeAwg: getResolvedValue(inputs, "wireGaugeAwg"),
    otherLoadVa,
  })
}

function evaluateDuct({ draft, item, inputs, derivedInputs }: EvaluationContext): CheckEvaluation {
  const { id, areaM2 } = getDuctSize(getSelectedOption(draft, "ductSize"))
  const followsArea = inputs.airflowM3PerS?.origin === "model" && !derivedInputs.airflowM3PerS
  return checkDuct({
    airflowM3PerS: getResolvedValue(inputs, "airflowM3PerS"),
    areaM2,
    ductRole: item.traits.includes("branchDuct") ? "branch" : "trunk",
    ductSizeId: id,
    ...(followsArea && { areaServedM2: getResolvedValue(inputs, "areaServedM2") }),
  })
}

function evaluateDrain({ inputs, derivedInputs }: EvaluationContext): CheckEvaluation {
  return checkDrainPipe({
    fixtureUnits: getResolvedValue(inputs, "fixtureUnits"),
    nominalDiameterMm: getResolvedValue(inputs, "nominalDiameterMm"),
    servesToilet: derivedInputs.servesToilet?.value === 1,
  })
}

function evaluateAssembly({ draft, item, settings }: EvaluationContext): CheckEvaluation {
  if (!item.assembly) {
    throw new RangeError(`assembly must be set on the rValue item "${item.id}", received null`)
  }
  const layers = draft.layers ?? getDefaultLayers(item.assembly, settings.climateZone)
  return checkAssembly(item.assembly, settings.climateZone, layers)
}

function evaluateSolar({ inputs }: EvaluationContext): CheckEvaluation {
  return checkSolar({
    arrayKwDc: getResolvedValue(inputs, "arrayKwDc"),
    inverterKwAc: getResolvedValue(inputs, "inverterKwAc"),
    peakSunHours: getResolvedValue(inputs, "peakSunHours"),
  })
}

const EVALUATORS_BY_CHECK_TYPE: Readonly<
  Record<CheckType, (context: EvaluationContext) => CheckEvaluation>
> = {
  footing: evaluateFooting,
  beam: evaluateMember,
  serviceLoad: evaluatePanel,
  branchCircuit: evaluateCircuit,
  duct: evaluateDuct,
  plumbing: evaluateDrain,
  rValue: evaluateAssembly,
  solar: evaluateSolar,
}

/** Runs the item's check on its resolved inputs. Null for an item without a check. */
export function evaluateComponent(
  draft: ComponentDraft,
  derivedInputs: DerivedInputs,
  settings: HouseSettings,
): CheckEvaluation | null {
  const item = getCatalogItem(draft.itemId)
  if (!item.checkType) return null
  const inputs = resolveInputs(draft, derivedInputs, settings)
  return EVALUATORS_BY_CHECK_TYPE[item.checkType]({ draft, item, inputs, derivedInputs, settings })
}

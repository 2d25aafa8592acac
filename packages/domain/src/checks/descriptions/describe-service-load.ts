import { SERVICE_VOLTAGE_V } from "../../reference"
import {
  createMessage,
  createQuantity,
  formatNumber,
  M2_PER_FT2,
  type Quantity,
  type UnitText,
} from "../../units"
import {
  FULL_DEMAND_LIMIT_VA,
  LAUNDRY_VA,
  LIGHTING_VA_PER_M2,
  REMAINDER_DEMAND_FACTOR,
  SMALL_APPLIANCE_CIRCUIT_VA,
} from "../check-service-load"
import type { ServiceLoadEvaluation } from "../types"
import { describeInput } from "./describe-input"
import type { CalculationStep, CheckWorking } from "./types"

const LIGHTING_RATE: UnitText = {
  metric: `${LIGHTING_VA_PER_M2} VA/m²`,
  imperial: `${formatNumber(LIGHTING_VA_PER_M2 * M2_PER_FT2, 3)} VA/ft²`,
}
const FULL_DEMAND_LIMIT = createLoad(FULL_DEMAND_LIMIT_VA)
const REMAINDER_PERCENT = createQuantity(REMAINDER_DEMAND_FACTOR * 100, "percent")
const SERVICE_VOLTAGE = createQuantity(SERVICE_VOLTAGE_V, "voltage")

function createLoad(loadVa: number): Quantity {
  return createQuantity(loadVa, "apparentPower")
}

function listSteps({ inputs, computed }: ServiceLoadEvaluation): CalculationStep[] {
  const lighting = createLoad(computed.lightingVa)
  const smallAppliances = createLoad(computed.smallApplianceVa)
  const circuitCount = String(computed.smallApplianceVa / SMALL_APPLIANCE_CIRCUIT_VA)
  const generalLoad = createLoad(computed.generalLoadVa)
  const fullDemand = createLoad(Math.min(computed.generalLoadVa, FULL_DEMAND_LIMIT_VA))
  const generalDemand = createLoad(computed.generalDemandVa)
  const demand = createLoad(computed.demandVa)
  return [
    {
      label: "Lights and outlets",
      method: ["An allowance for the floor area"],
      arithmetic: createMessage`${createQuantity(inputs.floorAreaM2, "area")} × ${LIGHTING_RATE}`,
      result: lighting,
    },
    {
      label: "Kitchen circuits",
      method: ["At least two are always counted"],
      arithmetic: createMessage`${circuitCount} × ${createLoad(SMALL_APPLIANCE_CIRCUIT_VA)}`,
      result: smallAppliances,
    },
    {
      label: "General load",
      method: ["Lights + kitchen + laundry + fixed appliances"],
      arithmetic: createMessage`${lighting} + ${smallAppliances} + ${createLoad(LAUNDRY_VA)} + ${createLoad(inputs.fixedApplianceVa)}`,
      result: generalLoad,
    },
    {
      label: "After the demand factor",
      method: createMessage`The first ${FULL_DEMAND_LIMIT} in full, the rest at ${REMAINDER_PERCENT}`,
      arithmetic: createMessage`${fullDemand} + ${String(REMAINDER_DEMAND_FACTOR)} × (${generalLoad} − ${fullDemand})`,
      result: generalDemand,
    },
    {
      label: "Total demand",
      method: ["Add the larger of heating and cooling, which never run together"],
      arithmetic: createMessage`${generalDemand} + ${createLoad(computed.climateControlVa)}`,
      result: demand,
    },
    {
      label: "Current",
      method: ["Amps = VA ÷ volts"],
      arithmetic: createMessage`${demand} ÷ ${SERVICE_VOLTAGE}`,
      result: createQuantity(computed.currentA, "current"),
    },
  ]
}

export function describeServiceLoad(evaluation: ServiceLoadEvaluation): CheckWorking {
  const { inputs, outcome } = evaluation
  const circuitCount = createQuantity(inputs.smallApplianceCircuitCount, "count")
  return {
    inputs: [
      describeInput("floorAreaM2", "Floor area", createQuantity(inputs.floorAreaM2, "area")),
      describeInput("smallApplianceCircuitCount", "Small-appliance circuits", circuitCount),
      describeInput(
        "fixedApplianceVa",
        "Fixed appliances",
        createLoad(inputs.fixedApplianceVa - (inputs.otherLoadVa ?? 0)),
      ),
      describeInput("otherLoadVa", "Other appliances", createLoad(inputs.otherLoadVa ?? 0)),
      describeInput("heatingVa", "Heating", createLoad(inputs.heatingVa)),
      describeInput("coolingVa", "Cooling", createLoad(inputs.coolingVa)),
      describeInput("panelRatingA", "Panel rating", createQuantity(inputs.panelRatingA, "current")),
    ],
    formula: createMessage`Add up lighting, kitchen, laundry and appliance loads. Count the first ${FULL_DEMAND_LIMIT} in full and the rest at ${REMAINDER_PERCENT}, then add the larger of heating and cooling. Divided by ${SERVICE_VOLTAGE}, that must not exceed the panel rating.`,
    steps: listSteps(evaluation),
    interpretation: [
      outcome === "pass"
        ? "The panel covers the likely peak. It can be smaller than the sum of its breakers, because a household never runs everything at once."
        : "At the household’s peak the main breaker would trip and the whole house would lose power.",
    ],
    practice: [
      "This is the optional method of the US National Electrical Code, up to its 2023 edition. An electrician also sizes the service wires and the neutral, applies separate factors to resistance heating, and can choose a 125 A or 400 A service.",
    ],
  }
}

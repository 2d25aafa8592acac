import {
  BREAKER_RATINGS_A,
  EV_CHARGER_LOADS_VA,
  getWireGaugeForBreaker,
  INVERTER_SIZES_KW,
  PANEL_RATINGS_A,
  SOLAR_MODULE_KW,
  WIRE_GAUGES_AWG,
} from "../../reference"
import type { InputDefinition } from "../types"
import { defineDemand, defineStandardSize } from "./common-inputs"

function defineModelLoad(name: string, label: string): InputDefinition {
  const range = { default: 0, min: 0, max: 100_000, step: 100 }
  return defineDemand({ name, label, unit: "apparentPower" }, range)
}

/** The nameplate or assumed load of one device. */
export function defineDeviceLoad(label: string, defaultVa: number, maxVa: number): InputDefinition {
  return {
    name: "loadVa",
    label,
    unit: "apparentPower",
    role: "given",
    default: defaultVa,
    min: 0,
    max: maxVa,
    step: maxVa > 2400 ? 100 : 10,
  }
}

const otherLoadInput: InputDefinition = {
  ...defineDeviceLoad("Other load", 0, 50_000),
  name: "otherLoadVa",
}

export const servicePanelInputs: readonly InputDefinition[] = [
  defineStandardSize(
    { name: "panelRatingA", label: "Panel rating", unit: "current" },
    PANEL_RATINGS_A,
    200,
  ),
  defineDemand(
    { name: "floorAreaM2", label: "Floor area", unit: "area" },
    { default: 120, min: 10, max: 2700, step: 10 },
  ),
  defineDemand(
    { name: "smallApplianceCircuitCount", label: "Small-appliance circuits", unit: "count" },
    { default: 2, min: 2, max: 12, step: 1 },
  ),
  defineModelLoad("fixedApplianceVa", "Fixed appliances"),
  { ...otherLoadInput, label: "Other appliances" },
  defineModelLoad("heatingVa", "Heating"),
  defineModelLoad("coolingVa", "Cooling"),
]

export function defineCircuitInputs(defaultBreakerA: number): InputDefinition[] {
  return [
    defineStandardSize(
      { name: "breakerRatingA", label: "Breaker", unit: "current" },
      BREAKER_RATINGS_A,
      defaultBreakerA,
    ),
    defineStandardSize(
      { name: "wireGaugeAwg", label: "Wire size", unit: "wireGauge" },
      WIRE_GAUGES_AWG,
      getWireGaugeForBreaker(defaultBreakerA),
    ),
    defineModelLoad("connectedLoadVa", "Connected load"),
    otherLoadInput,
  ]
}

export const evChargerInput = defineStandardSize(
  { name: "loadVa", label: "Charger rating", unit: "apparentPower" },
  EV_CHARGER_LOADS_VA,
  7680,
)

export const solarInputs: readonly InputDefinition[] = [
  {
    name: "arrayKwDc",
    label: "Array size (DC)",
    unit: "power",
    role: "design",
    default: 6,
    min: SOLAR_MODULE_KW,
    max: 20,
    step: SOLAR_MODULE_KW,
  },
  defineStandardSize(
    { name: "inverterKwAc", label: "Inverter (AC)", unit: "power" },
    INVERTER_SIZES_KW,
    5,
  ),
  {
    name: "peakSunHours",
    label: "Peak sun hours",
    unit: "hours",
    role: "given",
    default: 4.5,
    min: 1,
    max: 8,
    step: 0.1,
  },
]

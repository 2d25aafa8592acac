import { exceedsOutletLimit, MAX_OUTLET_BREAKER_A } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import { BREAKER_LOAD_FACTOR } from "../check-branch-circuit"
import type { BranchCircuitEvaluation } from "../types"
import { describeInput } from "./describe-input"
import type { CheckWorking } from "./types"

const LOAD_PERCENT = createQuantity(BREAKER_LOAD_FACTOR * 100, "percent")

function interpretCircuit({ inputs, computed, outcome }: BranchCircuitEvaluation): string {
  if (outcome === "pass" && exceedsOutletLimit(inputs.breakerRatingA, inputs.voltageV)) {
    return `The wire is protected, but household outlets and lights are not: their breaker may be at most ${MAX_OUTLET_BREAKER_A} A.`
  }
  if (outcome === "pass")
    return "The circuit can carry this load for hours, and its breaker would trip before the wire overheats."
  if (inputs.breakerRatingA > computed.maxBreakerA) {
    return "This is a fire hazard. The wire could overheat inside the wall without ever tripping the breaker."
  }
  return computed.currentA > inputs.breakerRatingA
    ? "The load draws more current than the breaker is rated for, so the breaker would trip."
    : "The load is within the breaker’s rating, but leaves too little margin for the heat that builds up over hours."
}

export function describeBranchCircuit(evaluation: BranchCircuitEvaluation): CheckWorking {
  const { inputs, computed } = evaluation
  const { loadVa, otherLoadVa = 0 } = inputs
  const load = createQuantity(loadVa, "apparentPower")
  const connectedLoad = createQuantity(loadVa - otherLoadVa, "apparentPower")
  const otherLoad = createQuantity(otherLoadVa, "apparentPower")
  const breaker = createQuantity(inputs.breakerRatingA, "current")
  const voltage = createQuantity(inputs.voltageV, "voltage")
  const wire = createQuantity(inputs.wireGaugeAwg, "wireGauge")
  return {
    inputs: [
      describeInput("connectedLoadVa", "Connected load", connectedLoad),
      describeInput("otherLoadVa", "Other load", otherLoad),
      describeInput("breakerRatingA", "Breaker", breaker),
      describeInput("wireGaugeAwg", "Wire size", wire),
      describeInput("voltageV", "Voltage", voltage),
    ],
    formula: createMessage`The sum of the loads must not exceed ${LOAD_PERCENT} of the breaker rating times the voltage, and the breaker must be small enough to protect its wire.`,
    steps: [
      {
        label: "Sum of the loads",
        method: ["Connected + other"],
        arithmetic: createMessage`${connectedLoad} + ${otherLoad}`,
        result: load,
      },
      {
        label: "Circuit capacity",
        method: createMessage`${LOAD_PERCENT} × breaker amps × volts`,
        arithmetic: createMessage`${String(BREAKER_LOAD_FACTOR)} × ${breaker} × ${voltage}`,
        result: createQuantity(computed.capacityVa, "apparentPower"),
      },
      {
        label: "Current drawn",
        method: ["Amps = VA ÷ volts"],
        arithmetic: createMessage`${load} ÷ ${voltage}`,
        result: createQuantity(computed.currentA, "current"),
      },
      {
        label: "Largest breaker for this wire",
        method: createMessage`From the table, for ${wire} copper`,
        arithmetic: null,
        result: createQuantity(computed.maxBreakerA, "current"),
      },
    ],
    interpretation: [interpretCircuit(evaluation)],
    practice: createMessage`Codes apply the ${LOAD_PERCENT} limit mainly to continuous loads, which run for three hours or more, and let a range be wired for less than its nameplate. An electrician also checks voltage drop, bundled cables, and arc-fault and ground-fault protection.`,
  }
}

import { MIN_TOILET_DRAIN_DIAMETER_MM } from "../../reference"
import { createMessage, createQuantity } from "../../units"
import type { DrainPipeEvaluation } from "../types"
import { describeInput } from "./describe-input"
import type { CheckWorking } from "./types"

function interpretDrain({ outcome, governingCriterionId }: DrainPipeEvaluation): string {
  if (outcome === "pass")
    return "The pipe runs part full, which leaves room for the air that keeps each trap sealed."
  return governingCriterionId === "toiletDrainSize"
    ? "A toilet’s solids would block a pipe this narrow, whatever the fixture units add up to."
    : "The pipe would run too full, drain slowly and could siphon the water out of the traps."
}

export function describeDrainPipe(evaluation: DrainPipeEvaluation): CheckWorking {
  const { inputs, computed } = evaluation
  const load = createQuantity(inputs.fixtureUnits, "fixtureUnits")
  const capacity = createQuantity(computed.capacityFixtureUnits, "fixtureUnits")
  const pipeSize = createQuantity(inputs.nominalDiameterMm, "pipeSize")
  const toiletPipeSize = createQuantity(MIN_TOILET_DRAIN_DIAMETER_MM, "pipeSize")
  const margin =
    load.value > capacity.value
      ? {
          label: "Overload",
          method: ["Fixture units − capacity"],
          arithmetic: createMessage`${load} − ${capacity}`,
        }
      : {
          label: "Spare capacity",
          method: ["Capacity − fixture units"],
          arithmetic: createMessage`${capacity} − ${load}`,
        }
  return {
    inputs: [
      describeInput("fixtureUnits", "Fixture units", load),
      describeInput("nominalDiameterMm", "Pipe size", pipeSize),
      describeInput("servesToilet", "Carries a toilet", inputs.servesToilet ? "Yes" : "No"),
    ],
    formula: createMessage`The drainage fixture units (DFU) of every fixture upstream must not add up to more than the capacity for the pipe’s diameter. A pipe that carries a toilet must be at least ${toiletPipeSize}.`,
    steps: [
      {
        label: "Pipe capacity",
        method: createMessage`From the table, for a ${pipeSize} drain`,
        arithmetic: null,
        result: capacity,
      },
      { ...margin, result: createQuantity(Math.abs(capacity.value - load.value), "fixtureUnits") },
    ],
    interpretation: [interpretDrain(evaluation)],
    practice: [
      "One table, the code’s table for horizontal branches, stands in for every drain here. Stacks and building drains have their own, which allow more, and slope and venting matter as much as size. Water supply pipes are sized by a different method.",
    ],
  }
}

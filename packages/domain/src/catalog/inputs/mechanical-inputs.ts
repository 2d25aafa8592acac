import { DRAIN_DIAMETERS_MM, ductSizes } from "../../reference"
import type { InputDefinition, OptionDefinition } from "../types"
import { defineDemand, defineStandardSize } from "./common-inputs"

export function defineDuctSize(defaultId: string): OptionDefinition {
  const choices = ductSizes.map(({ id, label, group }) => ({ id, label, group }))
  return { name: "ductSize", label: "Duct size", default: defaultId, choices }
}

export function defineAirflow(defaultM3PerS: number): InputDefinition {
  return defineDemand(
    { name: "airflowM3PerS", label: "Airflow", unit: "airflow" },
    { default: defaultM3PerS, min: 0.005, max: 3, step: 0.005 },
  )
}

export const areaServedInput = defineDemand(
  { name: "areaServedM2", label: "Area served", unit: "area" },
  { default: 10, min: 1, max: 300, step: 1 },
)

export function defineDrainInputs(defaultMm: number, defaultUnits: number): InputDefinition[] {
  return [
    defineStandardSize(
      { name: "nominalDiameterMm", label: "Pipe size", unit: "pipeSize" },
      DRAIN_DIAMETERS_MM,
      defaultMm,
    ),
    defineDemand(
      { name: "fixtureUnits", label: "Fixture units", unit: "fixtureUnits" },
      { default: defaultUnits, min: 0, max: 300, step: 1 },
    ),
  ]
}

export function defineFixtureUnits(defaultUnits: number): InputDefinition {
  return {
    name: "fixtureUnits",
    label: "Fixture units",
    unit: "fixtureUnits",
    role: "given",
    default: defaultUnits,
    min: 1,
    max: 6,
    step: 1,
  }
}

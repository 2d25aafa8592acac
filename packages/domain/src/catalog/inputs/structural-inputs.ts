import { type BeamSection, beamSections, SAWN_MATERIALS, soilPresets } from "../../reference"
import type { InputDefinition, OptionDefinition } from "../types"
import {
  defineDemand,
  defineLength,
  defineOption,
  defineStandardSize,
  defineThickness,
} from "./common-inputs"

const soilPressureInput: InputDefinition = {
  name: "allowablePressureKpa",
  label: "Soil pressure",
  unit: "pressure",
  role: "given",
  default: 75,
  min: 50,
  max: 300,
  step: 5,
  presets: soilPresets,
}

export const stripFootingInputs: readonly InputDefinition[] = [
  defineLength("widthM", "Footing width", { default: 0.45, min: 0.3, max: 2, step: 0.05 }),
  defineDemand(
    { name: "wallLoadKnPerM", label: "Wall load", unit: "lineLoad" },
    { default: 30, min: 1, max: 300, step: 1 },
  ),
  soilPressureInput,
]

export const padFootingInputs: readonly InputDefinition[] = [
  defineLength("widthM", "Footing width", { default: 0.8, min: 0.3, max: 3, step: 0.05 }),
  defineDemand(
    { name: "columnLoadKn", label: "Post load", unit: "force" },
    { default: 40, min: 1, max: 1000, step: 5 },
  ),
  soilPressureInput,
]

export const layerThicknessInput = defineThickness("thicknessM", "Thickness", {
  default: 0.1,
  min: 0.075,
  max: 0.3,
  step: 0.025,
})

export const anchorSpacingInput = defineLength("spacingM", "Bolt spacing", {
  default: 1.8,
  min: 0.3,
  max: 1.83,
  step: 0.15,
})

export const postSizeInput = defineStandardSize(
  { name: "widthM", label: "Post size", unit: "thickness" },
  [0.0889, 0.1397, 0.1905],
  0.1397,
)

/** Centre-to-centre spacing: 12, 16 or 24 in. */
export function defineMemberSpacing(defaultSpacingM: number): InputDefinition {
  const identity = { name: "spacingM", label: "Spacing", unit: "thickness" } as const
  return defineStandardSize(identity, [0.3048, 0.4064, 0.6096], defaultSpacingM)
}

export function defineLineLoad(defaultKnPerM: number): InputDefinition {
  return defineDemand(
    { name: "loadKnPerM", label: "Load", unit: "lineLoad" },
    { default: defaultKnPerM, min: 0.1, max: 200, step: 0.5 },
  )
}

export function defineAreaLoads(liveKpa: number, deadKpa: number): InputDefinition[] {
  const areaLoad = { unit: "pressure", role: "given", min: 0.1, max: 10, step: 0.1 } as const
  return [
    { ...areaLoad, name: "liveLoadKpa", label: "Live load", default: liveKpa },
    { ...areaLoad, name: "deadLoadKpa", label: "Dead load", default: deadKpa, isDemand: true },
  ]
}

function defineSection(sections: readonly BeamSection[], defaultId: string): OptionDefinition {
  const choices = sections.map(({ id, label, group }) => ({ id, label, group }))
  return { name: "section", label: "Section", default: defaultId, choices }
}

export function defineBeamSection(defaultId: string): OptionDefinition {
  return defineSection(beamSections, defaultId)
}

export function defineJoistSection(defaultId: string): OptionDefinition {
  const sections = beamSections.filter(
    (section) => section.plyCount === 1 && SAWN_MATERIALS.includes(section.material),
  )
  return defineSection(sections, defaultId)
}

export const spanDirectionOption = defineOption(
  "spanDirection",
  "Spans",
  { x: "East–west", y: "North–south" },
  "y",
)

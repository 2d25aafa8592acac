import type { InputDefinition } from "../types"
import { defineLength, defineOption } from "./common-inputs"

export const roomUseOption = defineOption(
  "use",
  "Use",
  {
    living: "Living",
    kitchen: "Kitchen",
    dining: "Dining",
    bedroom: "Bedroom",
    bathroom: "Bathroom",
    study: "Study",
    library: "Library",
    media: "Media",
    games: "Games",
    gym: "Gym",
    utility: "Utility",
    storage: "Storage",
    hall: "Hall",
  },
  "living",
)

export function defineWindowSize(minWidthM: number, minHeightM: number): InputDefinition[] {
  return [
    defineLength("widthM", "Window width", { default: 1.2, min: minWidthM, max: 3, step: 0.1 }),
    defineLength("heightM", "Window height", {
      default: 1.2,
      min: minHeightM,
      max: 1.8,
      step: 0.1,
    }),
  ]
}

export function defineDoorWidth(defaultWidthM: number, minWidthM: number): InputDefinition {
  const range = { default: defaultWidthM, min: minWidthM, max: 1.2, step: 0.05 }
  return defineLength("widthM", "Door width", range)
}

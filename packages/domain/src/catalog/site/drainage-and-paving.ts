import { defineGroup } from "../define-group"
import { layerThicknessInput } from "../inputs"
import { drivewayText, finalGradingText, foundationDrainText } from "./drainage-and-paving-text"

export const siteDrainageAndPavingItems = defineGroup("site", "Drainage and paving", [
  {
    id: "foundation-drain",
    name: "Perimeter groundwater drain",
    tutorialStep: 4,
    prerequisites: [["foundation-wall"]],
    placementKind: "line",
    verticalZone: "underground",
    hosts: ["footing-trench"],
    shape: "pipe",
    appearance: { kind: "pipe", material: "sitePipe", model: "perforatedPipe" },
    body: { width: 0.1, depth: 4, height: 0.1, offsetM: -0.1, isHung: true },
    ...foundationDrainText,
  },
  {
    id: "final-grading",
    name: "Final grading",
    tutorialStep: 13,
    prerequisites: [["backfill"]],
    placementKind: "area",
    verticalZone: "foundation",
    hosts: ["lot-boundary"],
    shape: "lawn",
    appearance: { kind: "lawn", model: "landscapedYard" },
    body: { width: 14, depth: 16, height: 0.02, offsetM: 0 },
    ...finalGradingText,
  },
  {
    id: "driveway",
    name: "Driveway",
    tutorialStep: 13,
    prerequisites: [["final-grading"]],
    placementKind: "area",
    verticalZone: "foundation",
    hosts: ["lot-boundary"],
    traits: ["concrete"],
    inputSchema: [layerThicknessInput],
    shape: "paving",
    appearance: { kind: "paving", material: "concrete" },
    body: { width: 3, depth: 5, height: { inputName: "thicknessM" }, offsetM: 0.04, isHung: true },
    ...drivewayText,
  },
])

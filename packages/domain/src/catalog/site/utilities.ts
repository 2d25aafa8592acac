import { defineGroup } from "../define-group"
import { sewerLateralText, waterServiceText } from "./utilities-text"

export const siteUtilitiesItems = defineGroup("site", "Utilities", [
  {
    id: "sewer-lateral",
    name: "Sewer lateral",
    tutorialStep: 3,
    prerequisites: [["rough-grading"]],
    placementKind: "line",
    verticalZone: "underground",
    hosts: ["lot-boundary"],
    conflictClass: "rigidRun",
    traits: ["sewer"],
    shape: "pipe",
    appearance: { kind: "pipe", material: "sitePipe", model: "sewerPipe", coveredBy: "backfill" },
    body: { width: 0.1, depth: 3, height: 0.1, offsetM: -0.35, isHung: true },
    ...sewerLateralText,
  },
  {
    id: "water-service",
    name: "Water service line",
    tutorialStep: 3,
    prerequisites: [["rough-grading"]],
    placementKind: "line",
    verticalZone: "underground",
    hosts: ["lot-boundary"],
    traits: ["waterService"],
    shape: "pipe",
    appearance: { kind: "pipe", material: "sitePipe", model: "curbStop", coveredBy: "backfill" },
    body: { width: 0.025, depth: 3, height: 0.025, offsetM: -0.5, isHung: true },
    ...waterServiceText,
  },
])

import { defineGroup } from "../define-group"
import { airSealingText, blowerDoorTestText } from "./air-control-text"

export const envelopeAirControlItems = defineGroup("envelope", "Air control", [
  {
    id: "air-sealing",
    name: "Air sealing",
    tutorialStep: 13,
    prerequisites: [["rough-in-inspection"]],
    placementKind: "line",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall"],
    shape: "bead",
    appearance: { kind: "bead", model: "caulkingGun" },
    body: { width: 0.02, depth: 4, height: 0.02, offsetM: 0 },
    ...airSealingText,
  },
  {
    id: "blower-door-test",
    name: "Blower door test",
    tutorialStep: 14,
    prerequisites: [["gypsum-board"], ["exterior-door"]],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["exterior-door"],
    shape: "gauge",
    appearance: { kind: "model", model: "blowerDoor", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...blowerDoorTestText,
  },
])

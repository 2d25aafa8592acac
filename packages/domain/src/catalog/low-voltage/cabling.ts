import { defineGroup } from "../define-group"
import { coaxialCableText, dataCableText } from "./cabling-text"

export const lowVoltageCablingItems = defineGroup("lowVoltage", "Cabling", [
  {
    id: "data-cable",
    name: "Cat 6 data cable",
    tutorialStep: 12,
    prerequisites: [["media-enclosure"]],
    placementKind: "line",
    verticalZone: "wallCavity",
    connections: [{ kind: "data", targets: ["media-enclosure"] }],
    shape: "cable",
    appearance: { kind: "cable", model: "dataPlug" },
    body: { width: 0.006, depth: 4, height: 0.006, offsetM: 0.7 },
    ...dataCableText,
  },
  {
    id: "coaxial-cable",
    name: "RG-6 coaxial cable",
    tutorialStep: 12,
    prerequisites: [["media-enclosure"]],
    placementKind: "line",
    verticalZone: "wallCavity",
    connections: [{ kind: "data", targets: ["media-enclosure"] }],
    shape: "cable",
    appearance: { kind: "cable", model: "coaxialPlug" },
    body: { width: 0.007, depth: 4, height: 0.007, offsetM: 0.75 },
    ...coaxialCableText,
  },
])

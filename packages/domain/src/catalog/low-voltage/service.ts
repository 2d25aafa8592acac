import { defineGroup } from "../define-group"
import { defineDeviceLoad, facingOption } from "../inputs"
import { mediaEnclosureText, networkDemarcationText } from "./service-text"

export const lowVoltageServiceItems = defineGroup("lowVoltage", "Service", [
  {
    id: "network-demarcation",
    name: "Provider entry box",
    tutorialStep: 12,
    prerequisites: [["wall-sheathing"], ["grounding-electrode"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall"],
    connections: [{ kind: "ground", targets: ["grounding-electrode"] }],
    optionSchema: [facingOption],
    shape: "enclosure",
    appearance: { kind: "model", model: "entryBox" },
    body: { width: 0.25, depth: 0.1, height: 0.3, offsetM: 0.5 },
    ...networkDemarcationText,
  },
  {
    id: "media-enclosure",
    name: "Structured media enclosure",
    tutorialStep: 12,
    prerequisites: [["network-demarcation"], ["branch-circuit"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["partition-wall", "bearing-wall"],
    connections: [
      { kind: "data", targets: ["network-demarcation"] },
      { kind: "power", targets: ["branch-circuit"] },
    ],
    conflictClass: "equipment",
    traits: ["electricalLoad"],
    inputSchema: [defineDeviceLoad("Equipment load", 60, 600)],
    optionSchema: [facingOption],
    shape: "enclosure",
    appearance: { kind: "model", model: "mediaPanel" },
    body: { width: 0.36, depth: 0.1, height: 0.5, offsetM: 1.1 },
    ...mediaEnclosureText,
  },
])

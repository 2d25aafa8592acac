import { defineGroup } from "../define-group"
import { defineWindowSize, facingOption } from "../inputs"
import { addressSignText, egressWindowText } from "./escape-and-rescue-text"

export const lifeSafetyEscapeAndRescueItems = defineGroup("lifeSafety", "Escape and rescue", [
  {
    id: "egress-window",
    name: "Emergency escape window",
    tutorialStep: 6,
    prerequisites: [["header"], ["water-resistive-barrier"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall"],
    conflictClass: "structure",
    traits: ["opening", "escapeWindow"],
    inputSchema: defineWindowSize(0.75, 1),
    optionSchema: [facingOption],
    shape: "window",
    appearance: { kind: "window" },
    body: {
      width: { inputName: "widthM" },
      depth: 0.16,
      height: { inputName: "heightM" },
      offsetM: 2.1,
      isHung: true,
    },
    ...egressWindowText,
  },
  {
    id: "address-sign",
    name: "Address numbers",
    tutorialStep: 11,
    prerequisites: [["lap-siding"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["lap-siding"],
    optionSchema: [facingOption],
    shape: "sign",
    appearance: { kind: "model", model: "addressSign" },
    body: { width: 0.4, depth: 0.04, height: 0.16, offsetM: 1.6 },
    ...addressSignText,
  },
])

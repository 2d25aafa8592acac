import { defineGroup } from "../define-group"
import { fireblockingText, penetrationSealText } from "./passive-protection-text"

export const fireProtectionPassiveProtectionItems = defineGroup(
  "fireProtection",
  "Passive protection",
  [
    {
      id: "fireblocking",
      name: "Fireblocking",
      tutorialStep: 5,
      prerequisites: [["exterior-stud-wall"]],
      placementKind: "line",
      verticalZone: "wallCavity",
      hosts: ["exterior-stud-wall", "bearing-wall", "partition-wall"],
      shape: "member",
      appearance: { kind: "blocking", model: "fireblocking" },
      body: { width: 0.14, depth: 4, height: 0.038, offsetM: 1.2 },
      ...fireblockingText,
    },
    {
      id: "penetration-seal",
      name: "Fireblock sealant at penetrations",
      tutorialStep: 11,
      prerequisites: [["fireblocking"], ["drain-stack", "branch-circuit", "duct-riser"]],
      placementKind: "point",
      verticalZone: "wallCavity",
      hosts: ["exterior-stud-wall", "bearing-wall", "partition-wall"],
      shape: "device",
      appearance: { kind: "model", model: "sealedPenetration" },
      body: { width: 0.14, depth: 0.14, height: 0.03, offsetM: 2.42 },
      ...penetrationSealText,
    },
  ],
)

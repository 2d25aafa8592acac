import { defineGroup } from "../define-group"
import { fireExtinguisherText } from "./portable-equipment-text"

export const fireProtectionPortableEquipmentItems = defineGroup(
  "fireProtection",
  "Portable equipment",
  [
    {
      id: "fire-extinguisher",
      name: "Fire extinguisher",
      tutorialStep: 11,
      prerequisites: [["partition-wall", "bearing-wall"]],
      placementKind: "point",
      verticalZone: "room",
      hosts: ["partition-wall", "bearing-wall"],
      shape: "tank",
      appearance: { kind: "model", model: "extinguisher" },
      body: { width: 0.14, depth: 0.14, height: 0.42, offsetM: 0.9 },
      ...fireExtinguisherText,
    },
  ],
)

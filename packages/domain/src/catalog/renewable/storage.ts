import { defineGroup } from "../define-group"
import { facingOption } from "../inputs"
import { batteryStorageText } from "./storage-text"

export const renewableStorageItems = defineGroup("renewable", "Storage", [
  {
    id: "battery-storage",
    name: "Outdoor home battery",
    tutorialStep: 13,
    prerequisites: [["solar-inverter"]],
    placementKind: "point",
    verticalZone: "foundation",
    connections: [{ kind: "solar", targets: ["solar-inverter"] }],
    conflictClass: "equipment",
    optionSchema: [facingOption],
    shape: "enclosure",
    appearance: { kind: "model", model: "battery" },
    body: { width: 0.65, depth: 0.22, height: 1.1, offsetM: 0.1 },
    ...batteryStorageText,
  },
])

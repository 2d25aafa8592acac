import { defineGroup } from "../define-group"
import { defineCircuitInputs, evChargerInput, facingOption } from "../inputs"
import { evChargerText, evCircuitText } from "./ev-charging-text"

export const renewableEvChargingItems = defineGroup("renewable", "EV charging", [
  {
    id: "ev-circuit",
    name: "EV charging circuit (240 V)",
    tutorialStep: 10,
    prerequisites: [["service-panel"]],
    placementKind: "line",
    verticalZone: "wallCavity",
    connections: [{ kind: "power", targets: ["service-panel"] }],
    traits: ["circuit", "doublePoleCircuit"],
    checkType: "branchCircuit",
    inputSchema: defineCircuitInputs(40),
    shape: "cable",
    appearance: { kind: "cable", model: "heavyCable" },
    body: { width: 0.018, depth: 4, height: 0.018, offsetM: 0.3 },
    ...evCircuitText,
  },
  {
    id: "ev-charger",
    name: "Level 2 EV charger",
    tutorialStep: 10,
    prerequisites: [["ev-circuit"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall"],
    connections: [{ kind: "power", targets: ["ev-circuit"] }],
    traits: ["electricalLoad", "fixedAppliance"],
    inputSchema: [evChargerInput],
    optionSchema: [facingOption],
    shape: "charger",
    appearance: { kind: "model", model: "charger" },
    body: { width: 0.22, depth: 0.14, height: 0.36, offsetM: 0.3 },
    ...evChargerText,
  },
])

import { defineGroup } from "../define-group"
import { airBalanceTestText } from "./testing-text"

export const hvacTestingItems = defineGroup("hvac", "Testing", [
  {
    id: "air-balance-test",
    name: "Duct leakage and air balance test",
    tutorialStep: 14,
    prerequisites: [
      ["supply-register"],
      ["return-duct"],
      ["heat-pump"],
      ["thermostat"],
      ["appliance-circuit-240v"],
    ],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["air-handler"],
    shape: "gauge",
    appearance: { kind: "model", model: "flowHood", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...airBalanceTestText,
  },
])

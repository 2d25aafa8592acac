import { defineGroup } from "../define-group"
import { electricalTestText } from "./testing-text"

export const electricalTestingItems = defineGroup("electrical", "Testing", [
  {
    id: "electrical-test",
    name: "Polarity, GFCI and AFCI test",
    tutorialStep: 14,
    prerequisites: [
      ["grounding-electrode"],
      ["receptacle"],
      ["gfci-receptacle"],
      ["light-fixture"],
    ],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["service-panel"],
    shape: "gauge",
    appearance: { kind: "model", model: "multimeter", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...electricalTestText,
  },
])

import { defineGroup } from "../define-group"
import { plumbingLeakTestText } from "./testing-text"

export const plumbingTestingItems = defineGroup("plumbing", "Testing", [
  {
    id: "plumbing-leak-test",
    name: "Rough plumbing leak test",
    tutorialStep: 8,
    prerequisites: [["building-drain", "under-slab-drain"], ["stack-vent"], ["hot-water-pipe"]],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["drain-stack"],
    shape: "gauge",
    appearance: { kind: "model", model: "gauge", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...plumbingLeakTestText,
  },
])

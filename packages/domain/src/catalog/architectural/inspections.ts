import { defineGroup } from "../define-group"
import { facingOption } from "../inputs"
import { finalInspectionText, roughInInspectionText } from "./inspections-text"

export const architecturalInspectionsItems = defineGroup("architectural", "Inspections", [
  {
    id: "rough-in-inspection",
    name: "Framing and rough-in inspection",
    tutorialStep: 13,
    prerequisites: [
      ["roof-underlayment"],
      ["plumbing-leak-test"],
      ["supply-branch-duct"],
      ["branch-circuit"],
      ["penetration-seal"],
    ],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["building-stakeout"],
    shape: "inspection",
    appearance: { kind: "model", model: "clipboard", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...roughInInspectionText,
  },
  {
    id: "final-inspection",
    name: "Final inspection and occupancy",
    tutorialStep: 14,
    prerequisites: [
      ["electrical-test"],
      ["air-balance-test"],
      ["alarm-test"],
      ["blower-door-test"],
      ["toilet"],
      ["kitchen-sink"],
      ["final-grading"],
    ],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["building-stakeout"],
    optionSchema: [facingOption],
    shape: "inspection",
    appearance: { kind: "model", material: "trim", model: "certificate" },
    body: { width: 0.32, depth: 0.04, height: 0.4, offsetM: 1.15 },
    ...finalInspectionText,
  },
])

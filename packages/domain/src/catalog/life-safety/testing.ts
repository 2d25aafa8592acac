import { defineGroup } from "../define-group"
import { alarmTestText } from "./testing-text"

export const lifeSafetyTestingItems = defineGroup("lifeSafety", "Testing", [
  {
    id: "alarm-test",
    name: "Alarm interconnection test",
    tutorialStep: 14,
    prerequisites: [["smoke-alarm"]],
    placementKind: "point",
    verticalZone: "room",
    hosts: ["smoke-alarm"],
    shape: "gauge",
    appearance: { kind: "model", model: "clipboard", coveredBy: "lining" },
    body: { width: 0.3, depth: 0.3, height: 0.4, offsetM: 0 },
    ...alarmTestText,
  },
])

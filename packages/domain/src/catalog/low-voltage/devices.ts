import { defineGroup } from "../define-group"
import { facingOption } from "../inputs"
import { dataOutletText, videoDoorbellText, wirelessAccessPointText } from "./devices-text"

export const lowVoltageDevicesItems = defineGroup("lowVoltage", "Devices", [
  {
    id: "data-outlet",
    name: "Data and TV outlet",
    tutorialStep: 12,
    prerequisites: [["data-cable", "coaxial-cable"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall", "bearing-wall", "partition-wall"],
    connections: [{ kind: "data", targets: ["data-cable", "coaxial-cable"] }],
    optionSchema: [facingOption],
    shape: "outlet",
    appearance: { kind: "model", model: "dataOutlet" },
    body: { width: 0.08, depth: 0.06, height: 0.12, offsetM: 0.35 },
    ...dataOutletText,
  },
  {
    id: "wireless-access-point",
    name: "Wi-Fi access point",
    tutorialStep: 12,
    prerequisites: [["data-cable"]],
    placementKind: "point",
    verticalZone: "room",
    connections: [{ kind: "data", targets: ["data-cable"] }],
    shape: "detector",
    appearance: { kind: "model", model: "accessPoint" },
    body: { width: 0.2, depth: 0.2, height: 0.04, offsetM: 2.45, isHung: true },
    ...wirelessAccessPointText,
  },
  {
    id: "video-doorbell",
    name: "Video doorbell",
    tutorialStep: 12,
    prerequisites: [["data-cable"], ["exterior-door"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    hosts: ["exterior-stud-wall"],
    connections: [{ kind: "data", targets: ["data-cable"] }],
    optionSchema: [facingOption],
    shape: "device",
    appearance: { kind: "model", model: "doorbell" },
    body: { width: 0.06, depth: 0.04, height: 0.14, offsetM: 1.15 },
    ...videoDoorbellText,
  },
])

import { defineGroup } from "../define-group"
import { defineFixtureUnits, facingOption } from "../inputs"
import type { ConnectionDefinition } from "../types"
import {
  bathtubText,
  kitchenSinkText,
  lavatoryText,
  toiletText,
  washerStandpipeText,
} from "./fixtures-text"

const DRAIN_CONNECTION: ConnectionDefinition = {
  kind: "drain",
  targets: ["branch-drain", "drain-stack", "building-drain", "under-slab-drain"],
}

const COLD_WATER_CONNECTION: ConnectionDefinition = {
  kind: "coldWater",
  targets: ["cold-water-pipe"],
}

const HOT_WATER_CONNECTION: ConnectionDefinition = { kind: "hotWater", targets: ["hot-water-pipe"] }

export const plumbingFixturesItems = defineGroup("plumbing", "Fixtures", [
  {
    id: "kitchen-sink",
    name: "Kitchen sink",
    tutorialStep: 8,
    prerequisites: [["drain-stack"]],
    placementKind: "point",
    verticalZone: "room",
    connections: [DRAIN_CONNECTION, COLD_WATER_CONNECTION, HOT_WATER_CONNECTION],
    conflictClass: "equipment",
    traits: ["fixture"],
    inputSchema: [defineFixtureUnits(2)],
    optionSchema: [facingOption],
    shape: "sink",
    appearance: { kind: "model", model: "sink" },
    body: { width: 0.8, depth: 0.5, height: 0.2, offsetM: 0.72 },
    ...kitchenSinkText,
  },
  {
    id: "lavatory",
    name: "Bathroom sink (lavatory)",
    tutorialStep: 8,
    prerequisites: [["drain-stack"]],
    placementKind: "point",
    verticalZone: "room",
    connections: [DRAIN_CONNECTION, COLD_WATER_CONNECTION, HOT_WATER_CONNECTION],
    conflictClass: "equipment",
    traits: ["fixture"],
    inputSchema: [defineFixtureUnits(1)],
    optionSchema: [facingOption],
    shape: "basin",
    appearance: { kind: "model", model: "basin" },
    body: { width: 0.5, depth: 0.42, height: 0.85, offsetM: 0 },
    ...lavatoryText,
  },
  {
    id: "toilet",
    name: "Toilet",
    tutorialStep: 8,
    prerequisites: [["drain-stack"]],
    placementKind: "point",
    verticalZone: "room",
    connections: [DRAIN_CONNECTION, COLD_WATER_CONNECTION],
    conflictClass: "equipment",
    traits: ["fixture", "toilet"],
    inputSchema: [defineFixtureUnits(3)],
    optionSchema: [facingOption],
    shape: "toilet",
    appearance: { kind: "model", model: "toilet" },
    body: { width: 0.42, depth: 0.7, height: 0.76, offsetM: 0 },
    ...toiletText,
  },
  {
    id: "bathtub",
    name: "Bathtub and shower",
    tutorialStep: 8,
    prerequisites: [["drain-stack"]],
    placementKind: "point",
    verticalZone: "room",
    connections: [DRAIN_CONNECTION, COLD_WATER_CONNECTION, HOT_WATER_CONNECTION],
    conflictClass: "equipment",
    traits: ["fixture"],
    inputSchema: [defineFixtureUnits(2)],
    optionSchema: [facingOption],
    shape: "tub",
    appearance: { kind: "model", model: "tub" },
    body: { width: 1.52, depth: 0.76, height: 0.45, offsetM: 0 },
    ...bathtubText,
  },
  {
    id: "washer-standpipe",
    name: "Washer box and standpipe",
    tutorialStep: 8,
    prerequisites: [["drain-stack"]],
    placementKind: "point",
    verticalZone: "wallCavity",
    connections: [DRAIN_CONNECTION, COLD_WATER_CONNECTION, HOT_WATER_CONNECTION],
    traits: ["fixture"],
    inputSchema: [defineFixtureUnits(2)],
    optionSchema: [facingOption],
    shape: "laundry",
    appearance: { kind: "model", model: "washer" },
    body: { width: 0.69, depth: 0.7, height: 0.95, offsetM: 0 },
    ...washerStandpipeText,
  },
])

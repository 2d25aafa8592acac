import { defineGroup } from "../define-group"
import { defineMemberSpacing, facingOption, roomUseOption } from "../inputs"
import { partitionWallText, roomText, stairText } from "./layout-text"

export const architecturalLayoutItems = defineGroup("architectural", "Layout", [
  {
    id: "room",
    name: "Room",
    tutorialStep: 5,
    prerequisites: [["subfloor", "slab-on-grade"]],
    placementKind: "area",
    verticalZone: "room",
    hosts: ["subfloor", "slab-on-grade"],
    traits: ["room"],
    optionSchema: [roomUseOption],
    shape: "room",
    body: { width: 3, depth: 3, height: 2.45, offsetM: 0 },
    ...roomText,
  },
  {
    id: "partition-wall",
    name: "Partition wall",
    tutorialStep: 5,
    prerequisites: [["subfloor", "slab-on-grade"]],
    placementKind: "line",
    verticalZone: "wallCavity",
    hosts: ["subfloor", "slab-on-grade"],
    traits: ["wall", "lumber"],
    inputSchema: [defineMemberSpacing(0.4064)],
    shape: "studWall",
    body: { width: 0.1, depth: 3, height: 2.45, offsetM: 0 },
    ...partitionWallText,
  },
  {
    id: "stair",
    name: "Stair with guard and handrail",
    tutorialStep: 5,
    prerequisites: [["subfloor", "slab-on-grade"]],
    placementKind: "area",
    verticalZone: "room",
    hosts: ["subfloor", "slab-on-grade"],
    conflictClass: "structure",
    optionSchema: [facingOption],
    shape: "stair",
    body: { width: 1, depth: 3.5, height: 2.75, offsetM: 0 },
    ...stairText,
  },
])

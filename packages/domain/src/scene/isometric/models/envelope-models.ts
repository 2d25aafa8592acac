import {
  createBlock,
  createCylinder,
  createHose,
  createLine,
  createPatch,
  createSlats,
  type Model,
  type Solid,
} from "./model-solids"

/** Three framing members along y with insulation between them. */
function createInsulatedBays(framingHeightCm: number, insulationHeightCm: number): Solid[] {
  return [
    ...[0, 40, 80].map((x) => createBlock("wood", [x, x + 5], [0, 100], [0, framingHeightCm])),
    ...[5, 45].map((x) => createBlock("body", [x, x + 35], [0, 88], [0, insulationHeightCm])),
  ]
}

export const ENVELOPE_MODELS = {
  louvre: [
    createBlock("shade", [-20, 20], [0, 2], [0, 20], {
      front: [
        createPatch("dark", [-17.5, 17.5], [2.5, 17.5]),
        ...createSlats("body", [-17.5, 17.5], [4, 16], 4),
      ],
    }),
  ],
  wallLayers: [
    createBlock("white", [0, 125], [-2, 0], [0, 110]),
    ...[0, 40, 80, 120].map((x) => createBlock("wood", [x, x + 5], [0, 14], [0, 110])),
    ...[5, 45, 85].map((x) => createBlock("body", [x, x + 35], [0, 13], [0, 104])),
    createBlock("board", [0, 70], [14, 16], [0, 96]),
    createBlock("tint", [0, 52], [16, 21], [0, 84]),
    createBlock("steel", [0, 34], [21, 23], [0, 72], {
      front: [14, 28, 42, 56].map((z) => createLine("grey", 1, [0.5, z], [33.5, z])),
    }),
  ],
  floorLayers: [...createInsulatedBays(24, 22), createBlock("board", [0, 85], [0, 48], [24, 27])],
  ceilingLayers: [
    createBlock("white", [-4, 89], [0, 106], [-3, 0]),
    ...createInsulatedBays(14, 14),
    createBlock("body", [0, 85], [0, 50], [14, 36]),
  ],
  caulkingGun: [
    createHose("steel", 0.8, [-24, 0, -3], [-24, 0, 0], [-20, 0, 0], [-11, 0, 0]),
    createHose("grey", 2.4, [-12, 0, -2], [-15, 0, -13]),
    createHose("steel", 1.2, [-10, 0, -3], [-7, 0, -12]),
    createCylinder("grey", "x", [-13, -9], [0, 0], 6),
    createCylinder("body", "x", [-9, 11], [0, 0], 5.4),
    createCylinder("white", "x", [11, 20], [0, 0], [2.6, 0.7]),
    createHose("tint", 1.3, [21, 0, -0.5], [23, 0, -3], [23, -6, -3], [23, -14, -3]),
  ],
} satisfies Record<string, Model>

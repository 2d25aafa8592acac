import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createPatch,
  type Model,
} from "./model-solids"

export const HARDWARE_MODELS = {
  anchorBolt: [
    createHose("body", 1.6, [7, 0, 0], [0, 0, 0], [0, 0, 6], [0, 0, 20]),
    createBlock("wood", [-7, 7], [-5, 5], [20, 23]),
    createBlock("body", [-2.8, 2.8], [-2.8, 2.8], [23, 23.5]),
    createCylinder("grey", "z", [23.5, 25], [0, 0], 3.2),
    createCylinder("body", "z", [25, 29], [0, 0], 1.6),
  ],
  hurricaneTie: [
    createBlock("wood", [-16, 20], [-7, 7], [0, 8]),
    createBlock("wood", [-2, 2], [-18, 22], [8, 22]),
    createBlock("body", [2, 2.3], [2, 7], [8, 21]),
    createBlock("body", [2, 8], [7, 7.3], [0.5, 11], {
      front: [createDisc("dark", [5, 2.5], 1.2), createDisc("dark", [5, 6], 1.2)],
    }),
  ],
  gutterSection: [
    createHose(
      "body",
      6,
      [20, 0, -3],
      [20, 0, -12],
      [20, -10, -20],
      [20, -10, -30],
      [20, -10, -52],
    ),
    createBlock("body", [-32, 30], [-6, 6], [0, 9], {
      top: [createPatch("shade", [-31, 29], [-5, 5])],
    }),
  ],
} satisfies Record<string, Model>

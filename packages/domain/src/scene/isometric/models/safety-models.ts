import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  createSlats,
  type Model,
} from "./model-solids"

export const SAFETY_MODELS = {
  sprinklerHead: [
    createCylinder("brass", "z", [0, 0.3], [0, 0], 4.4),
    createCylinder("body", "z", [0.3, 4], [0, 0], 0.8),
    createHose("brass", 0.4, [-0.5, 0.5, 0.5], [-1.6, 1.6, 2], [-0.7, 0.7, 4.4]),
    createHose("brass", 0.4, [0.5, -0.5, 0.5], [1.6, -1.6, 2], [0.7, -0.7, 4.4]),
    createCylinder("brass", "z", [4.4, 6], [0, 0], 2.6),
    createCylinder("body", "z", [6, 8], [0, 0], 3.2, { top: [createDisc("dark", [0, 0], 2)] }),
  ],
  extinguisher: [
    createCylinder("body", "z", [0, 10], [0, 0], 13),
    createCylinder("white", "z", [10, 21], [0, 0], 13),
    createCylinder("body", "z", [21, 29], [0, 0], 13),
    createCylinder("body", "z", [29, 34], [0, 0], [13, 5]),
    createCylinder("steel", "z", [34, 39], [0, 0], 3.6),
    createHose("dark", 1.3, [-1, 0, 39], [3, 0, 41], [10, 0, 44]),
    createHose("dark", 1.3, [2, 0, 38], [10, 0, 38]),
    createHose("dark", 1.6, [0, 2, 36], [0, 11, 36], [0, 9, 14]),
  ],
  sealedPenetration: [
    createBlock("wood", [-11, 11], [-6, 6], [-1, 3]),
    createCylinder("body", "z", [3, 4.6], [0, 0], [10, 6]),
    createCylinder("steel", "z", [4.6, 14], [0, 0], 4.5, {
      top: [createDisc("dark", [0, 0], 3.4)],
    }),
  ],
  smokeAlarm: [
    createCylinder("body", "z", [0, 1.6], [0, 0], 16),
    createCylinder("white", "z", [1.6, 5], [0, 0], [15, 13], {
      top: [
        createDisc("grey", [0, 0], 9.5),
        createDisc("white", [0, 0], 8.3),
        createDisc("grey", [0, 0], 6.5),
        createDisc("white", [0, 0], 5.3),
        createDisc("body", [0, 0], 3),
        createDisc("red", [4, 4], 1.1),
      ],
    }),
  ],
  gasAlarm: [
    createBlock("body", [-7, 7], [-7, 7], [0, 1.5]),
    createBlock("white", [-6.5, 6.5], [-6.5, 6.5], [1.5, 4.5], {
      top: [
        createPatch("dark", [-5, 5], [-5, 1], 0.8),
        createLine("green", 0.6, [-1, -3.6], [-3.2, -3.6], [-3.2, -0.4], [-1, -0.4]),
        createLine("green", 0.6, [1, -3.6], [3.2, -3.6], [3.2, -0.4], [1, -0.4], [1, -3.6]),
        ...createSlats("grey", [-5, 0.5], [2.4, 5.2], 3),
        createDisc("body", [3.5, 3.8], 2.6),
      ],
    }),
  ],
  bell: [
    createBlock("dark", [-4, 4], [-4, 0], [-4, 10]),
    createCylinder("body", "y", [0, 4], [0, 10], [18, 14], {
      front: [createDisc("tint", [0, 10], 7), createDisc("grey", [0, 10], 2.4)],
    }),
    createHose("steel", 0.9, [0, 1, -2], [7, 1, -2], [9, 1, 2]),
  ],
  addressSign: [
    createBlock("shade", [-20, 20], [-1, 1], [0, 16], {
      front: [
        createLine("white", 1.7, [-13, 11], [-11, 13], [-11, 3]),
        createLine("white", 1.7, [-4, 13], [2, 13], [2, 8], [-4, 8], [-4, 3], [2, 3]),
        createLine("white", 1.7, [8, 13], [8, 7.5], [14, 7.5]),
        createLine("white", 1.7, [14, 13], [14, 3]),
      ],
    }),
  ],
} satisfies Record<string, Model>

import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  createSlats,
  type Decal,
  type Model,
} from "./model-solids"

function createSocket(z: number): Decal[] {
  return [
    createPatch("white", [-2, 2], [z - 1.8, z + 1.8], 1.2),
    createPatch("dark", [-1, -0.6], [z - 0.2, z + 1]),
    createPatch("dark", [0.6, 1], [z - 0.2, z + 1]),
    createDisc("dark", [0, z - 0.9], 0.7),
  ]
}

export const ELECTRICAL_MODELS = {
  meter: [
    createBlock("body", [-15, 15], [-6, 4], [0, 50], {
      front: [createPatch("shade", [-9, 9], [4, 14], 1), createPatch("dark", [-4, 4], [7, 11])],
    }),
    createCylinder("steel", "z", [50, 64], [0, -1], 6),
    createCylinder("steel", "y", [4, 12], [0, 33], 21, {
      front: [
        createDisc("white", [0, 33], 17),
        createPatch("dark", [-5.5, 5.5], [32, 37], 0.5),
        createPatch("grey", [-3, 3], [28, 29.5]),
      ],
    }),
  ],
  breakerPanel: [
    createBlock("body", [-18.5, 18.5], [-5, 5], [0, 80], {
      front: [
        createPatch("dark", [-14, 14], [6, 74], 1),
        createPatch("red", [-5, 5], [64, 70], 0.5),
        ...createSlats("white", [-11, -2], [11, 58], 8),
        ...createSlats("white", [2, 11], [11, 58], 8),
      ],
    }),
    createCylinder("steel", "z", [80, 88], [-8, 0], 5),
    createCylinder("steel", "z", [80, 88], [8, 0], 5),
  ],
  junctionBox: [
    createHose("body", 1.2, [-11, 0, 2.5], [-5, 0, 2.5]),
    createBlock("steel", [-5, 5], [-5, 5], [0, 5], {
      top: [
        createPatch("dark", [-4.3, 4.3], [-4.3, 4.3], 0.8),
        createLine("white", 0.6, [-4, 0], [-1, -1.5], [4, -0.5]),
        createLine("copper", 0.6, [-4, 1], [1, 1.5], [0, 4]),
      ],
      front: [createDisc("grey", [0, 2.5], 2.6)],
    }),
    createCylinder("body", "z", [5, 7.5], [-1, -1.5], [2, 1]),
    createCylinder("red", "z", [5, 7.5], [1.5, 1.5], [2, 1]),
    createHose("body", 1.2, [5, 0, 2.5], [11, 0, 2.5]),
    createHose("body", 1.2, [0, 5, 2.5], [0, 11, 2.5]),
  ],
  outlet: [
    createBlock("body", [-4, 4], [-1, 1], [0, 12], {
      front: [...createSocket(3.6), ...createSocket(8.4), createDisc("grey", [0, 6], 0.5)],
    }),
  ],
  gfciOutlet: [
    createBlock("body", [-4, 4], [-1, 1], [0, 12], {
      front: [
        createPatch("white", [-2.2, 2.2], [1, 11], 0.4),
        ...createSocket(2.9),
        ...createSocket(9.1),
        createPatch("red", [-1.3, 1.3], [6.15, 7.15], 0.2),
        createPatch("dark", [-1.3, 1.3], [4.85, 5.85], 0.2),
      ],
    }),
  ],
  light: [
    createCylinder("white", "z", [-17, -14], [0, 0], [6, 11]),
    createCylinder("white", "z", [-14, -8], [0, 0], 11),
    createCylinder("body", "z", [-8, -1], [0, 0], [19, 6]),
    createCylinder("steel", "z", [-1, 8], [0, 0], 1.2),
    createCylinder("steel", "z", [8, 10], [0, 0], 8),
  ],
  range: [
    createBlock("tint", [-38, 38], [-32, 32], [0, 92], {
      front: [
        createPatch("dark", [-29, 29], [26, 66], 3),
        createLine("grey", 3, [-30, 76], [30, 76]),
        createPatch("body", [-38, 38], [0, 14]),
      ],
      top: [
        createPatch("dark", [-35, 35], [-23, 29], 2),
        createDisc("grey", [-17, -9], 17),
        createDisc("grey", [17, -9], 21),
        createDisc("red", [-17, 15], 21),
        createDisc("grey", [17, 15], 17),
      ],
    }),
    createBlock("body", [-38, 38], [-32, -25], [92, 108], {
      front: [
        createPatch("dark", [-9, 9], [96, 104], 1),
        ...[-29, -18, 18, 29].map((x) => createDisc("dark", [x, 100], 6)),
      ],
    }),
  ],
  dryer: [
    createBlock("tint", [-34, 34], [-35, 35], [0, 95], {
      front: [
        createPatch("body", [-34, 34], [79, 95]),
        createDisc("dark", [21, 87], 9),
        createPatch("dark", [-27, -6], [84, 90], 1),
        createPatch("steel", [-25, 25], [16, 68], 10),
        createPatch("dark", [-19, 19], [22, 62], 8),
      ],
    }),
  ],
  groundRod: [
    createCylinder("copper", "z", [0, 5], [0, 0], [0.2, 2.6]),
    createCylinder("copper", "z", [5, 36], [0, 0], 2.6),
    createBlock("brass", [-2.4, 2.4], [-2.4, 2.4], [36, 40]),
    createCylinder("copper", "z", [40, 44], [0, 0], 2.6),
    createCylinder("steel", "y", [2.4, 5], [0, 38], 2.2),
    createHose("green", 1.2, [2.4, 0, 38], [14, 0, 38], [14, 0, 54]),
  ],
} satisfies Record<string, Model>

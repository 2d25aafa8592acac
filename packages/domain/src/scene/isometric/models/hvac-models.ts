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

export const HVAC_MODELS = {
  airHandler: [
    createBlock("body", [-27, 27], [-27, 27], [0, 122], {
      front: [
        createPatch("tint", [-22, 22], [66, 116], 2),
        createPatch("dark", [6, 17], [100, 110], 1),
        createPatch("shade", [-22, 22], [8, 58], 2),
        ...createSlats("tint", [-18, 18], [13, 53], 6),
      ],
    }),
    createBlock("steel", [-21, 21], [-21, 21], [122, 140], {
      top: [createPatch("grey", [-18, 18], [-18, 18])],
    }),
    createHose("white", 2.5, [27, 14, 70], [34, 14, 70], [34, 14, 55], [34, 14, 0]),
  ],
  heatPump: [
    createBlock("steel", [-42, 42], [-42, 42], [0, 8]),
    createBlock("body", [-37, 37], [-37, 37], [8, 85], {
      front: createSlats("shade", [-30, 30], [16, 76], 7),
      top: [
        createDisc("dark", [0, 0], 62),
        createPatch("grey", [-26, 26], [-6, 6], 6),
        createPatch("grey", [-6, 6], [-26, 26], 6),
        createDisc("tint", [0, 0], 15),
      ],
    }),
  ],
  thermostat: [
    createBlock("white", [-6, 6], [-1, 0], [0, 11]),
    createCylinder("body", "y", [0, 1.8], [0, 5.5], 9, {
      front: [
        createDisc("dark", [0, 5.5], 7.2),
        createLine("white", 0.45, [-2, 7], [-0.3, 7], [-0.3, 5.5], [-2, 5.5], [-2, 4], [-0.3, 4]),
        createLine("white", 0.45, [1, 7], [1, 4]),
        createDisc("white", [2.1, 6.8], 0.7),
      ],
    }),
  ],
  register: [
    createBlock("body", [-17.5, 17.5], [-10, 10], [0, 3], {
      top: [
        ...createSlats("dark", [-14, -1], [-7, 7], 5),
        ...createSlats("dark", [1, 14], [-7, 7], 5),
      ],
    }),
  ],
  exhaustFan: [
    createBlock("white", [-16, 16], [-16, 16], [0, 2]),
    createBlock("body", [-13, 13], [-13, 13], [2, 16], {
      top: [
        createDisc("dark", [0, 0], 21),
        createPatch("steel", [-9, 9], [-2.2, 2.2], 2.2),
        createPatch("steel", [-2.2, 2.2], [-9, 9], 2.2),
        createDisc("tint", [0, 0], 5),
      ],
    }),
    createCylinder("steel", "x", [13, 24], [0, 9], 10),
  ],
  ventHood: [
    createBlock("tint", [-9, 9], [0, 1], [-1, 17], { front: [createDisc("dark", [0, 7], 12)] }),
    createBlock("body", [-7, 7], [1, 3], [2, 3]),
    createBlock("body", [-7, 7], [1, 4], [6, 7]),
    createBlock("body", [-7.5, 7.5], [1, 7], [11, 15]),
  ],
  rangeHood: [
    createBlock("steel", [-38, 38], [-25, 25], [0, 9], {
      front: [
        createPatch("body", [-38, 38], [0, 3]),
        ...[14, 21, 28].map((x) => createDisc("dark", [x, 6], 3)),
      ],
    }),
    createBlock("steel", [-27, 27], [-25, 13], [9, 16]),
    createBlock("body", [-14, 14], [-25, 0], [16, 60]),
  ],
  lineSet: [
    createCylinder("body", "x", [-20, 8], [0, 0], 6.5),
    createCylinder("copper", "x", [8, 18], [0, 0], 2.8),
    createCylinder("brass", "x", [18, 21], [0, 0], 4),
    createCylinder("copper", "x", [-20, 18], [7, 0], 1.5),
    createCylinder("brass", "x", [18, 20.5], [7, 0], 2.6),
  ],
} satisfies Record<string, Model>

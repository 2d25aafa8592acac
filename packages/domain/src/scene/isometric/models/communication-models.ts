import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  type Model,
} from "./model-solids"

export const COMMUNICATION_MODELS = {
  entryBox: [
    createHose("dark", 1.4, [-5, 0, 0], [-5, 0, -10]),
    createHose("body", 1.4, [5, 0, 0], [5, 0, -8], [14, 0, -8]),
    createBlock("body", [-12.5, 12.5], [-5, 5], [0, 30], {
      front: [
        createPatch("tint", [-9.5, 9.5], [3, 27], 2),
        createLine("shade", 1, [0, 19], [0, 15], [-5, 11]),
        createLine("shade", 1, [0, 15], [5, 11]),
        createDisc("shade", [0, 20], 4),
        createDisc("shade", [-5, 10], 4),
        createDisc("shade", [5, 10], 4),
      ],
    }),
  ],
  mediaPanel: [
    createBlock("body", [-18, 18], [-5, 5], [0, 50], {
      front: [
        createPatch("dark", [-15, 15], [3, 47], 1),
        createPatch("steel", [-12, 12], [36, 43]),
        createPatch("white", [-12, 12], [8, 19], 1.5),
        ...[-8, -3, 2, 7].flatMap((x) => [
          createLine("body", 1.4, [x, 39], [x, 30], [x + 2, 25], [x + 2, 19]),
          createDisc("green", [x + 1, 13], 2),
        ]),
      ],
    }),
  ],
  dataOutlet: [
    createBlock("body", [-4, 4], [-1, 1], [0, 12], {
      front: [
        createPatch("white", [-2, 2], [6.4, 10.4], 0.4),
        createPatch("dark", [-1.3, 1.3], [7.8, 9.7]),
        createPatch("dark", [-0.6, 0.6], [7.1, 7.9]),
      ],
    }),
    createCylinder("brass", "y", [1, 2.6], [0, 3.6], 2, {
      front: [createDisc("dark", [0, 3.6], 0.8)],
    }),
  ],
  accessPoint: [
    createCylinder("body", "z", [0, 1.5], [0, 0], 20),
    createCylinder("white", "z", [1.5, 4], [0, 0], [20, 18], {
      top: [
        createDisc("shade", [3, 3], 2),
        createLine("shade", 1, [-0.8, 3.3], [-0.4, 1.3], [1.3, -0.4], [3.3, -0.8]),
        createLine("shade", 1, [-4.2, 3.5], [-3.8, 0.4], [-2.1, -2.1], [0.4, -3.8], [3.5, -4.2]),
      ],
    }),
  ],
  doorbell: [
    createBlock("body", [-3, 3], [-1, 1.4], [0, 14], {
      front: [
        createPatch("dark", [-2.4, 2.4], [7, 13.4], 1),
        createDisc("grey", [0, 10.4], 3.2),
        createDisc("glass", [0, 10.4], 1.5),
        createDisc("white", [0, 3.6], 4),
        createDisc("shade", [0, 3.6], 2.8),
      ],
    }),
  ],
} satisfies Record<string, Model>

import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  type Model,
} from "./model-solids"

const SINK_UNDERSIDE: Model = [
  createCylinder("body", "z", [-72, 0], [0, 0], 5),
  createBlock("steel", [-36, 36], [-17, 21], [0, 18]),
]

export const FIXTURE_MODELS = {
  sink: [
    ...SINK_UNDERSIDE.map((solid) => ({ ...solid, isRecessed: true })),
    createBlock("tint", [-40, 40], [-25, 25], [18, 20], {
      top: [
        createPatch("body", [-35, -2], [-14, 20], 5),
        createPatch("body", [2, 35], [-14, 20], 5),
        createDisc("shade", [-16, 6], 6),
        createDisc("shade", [21, 6], 6),
      ],
    }),
    createHose("steel", 2.6, [0, -20, 20], [0, -20, 50], [0, -2, 50], [0, -2, 36]),
  ],
  basin: [
    createCylinder("tint", "z", [0, 66], [0, -4], [24, 17]),
    createBlock("tint", [-25, 25], [-21, 21], [66, 83], {
      top: [
        createPatch("body", [-19, 19], [-10, 17], 13),
        createDisc("shade", [2, 6], 5),
        createDisc("steel", [-9, -16], 5),
        createDisc("steel", [9, -16], 5),
      ],
    }),
    createHose("steel", 2.6, [0, -16, 83], [0, -16, 98], [0, -4, 98], [0, -4, 92]),
  ],
  toilet: [
    createBlock("tint", [-11, 11], [-32, -14], [0, 38]),
    createCylinder("tint", "z", [0, 16], [0, 5], [32, 25]),
    createCylinder("tint", "z", [16, 38], [0, 8], [25, 42]),
    createCylinder("white", "z", [38, 42], [0, 8], 44, {
      top: [createPatch("body", [-13, 13], [-6, 24], 13)],
    }),
    createBlock("tint", [-20, 20], [-34, -15], [38, 73], {
      front: [createLine("grey", 2, [-15, 66], [-8, 66])],
    }),
    createBlock("white", [-21, 21], [-35, -14], [73, 77]),
  ],
  tub: [
    createBlock("tint", [-76, 76], [-38, 38], [0, 45], {
      top: [
        createPatch("shade", [-67, 68], [-30, 30], 22),
        createPatch("body", [-58, 68], [-21, 30], 22),
        createDisc("steel", [-40, 6], 6),
      ],
    }),
    createHose(
      "steel",
      3,
      [-71, 0, 45],
      [-71, 0, 100],
      [-71, 0, 135],
      [-50, 0, 135],
      [-48, 0, 126],
    ),
    createCylinder("steel", "z", [119, 126], [-48, 0], [17, 5]),
    createHose("steel", 3.5, [-71, 0, 60], [-58, 0, 60], [-57, 0, 54]),
  ],
  washer: [
    createBlock("tint", [-34, 34], [-30, 35], [0, 92], {
      front: [
        createPatch("body", [-34, 34], [77, 92]),
        createDisc("white", [20, 84], 8),
        createDisc("steel", [0, 41], 52),
        createDisc("shade", [0, 41], 39),
      ],
    }),
    createBlock("white", [-16, 16], [-35, -30], [92, 116], {
      front: [
        createPatch("dark", [-13, 13], [97, 113], 1),
        createDisc("red", [-7, 105], 6),
        createDisc("body", [7, 105], 6),
      ],
    }),
  ],
  waterHeater: [
    createCylinder("shade", "z", [0, 6], [0, 0], 52),
    createCylinder("body", "z", [6, 136], [0, 0], 56),
    createBlock("tint", [-8, 8], [26, 29], [24, 44]),
    createBlock("tint", [-8, 8], [26, 29], [84, 104]),
    createCylinder("copper", "z", [136, 156], [-12, 0], 4),
    createCylinder("copper", "z", [136, 156], [12, 0], 4),
    createHose("brass", 3, [28, 0, 118], [35, 0, 118], [35, 0, 104], [35, 0, 14]),
  ],
  valve: [
    createCylinder("body", "z", [0, 17], [0, 0], 5),
    createCylinder("brass", "z", [17, 21], [0, 0], 8),
    createCylinder("brass", "z", [21, 30], [0, 0], 10),
    createCylinder("brass", "z", [30, 34], [0, 0], 8),
    createCylinder("body", "z", [34, 50], [0, 0], 5),
    createCylinder("steel", "y", [5, 8], [0, 25], 2.5),
    createBlock("red", [-2, 19], [8, 9], [23, 27], { front: [createDisc("steel", [0, 25], 2)] }),
  ],
} satisfies Record<string, Model>

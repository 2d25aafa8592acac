import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createPatch,
  type Model,
} from "./model-solids"

export const INTERIOR_MODELS = {
  furnishedRoom: [
    createBlock("board", [0, 300], [0, 300], [-12, 0], {
      top: [createPatch("tint", [170, 270], [120, 260], 10)],
    }),
    createBlock("tint", [-12, 0], [0, 300], [-12, 170]),
    createBlock("tint", [-12, 300], [-12, 0], [-12, 170], {
      front: [
        createPatch("white", [175, 275], [60, 150]),
        createPatch("glass", [183, 267], [68, 142]),
      ],
    }),
    createBlock("shade", [20, 150], [0, 10], [0, 85]),
    createBlock("white", [20, 150], [10, 70], [0, 42], {
      top: [createPatch("body", [35, 135], [18, 55], 10)],
    }),
    createBlock("copper", [20, 150], [70, 205], [0, 44]),
  ],
  paintCan: [
    createCylinder("steel", "z", [0, 4], [0, 0], 18),
    createCylinder("copper", "z", [4, 15], [0, 0], 18),
    createCylinder("steel", "z", [15, 19], [0, 0], 18, { top: [createDisc("body", [0, 0], 15)] }),
    createHose("dark", 2.4, [21, -4, 2], [21, -4, 13]),
    createHose("steel", 0.8, [21, -4, 13], [21, -4, 22], [34, -4, 22], [34, -4, 31], [30, -4, 31]),
    createCylinder("body", "x", [10, 30], [-4, 31], 7),
  ],
} satisfies Record<string, Model>

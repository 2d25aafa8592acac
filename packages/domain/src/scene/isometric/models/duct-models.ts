import {
  createBlock,
  createCylinder,
  createDisc,
  createPatch,
  createSlats,
  type Model,
} from "./model-solids"

export const DUCT_MODELS = {
  trunkDuct: [
    createBlock("body", [-20, 20], [-50, -2], [0, 22]),
    createBlock("tint", [-21, 21], [-2, 2], [-1, 23]),
    createBlock("body", [-20, 20], [2, 48], [0, 22], {
      front: [createPatch("dark", [-18, 18], [2, 20])],
    }),
    createCylinder("steel", "x", [20, 36], [-26, 11], 15),
  ],
  ductRiser: [
    createBlock("body", [-20, 20], [-11, 11], [0, 46]),
    createBlock("tint", [-21, 21], [-12, 12], [46, 50]),
    createBlock("body", [-20, 20], [-11, 11], [50, 92], {
      top: [createPatch("dark", [-18, 18], [-9, 9])],
    }),
    createBlock("body", [-20, 20], [11, 42], [0, 22], {
      front: [createPatch("dark", [-18, 18], [2, 20])],
    }),
  ],
  branchDuct: [-36, -12, 12].flatMap((y) => [
    createCylinder("body", "y", [y, y + 21], [0, 0], 17),
    createCylinder("tint", "y", [y + 21, y + 24], [0, 0], 18, {
      front: [createDisc("dark", [0, 0], 15.5)],
    }),
  ]),
  returnGrille: [
    createBlock("body", [-25, 25], [-60, 0], [0, 30]),
    createBlock("white", [-30, 30], [0, 2], [-5, 35], {
      front: createSlats("dark", [-25, 25], [0, 30], 6),
    }),
  ],
} satisfies Record<string, Model>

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
import type { Tone } from "./tones"

function createBolt(tone: Tone, z: number, sizeCm: number): Decal {
  return createLine(
    tone,
    sizeCm / 3,
    [sizeCm / 3, z + sizeCm],
    [-sizeCm / 2, z],
    [sizeCm / 2, z],
    [-sizeCm / 3, z - sizeCm],
  )
}

export const ENERGY_MODELS = {
  inverter: [
    createBlock("grey", [-19, 19], [-10, 7], [0, 14], { front: [createDisc("red", [10, 7], 7)] }),
    createBlock("body", [-22, 22], [-10, 10], [14, 60], {
      front: [
        createPatch("dark", [-15, 15], [32, 53], 2),
        createLine(
          "tint",
          1.5,
          [-10, 42],
          [-7.5, 47],
          [-5, 48.5],
          [-2.5, 47],
          [2.5, 38],
          [5, 36.5],
          [7.5, 38],
          [10, 43],
        ),
        ...createSlats("shade", [-15, 15], [18, 27], 3),
      ],
    }),
  ],
  disconnect: [
    createCylinder("steel", "z", [-8, 0], [0, 0], 3.5),
    createBlock("body", [-10, 10], [-6, 6], [0, 30], {
      front: [
        createPatch("red", [-7, 7], [19, 26], 0.6),
        ...createSlats("white", [-5, 5], [21, 24], 2),
        createBolt("white", 10, 5),
      ],
    }),
    createHose("steel", 1.4, [10, 0, 15], [12, 0, 15], [12, 7, 24]),
    createHose("red", 2.6, [12, 7, 24], [12, 10, 28]),
  ],
  battery: [
    createBlock("grey", [-29, 29], [-11, 9], [-10, 0]),
    createBlock("tint", [-32, 32], [-11, 11], [0, 110], {
      front: [
        createPatch("body", [-32, 32], [0, 14]),
        createPatch("dark", [-14, 14], [34, 86], 3),
        createPatch("dark", [-5, 5], [85, 91], 1),
        ...[38, 50, 62].map((z) => createPatch("body", [-10, 10], [z, z + 9], 1)),
      ],
    }),
  ],
  charger: [
    createBlock("body", [-11, 11], [-7, 5], [0, 36], {
      front: [createPatch("dark", [-8, 8], [8, 33], 4), createBolt("tint", 21, 6.5)],
    }),
    createHose("grey", 2, [0, 0, 0], [0, 0, -22], [20, 0, -22], [19, 0, 10]),
    createHose("white", 4.4, [19, 0, 10], [19, 0, 22], [13, 0, 24]),
  ],
  solarRails: [0, 40].flatMap((y) => [
    ...[10, 70].flatMap((x) => [
      createBlock("grey", [x - 9, x + 9], [y - 11, y + 11], [0, 1]),
      createCylinder("body", "z", [1, 9], [x, y], 6),
    ]),
    createBlock("body", [-8, 88], [y - 2.5, y + 2.5], [9, 15], {
      top: [createPatch("dark", [-8, 88], [y - 0.8, y + 0.8])],
    }),
    createBlock("green", [37, 43], [y - 3, y + 3], [15, 19]),
  ]),
} satisfies Record<string, Model>

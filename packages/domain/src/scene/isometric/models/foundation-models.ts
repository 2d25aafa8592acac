import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  type Decal,
  type Model,
} from "./model-solids"
import type { Tone } from "./tones"

/** Stones at fixed but irregular positions on a square of `sizeCm`. */
function createStones(tone: Tone, sizeCm: number, seed: number): Decal[] {
  return Array.from({ length: 36 }, (_, index) =>
    createDisc(
      tone,
      [
        6 + ((index * 37 + seed * 19) % (sizeCm - 12)),
        6 + ((index * index * 7 + index * 23 + seed * 41) % (sizeCm - 12)),
      ],
      5 + (index % 3) * 2,
    ),
  )
}

export const FOUNDATION_MODELS = {
  stripFooting: [
    createBlock("body", [0, 120], [0, 50], [0, 25], {
      top: [createPatch("shade", [0, 120], [21, 29])],
    }),
    ...[13, 37].map((y) => createHose("copper", 2.4, [120, y, 9], [142, y, 9])),
    ...[20, 60, 100].map((x) => createHose("copper", 2.4, [x, 25, 25], [x, 25, 55])),
  ],
  padFooting: [
    createBlock("body", [-40, 40], [-40, 40], [0, 25]),
    createBlock("steel", [-9, 9], [-9, 9], [25, 35]),
    createBlock("wood", [-7, 7], [-7, 7], [35, 70]),
  ],
  foundationWall: [
    createBlock("shade", [0, 135], [-23, 23], [-22, 0]),
    createBlock("body", [0, 120], [-10, 10], [0, 80], {
      front: [
        createLine("shade", 0.8, [60, 1], [60, 79]),
        ...[30, 90].flatMap((x) => [
          createDisc("shade", [x, 22], 4),
          createDisc("shade", [x, 58], 4),
        ]),
      ],
    }),
  ],
  gravelBed: [
    createBlock("soil", [0, 130], [0, 130], [-14, 0]),
    createBlock("body", [0, 130], [0, 130], [0, 12], {
      top: [...createStones("shade", 130, 1), ...createStones("tint", 130, 2)],
    }),
  ],
  slabEdge: [
    createBlock("soil", [0, 100], [0, 60], [0, 38]),
    createBlock("body", [0, 100], [60, 100], [0, 39]),
    createBlock("body", [0, 100], [0, 100], [38, 52]),
    ...[71, 89].map((y) => createHose("copper", 2.4, [100, y, 10], [120, y, 10])),
  ],
  reinforcedSlab: [
    createBlock("grey", [0, 150], [0, 120], [-10, 0], {
      top: [
        ...[15, 45, 75, 105].map((y) => createLine("copper", 2.4, [95, y], [145, y])),
        ...[115, 137].map((x) => createLine("copper", 2.4, [x, 5], [x, 115])),
      ],
    }),
    createBlock("body", [0, 95], [0, 120], [0, 13]),
  ],
  sheetRoll: [
    createBlock("soil", [0, 110], [0, 125], [-12, 0], {
      top: [createPatch("body", [8, 102], [6, 92])],
    }),
    createCylinder("body", "x", [8, 102], [92, 11], 22),
    createCylinder("grey", "x", [102, 106], [92, 11], 7),
  ],
  bulldozer: [
    createBlock("soil", [-26, 26], [-30, 42], [-6, 0]),
    ...[-15, 8].map((x) => createBlock("dark", [x, x + 7], [-20, 18], [0, 9])),
    createBlock("brass", [-8, 8], [-18, 18], [4, 19]),
    createBlock("glass", [-8, 8], [-17, -2], [19, 31]),
    createBlock("brass", [-10, 10], [-19, 0], [31, 33]),
    createCylinder("dark", "z", [19, 29], [4, 9], 2),
    createBlock("steel", [-19, 19], [22, 25], [0, 14]),
    createCylinder("soil", "z", [0, 8], [0, 33], [16, 4]),
  ],
  landscapedYard: [
    createBlock("soil", [0, 100], [0, 100], [-14, -4]),
    createBlock("body", [0, 100], [0, 100], [-4, 0], {
      top: [20, 42, 64, 86].map((y) => createPatch("concrete", [62, 84], [y - 8, y + 8], 3)),
    }),
    createCylinder("soil", "z", [0, 12], [26, 26], 6),
    createCylinder("foliage", "z", [12, 40], [26, 26], [40, 14]),
    createCylinder("foliage", "z", [40, 66], [26, 26], [28, 1]),
    createCylinder("foliage", "z", [0, 24], [22, 76], [24, 2]),
  ],
} satisfies Record<string, Model>

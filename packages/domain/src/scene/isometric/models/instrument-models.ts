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

function createCheckMark(tone: Tone, x: number, z: number, sizeCm: number): Decal {
  return createLine(
    tone,
    sizeCm / 2.2,
    [x - sizeCm, z],
    [x - sizeCm / 3, z - sizeCm * 0.7],
    [x + sizeCm, z + sizeCm * 0.8],
  )
}

export const INSTRUMENT_MODELS = {
  clipboard: [
    createBlock("body", [-14, 14], [-1, 0], [0, 38], {
      front: [
        createPatch("white", [-11.5, 11.5], [2.5, 34]),
        ...[9, 17, 25].flatMap((z) => [
          createCheckMark("green", -6.5, z, 2.4),
          createLine("grey", 1.2, [-1, z], [8, z]),
        ]),
      ],
    }),
    createBlock("grey", [-6, 6], [0, 1.5], [32, 39]),
  ],
  certificate: [
    createBlock("shade", [-16, 16], [-1, 0.5], [0, 40], {
      front: [
        createPatch("white", [-13.5, 13.5], [2.5, 37.5]),
        createLine("dark", 1.2, [-6, 23], [-6, 29], [0, 34], [6, 29], [6, 23], [-6, 23]),
        ...createSlats("grey", [-10, -1], [8, 17], 3),
        createDisc("green", [6, 11], 11),
        createCheckMark("white", 6, 11, 2.8),
      ],
    }),
  ],
  gauge: [
    createCylinder("body", "x", [-14, 14], [0, 3], 6),
    createCylinder("brass", "z", [5.5, 15], [0, 0], 4),
    createCylinder("body", "y", [-3, 3], [0, 27], 26, {
      front: [
        createDisc("white", [0, 27], 21.5),
        createLine("grey", 1, [-6, 21], [-8.3, 25], [-8, 30], [-5, 34], [0, 35.5]),
        createLine("green", 1.8, [0, 35.5], [5, 34], [8, 30]),
        createLine("red", 1.2, [0, 27], [4.5, 32.5]),
        createDisc("dark", [0, 27], 3),
      ],
    }),
  ],
  multimeter: [
    createBlock("body", [-10, 10], [-3, 3], [0, 36], {
      front: [
        createPatch("dark", [-8, 8], [2, 34], 2),
        createPatch("glass", [-6, 6], [24, 32], 0.8),
        createDisc("grey", [0, 15], 11),
        createLine("white", 1.3, [0, 15], [3, 18.5]),
      ],
    }),
    createHose("red", 0.9, [4, 3, 5], [6, 12, -2], [19, 4, 0], [19, 2, 16]),
    createHose("red", 2, [19, 2, 16], [19, 2, 27]),
    createHose("steel", 0.7, [19, 2, 28], [19, 2, 35]),
  ],
  flowHood: [
    createCylinder("grey", "z", [0, 12], [0, 0], 17),
    createBlock("dark", [-5, 5], [8, 10], [2, 10], {
      front: [createPatch("glass", [-3.5, 3.5], [4.5, 8.5])],
    }),
    createCylinder("body", "z", [12, 38], [0, 0], [17, 32]),
    createCylinder("steel", "z", [38, 40], [0, 0], 33, { top: [createDisc("shade", [0, 0], 29)] }),
  ],
  blowerDoor: [
    createBlock("steel", [-22, 22], [-2, 0], [0, 84], {
      front: [
        createPatch("body", [-19, 19], [3, 81]),
        createPatch("dark", [-7, 7], [56, 68], 1),
        createPatch("glass", [-5, 5], [61, 66]),
      ],
    }),
    createCylinder("grey", "y", [0, 7], [0, 23], 32, {
      front: [
        createDisc("dark", [0, 23], 27),
        createPatch("steel", [-11, 11], [20, 26], 3),
        createPatch("steel", [-3, 3], [12, 34], 3),
        createDisc("body", [0, 23], 7),
      ],
    }),
  ],
} satisfies Record<string, Model>

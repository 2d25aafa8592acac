import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  createPatch,
  type Model,
  type Solid,
} from "./model-solids"
import type { Tone } from "./tones"

/** A length of cable whose sheath is cut back to show one conductor per tone. */
function createStrippedCable(diameterCm: number, tones: readonly Tone[]): Model {
  const conductors = tones.flatMap((tone, index) => {
    const y = index - (tones.length - 1) / 2
    return [
      createHose(tone, 0.9, [0, 0.6 * y, 0], [3, 0.8 * y, 0], [8, 2.6 * y, 0]),
      createHose("copper", 0.5, [8.4, 2.7 * y, 0], [11, 3.5 * y, 0]),
    ]
  })
  return [createCylinder("body", "x", [-16, 0], [0, 0], diameterCm), ...conductors]
}

function createCoilTurn(z: number): Solid {
  return createHose(
    "body",
    1.7,
    [-9, 0, z],
    [-9, -9, z],
    [9, -9, z],
    [9, 9, z],
    [-9, 9, z],
    [-9, 0, z],
  )
}

export const CABLE_MODELS = {
  cable: createStrippedCable(3, ["dark", "copper", "white"]),
  heavyCable: createStrippedCable(4.4, ["dark", "red", "copper", "white"]),
  cableCoil: [
    ...[0, 2, 4, 6].map(createCoilTurn),
    createHose("body", 1.7, [0, 9, 6], [9, 9.5, 6], [15, 9.5, 6]),
    createHose("dark", 0.7, [16, 9.2, 6], [21, 7, 6]),
    createHose("copper", 0.5, [16, 9.5, 6], [22, 9.5, 6]),
    createHose("white", 0.7, [16, 9.8, 6], [21, 12, 6]),
  ],
  dataPlug: [
    createHose("body", 0.65, [3, -6.5, 0.5], [0, -6, 0.5], [0, -2, 0.5]),
    createBlock("body", [-0.7, 0.7], [-2, 0], [0, 1.05]),
    createBlock("white", [-0.6, 0.6], [0, 1.9], [0.1, 0.95], {
      top: [-0.42, -0.14, 0.14, 0.42].map((x) => createLine("brass", 0.14, [x, 1.2], [x, 1.8])),
      front: [-0.42, -0.14, 0.14, 0.42].map((x) => createLine("brass", 0.14, [x, 0.5], [x, 0.88])),
    }),
    createBlock("tint", [-0.22, 0.22], [-0.9, 0.9], [1.05, 1.25]),
  ],
  coaxialPlug: [
    createCylinder("body", "x", [-9, 0], [0, 0], 3),
    createCylinder("steel", "x", [0, 3], [0, 0], 2.5),
    createCylinder("white", "x", [3, 5.5], [0, 0], 1.8),
    createCylinder("copper", "x", [5.5, 9], [0, 0], 0.5),
  ],
  conduit: [
    createCylinder("steel", "z", [0, 16], [0, 0], 3.4),
    createBlock("body", [-2.8, 2.8], [-2.8, 2.8], [16, 29], {
      front: [
        createPatch("shade", [-2, 2], [17, 28], 1.5),
        createDisc("steel", [0, 18.5], 0.9),
        createDisc("steel", [0, 26.5], 0.9),
      ],
    }),
    createCylinder("steel", "z", [29, 40], [0, 0], 3.4),
    createCylinder("steel", "x", [2.8, 15], [0, 24], 3.4),
  ],
} satisfies Record<string, Model>

import type { Range } from "../../common"
import {
  createBlock,
  createCylinder,
  createDisc,
  createLine,
  type Model,
  type Solid,
} from "./model-solids"
import type { Tone } from "./tones"

function createStud(tone: Tone, x: number, z: Range): Solid {
  return createBlock(tone, [x, x + 5], [0, 12], z)
}

export const FRAMING_MODELS = {
  sillPlate: [
    createBlock("concrete", [0, 100], [-10, 10], [-30, 0]),
    createBlock("wood", [0, 100], [-7, 7], [0, 5]),
    ...[18, 82].map((x) => createCylinder("steel", "z", [5, 11], [x, 0], 4)),
  ],
  post: [
    createBlock("concrete", [-22, 22], [-22, 22], [-12, 0]),
    createBlock("steel", [-8, 8], [-8, 8], [0, 12]),
    createBlock("body", [-7, 7], [-7, 7], [12, 90]),
    createBlock("steel", [-10, 10], [-8, 8], [90, 94]),
  ],
  girder: [
    ...[4, 132].map((x) => createBlock("shade", [x, x + 14], [0, 14], [-45, 0])),
    createBlock("body", [0, 150], [0, 14], [0, 26], {
      top: [4.7, 9.3].map((y) => createLine("shade", 0.5, [0.5, y], [149.5, y])),
    }),
  ],
  rimJoist: [
    ...[0, 38, 76, 114].map((x) => createBlock("shade", [x, x + 5], [-70, 0], [0, 24])),
    createBlock("body", [0, 119], [0, 5], [0, 24], {
      front: [2.5, 40.5, 78.5, 116.5].flatMap((x) => [
        createDisc("dark", [x, 7], 1.8),
        createDisc("dark", [x, 17], 1.8),
      ]),
    }),
  ],
  ceilingJoists: [
    ...[0, 128].map((y) => createBlock("shade", [-10, 135], [y, y + 12], [-9, 0])),
    ...[0, 40, 80, 120].map((x) => createBlock("body", [x, x + 5], [0, 140], [0, 18])),
  ],
  framedOpening: [
    createStud("shade", -5, [0, 135]),
    createStud("body", 0, [0, 90]),
    createStud("body", 95, [0, 90]),
    createBlock("body", [0, 100], [0, 12], [90, 114]),
    createStud("shade", 30, [114, 135]),
    createStud("shade", 65, [114, 135]),
    createStud("shade", 100, [0, 135]),
    createBlock("shade", [-15, 115], [0, 12], [135, 141]),
  ],
  loadedWall: [
    createBlock("body", [0, 165], [0, 12], [-5, 0]),
    ...[0, 40, 80, 120, 160].map((x) => createStud("body", x, [0, 160])),
    createBlock("body", [0, 165], [0, 12], [160, 170]),
    ...[0, 80, 160].map((x) => createBlock("shade", [x, x + 5], [-60, 24], [170, 192])),
  ],
  fireblocking: [
    ...[0, 40, 80].map((x) => createStud("wood", x, [0, 85])),
    createBlock("body", [5, 40], [0, 12], [36, 42]),
    createBlock("body", [45, 80], [0, 12], [44, 50]),
  ],
} satisfies Record<string, Model>

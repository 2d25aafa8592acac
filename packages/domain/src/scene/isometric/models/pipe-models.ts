import type { Range } from "../../common"
import {
  createBlock,
  createCylinder,
  createDisc,
  createHose,
  createLine,
  type Model,
  type Solid,
} from "./model-solids"

/** A length of pipe along y whose near end is open. */
function createOpenPipe(length: Range, diameterCm: number): Solid {
  return createCylinder("body", "y", length, [0, 0], diameterCm, {
    front: [createDisc("dark", [0, 0], diameterCm * 0.78)],
  })
}

/** An upright length of pipe whose top is open. */
function createOpenRiser(length: Range, diameterCm: number): Solid {
  return createCylinder("body", "z", length, [0, 0], diameterCm, {
    top: [createDisc("dark", [0, 0], diameterCm * 0.78)],
  })
}

export const PIPE_MODELS = {
  sewerPipe: [
    createOpenPipe([-34, -6], 11),
    createOpenPipe([-6, 2], 13.5),
    createOpenPipe([2, 24], 11),
    createOpenPipe([24, 32], 13.5),
  ],
  perforatedPipe: [
    createBlock("steel", [-12, 12], [-28, 26], [-10, -5.5]),
    createOpenPipe([-28, 30], 11),
    ...[-21, -12, -3, 6, 15, 24].map((y) =>
      createHose("dark", 1.8, [4, y, 3.8], [4, y + 1.5, 3.8]),
    ),
  ],
  curbStop: [
    createOpenPipe([-28, -5], 4.5),
    createCylinder("brass", "y", [-5, 5], [0, 0], 8),
    createOpenPipe([5, 28], 4.5),
    createCylinder("grey", "z", [4, 24], [0, 0], 4),
    createCylinder("steel", "z", [24, 26], [0, 0], 11, { top: [createDisc("brass", [0, 0], 3.5)] }),
  ],
  cleanout: [
    createOpenPipe([-30, -9], 10),
    createOpenPipe([-9, 9], 12.5),
    createOpenPipe([9, 30], 10),
    createCylinder("body", "z", [5, 17], [0, 0], 10),
    createCylinder("tint", "z", [17, 21], [0, 0], 12.5),
    createBlock("tint", [-2, 2], [-2, 2], [21, 25]),
  ],
  stackTee: [
    createOpenRiser([-26, -8], 9),
    createOpenRiser([-8, 8], 11.5),
    createOpenRiser([8, 28], 9),
    createOpenPipe([5, 18], 6),
    createOpenPipe([18, 22], 8),
  ],
  trap: [
    createHose(
      "body",
      5,
      [0, 0, 22],
      [0, 0, -4],
      [14, 0, -4],
      [14, 0, 14],
      [24, 0, 14],
      [40, 0, 13],
    ),
    createCylinder("tint", "z", [20, 25], [0, 0], 7.5, { top: [createDisc("dark", [0, 0], 4.5)] }),
    createCylinder("tint", "x", [38, 43], [0, 13], 7.5),
  ],
  ventFlashing: [
    createBlock("grey", [-15, 15], [-15, 15], [0, 0.8]),
    createCylinder("dark", "z", [0.8, 9], [0, 0], [20, 9]),
    createOpenRiser([9, 36], 8),
  ],
  supplyPipe: [
    createOpenPipe([-17, -3], 2.8),
    createCylinder("brass", "y", [-3, 3], [0, 0], 3.8),
    createOpenPipe([3, 17], 2.8),
    createCylinder("brass", "z", [1.4, 4.5], [0, 0], 3.8),
    createOpenRiser([4.5, 15], 2.8),
  ],
  sprinklerRiser: [
    createOpenRiser([0, 14], 5),
    createCylinder("brass", "z", [14, 24], [0, 0], 8.5),
    createOpenRiser([24, 52], 5),
    createCylinder("brass", "y", [2.5, 6], [0, 37], 2),
    createCylinder("steel", "y", [6, 8.5], [0, 37], 12, {
      front: [createDisc("white", [0, 37], 10), createLine("red", 0.8, [0, 37], [2.6, 40])],
    }),
  ],
} satisfies Record<string, Model>

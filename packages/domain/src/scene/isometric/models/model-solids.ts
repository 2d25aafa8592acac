import { memoizeByReference } from "../../../collections"
import type { Box } from "../../../geometry"
import { createCenteredRange, type Range } from "../../common"
import { createRangeBox, type FaceAxis, uniteBoxes, type Vector3 } from "../drawing"
import type { Tone } from "./tones"

// Models are written in centimetres: x to the right, y toward the front and z up from the underside.
// The constructors convert them to metres.
const METERS_PER_CENTIMETER = 0.01

type Pair = readonly [number, number]

/** A flat detail. Its coordinates are x and z on a front face, or x and y on a top face. */
export type Decal =
  | {
      readonly type: "patch"
      readonly tone: Tone
      readonly across: Range
      readonly up: Range
      readonly radiusM: number
    }
  | {
      readonly type: "line"
      readonly tone: Tone
      readonly points: readonly Pair[]
      readonly widthM: number
    }

interface Decals {
  readonly front?: readonly Decal[]
  readonly top?: readonly Decal[]
}

type SolidForm =
  | { readonly type: "block" }
  | { readonly type: "cylinder"; readonly axis: FaceAxis; readonly taper: Range }
  | { readonly type: "hose"; readonly vertices: readonly Vector3[]; readonly diameterM: number }

export type Solid = SolidForm &
  Decals & {
    readonly tone: Tone
    readonly box: Box
    /** True for a solid that a cabinet around the model hides. */
    readonly isRecessed?: boolean
  }

/** Solids that intersect are painted in the order given. */
export type Model = readonly Solid[]

function convertPair(pairCm: Pair): Pair {
  return [pairCm[0] * METERS_PER_CENTIMETER, pairCm[1] * METERS_PER_CENTIMETER]
}

function convertBox(x: Range, y: Range, z: Range): Box {
  return createRangeBox(convertPair(x), convertPair(y), convertPair(z))
}

export function createBlock(tone: Tone, x: Range, y: Range, z: Range, decals: Decals = {}): Solid {
  return { type: "block", tone, box: convertBox(x, y, z), ...decals }
}

/** `center` holds the two coordinates across `axis`. A pair of diameters makes a cone. */
export function createCylinder(
  tone: Tone,
  axis: FaceAxis,
  length: Range,
  center: Pair,
  diameter: number | Pair,
  decals: Decals = {},
): Solid {
  const diameters: Pair = typeof diameter === "number" ? [diameter, diameter] : diameter
  const widest = Math.max(...diameters)
  const first = createCenteredRange(center[0], widest)
  const second = createCenteredRange(center[1], widest)
  const boxesByAxis = {
    x: convertBox(length, first, second),
    y: convertBox(first, length, second),
    z: convertBox(first, second, length),
  }
  return {
    type: "cylinder",
    tone,
    axis,
    taper: [diameters[0] / widest, diameters[1] / widest],
    box: boxesByAxis[axis],
    ...decals,
  }
}

/** One pass of Chaikin's corner cutting. */
function roundCorners(vertices: readonly Vector3[]): Vector3[] {
  return vertices.flatMap((vertex, index) => {
    const previous = vertices[index - 1]
    const next = vertices[index + 1]
    if (!previous || !next) return [vertex]
    return [previous, next].map((neighbor): Vector3 => [
      (3 * vertex[0] + neighbor[0]) / 4,
      (3 * vertex[1] + neighbor[1]) / 4,
      (3 * vertex[2] + neighbor[2]) / 4,
    ])
  })
}

/** A wire, cord or bent pipe that curves through the corners of `pointsCm`. */
export function createHose(tone: Tone, diameterCm: number, ...pointsCm: Vector3[]): Solid {
  const corners = pointsCm.map(([x, y, z]): Vector3 => [
    ...convertPair([x, y]),
    z * METERS_PER_CENTIMETER,
  ])
  return {
    type: "hose",
    tone,
    vertices: roundCorners(roundCorners(roundCorners(corners))),
    diameterM: diameterCm * METERS_PER_CENTIMETER,
    box: uniteBoxes(corners.map(([x, y, z]) => createRangeBox([x, x], [y, y], [z, z]))),
  }
}

export function createPatch(tone: Tone, across: Range, up: Range, radiusCm = 0): Decal {
  return {
    type: "patch",
    tone,
    across: convertPair(across),
    up: convertPair(up),
    radiusM: radiusCm * METERS_PER_CENTIMETER,
  }
}

export function createDisc(tone: Tone, center: Pair, diameterCm: number): Decal {
  return createPatch(
    tone,
    createCenteredRange(center[0], diameterCm),
    createCenteredRange(center[1], diameterCm),
    diameterCm / 2,
  )
}

export function createLine(tone: Tone, widthCm: number, ...points: Pair[]): Decal {
  return {
    type: "line",
    tone,
    points: points.map(convertPair),
    widthM: widthCm * METERS_PER_CENTIMETER,
  }
}

/** `count` level bars that fill half of `up`: louvres, breakers or lines of text. */
export function createSlats(tone: Tone, across: Range, up: Range, count: number): Decal[] {
  const heightCm = (up[1] - up[0]) / (2 * count - 1)
  return Array.from({ length: count }, (_, index) => {
    const bottomCm = up[0] + 2 * index * heightCm
    return createPatch(tone, across, [bottomCm, bottomCm + heightCm])
  })
}

export const getModelBox = memoizeByReference((model: Model): Box =>
  uniteBoxes(model.map((solid) => solid.box)),
)

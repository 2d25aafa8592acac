/** A position in a symbol's own frame. Both run from -0.5 to 0.5, and `forward` is its facing. */
export type SymbolPoint = readonly [across: number, forward: number]

export type SymbolPart =
  | { readonly type: "line"; readonly points: readonly SymbolPoint[] }
  | { readonly type: "ellipse"; readonly points: readonly [SymbolPoint, SymbolPoint] }
  | {
      readonly type: "box"
      readonly points: readonly [SymbolPoint, SymbolPoint]
      /** Corner radius as a share of the shorter side. */
      readonly radiusRatio: number
    }

export interface PlanSymbol {
  readonly parts: readonly SymbolPart[]
  /** The symbol is enlarged to this size when the real part would be smaller on screen. */
  readonly minSizePt: readonly [across: number, forward: number]
  readonly isSolid: boolean
}

function createLine(...points: SymbolPoint[]): SymbolPart {
  return { type: "line", points }
}

function createRectangle(from: SymbolPoint, to: SymbolPoint, radiusRatio = 0): SymbolPart {
  return { type: "box", points: [from, to], radiusRatio }
}

function createEllipse(from: SymbolPoint, to: SymbolPoint): SymbolPart {
  return { type: "ellipse", points: [from, to] }
}

function createCircle(radius: number, across = 0, forward = 0): SymbolPart {
  return createEllipse([across - radius, forward - radius], [across + radius, forward + radius])
}

function defineSymbol(
  parts: readonly SymbolPart[],
  { minSizePt = [9, 9], isSolid = false }: Partial<Omit<PlanSymbol, "parts">> = {},
): PlanSymbol {
  return { parts, minSizePt, isSolid }
}

const SQUARE = createRectangle([-0.5, -0.5], [0.5, 0.5])
const CASING = createRectangle([-0.5, -0.5], [0.5, 0.5], 0.14)
const DISC = createCircle(0.5)
const DIAGONALS = [createLine([-0.5, -0.5], [0.5, 0.5]), createLine([0.5, -0.5], [-0.5, 0.5])]
const CROSS = [createLine([-0.34, -0.34], [0.34, 0.34]), createLine([0.34, -0.34], [-0.34, 0.34])]
const FAN = [
  createCircle(0.36),
  createLine([-0.36, 0], [0.36, 0]),
  createLine([0, -0.36], [0, 0.36]),
]

export const PLAN_SYMBOLS = {
  post: defineSymbol([SQUARE, ...DIAGONALS], { minSizePt: [7, 7] }),
  pipeRiser: defineSymbol([DISC, createCircle(0.12)], { minSizePt: [8, 8] }),
  grille: defineSymbol([SQUARE, ...DIAGONALS], { minSizePt: [11, 8] }),
  inspection: defineSymbol([CASING, createLine([-0.24, 0], [-0.06, 0.2], [0.26, -0.2])]),
  gauge: defineSymbol(
    [
      createLine([0, -0.5], [0.5, 0], [0, 0.5], [-0.5, 0], [0, -0.5]),
      createLine([-0.1, 0.1], [0.12, -0.12]),
    ],
    { minSizePt: [11, 11] },
  ),
  meter: defineSymbol(
    [DISC, createLine([-0.22, 0.2], [-0.22, -0.2], [0, 0.08], [0.22, -0.2], [0.22, 0.2])],
    { minSizePt: [11, 11] },
  ),
  enclosure: defineSymbol([CASING], { minSizePt: [12, 5], isSolid: true }),
  rod: defineSymbol([
    createLine([0, -0.5], [0, 0]),
    createLine([-0.5, 0], [0.5, 0]),
    createLine([-0.3, 0.25], [0.3, 0.25]),
    createLine([-0.1, 0.5], [0.1, 0.5]),
  ]),
  device: defineSymbol([CASING], { minSizePt: [6, 6] }),
  outlet: defineSymbol(
    [DISC, createLine([-0.15, -0.2], [-0.15, 0.2]), createLine([0.15, -0.2], [0.15, 0.2])],
    { minSizePt: [8, 8] },
  ),
  light: defineSymbol([DISC, ...CROSS]),
  range: defineSymbol([
    CASING,
    createCircle(0.13, -0.22, -0.22),
    createCircle(0.13, 0.22, -0.22),
    createCircle(0.16, -0.22, 0.2),
    createCircle(0.16, 0.22, 0.2),
  ]),
  laundry: defineSymbol([
    CASING,
    createLine([-0.5, -0.3], [0.5, -0.3]),
    createCircle(0.27, 0, 0.1),
  ]),
  airHandler: defineSymbol([SQUARE, ...DIAGONALS, createCircle(0.26)]),
  fan: defineSymbol([CASING, ...FAN]),
  hood: defineSymbol([
    createLine([-0.5, -0.5], [0.5, -0.5], [0.3, -0.2], [-0.3, -0.2], [-0.5, -0.5]),
  ]),
  valve: defineSymbol([
    createLine([-0.5, -0.35], [0.5, 0.35], [0.5, -0.35], [-0.5, 0.35], [-0.5, -0.35]),
  ]),
  tank: defineSymbol([DISC, createCircle(0.3)], { minSizePt: [7, 7] }),
  sink: defineSymbol([
    createRectangle([-0.5, -0.45], [-0.02, 0.45], 0.22),
    createRectangle([0.02, -0.45], [0.5, 0.45], 0.22),
  ]),
  basin: defineSymbol([
    CASING,
    createEllipse([-0.34, -0.22], [0.34, 0.36]),
    createLine([0, -0.4], [0, -0.1]),
  ]),
  toilet: defineSymbol([
    createRectangle([-0.5, -0.5], [0.5, -0.2], 0.25),
    createEllipse([-0.42, -0.2], [0.42, 0.5]),
  ]),
  tub: defineSymbol([
    CASING,
    createRectangle([-0.44, -0.37], [0.44, 0.37], 0.42),
    createEllipse([-0.35, -0.05], [-0.3, 0.05]),
  ]),
  sprinklerHead: defineSymbol([DISC], { minSizePt: [4, 4], isSolid: true }),
  sign: defineSymbol([SQUARE], { minSizePt: [10, 3], isSolid: true }),
  detector: defineSymbol([DISC, createCircle(0.1)]),
  bell: defineSymbol([
    createLine([0, -0.5], [0.5, 0.4], [-0.5, 0.4], [0, -0.5]),
    createCircle(0.06, 0, 0.1),
  ]),
  charger: defineSymbol(
    [CASING, createLine([0.1, -0.3], [-0.16, 0.03], [0.16, -0.03], [-0.1, 0.3])],
    { minSizePt: [11, 11] },
  ),
} as const satisfies Record<string, PlanSymbol>

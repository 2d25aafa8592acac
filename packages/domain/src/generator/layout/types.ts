import type { CompassDirection, Interval, Rectangle, StraightRun } from "../../geometry"

/**
 * `centerHall` has rooms on both sides of a hall. `sideHall` has one row of rooms. `studio` has one
 * shallow row, and an open room in place of the hall.
 */
export type WingStyle = "centerHall" | "sideHall" | "studio"

/** A full-length strip of the house that one truss spans. Its bands are intervals along y. */
export interface Wing {
  readonly style: WingStyle
  /** The main wing is the southernmost. It has the entrance, the kitchen and the stair. */
  readonly isMain: boolean
  /** True between two other wings, where only the end rooms have windows. */
  readonly isInner: boolean
  readonly extent: Interval
  /** Bathrooms, utility rooms and the kitchen, so that one drain serves them all. */
  readonly serviceBand: Interval
  readonly hallBand: Interval
  /** Living room and bedrooms. */
  readonly frontBand: Interval | null
  /** The side of the hall that `serviceBand` is on. */
  readonly serviceSide: "north" | "south"
  readonly stairLocation: "hall" | "serviceBand" | null
  /** y of each line that carries the joists inside the wing. */
  readonly girderLinesM: readonly number[]
}

export type CellKind = "bedroom" | "bathroom" | "utility" | "stair" | "kitchen" | "living" | "hall"

/** An interval of a band along x. Every storey has the same cells, so walls and pipes stack. */
export interface Cell extends Interval {
  readonly kind: CellKind
}

export interface WingCells {
  readonly wing: Wing
  readonly serviceCells: readonly Cell[]
  readonly frontCells: readonly Cell[]
}

export type RoomUse =
  | "living"
  | "kitchen"
  | "dining"
  | "bedroom"
  | "bathroom"
  | "study"
  | "library"
  | "media"
  | "games"
  | "gym"
  | "utility"
  | "storage"
  | "hall"

export type BandName = "service" | "hall" | "front"

/** A room, measured to the centre lines of its walls. */
export interface Room extends Rectangle {
  /** Unique within the house, such as "storey-2-bedroom-1". */
  readonly label: string
  readonly storey: number
  readonly use: RoomUse
  readonly cellKind: CellKind
  readonly wing: Wing
  readonly band: BandName
  /** Two open rooms have no wall between them. Any other room has walls and a door. */
  readonly isOpen: boolean
  /** The side that faces away from the hall. */
  readonly outerSide: "north" | "south"
}

export interface InteriorWall extends StraightRun {
  readonly storey: number
  readonly isBearing: boolean
}

/**
 * The layout in plan coordinates, where x always runs along the longer side. A house that is deeper
 * than wide is laid out with x and y exchanged, and is transposed when it is finished.
 */
export interface FloorPlan {
  readonly footprint: Rectangle
  readonly isTransposed: boolean
  /** The side that faces south on the site. */
  readonly streetSide: CompassDirection
  /** The side that faces east on the site. */
  readonly equipmentSide: CompassDirection
  readonly topStorey: number
  /** 1 to `topStorey`. */
  readonly storeys: readonly number[]
  /** 1, or more in the very largest houses, where registers, heads and circuits each cover more. */
  readonly coverageFactor: number
  readonly wings: readonly Wing[]
  readonly mainWing: Wing
  /** y of every girder, including those under the walls between wings. */
  readonly girderLinesM: readonly number[]
  /** By storey, wing and band, and from west to east within a band. */
  readonly rooms: readonly Room[]
  readonly interiorWalls: readonly InteriorWall[]
  /** The intervals of each exterior wall that centre one opening on every storey. */
  readonly facadeBaysBySide: Readonly<Record<CompassDirection, readonly Interval[]>>
}

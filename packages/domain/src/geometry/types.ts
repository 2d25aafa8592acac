/** A plan position in metres. x runs east and y runs south from the footprint's north-west corner. */
export interface Point {
  readonly x: number
  readonly y: number
}

export interface Rectangle extends Point {
  readonly w: number
  readonly h: number
}

export interface PathVertex extends Point {
  /** Vertical offset from the component's default elevation. Absent means 0. */
  readonly elevationM?: number
}

export interface Segment {
  readonly start: PathVertex
  readonly end: PathVertex
}

/** An axis-aligned box in metres. z is the height above grade. */
export interface Box {
  readonly minX: number
  readonly minY: number
  readonly minZ: number
  readonly maxX: number
  readonly maxY: number
  readonly maxZ: number
}

export type Axis = "x" | "y"

export type CompassDirection = "north" | "east" | "south" | "west"

import type { Interval, Rectangle, StraightRun } from "../../geometry"
import type { PlacedComponent } from "../../project"
import type { Load } from "./statics"

export type MemberKind =
  | "framing"
  | "header"
  | "wall"
  | "beam"
  | "post"
  | "foundationWall"
  | "stripFooting"
  | "padFooting"
  | "slab"

/** A node of the load path: one component, or one straight run of a polyline. */
export interface Member {
  readonly kind: MemberKind
  readonly component: PlacedComponent
  /** The centre line. It has no length for a post or pad, and follows the span of framing. */
  readonly run: StraightRun
  /** The bounds of `run`, or the whole area of framing or a slab. */
  readonly bounds: Rectangle
  /** Where its supports can lie: `bounds`, extended over the whole gable for a rafter. */
  readonly supportRegion: Rectangle
  /** The level that the member lies in or stands on. Level n is the floor cavity under storey n. */
  readonly baseLevel: number
  /** The highest level that the member carries. */
  readonly topLevel: number
}

/** The stretch or point of a member's run at which it rests on `support`. */
export interface Bearing extends Interval {
  readonly support: Member
}

/** Neighboring joists, rafters or trusses that share the same supports. The interval lies across them. */
export interface FramingStrip extends Interval {
  readonly bearings: readonly Bearing[]
}

export interface SupportedMember {
  readonly member: Member
  /** Sorted and disjoint. Framing lists the bearings of all its strips. */
  readonly bearings: readonly Bearing[]
  readonly strips: readonly FramingStrip[]
}

/** What a load is the weight of. A number is the floor of that storey. */
export type LoadOrigin = "roof" | "ceiling" | "wall" | "foundationWall" | "typed" | number

/** A load that passes through `bearing`, positioned along `run`. */
export interface Reaction {
  readonly bearing: Bearing
  readonly load: Load
  readonly run: StraightRun
  readonly origins: readonly LoadOrigin[]
}

/** A wall's load on joists. The interval lies along the joists. */
export interface ImposedLoad extends Load {
  readonly across: Interval
}

export interface MemberLoads {
  /** Loads from above, and a wall's own weight. Framing uses `imposedLoads` instead. */
  readonly loads: readonly Load[]
  readonly imposedLoads: readonly ImposedLoad[]
  readonly origins: readonly LoadOrigin[]
  /** Everything that the member passes down. */
  readonly totalKn: number
  readonly outgoingReactions: readonly Reaction[]
}

export interface LoadedMember extends SupportedMember, MemberLoads {
  readonly incomingReactions: readonly Reaction[]
}

export type LoadPath = ReadonlyMap<Member, LoadedMember>

import type { DisciplineId, Stage } from "../catalog"
import type { Point, Rectangle } from "../geometry"
import type { HouseSettings, PlacedComponent } from "../project"
import type { Message } from "../units"

export type SceneTheme = "light" | "dark"

/** One SVG path. Coordinates, stroke widths and dashes are in scene units, which are metres. */
export interface ScenePath {
  readonly d: string
  readonly fill?: string
  readonly fillOpacity?: number
  readonly stroke?: string
  readonly strokeOpacity?: number
  readonly strokeWidth?: number
  readonly strokeDasharray?: string
}

export interface SceneLabel extends Point {
  readonly key: string
  readonly text: Message
  readonly isVertical?: boolean
}

/** A drawing as plain data, in painting order. */
export interface Scene {
  readonly paths: readonly ScenePath[]
  readonly labels: readonly SceneLabel[]
  /** The region that "fit" frames and that a picture uses as its view box. */
  readonly bounds: Rectangle
}

export interface SceneOptions {
  readonly settings: HouseSettings
  readonly components: readonly PlacedComponent[]
  readonly theme: SceneTheme
  /** Components of a later stage are hidden. */
  readonly lastStage: Stage
  readonly hiddenDisciplineIds: readonly DisciplineId[]
  /** When set, every other discipline is dimmed. */
  readonly activeDisciplineId: DisciplineId | null
  /** Screen points per metre. It sets minimum line widths and the level of detail. */
  readonly scale: number
}

export interface PlanOptions extends SceneOptions {
  readonly storey: number
}

/** Quarter turns of the camera. 0 looks from the south-east. */
export type Rotation = 0 | 1 | 2 | 3

export interface IsometricOptions extends SceneOptions {
  /** A storey shows the house cut away above it. */
  readonly storey: number | "all"
  readonly rotation: Rotation
  readonly isXray: boolean
}

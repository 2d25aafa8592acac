import { memoizeByKey } from "../../../collections"
import type { Point } from "../../../geometry"
import type { ElevationRange } from "../../../project"
import { clampValue } from "../../../units"
import { shadeColor } from "../../common"
import type { Rotation, SceneTheme } from "../../types"
import type { Frame } from "./frame"
import {
  type FootprintSize,
  projectViewPoint,
  rotateDirection,
  rotatePoint,
  type Vector3,
} from "./projection"

/** Everything besides a part's own geometry that its drawing depends on. */
export interface View extends FootprintSize {
  readonly rotation: Rotation
  readonly theme: SceneTheme
  /** Screen points per metre, for minimum line widths. */
  readonly scale: number
  /** Features smaller than this are omitted, and repeated members are at least this far apart. */
  readonly resolutionM: number
  /**
   * True draws every material as it is. False is for a whole house: sheathing and membranes are
   * translucent and the background is darker, so that the frame reads clearly.
   */
  readonly isCloseUp: boolean
}

/** Polygons or polylines in scene coordinates that share one style. */
export interface Mark {
  readonly color: string
  readonly opacity: number
  /** 0 for a fill. */
  readonly strokeWidth: number
  readonly outlines: Point[][]
}

export type FaceAxis = "x" | "y" | "z"

const TOP_FACE_SHADE = 0.16
const LEFT_FACE_SHADE = -0.1
const RIGHT_FACE_SHADE = -0.32
const HAIRLINE_WIDTH_PT = 0.45

export const getShade = memoizeByKey(shadeColor)

function isClockwise(outline: readonly Point[]): boolean {
  let area = 0
  let previous = outline[outline.length - 1]
  for (const point of outline) {
    if (previous) area += previous.x * point.y - point.x * previous.y
    previous = point
  }
  return area >= 0
}

/** Projects polygons and lines from a part's frame and records them as marks, in painting order. */
export class Painter {
  readonly marks: Mark[] = []
  readonly view: View
  /** For each local axis, 1 when its positive direction faces the camera and -1 otherwise. */
  readonly toCamera: Point
  /** Local elevations outside this range are cut off. */
  readonly clip: ElevationRange
  readonly hairlineWidth: number
  private readonly origin: Point
  private readonly xStep: Point
  private readonly yStep: Point

  constructor(view: View, frame: Frame, clip: ElevationRange) {
    const xAxis = rotateDirection(frame.xAxis, view.rotation)
    const yAxis = rotateDirection(frame.yAxis, view.rotation)
    this.view = view
    this.toCamera = { x: xAxis.x + xAxis.y, y: yAxis.x + yAxis.y }
    this.clip = { minZ: clip.minZ - frame.elevationM, maxZ: clip.maxZ - frame.elevationM }
    this.hairlineWidth = HAIRLINE_WIDTH_PT / view.scale
    this.origin = projectViewPoint(rotatePoint(frame.origin, view, view.rotation), frame.elevationM)
    this.xStep = projectViewPoint(xAxis, 0)
    this.yStep = projectViewPoint(yAxis, 0)
  }

  canResolve(sizeM: number): boolean {
    return sizeM >= this.view.resolutionM
  }

  /** The smallest multiple of `spacingM` that is at least `sparseness` times the resolution. */
  getDrawnSpacing(spacingM: number, sparseness = 1): number {
    return spacingM * Math.ceil((sparseness * this.view.resolutionM) / spacingM)
  }

  /** `widthM`, widened to `minPt` on screen. */
  getLineWidth(widthM: number, minPt: number): number {
    return Math.max(widthM, minPt / this.view.scale)
  }

  /** `color` as it is lit on the visible face that is perpendicular to the local `axis`. */
  getFaceColor(color: string, axis: FaceAxis): string {
    if (axis === "z") return getShade(color, TOP_FACE_SHADE)
    const step = axis === "x" ? this.xStep : this.yStep
    return getShade(color, step.x * step.y > 0 ? RIGHT_FACE_SHADE : LEFT_FACE_SHADE)
  }

  projectVertex(vertex: Vector3): Point {
    const { origin, xStep, yStep, clip } = this
    const z = clampValue(vertex[2], clip.minZ, clip.maxZ)
    return {
      x: origin.x + vertex[0] * xStep.x + vertex[1] * yStep.x,
      y: origin.y + vertex[0] * xStep.y + vertex[1] * yStep.y - z,
    }
  }

  fillPolygon(vertices: readonly Vector3[], color: string, opacity = 1): void {
    if (this.isClippedAway(vertices)) return
    const outline = vertices.map((vertex) => this.projectVertex(vertex))
    // Polygons that are merged into one path cancel each other unless they wind the same way.
    if (!isClockwise(outline)) outline.reverse()
    this.addOutline(outline, color, opacity, 0)
  }

  strokeLine(
    vertices: readonly Vector3[],
    color: string,
    width = this.hairlineWidth,
    opacity = 1,
  ): void {
    if (this.isClippedAway(vertices)) return
    const outline = vertices.map((vertex) => this.projectVertex(vertex))
    this.addOutline(outline, color, opacity, width)
  }

  private isClippedAway(vertices: readonly Vector3[]): boolean {
    const { minZ, maxZ } = this.clip
    return (
      vertices.every((vertex) => vertex[2] < minZ) || vertices.every((vertex) => vertex[2] > maxZ)
    )
  }

  private addOutline(outline: Point[], color: string, opacity: number, strokeWidth: number): void {
    const mark = this.marks[this.marks.length - 1]
    if (mark?.color === color && mark.opacity === opacity && mark.strokeWidth === strokeWidth) {
      mark.outlines.push(outline)
    } else {
      this.marks.push({ color, opacity, strokeWidth, outlines: [outline] })
    }
  }
}

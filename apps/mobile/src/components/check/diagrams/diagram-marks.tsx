import type { Point } from "@housewright/domain/geometry"
import { formatPolyline } from "@housewright/domain/scene"
import type { ReactElement } from "react"
import { Path, Rect, Text } from "react-native-svg"

import { useTextScale } from "@/lib/appearance"
import { FONT_FAMILIES } from "@/lib/fonts"

import { useDiagramPalette } from "./diagram-palette"

const ARROW_HEAD_LENGTH = 5.5
const ARROW_HEAD_ANGLE = Math.PI / 5
/** Labels follow the text size setting up to this scale, above which they would collide. */
const MAX_LABEL_SCALE = 1.2

interface LabelProps extends Point {
  readonly anchor?: "start" | "middle" | "end"
  /** Makes the label a bold figure in this colour. Without it the label is a muted annotation. */
  readonly color?: string
  readonly size?: number
  readonly children: string
}

export function Label({
  x,
  y,
  anchor = "middle",
  color,
  size,
  children,
}: LabelProps): ReactElement {
  const labelScale = Math.min(useTextScale(), MAX_LABEL_SCALE)
  const palette = useDiagramPalette()
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color ?? palette.mutedText}
      fontSize={(size ?? (color ? 13 : 12)) * labelScale}
      fontFamily={color ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
    >
      {children}
    </Text>
  )
}

interface StrokeProps {
  readonly path: string
  readonly color: string
  readonly width?: number
}

export function Stroke({ path, color, width = 1.75 }: StrokeProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  )
}

/** In every diagram, a dashed line is a limit. */
export function LimitLine({ path }: Pick<StrokeProps, "path">): ReactElement {
  const palette = useDiagramPalette()
  return (
    <Path d={path} fill="none" stroke={palette.text} strokeWidth={1.25} strokeDasharray="4 3" />
  )
}

/** Path data of an arrow with an open head at `tip`. */
export function formatArrow(tail: Point, tip: Point): string {
  const backwardAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x)
  const getBarb = (side: 1 | -1): Point => ({
    x: tip.x + ARROW_HEAD_LENGTH * Math.cos(backwardAngle + side * ARROW_HEAD_ANGLE),
    y: tip.y + ARROW_HEAD_LENGTH * Math.sin(backwardAngle + side * ARROW_HEAD_ANGLE),
  })
  return formatPolyline([tail, tip]) + formatPolyline([getBarb(-1), tip, getBarb(1)])
}

/** `count` evenly spaced values from `start` to `end`, both included. */
export function spreadEvenly(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + ((end - start) * index) / (count - 1))
}

interface BarSegment {
  readonly color: string
  readonly width: number
}

/** Lays segments end to end from `startX`. */
export function stackSegments<Segment extends { readonly width: number }>(
  segments: readonly Segment[],
  startX: number,
): (Segment & { readonly x: number })[] {
  let nextX = startX
  return segments.map((segment) => {
    const x = nextX
    nextX += segment.width
    return { ...segment, x }
  })
}

interface StackedBarProps extends Point {
  readonly height: number
  readonly segments: readonly BarSegment[]
}

export function StackedBar({ x, y, height, segments }: StackedBarProps): ReactElement[] {
  return stackSegments(segments, x).map((segment, index) => (
    <Rect
      key={index}
      x={segment.x}
      y={y}
      width={segment.width}
      height={height}
      fill={segment.color}
    />
  ))
}

import { type Point, type Rectangle, roundToMillimeters } from "../../geometry"

export function formatPoint(point: Point): string {
  return `${roundToMillimeters(point.x)} ${roundToMillimeters(point.y)}`
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(" ")}`
}

export function formatPolygon(points: readonly Point[]): string {
  return `${formatPolyline(points)}Z`
}

/** Path data of a clockwise rectangle, with rounded corners when `cornerRadius` is above 0. */
export function formatRectangle({ x, y, w, h }: Rectangle, cornerRadius = 0): string {
  const radius = roundToMillimeters(Math.min(cornerRadius, w / 2, h / 2))
  const width = roundToMillimeters(w - 2 * radius)
  const height = roundToMillimeters(h - 2 * radius)
  const formatCorner = (signX: number, signY: number): string =>
    radius > 0 ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}` : ""
  return (
    `M${formatPoint({ x: x + radius, y })}h${width}${formatCorner(1, 1)}v${height}` +
    `${formatCorner(-1, 1)}h${-width}${formatCorner(-1, -1)}v${-height}${formatCorner(1, -1)}Z`
  )
}

/** Path data of a clockwise ellipse, or of a circle when `radiusY` is omitted. */
export function formatEllipse(center: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${roundToMillimeters(radiusX)} ${roundToMillimeters(radiusY)} 0 0 1 `
  const diameter = 2 * roundToMillimeters(radiusX)
  const start = formatPoint({ x: center.x - radiusX, y: center.y })
  return `M${start}${arc}${diameter} 0${arc}${-diameter} 0Z`
}

import { type Rectangle, roundToMillimeters } from "../geometry"
import { formatMessage, type UnitSystem } from "../units"
import { formatPoint, SCENE_PALETTES } from "./common"
import type { Scene, SceneLabel, ScenePath } from "./types"

/** Label height as a share of the longer side of the scene's bounds. */
const LABEL_SIZE_RATIO = 0.022

/** Makes `text` safe as element content or a double-quoted attribute, in SVG or HTML. */
export function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`)
}

function renderPath(path: ScenePath): string {
  const attributes = Object.entries({
    d: path.d,
    fill: path.fill ?? "none",
    "fill-opacity": path.fillOpacity,
    stroke: path.stroke,
    "stroke-opacity": path.strokeOpacity,
    "stroke-width": path.strokeWidth,
    "stroke-dasharray": path.strokeDasharray,
  }).flatMap(([name, value]) => (value === undefined ? [] : [`${name}="${value}"`]))
  return `<path ${attributes.join(" ")}/>`
}

function renderLabel(label: SceneLabel, unitSystem: UnitSystem): string {
  const transform = `translate(${formatPoint(label)})${label.isVertical ? " rotate(-90)" : ""}`
  const text = escapeText(formatMessage(label.text, unitSystem))
  return `<text transform="${transform}" dy="0.35em">${text}</text>`
}

export function formatViewBox({ x, y, w, h }: Rectangle): string {
  return [x, y, w, h].map(roundToMillimeters).join(" ")
}

/** Renders `scene` as an `<svg>` element for a light page. The element scales to its container. */
export function renderSceneSvg(scene: Scene, unitSystem: UnitSystem): string {
  const fontSize = roundToMillimeters(Math.max(scene.bounds.w, scene.bounds.h) * LABEL_SIZE_RATIO)
  return [
    `<svg viewBox="${formatViewBox(scene.bounds)}" stroke-linecap="round" stroke-linejoin="round">`,
    ...scene.paths.map(renderPath),
    `<g font-size="${fontSize}" text-anchor="middle" text-rendering="geometricPrecision" fill="${SCENE_PALETTES.light.foreground}">`,
    ...scene.labels.map((label) => renderLabel(label, unitSystem)),
    "</g></svg>",
  ].join("")
}

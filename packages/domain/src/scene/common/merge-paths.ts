import type { ScenePath } from "../types"

function getStyleKey(path: ScenePath): string {
  return `${path.fill}|${path.fillOpacity}|${path.stroke}|${path.strokeOpacity}|${path.strokeWidth}|${path.strokeDasharray}`
}

/**
 * Joins all paths of one style into one path, in order of first appearance. Use it on a layer whose
 * internal painting order does not matter. Overlapping fills must wind in the same direction.
 */
export function mergePaths(paths: readonly ScenePath[]): ScenePath[] {
  const groupsByStyle = new Map<string, { style: ScenePath; d: string }>()
  for (const path of paths) {
    if (path.d === "") continue
    const styleKey = getStyleKey(path)
    const group = groupsByStyle.get(styleKey)
    if (group) group.d += path.d
    else groupsByStyle.set(styleKey, { style: path, d: path.d })
  }
  return Array.from(groupsByStyle.values(), ({ style, d }) => ({ ...style, d }))
}

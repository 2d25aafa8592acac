import type { Point } from "@housewright/domain/geometry"
import { getBeamSection } from "@housewright/domain/reference"
import type { ReactElement } from "react"
import { Rect } from "react-native-svg"

import { spreadEvenly, Stroke } from "./diagram-marks"
import { useDiagramPalette } from "./diagram-palette"

const UNITS_PER_M = 200
const MAX_HEIGHT = 66
const LAMINATION_DEPTH_M = 0.038

interface BeamCrossSectionProps {
  readonly sectionId: string
  readonly center: Point
}

/** The section in proportion, with its plies, its laminations or its flanges. */
export function BeamCrossSection({ sectionId, center }: BeamCrossSectionProps): ReactElement {
  const palette = useDiagramPalette()
  const { material, widthM, depthM, plyCount } = getBeamSection(sectionId)
  const height = Math.min(depthM * UNITS_PER_M, MAX_HEIGHT)
  const width = (height * widthM) / depthM
  const left = center.x - width / 2
  const top = center.y - height / 2

  if (material === "steel") {
    const path = `M${left} ${top}h${width}M${center.x} ${top}v${height}M${left} ${top + height}h${width}`
    return <Stroke path={path} color={palette.steel} width={3.5} />
  }
  const joints =
    material === "glulam"
      ? spreadEvenly(top, top + height, Math.round(depthM / LAMINATION_DEPTH_M) + 1).map(
          (y) => `M${left} ${y}h${width}`,
        )
      : spreadEvenly(left, left + width, plyCount + 1).map((x) => `M${x} ${top}v${height}`)
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        fill={palette.wood}
        stroke={palette.woodEdge}
      />
      <Stroke path={joints.join("")} color={palette.woodEdge} width={1} />
    </>
  )
}

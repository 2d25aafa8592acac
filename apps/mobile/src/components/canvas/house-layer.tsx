import { listIssues } from "@housewright/domain/commands"
import { getDrawnRegion } from "@housewright/domain/editing"
import { containsPoint, type Rectangle } from "@housewright/domain/geometry"
import {
  buildGrid,
  buildIssueMarks,
  buildViewScene,
  getCullingRegion,
  type Scene,
  type SceneView,
} from "@housewright/domain/scene"
import type { ReactElement } from "react"

import { ScenePaths } from "@/components/scene/scene-paths"
import { useDocument } from "@/hooks/use-document"
import { useTextScale } from "@/lib/appearance"

import { SceneLabels } from "./scene-labels"
import { type LayerProps, SceneLayer } from "./scene-layer"

interface HouseLayerProps extends LayerProps {
  readonly view: SceneView
}

/** A separate hook, so that the scene is memoized on `view` and on the culling region's values. */
function useScene(view: SceneView, { x, y, w, h }: Rectangle): Scene {
  return buildViewScene(view, useTextScale(), { x, y, w, h })
}

function IssueMarks({ view }: Pick<HouseLayerProps, "view">): ReactElement | null {
  const document = useDocument()
  if (document.project.challenge?.hidesIssues) return null
  const { flags, openConflicts } = listIssues(document)
  return <ScenePaths paths={buildIssueMarks(view, flags, openConflicts)} />
}

export function HouseLayer({ view, camera, viewport }: HouseLayerProps): ReactElement {
  const region = getDrawnRegion(camera, viewport)
  const { paths, labels } = useScene(view, getCullingRegion(view, region))
  return (
    <>
      <SceneLayer testID="canvas-scene" camera={camera} viewport={viewport} region={region}>
        <ScenePaths paths={buildGrid(view, region)} />
        <ScenePaths paths={paths} />
        <IssueMarks view={view} />
      </SceneLayer>
      <SceneLabels
        camera={camera}
        viewport={viewport}
        labels={labels.filter((label) => containsPoint(region, label))}
      />
    </>
  )
}

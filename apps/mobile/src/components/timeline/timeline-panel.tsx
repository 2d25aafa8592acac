import {
  getCatalogItem,
  getStageIndex,
  type Stage,
  STAGE_LABELS,
  stages,
} from "@housewright/domain/catalog"
import { type ProjectDocument, summarizeProject } from "@housewright/domain/commands"
import { formatCount } from "@housewright/domain/units"
import { type ReactElement, useEffect } from "react"

import { CanvasPanel } from "@/components/build/canvas-panel"
import { IconButton } from "@/components/ui/icon-button"
import { useDocument } from "@/hooks/use-document"
import { useHaptics } from "@/hooks/use-haptics"
import { useCanvasView } from "@/hooks/use-stores"

import { StageSlider } from "./stage-slider"

const STAGE_DURATION_MS = 1400

function describeChecks(document: ProjectDocument): string {
  const { passCount, failCount } = summarizeProject(document)
  if (failCount > 0) return failCount === 1 ? "1 check fails" : `${failCount} checks fail`
  return passCount === 1 ? "1 check passes" : `${passCount} checks pass`
}

function describeStage(stage: Stage, document: ProjectDocument, isIsometric: boolean): string {
  const { project, components, resultsByComponentId } = document
  const showsChecks = resultsByComponentId.size > 0 && !project.challenge?.hidesIssues
  if (stage === "complete" && showsChecks) return describeChecks(document)
  if (stage === "roughIn" && isIsometric) return "structure shown in X-ray"
  const addedCount = components.filter(
    ({ itemId }) => getCatalogItem(itemId).stage === stage,
  ).length
  if (addedCount === 0) return "nothing added"
  return `adds ${formatCount(addedCount, "component")}`
}

export function TimelinePanel({ stage }: { readonly stage: Stage }): ReactElement {
  const document = useDocument()
  const playHaptic = useHaptics()
  const isIsometric = useCanvasView((view) => view.viewMode === "isometric")
  const isPlaying = useCanvasView((view) => view.isTimelinePlaying)
  const setTimelineStage = useCanvasView((view) => view.setTimelineStage)
  const playTimeline = useCanvasView((view) => view.playTimeline)
  const stageIndex = getStageIndex(stage)
  const nextStage = stages[stageIndex + 1]

  useEffect(() => {
    if (!isPlaying || !nextStage) return undefined
    const timer = setTimeout(() => playTimeline(nextStage), STAGE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isPlaying, nextStage, playTimeline])

  function changeStage(selectedStage: Stage): void {
    setTimelineStage(selectedStage)
    playHaptic("light")
  }

  function togglePlayback(): void {
    if (isPlaying) setTimelineStage(stage)
    else playTimeline(nextStage ? stage : stages[0])
  }

  return (
    <CanvasPanel
      title={STAGE_LABELS[stage]}
      subtitle={`Stage ${stageIndex + 1} of ${stages.length} · ${describeStage(stage, document, isIsometric)}`}
      trailing={
        <IconButton
          variant="muted"
          icon={isPlaying ? "pause" : "play"}
          accessibilityLabel={isPlaying ? "Pause" : "Play"}
          onPress={togglePlayback}
        />
      }
    >
      <StageSlider stage={stage} onChange={changeStage} />
    </CanvasPanel>
  )
}

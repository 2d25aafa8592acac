import type { ReactElement } from "react"

import { useActiveTool } from "@/components/canvas/use-active-tool"
import { ChallengeBanner } from "@/components/challenge/challenge-banner"
import { TimelinePanel } from "@/components/timeline/timeline-panel"
import { TutorialBanner } from "@/components/tutorial/tutorial-banner"
import { useDeferredUnderSheet } from "@/hooks/use-deferred-under-sheet"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView } from "@/hooks/use-stores"

import { ConnectingBar } from "./connecting-bar"
import { EmptyCanvasHint } from "./empty-canvas-hint"
import { PlacingBar } from "./placing-bar"
import { SelectionBar } from "./selection-bar"
import { TracePanel } from "./trace-panel"

/** One panel at a time: the tool's, else the timeline, else the project's banner. */
export function BottomPanel(): ReactElement | null {
  const { project, components } = useDocument()
  const tool = useDeferredUnderSheet(useActiveTool())
  const timelineStage = useCanvasView((view) => view.timelineStage)

  switch (tool.type) {
    case "placing":
      return <PlacingBar draft={tool.draft} />
    case "editing":
      return <SelectionBar component={tool.component} />
    case "connecting":
      return <ConnectingBar component={tool.component} targets={tool.targets} />
    case "tracing":
      return <TracePanel component={tool.component} traces={tool.traces} />
    case "idle":
      if (timelineStage) return <TimelinePanel stage={timelineStage} />
      if (project.challenge) return <ChallengeBanner />
      if (project.mode === "tutorial") return <TutorialBanner />
      return components.length === 0 ? <EmptyCanvasHint /> : null
  }
}

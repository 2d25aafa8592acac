import { isXrayStep } from "@housewright/domain/tutorial"
import { useEffect } from "react"

import { useStores } from "@/hooks/use-stores"

/** Sets X-ray whenever the step changes. Within a step, the learner's own choice stands. */
export function useXraySync(): void {
  const { projects, canvasView } = useStores()
  useEffect(
    () =>
      projects.subscribe(({ document }, { document: previousDocument }) => {
        if (document && document.project.tutorialStep !== previousDocument?.project.tutorialStep) {
          canvasView.getState().setViewOptions({ isXray: isXrayStep(document.project) })
        }
      }),
    [projects, canvasView],
  )
}

import type { Command } from "@housewright/domain/commands"
import {
  canJumpForward,
  createBuildUpToCommand,
  createGoToStepCommand,
  listSkippedSteps,
} from "@housewright/domain/tutorial"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useRunCommand } from "@/hooks/use-run-command"
import { useServices } from "@/hooks/use-services"

export function StepJumpButtons({ stepNumber }: { readonly stepNumber: number }): ReactElement {
  const services = useServices()
  const runCommand = useRunCommand()
  const closeRoute = useCloseRoute()
  const document = useDocument()
  const { project } = document
  const hasSkippedSteps = listSkippedSteps(project, stepNumber).length > 0
  const isBlocked = stepNumber > project.tutorialStep && !canJumpForward(document)

  function jumpToStep(command: Command): void {
    runCommand(command)
    closeRoute()
  }

  return (
    <>
      {isBlocked && (
        <Notice
          icon="lock"
          message={`View the results of step ${project.tutorialStep} first. “Next step” opens them.`}
        />
      )}
      {hasSkippedSteps && (
        <Button
          label="Build up to here"
          size="small"
          disabled={isBlocked}
          onPress={() => jumpToStep(createBuildUpToCommand(document, stepNumber, services))}
        />
      )}
      <Button
        label={hasSkippedSteps ? "Go here without building" : "Go to this step"}
        size="small"
        variant={hasSkippedSteps ? "secondary" : "primary"}
        disabled={isBlocked}
        onPress={() => jumpToStep(createGoToStepCommand(stepNumber))}
      />
    </>
  )
}

import type { Project, ProjectMode } from "@housewright/domain/project"
import { getTutorialStep } from "@housewright/domain/tutorial"

interface ModeSwitchPrompt {
  readonly title: string
  readonly message: string
  readonly confirmLabel: string
  /** Null for a project that began as a free build, which cannot become a tutorial. */
  readonly targetMode: ProjectMode | null
}

export function getModeSwitchPrompt({
  mode,
  stepStatuses,
  tutorialStep,
}: Project): ModeSwitchPrompt {
  const stepName = `step ${tutorialStep}, ${getTutorialStep(tutorialStep).title}`
  if (mode === "tutorial") {
    return {
      title: "Switch to free build?",
      message: `Everything in the catalog unlocks. Your house stays as it is, and you can come back to ${stepName}.`,
      confirmLabel: "Switch to free build",
      targetMode: "free",
    }
  }
  if (stepStatuses.length > 0) {
    return {
      title: "Return to the tutorial?",
      message: `You pick up at ${stepName}. Everything you placed stays, and each step adds only what is missing.`,
      confirmLabel: "Return to tutorial",
      targetMode: "tutorial",
    }
  }
  return {
    title: "Start a tutorial?",
    message:
      "The tutorial opens as a new project of the same size, so nothing is built over your design.",
    confirmLabel: "New tutorial",
    targetMode: null,
  }
}

import type { TutorialStep } from "@housewright/domain/tutorial"

const ZERO_WIDTH_SPACE = "\u200B"

/** Lets a title such as "Testing/Completion" wrap after its slash instead of inside a word. */
export function formatSheetTitle(step: TutorialStep): string {
  return step.title.replace("/", `/${ZERO_WIDTH_SPACE}`)
}

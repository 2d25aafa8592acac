export const stages = [
  "site",
  "foundation",
  "frame",
  "roughIn",
  "enclosure",
  "finish",
  "complete",
] as const

export type Stage = (typeof stages)[number]

export const STAGE_LABELS: Readonly<Record<Stage, string>> = {
  site: "Site",
  foundation: "Foundation",
  frame: "Frame",
  roughIn: "Rough-In",
  enclosure: "Enclosure",
  finish: "Finish",
  complete: "Complete",
}

export const TUTORIAL_STEP_COUNT = 14

export function getStageIndex(stage: Stage): number {
  return stages.indexOf(stage)
}

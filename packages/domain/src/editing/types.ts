import type { ComponentDraft, HouseSettings } from "../project"

export interface EditingContext {
  readonly settings: HouseSettings
  /** The visible components of the storey, without the one that is being edited. */
  readonly neighbors: readonly ComponentDraft[]
  /** Screen points per metre. Snap and handle distances are constant on screen. */
  readonly scale: number
}

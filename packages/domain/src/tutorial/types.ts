import type { DisciplineId } from "../catalog"
import type { CheckResult, PlacedComponent } from "../project"

/** `cutaway` opens the first storey while the components appear, and ends on the whole house. */
type StepView = "solid" | "xray" | "cutaway"

export interface TutorialStep {
  /** 1 to 14, as in `Project.tutorialStep` and `CatalogItem.tutorialStep`. */
  readonly number: number
  readonly title: string
  /** The banner's sentence, which says why the step comes where it does. */
  readonly summary: string
  /** The leading discipline, which colours the step. */
  readonly disciplineId: DisciplineId
  readonly view: StepView
  readonly whatIsBuilt: string
  readonly whyNow: string
  readonly whoDoesIt: string
  readonly inspectionPoints: readonly [string, string, string]
}

/** Like results, represented by the one that is nearest its limit or furthest beyond it. */
export interface ResultGroup {
  readonly governingResult: CheckResult
  readonly governingComponent: PlacedComponent
  readonly components: readonly PlacedComponent[]
  readonly failCount: number
  readonly isViewed: boolean
}

/** One drawing in the sequence that shows a step's components appearing. */
export interface RevealFrame {
  readonly hiddenComponentIds: ReadonlySet<string>
  /** True to cut the house away above the first storey. */
  readonly isCutaway: boolean
}

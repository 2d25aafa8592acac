import { memoizeByReference } from "../../collections"
import { listIssues } from "../../commands"
import { explainConflict } from "../../conflicts"
import { findHint } from "../../evaluation"
import { getBoundingRectangle, getCenter, type Point } from "../../geometry"
import {
  type Conflict,
  getPlanRectangles,
  type PlacedComponent,
  type RuleFlag,
} from "../../project"
import type { ReportContext } from "./report-context"

/** More marks than this would hide the plans. */
export const MAX_MARKED_ISSUE_COUNT = 40

interface IssueDetails {
  readonly kind: RuleFlag["severity"] | "conflict"
  readonly components: readonly PlacedComponent[]
  readonly positions: readonly Point[]
  readonly description: string
  readonly remedy: string
}

export interface ReportIssue extends IssueDetails {
  /** Labels the issue in its table and on the plans. */
  readonly issueNumber: number
}

function findComponents(
  componentIds: readonly string[],
  { document }: ReportContext,
): PlacedComponent[] {
  return componentIds.flatMap((id) => document.analysis.index.componentsById.get(id) ?? [])
}

/** A failed check's own remedy refers to a screen, so its hint is printed instead. */
function describeRemedy(
  flag: RuleFlag,
  component: PlacedComponent,
  { document, formatText }: ReportContext,
): string {
  const result = document.resultsByComponentId.get(component.id)
  if (!result || flag.ruleId !== "failed-check") return formatText(flag.remedy)
  return formatText(findHint(component, result, document.project.units)?.message ?? [])
}

function listFlagPositions(
  { points = [], segments = [] }: RuleFlag,
  component: PlacedComponent,
): Point[] {
  const positions = [
    ...points,
    ...segments.map(({ start, end }) => getCenter(getBoundingRectangle([start, end]))),
  ]
  if (positions.length > 0) return positions
  // A mark at the corner leaves a small symbol visible.
  const [firstRectangle = component] = getPlanRectangles(component)
  return [
    component.path ? getCenter(firstRectangle) : { x: component.x + component.w, y: component.y },
  ]
}

function describeFlag(flag: RuleFlag, context: ReportContext): IssueDetails[] {
  return findComponents([flag.componentId], context).map((component) => ({
    kind: flag.severity,
    components: [component],
    positions: listFlagPositions(flag, component),
    description: context.formatText(flag.message),
    remedy: describeRemedy(flag, component, context),
  }))
}

export function describeConflict(conflict: Conflict, context: ReportContext): IssueDetails {
  return {
    kind: "conflict",
    components: findComponents([conflict.componentAId, conflict.componentBId], context),
    positions: [getCenter(conflict.region)],
    description: explainConflict(conflict.itemAId, conflict.itemBId),
    remedy: "Reroute, resize or move one of them.",
  }
}

/** Errors, then warnings, then conflicts. Empty while results are hidden. */
export const listReportIssues = memoizeByReference(
  (context: ReportContext): readonly ReportIssue[] => {
    if (!context.showsResults) return []
    const { flags, openConflicts } = listIssues(context.document)
    return [
      ...flags.flatMap((flag) => describeFlag(flag, context)),
      ...openConflicts.map((conflict) => describeConflict(conflict, context)),
    ].map((issue, index) => ({ ...issue, issueNumber: index + 1 }))
  },
)

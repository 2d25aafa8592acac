import { getItemNoun } from "../catalog"
import { type ConflictPair, planReroute, planResize, type ResolutionPlan } from "../conflicts"
import type { Conflict } from "../project"
import { type CommandPlan, createChange, createRejection, UNCHANGED } from "./document-change"
import { planDeletion } from "./plan-deletion"
import type { CommandOfType, ProjectDocument } from "./types"
import { getLatestEntry } from "./undo-history"
import { findDraftError, findLockedInputError } from "./validate-component"

/** An overlap that still exists, with what each option would do to it. */
export interface ConflictDetails extends ConflictPair {
  readonly conflict: Conflict
  readonly reroute: ResolutionPlan
  readonly resize: ResolutionPlan
  readonly undoDescription: string
}

type OpenConflict = ConflictPair & { readonly conflict: Conflict }

function findOpenConflict(document: ProjectDocument, conflictId: string): OpenConflict | null {
  const conflict = document.conflicts.find(({ id }) => id === conflictId)
  if (conflict?.status !== "open") return null
  const componentA = document.analysis.index.componentsById.get(conflict.componentAId)
  const componentB = document.analysis.index.componentsById.get(conflict.componentBId)
  return componentA && componentB ? { conflict, componentA, componentB } : null
}

/** The plan of `resolution`, unless the project's own rules forbid its result. */
function createResolutionPlan(
  { project, components, analysis }: ProjectDocument,
  pair: ConflictPair,
  resolution: "reroute" | "resize",
): ResolutionPlan {
  const plan =
    resolution === "reroute"
      ? planReroute(project, components, pair)
      : planResize(project, pair, analysis.getDerivedInputs(pair.componentA.id))
  if (!plan.isAvailable) return plan
  const original = analysis.index.componentsById.get(plan.preview.id) ?? null
  const reason =
    findDraftError(plan.preview, project) ??
    findLockedInputError(plan.preview, original, project.lockedInputs)
  return reason ? { isAvailable: false, reason } : plan
}

/** True when the learner's latest action opened the conflict. A tutorial step does not count. */
export function isOpenedByLatestEntry(document: ProjectDocument, conflictId: string): boolean {
  const entry = getLatestEntry(document.history)
  return (
    entry?.after.conflictsById[conflictId]?.status === "open" &&
    entry.before.conflictsById[conflictId]?.status !== "open" &&
    Object.keys(entry.after.project).length === 0
  )
}

function describeUndo(document: ProjectDocument, conflict: Conflict): string {
  const noun = getItemNoun(conflict.itemAId)
  const revertsEdit =
    isOpenedByLatestEntry(document, conflict.id) &&
    getLatestEntry(document.history)?.action === "edit"
  return revertsEdit ? `Put the ${noun} back as it was` : `Remove the ${noun}`
}

/** Null unless the conflict is open. */
export function findConflictDetails(
  document: ProjectDocument,
  conflictId: string,
): ConflictDetails | null {
  const openConflict = findOpenConflict(document, conflictId)
  return (
    openConflict && {
      ...openConflict,
      reroute: createResolutionPlan(document, openConflict, "reroute"),
      resize: createResolutionPlan(document, openConflict, "resize"),
      undoDescription: describeUndo(document, openConflict.conflict),
    }
  )
}

export function planConflictResolution(
  document: ProjectDocument,
  { conflictId, resolution }: CommandOfType<"resolveConflict">,
): CommandPlan {
  const openConflict = findOpenConflict(document, conflictId)
  if (!openConflict) return UNCHANGED
  if (resolution === "accept") return createChange({ acceptedConflictId: conflictId })
  if (resolution === "undo") return planDeletion(document, openConflict.componentA.id)

  const plan = createResolutionPlan(document, openConflict, resolution)
  if (!plan.isAvailable) return createRejection(plan.reason)
  return createChange({
    components: [plan.preview],
    subjectIds: [plan.preview.id],
    clearedConflictStatus: resolution === "resize" ? "resized" : "rerouted",
  })
}

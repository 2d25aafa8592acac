import { isDeepEqual } from "../collections"
import { findConflicts, findConflictsOf } from "../conflicts"
import type { Overlap } from "../conflicts"
import type { Conflict, ConflictStatus, DomainContext } from "../project"
import type { DocumentChange, DocumentContent } from "./document-change"

/** Bounds the stored size of a long-lived project. The oldest records go first. */
const MAX_CLEARED_CONFLICT_COUNT = 100

interface StatusPolicy {
  /** The status of a record whose pair still overlaps. */
  readonly getOverlappingStatus: (conflict: Conflict) => ConflictStatus
  /** The status of an open or accepted record whose pair is not among the overlaps. */
  readonly getUnmatchedStatus: (conflict: Conflict) => ConflictStatus
}

function isOverlapping({ status }: Conflict): boolean {
  return status === "open" || status === "reviewed"
}

function getPairKey({ componentAId, componentBId }: Overlap): string {
  return [componentAId, componentBId].sort().join(" ")
}

function dropOldestCleared(conflicts: readonly Conflict[]): readonly Conflict[] {
  const clearedConflicts = conflicts.filter((conflict) => !isOverlapping(conflict))
  const droppedConflicts = new Set(clearedConflicts.slice(0, -MAX_CLEARED_CONFLICT_COUNT))
  return conflicts.filter((conflict) => !droppedConflicts.has(conflict))
}

/** Keeps one record per pair of components. An unchanged record keeps its object identity. */
function mergeOverlaps(
  conflicts: readonly Conflict[],
  overlaps: readonly Overlap[],
  policy: StatusPolicy,
  context: DomainContext,
): readonly Conflict[] {
  const unrecordedOverlaps = new Map(overlaps.map((overlap) => [getPairKey(overlap), overlap]))

  const updatedConflicts = conflicts.map((conflict) => {
    const pairKey = getPairKey(conflict)
    const overlap = unrecordedOverlaps.get(pairKey)
    if (!overlap && !isOverlapping(conflict)) return conflict
    unrecordedOverlaps.delete(pairKey)
    const status = overlap
      ? policy.getOverlappingStatus(conflict)
      : policy.getUnmatchedStatus(conflict)
    // Component A changes only when a conflict reopens, to the one that caused it this time.
    const updatedConflict =
      overlap && status === conflict.status
        ? { ...conflict, region: overlap.region }
        : { ...conflict, ...overlap, status }
    return isDeepEqual(updatedConflict, conflict) ? conflict : updatedConflict
  })

  const newConflicts = [...unrecordedOverlaps.values()].map((overlap): Conflict => ({
    id: context.createId(),
    ...overlap,
    status: "open",
  }))
  return dropOldestCleared([...updatedConflicts, ...newConflicts])
}

/** Tests the components of `change`, which `content` already holds, and updates their records. */
export function retestChangedConflicts(
  { project, components, conflicts }: DocumentContent,
  change: DocumentChange,
  context: DomainContext,
): readonly Conflict[] {
  // A deletion moves nothing, so only a new host can change the overlaps of a dependent.
  const changedComponents =
    change.action === "delete"
      ? change.components.filter(({ hostId }) => hostId)
      : change.components
  const changedIds = new Set(changedComponents.map((component) => component.id))
  const deletedIds = new Set(change.deletedIds)
  const subjectIds = new Set(change.subjectIds)
  const involvesAny = (conflict: Conflict, componentIds: ReadonlySet<string>): boolean =>
    componentIds.has(conflict.componentAId) || componentIds.has(conflict.componentBId)

  const policy: StatusPolicy = {
    getOverlappingStatus: (conflict) =>
      conflict.status === "reviewed" && !involvesAny(conflict, subjectIds) ? "reviewed" : "open",
    getUnmatchedStatus: (conflict) => {
      if (conflict.id === change.acceptedConflictId) return "reviewed"
      if (involvesAny(conflict, deletedIds)) return "undone"
      return involvesAny(conflict, changedIds) ? change.clearedConflictStatus : conflict.status
    },
  }
  const overlaps = findConflictsOf(project, components, changedComponents)
  return mergeOverlaps(conflicts, overlaps, policy, context)
}

/** Brings records of unknown origin in line with the geometry. Accepted overlaps stay accepted. */
export function retestAllConflicts(
  { project, components, conflicts }: DocumentContent,
  context: DomainContext,
): readonly Conflict[] {
  const policy: StatusPolicy = {
    getOverlappingStatus: ({ status }) => (status === "reviewed" ? "reviewed" : "open"),
    getUnmatchedStatus: () => "undone",
  }
  return mergeOverlaps(conflicts, findConflicts(project, components), policy, context)
}

import { hasTrait } from "../catalog"
import { isDeepEqual } from "../collections"
import { intersectRectangles } from "../geometry"
import { getCanvasBounds, type PlacedComponent, type Project, withRectangle } from "../project"
import type { Message } from "../units"
import { type CommandPlan, createChange, createRejection, UNCHANGED } from "./document-change"
import type { ProjectChanges, ProjectDocument } from "./types"
import { findSettingsError } from "./validate-project"
import { validateProjectName } from "./validate-project-name"

/** The footprint and storeys can change until something beyond the lot is placed. */
export function canResizeHouse({ components }: ProjectDocument): boolean {
  return components.every((component) => hasTrait(component.itemId, "lot"))
}

function hasNewFootprint(current: Project, next: Project): boolean {
  return current.widthM !== next.widthM || current.depthM !== next.depthM
}

function findProjectError(document: ProjectDocument, next: Project): Message | null {
  const { project } = document
  if (next.climateZone !== project.climateZone && project.lockedInputs.includes("climateZone")) {
    return ["The climate zone is fixed in this challenge."]
  }
  const isResized = hasNewFootprint(project, next) || next.storeys !== project.storeys
  if (isResized && !canResizeHouse(document)) {
    return ["The footprint and storeys are fixed once something beyond the lot is placed."]
  }
  if (next.mode === "tutorial" && next.stepStatuses.length === 0) {
    return ["This project began as a free build. Start a new tutorial instead."]
  }
  return findSettingsError(next)
}

/** Keeps the lot's distance to each side of the house. */
function resizeLot(lot: PlacedComponent, current: Project, next: Project): PlacedComponent {
  const canvasBounds = getCanvasBounds(next)
  const rectangle = {
    x: lot.x,
    y: lot.y,
    w: lot.w + next.widthM - current.widthM,
    h: lot.h + next.depthM - current.depthM,
  }
  return withRectangle(lot, intersectRectangles(rectangle, canvasBounds) ?? canvasBounds)
}

export function planProjectUpdate(document: ProjectDocument, changes: ProjectChanges): CommandPlan {
  const { project } = document
  const name = validateProjectName(changes.name ?? project.name)
  if (!name.isValid) return createRejection([name.reason])

  const projectChanges = { ...changes, name: name.value }
  const nextProject = { ...project, ...projectChanges }
  if (isDeepEqual(nextProject, project)) return UNCHANGED
  const error = findProjectError(document, nextProject)
  if (error) return createRejection(error)

  const lots = hasNewFootprint(project, nextProject) ? document.components : []
  return createChange({
    projectChanges,
    components: lots.map((lot) => resizeLot(lot, project, nextProject)),
  })
}

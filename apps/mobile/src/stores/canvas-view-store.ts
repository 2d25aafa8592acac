import {
  type DisciplineId,
  getCatalogItem,
  getStageIndex,
  type ItemId,
  type Stage,
} from "@housewright/domain/catalog"
import type { ProjectDocument } from "@housewright/domain/commands"
import { type ComponentDraft, isOnStorey, type PlacedComponent } from "@housewright/domain/project"
import type { Rotation } from "@housewright/domain/scene"
import { isXrayStep } from "@housewright/domain/tutorial"
import { createStore, type StoreApi } from "zustand"

type CanvasTool =
  | { readonly type: "idle" }
  | {
      readonly type: "placing"
      readonly draft: ComponentDraft
      readonly servedComponentId?: string
    }
  | { readonly type: "editing" | "connecting" | "tracing"; readonly componentId: string }

export interface ViewOptions {
  readonly viewMode: "plan" | "isometric"
  readonly storey: number
  /** Applies to the isometric view. The plan always shows one storey. */
  readonly showsAllStoreys: boolean
  readonly rotation: Rotation
  readonly isXray: boolean
  readonly hiddenDisciplineIds: readonly DisciplineId[]
  readonly isolatedDisciplineId: DisciplineId | null
  /** Placed components that a build-order animation has yet to show. */
  readonly hiddenComponentIds: ReadonlySet<string> | null
}

interface CanvasView extends ViewOptions {
  readonly tool: CanvasTool
  /** `null` while the timeline is closed. */
  readonly timelineStage: Stage | null
  /** The item that moved the timeline forward, until the stage is next set. */
  readonly timelineRevealedItemId: ItemId | null
  readonly isTimelinePlaying: boolean
  /** The drawer of a narrow window. */
  readonly isCatalogOpen: boolean
  /** The docked catalog of a wide window. */
  readonly isCatalogDockCollapsed: boolean
  readonly highlightedItemId: ItemId | null
  /** The component that the camera has yet to zoom to. */
  readonly pendingFocusId: string | null
}

export interface CanvasViewState extends CanvasView {
  readonly resetView: (document: ProjectDocument) => void
  readonly setViewOptions: (options: Partial<ViewOptions>) => void
  readonly setDisciplineVisibility: (
    disciplineId: DisciplineId,
    visibility: "shown" | "hidden" | "isolated",
  ) => void
  readonly setTool: (tool: CanvasTool) => void
  readonly startPlacing: (draft: ComponentDraft, servedComponentId?: string) => void
  readonly selectComponent: (componentId: string | null) => void
  /** Selects `component`, removes every filter that hides it and requests a zoom to it. */
  readonly focusComponent: (component: PlacedComponent) => void
  readonly clearPendingFocus: () => void
  /** Removes the discipline and timeline filters that hide the item. */
  readonly revealItem: (itemId: ItemId) => void
  readonly setTimelineStage: (stage: Stage | null) => void
  /** Shows `stage` and keeps advancing from it. `setTimelineStage` pauses. */
  readonly playTimeline: (stage: Stage) => void
  readonly openCatalog: () => void
  readonly closeCatalog: () => void
  readonly collapseCatalogDock: () => void
  readonly showCatalogItem: (itemId: ItemId) => void
}

const CLOSED_CATALOG = { isCatalogOpen: false, highlightedItemId: null } as const
const OPEN_CATALOG = { isCatalogOpen: true, isCatalogDockCollapsed: false } as const

const INITIAL_VIEW: CanvasView = {
  ...CLOSED_CATALOG,
  isCatalogDockCollapsed: false,
  viewMode: "plan",
  storey: 1,
  showsAllStoreys: true,
  rotation: 0,
  isXray: false,
  hiddenDisciplineIds: [],
  isolatedDisciplineId: null,
  hiddenComponentIds: null,
  tool: { type: "idle" },
  timelineStage: null,
  timelineRevealedItemId: null,
  isTimelinePlaying: false,
  pendingFocusId: null,
}

function getRevealChanges(view: CanvasView, itemId: ItemId): Partial<CanvasView> {
  const { disciplineId, stage } = getCatalogItem(itemId)
  const isLaterStage =
    view.timelineStage !== null && getStageIndex(stage) > getStageIndex(view.timelineStage)
  return {
    ...(view.hiddenDisciplineIds.includes(disciplineId) && {
      hiddenDisciplineIds: view.hiddenDisciplineIds.filter((id) => id !== disciplineId),
    }),
    ...(view.isolatedDisciplineId !== disciplineId && { isolatedDisciplineId: null }),
    ...(isLaterStage && { timelineStage: stage, timelineRevealedItemId: itemId }),
  }
}

/** True for work that the roof and the cladding of a finished house can hide. */
function isConcealed(itemId: ItemId): boolean {
  const { stage, verticalZone } = getCatalogItem(itemId)
  return stage !== "site" && verticalZone !== "roof"
}

function getTimelineChanges(
  timelineStage: Stage | null,
  isTimelinePlaying: boolean,
): Partial<CanvasView> {
  return { timelineStage, isTimelinePlaying, timelineRevealedItemId: null, tool: { type: "idle" } }
}

export function createCanvasViewStore(): StoreApi<CanvasViewState> {
  return createStore<CanvasViewState>()((set) => ({
    ...INITIAL_VIEW,
    resetView: ({ project, components }) => {
      const isGenerated =
        project.mode === "tutorial" || components.some(({ generatorKey }) => generatorKey)
      set({
        ...INITIAL_VIEW,
        viewMode: isGenerated ? "isometric" : "plan",
        isXray: isXrayStep(project),
      })
    },
    setViewOptions: (options) => set(options),
    setDisciplineVisibility: (disciplineId, visibility) =>
      set(({ hiddenDisciplineIds, isolatedDisciplineId }) => {
        const otherHiddenIds = hiddenDisciplineIds.filter((id) => id !== disciplineId)
        const otherIsolatedId = isolatedDisciplineId === disciplineId ? null : isolatedDisciplineId
        return {
          hiddenDisciplineIds:
            visibility === "hidden" ? [...otherHiddenIds, disciplineId] : otherHiddenIds,
          isolatedDisciplineId: visibility === "isolated" ? disciplineId : otherIsolatedId,
        }
      }),
    setTool: (tool) => set({ tool }),
    startPlacing: (draft, servedComponentId) =>
      set((view) => ({
        ...CLOSED_CATALOG,
        ...getRevealChanges(view, draft.itemId),
        tool: { type: "placing", draft, servedComponentId },
        viewMode: "plan",
        storey: draft.storey,
      })),
    selectComponent: (componentId) =>
      set({ tool: componentId === null ? { type: "idle" } : { type: "editing", componentId } }),
    focusComponent: (component) =>
      set((view) => ({
        ...CLOSED_CATALOG,
        ...getRevealChanges(view, component.itemId),
        tool: { type: "editing", componentId: component.id },
        storey: isOnStorey(component, view.storey) ? view.storey : component.storey,
        isXray: view.isXray || (view.viewMode === "isometric" && isConcealed(component.itemId)),
        pendingFocusId: component.id,
      })),
    clearPendingFocus: () => set({ pendingFocusId: null }),
    revealItem: (itemId) => set((view) => getRevealChanges(view, itemId)),
    setTimelineStage: (stage) => set(getTimelineChanges(stage, false)),
    playTimeline: (stage) => set(getTimelineChanges(stage, stage !== "complete")),
    openCatalog: () => set(OPEN_CATALOG),
    closeCatalog: () => set(CLOSED_CATALOG),
    collapseCatalogDock: () => set({ ...CLOSED_CATALOG, isCatalogDockCollapsed: true }),
    showCatalogItem: (highlightedItemId) => set({ ...OPEN_CATALOG, highlightedItemId }),
  }))
}

import {
  type CatalogItem,
  findInputDefinition,
  findOptionDefinition,
  getCatalogItem,
  type InputDefinition,
} from "../catalog"
import { containsPoint, EPSILON_M, getPathLength } from "../geometry"
import {
  type ComponentDraft,
  getCanvasBounds,
  getComponentSegments,
  getControlPoints,
  getEndStorey,
  type HouseSettings,
} from "../project"
import { layerMaterials } from "../reference"
import { createQuantity, isInRange, isIntegerInRange, type Message } from "../units"

const MIN_EXTENT_M = 0.01
const LAYER_THICKNESS_RANGE_M = { min: 0.001, max: 1 }

const layerMaterialIds = new Set(layerMaterials.map((material) => material.id))

function findValueError(input: InputDefinition, value: number): Message | null {
  if (input.options) {
    return input.options.includes(value) ? null : [`${input.label} must be a standard size.`]
  }
  if (isInRange(value, input)) return null
  return [
    `${input.label} must be from `,
    createQuantity(input.min, input.unit),
    " to ",
    createQuantity(input.max, input.unit),
    ".",
  ]
}

function findInputError(draft: ComponentDraft): Message | null {
  for (const [name, value] of Object.entries(draft.inputs)) {
    const input = findInputDefinition(draft.itemId, name)
    const error = input ? findValueError(input, value) : [`There is no input called “${name}”.`]
    if (error) return error
  }
  for (const [name, value] of Object.entries(draft.designInputs ?? {})) {
    if (value < 0) return [`The design value “${name}” cannot be negative.`]
  }
  return null
}

function findOptionError(draft: ComponentDraft): Message | null {
  for (const [name, choiceId] of Object.entries(draft.selectedOptions ?? {})) {
    const option = findOptionDefinition(draft.itemId, name)
    if (option && !option.choices.some((choice) => choice.id === choiceId)) {
      return [`${option.label} cannot be “${choiceId}”.`]
    }
  }
  return null
}

function findLayerError(draft: ComponentDraft): Message | null {
  for (const { materialId, thicknessM } of draft.layers ?? []) {
    if (!layerMaterialIds.has(materialId)) return [`There is no material called “${materialId}”.`]
    if (!isInRange(thicknessM, LAYER_THICKNESS_RANGE_M)) {
      return [
        "A layer must be from ",
        createQuantity(LAYER_THICKNESS_RANGE_M.min, "thickness"),
        " to ",
        createQuantity(LAYER_THICKNESS_RANGE_M.max, "thickness"),
        " thick.",
      ]
    }
  }
  return null
}

function findStoreyError(draft: ComponentDraft, { storeys }: HouseSettings): Message | null {
  const endStorey = getEndStorey(draft)
  const missingStorey = [draft.storey, endStorey].find(
    (storey) => !isIntegerInRange(storey, { min: 1, max: storeys }),
  )
  if (missingStorey !== undefined) return [`This house has no storey ${missingStorey}.`]
  return endStorey < draft.storey ? ["The last storey cannot be below the first."] : null
}

function findShapeError(draft: ComponentDraft, item: CatalogItem): Message | null {
  if (item.placementKind !== "line") {
    if (draft.path) return ["This item is not drawn as a line."]
    const hasExtent = draft.w >= MIN_EXTENT_M && draft.h >= MIN_EXTENT_M
    return hasExtent ? null : ["It needs a width and a depth."]
  }
  if (!draft.path || getPathLength(draft.path) < MIN_EXTENT_M) return ["It needs a length."]
  const hasDiagonal = getComponentSegments(draft).some(
    ({ start, end }) =>
      Math.abs(end.x - start.x) > EPSILON_M && Math.abs(end.y - start.y) > EPSILON_M,
  )
  return hasDiagonal ? ["Each stretch must run north–south or east–west."] : null
}

/** A line or a point item may overhang the edge by half its width. */
function findPositionError(draft: ComponentDraft, settings: HouseSettings): Message | null {
  const canvasBounds = getCanvasBounds(settings)
  const isInside = getControlPoints(draft).every((point) => containsPoint(canvasBounds, point))
  return isInside ? null : ["That reaches outside the site. Keep it on the grid around the house."]
}

/** The first input, option or layer of `draft` that its catalog item does not allow. */
export function findValuesError(draft: ComponentDraft): Message | null {
  return findInputError(draft) ?? findOptionError(draft) ?? findLayerError(draft)
}

/** The first reason why `draft` cannot be part of a house with these settings. */
export function findDraftError(draft: ComponentDraft, settings: HouseSettings): Message | null {
  const item = getCatalogItem(draft.itemId)
  return (
    findValuesError(draft) ??
    findStoreyError(draft, settings) ??
    findShapeError(draft, item) ??
    findPositionError(draft, settings)
  )
}

/** `original` is the component that `draft` edits or copies, or null for a new one. */
export function findLockedInputError(
  draft: ComponentDraft,
  original: ComponentDraft | null,
  lockedInputs: readonly string[],
): Message | null {
  const { inputSchema, optionSchema } = getCatalogItem(draft.itemId)
  const changedInputs = inputSchema.filter(
    ({ name }) => draft.inputs[name] !== original?.inputs[name],
  )
  const changedOptions = optionSchema.filter(
    ({ name, default: defaultId }) =>
      (draft.selectedOptions?.[name] ?? defaultId) !==
      (original?.selectedOptions?.[name] ?? defaultId),
  )
  const locked = [...changedInputs, ...changedOptions].find(({ name }) =>
    lockedInputs.includes(name),
  )
  return locked ? [`${locked.label} is fixed in this challenge.`] : null
}

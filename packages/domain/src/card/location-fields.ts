import { type CatalogItem, getCatalogItem } from "../catalog"
import { getPointDistance, getSegmentAxis, type VerticalZone, verticalZones } from "../geometry"
import {
  type ComponentDraft,
  findFixedStorey,
  getEndStorey,
  getVerticalZone,
  withPath,
} from "../project"
import type { ChoiceField, FieldChoice, FieldContext } from "./types"

interface ZoneChoices {
  readonly label: string
  readonly labelsByZone: Readonly<Partial<Record<VerticalZone, string>>>
}

const RUN_ZONES: ZoneChoices = {
  label: "Runs in",
  labelsByZone: {
    floorCavity: "Floor",
    wallCavity: "Wall",
    room: "Soffit",
    ceilingCavity: "Ceiling",
  },
}
const BEAM_ZONES: ZoneChoices = {
  label: "Sits in",
  labelsByZone: { floorCavity: "Floor", ceilingCavity: "Ceiling" },
}
const POST_ZONES: ZoneChoices = {
  label: "Ends under",
  labelsByZone: { foundation: "Floor", ceilingCavity: "Ceiling" },
}

function createChoices(labelsById: Readonly<Record<string, string>>): FieldChoice[] {
  return Object.entries(labelsById).map(([id, label]) => ({ id, label: [label] }))
}

function listStoreyChoices(firstStorey: number, lastStorey: number): FieldChoice[] {
  return Array.from({ length: lastStorey - firstStorey + 1 }, (_, index) => {
    const id = String(firstStorey + index)
    return { id, label: [id] }
  })
}

function listStoreyFields({ draft, project }: FieldContext, item: CatalogItem): ChoiceField[] {
  if (project.storeys === 1 || findFixedStorey(item, project) !== null) return []
  const storeyField: ChoiceField = {
    type: "choice",
    id: "storey",
    label: "Storey",
    choices: listStoreyChoices(1, project.storeys),
    selectedId: String(draft.storey),
    applyChoice: (choiceId) => {
      const storey = Number(choiceId)
      return { ...draft, storey, endStorey: draft.endStorey && Math.max(draft.endStorey, storey) }
    },
  }
  if (item.placementKind !== "riser") return [storeyField]
  return [
    { ...storeyField, label: "From storey" },
    {
      type: "choice",
      id: "endStorey",
      label: "Up to storey",
      choices: listStoreyChoices(draft.storey, project.storeys),
      selectedId: String(getEndStorey(draft)),
      applyChoice: (choiceId) => ({ ...draft, endStorey: Number(choiceId) }),
    },
  ]
}

function findZoneChoices(item: CatalogItem): ZoneChoices | null {
  if (item.traits.includes("post")) return POST_ZONES
  if (item.traits.includes("beam")) return BEAM_ZONES
  const isIndoorRun =
    item.placementKind === "line" &&
    item.connections.length > 0 &&
    item.verticalZone in RUN_ZONES.labelsByZone
  return isIndoorRun ? RUN_ZONES : null
}

/** A post's storeys name the floors that it carries, so it stands one level below the first. */
function describePostExtent(post: ComponentDraft): string {
  const base = post.storey === 1 ? "its footing" : `the floor of storey ${post.storey - 1}`
  const level = getVerticalZone(post) === "ceilingCavity" ? "over" : "under"
  return `Rises from ${base} to the beams ${level} storey ${getEndStorey(post)}`
}

function createZoneField({ draft }: FieldContext, item: CatalogItem): ChoiceField | null {
  const zones = findZoneChoices(item)
  return (
    zones && {
      type: "choice",
      id: "verticalZone",
      label: zones.label,
      ...(item.traits.includes("post") && { hint: [describePostExtent(draft)] }),
      choices: createChoices(zones.labelsByZone),
      selectedId: getVerticalZone(draft),
      applyChoice: (choiceId) => ({
        ...draft,
        verticalZone: verticalZones.find((zone) => zone === choiceId && zone !== item.verticalZone),
      }),
    }
  )
}

/** Turns a straight line about its start. A line with a bend has no single direction. */
function createDirectionField({ draft }: FieldContext): ChoiceField | null {
  const [start, end, bend] = draft.path ?? []
  if (!start || !end || bend) return null
  const axis = getSegmentAxis({ start, end })
  return {
    type: "choice",
    id: "direction",
    label: "Direction",
    choices: createChoices({ x: "East–west", y: "North–south" }),
    selectedId: axis,
    applyChoice: (choiceId) => {
      if (choiceId === axis) return draft
      const { x, y } = start
      const lengthM = getPointDistance(start, end)
      const turnedEnd = choiceId === "x" ? { x: x + lengthM, y } : { x, y: y + lengthM }
      return withPath(draft, [start, { ...end, ...turnedEnd }])
    },
  }
}

/** The storeys, the vertical zone and the direction, where the item has a choice of them. */
export function listLocationFields(context: FieldContext): ChoiceField[] {
  const item = getCatalogItem(context.draft.itemId)
  return [
    ...listStoreyFields(context, item),
    createZoneField(context, item),
    createDirectionField(context),
  ].filter((field) => field !== null)
}

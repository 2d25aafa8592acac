import type { ComponentDraft } from "../project"

type EditableFields = Omit<
  ComponentDraft,
  "connectedTo" | "hostId" | "generatorKey" | "designInputs"
>

/**
 * The fields that a placement or an edit takes from its draft. Connections and hosts are kept by
 * the commands themselves, so a draft that was copied earlier cannot bring back stale ones.
 */
export function pickEditableFields(draft: ComponentDraft): EditableFields {
  const { itemId, storey, x, y, w, h, inputs } = draft
  const { path, verticalZone, endStorey, selectedOptions, layers } = draft
  return {
    itemId,
    storey,
    x,
    y,
    w,
    h,
    inputs,
    ...(path && { path }),
    ...(verticalZone && { verticalZone }),
    ...(endStorey !== undefined && { endStorey }),
    ...(Object.keys(selectedOptions ?? {}).length > 0 && { selectedOptions }),
    ...(layers && { layers }),
  }
}

import { getCatalogItem } from "../catalog"
import { listCoordinateFields } from "./coordinate-fields"
import { listExtentFields } from "./extent-fields"
import { listInputFields } from "./input-fields"
import { listLocationFields } from "./location-fields"
import { listOptionFields } from "./option-fields"
import type { CardField, FieldContext } from "./types"

export interface CardFields {
  /** The learner's answer, such as a width, a section or a span. */
  readonly design: readonly CardField[]
  /** The problem, such as the soil or a load. */
  readonly given: readonly CardField[]
  /** Size, storey, zone and orientation, where they are no input of a check. */
  readonly layout: readonly CardField[]
  readonly coordinates: readonly CardField[]
}

export function listCardFields(context: FieldContext): CardFields {
  const { optionSchema, checkType } = getCatalogItem(context.draft.itemId)
  const facingOptions = optionSchema.filter(({ name }) => name === "facing")
  const designOptions = optionSchema.filter(({ name }) => name !== "facing")
  const extentFields = listExtentFields(context)
  const hasSpan = checkType === "beam"
  return {
    design: [
      ...(hasSpan ? extentFields : []),
      ...designOptions.flatMap((option) => listOptionFields(context, option)),
      ...listInputFields(context, "design"),
    ],
    given: listInputFields(context, "given"),
    layout: [
      ...(hasSpan ? [] : extentFields),
      ...listLocationFields(context),
      ...facingOptions.flatMap((option) => listOptionFields(context, option)),
    ],
    coordinates: listCoordinateFields(context),
  }
}

import { type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { createFlag, suggestItem } from "./create-flag"
import { findBedroomsWithout } from "./find-bedrooms-without"
import type { RuleContext } from "./types"

/** A window lies in the wall, which may be just outside the room's area. */
const WALL_MARGIN_M = 0.3

function flagBedrooms(
  rooms: readonly PlacedComponent[],
  windows: readonly PlacedComponent[],
): RuleFlag[] {
  return findBedroomsWithout(rooms, windows, WALL_MARGIN_M).map((bedroom) =>
    createFlag("bedroom-without-escape-window", bedroom, {
      severity: "error",
      message: ["This bedroom has no escape window."],
      remedy: [
        "Place an emergency escape window in its outside wall, as a second way out in a fire.",
      ],
      ...suggestItem("escapeWindow"),
    }),
  )
}

export function flagBedroomsWithoutEscapeWindow({ index, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(
    flagBedrooms,
    selectByTrait(index, "room"),
    selectByTrait(index, "escapeWindow"),
  )
}

import { type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { createFlag, suggestItem } from "./create-flag"
import { findBedroomsWithout } from "./find-bedrooms-without"
import type { RuleContext } from "./types"

function flagBedrooms(
  rooms: readonly PlacedComponent[],
  alarms: readonly PlacedComponent[],
): RuleFlag[] {
  return findBedroomsWithout(rooms, alarms, 0).map((bedroom) =>
    createFlag("bedroom-without-smoke-alarm", bedroom, {
      severity: "error",
      message: ["This bedroom has no smoke alarm."],
      remedy: ["Place one inside the room. An alarm beyond a closed door may not wake a sleeper."],
      ...suggestItem("smokeAlarm"),
    }),
  )
}

export function flagBedroomsWithoutSmokeAlarm({ index, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(
    flagBedrooms,
    selectByTrait(index, "room"),
    selectByTrait(index, "smokeAlarm"),
  )
}

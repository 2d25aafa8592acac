import type { Challenge } from "../types"
import { addedBathroom } from "./added-bathroom"
import { beforeTheDrywall } from "./before-the-drywall"
import { cottage } from "./cottage"
import { deadBedrooms } from "./dead-bedrooms"
import { evOn100A } from "./ev-on-100-a"
import { moveItNorth } from "./move-it-north"
import { openPlan } from "./open-plan"
import { oversizedBreaker } from "./oversized-breaker"
import { saggingFloor } from "./sagging-floor"
import { softGround } from "./soft-ground"
import { solarBrief } from "./solar-brief"
import { whistlingTrunk } from "./whistling-trunk"

export const challenges: readonly Challenge[] = [
  softGround,
  saggingFloor,
  openPlan,
  oversizedBreaker,
  evOn100A,
  whistlingTrunk,
  addedBathroom,
  moveItNorth,
  solarBrief,
  deadBedrooms,
  beforeTheDrywall,
  cottage,
]

export function findChallenge(challengeId: string | undefined): Challenge | undefined {
  return challenges.find(({ id }) => id === challengeId)
}

/** The first unsolved challenge after `current`, continuing from the start of the list. */
export function findNextChallenge(
  current: Challenge,
  solvedIds: readonly string[],
): Challenge | undefined {
  const index = challenges.indexOf(current)
  return [...challenges.slice(index + 1), ...challenges.slice(0, index)].find(
    ({ id }) => !solvedIds.includes(id),
  )
}

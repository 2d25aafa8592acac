import { memoizeByReference } from "../collections"
import { assignHosts } from "../commands"
import type { PlacedComponent } from "../project"
import type { Challenge, StartingComponent } from "./types"

export const getStartingComponents = memoizeByReference(
  (challenge: Challenge): readonly StartingComponent[] => challenge.createComponents(),
)

export function placeStartingComponents(challenge: Challenge, placedAt: string): PlacedComponent[] {
  return assignHosts(
    getStartingComponents(challenge).map((component) => ({ ...component, placedAt })),
  )
}

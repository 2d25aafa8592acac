import { type ComponentIndex, hasPlacedTrait } from "../project"

/** Loose plumbing in an empty project is an experiment. Its warnings wait until there is a house. */
export function hasFoundation(index: ComponentIndex): boolean {
  return hasPlacedTrait(index, "foundationWall") || hasPlacedTrait(index, "slab")
}

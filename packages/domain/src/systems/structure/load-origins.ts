import { memoizeByReference } from "../../collections"
import { joinPhrases } from "../../units"
import type { LoadOrigin } from "./types"

type Origins = readonly LoadOrigin[]

export function addOrigin(origins: Origins, origin: LoadOrigin): Origins {
  return origins.includes(origin) ? origins : [...origins, origin]
}

/** The origins of all `sources`, once each. */
export function collectOrigins(sources: readonly { readonly origins: Origins }[]): Origins {
  let origins = sources[0]?.origins ?? []
  for (const source of sources) {
    if (source.origins !== origins) origins = source.origins.reduce(addOrigin, origins)
  }
  return origins
}

export const describeOrigins = memoizeByReference((origins: Origins): string => {
  const floorCount = origins.filter((origin) => typeof origin === "number").length
  const phrases = [
    origins.includes("roof") && "the roof",
    origins.includes("ceiling") && "the ceiling",
    floorCount > 0 && (floorCount === 1 ? "1 floor" : `${floorCount} floors`),
    origins.includes("wall") && "the wall above",
    origins.includes("foundationWall") && "the foundation’s own weight",
    origins.includes("typed") && "the load typed on a beam",
  ]
  return `From ${joinPhrases(
    phrases.filter((phrase) => phrase !== false),
    "and",
  )}`
})

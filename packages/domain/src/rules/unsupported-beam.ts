import { getCenter, getPointDistance } from "../geometry"
import { type PlacedComponent, type RuleFlag, selectByTrait } from "../project"
import { type Structure, SUPPORT_TOLERANCE_M, type UnsupportedComponent } from "../systems"
import { createMessage, createQuantity, type Message } from "../units"
import { createSupportFlag } from "./create-flag"
import type { RuleContext } from "./types"

function describeLooseEnds({ points }: UnsupportedComponent, runCount: number): string {
  if (runCount > 1) return "an end or a corner"
  return points.length === 1 ? "one end" : "either end"
}

/** On the plan, a post that ends at another level looks like a support. */
function describeRemedy(
  { points }: UnsupportedComponent,
  posts: readonly PlacedComponent[],
): Message {
  const hasPostAtEnd = posts.some((post) =>
    points.some((point) => getPointDistance(point, getCenter(post)) <= SUPPORT_TOLERANCE_M),
  )
  const note = hasPostAtEnd
    ? "The post there does not reach this beam: change its storeys or its top on its card."
    : "A partition cannot carry it."
  return createMessage`Put a post, a bearing wall or a foundation wall within ${createQuantity(SUPPORT_TOLERANCE_M, "length")} of each marked point. ${note}`
}

function flagBeams(structure: Structure, posts: readonly PlacedComponent[]): RuleFlag[] {
  return [...structure.unsupportedById.values()]
    .filter(({ kind }) => kind === "beam")
    .map((beam) => {
      const runCount = structure.membersById.get(beam.component.id)?.length ?? 1
      return createSupportFlag("unsupported-beam", beam, {
        severity: "error",
        message: [`This beam has no support under ${describeLooseEnds(beam, runCount)}.`],
        remedy: describeRemedy(beam, posts),
      })
    })
}

export function flagUnsupportedBeams({ structure, index, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagBeams, structure, selectByTrait(index, "post"))
}

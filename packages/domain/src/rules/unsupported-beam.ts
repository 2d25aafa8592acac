import type { RuleFlag } from "../project"
import { SUPPORT_TOLERANCE_M, type UnsupportedComponent } from "../systems"
import { createQuantity } from "../units"
import { createSupportFlag } from "./create-flag"
import type { RuleContext } from "./types"

function describeLooseEnds({ points }: UnsupportedComponent, runCount: number): string {
  if (runCount > 1) return "an end or a corner"
  return points.length === 1 ? "one end" : "either end"
}

export function flagUnsupportedBeams({ structure }: RuleContext): RuleFlag[] {
  return [...structure.unsupportedById.values()]
    .filter(({ kind }) => kind === "beam")
    .map((beam) => {
      const runCount = structure.membersById.get(beam.component.id)?.length ?? 1
      return createSupportFlag("unsupported-beam", beam, {
        severity: "error",
        message: [`This beam has no support under ${describeLooseEnds(beam, runCount)}.`],
        remedy: [
          "Put a post, a bearing wall or a foundation wall within ",
          createQuantity(SUPPORT_TOLERANCE_M, "length"),
          " of each marked point. A partition cannot carry it.",
        ],
      })
    })
}

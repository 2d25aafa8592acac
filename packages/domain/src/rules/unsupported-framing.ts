import { memoizeByReference } from "../collections"
import type { RuleFlag } from "../project"
import type { MemberKind, UnsupportedComponent } from "../systems"
import { createSupportFlag } from "./create-flag"
import type { RuleContext } from "./types"

interface SupportAdvice {
  readonly message: string
  readonly remedy: string
}

const ADVICE_BY_KIND: Partial<Record<MemberKind, SupportAdvice>> = {
  framing: {
    message: "This framing has nothing to rest on along the marked edge.",
    remedy: "Add a wall or a beam under that edge, or turn the direction that it spans.",
  },
  wall: {
    message: "This wall has nothing under it along the marked stretch.",
    remedy: "Put a foundation wall, a beam, another bearing wall or a floor under it.",
  },
  foundationWall: {
    message: "This foundation wall has no footing along the marked stretch.",
    remedy: "Draw a strip footing under its whole length.",
  },
  header: {
    message: "This header is not in a bearing wall.",
    remedy: "Move it in line with an exterior wall or an interior bearing wall.",
  },
}

const flagComponent = memoizeByReference((unsupported: UnsupportedComponent): RuleFlag[] => {
  const advice = ADVICE_BY_KIND[unsupported.kind]
  if (!advice) return []
  return [
    createSupportFlag("unsupported-framing", unsupported, {
      severity: "warning",
      message: [advice.message],
      remedy: [advice.remedy],
    }),
  ]
})

/** Covers the rest of the load path: joists, roof framing, walls and headers. */
export function flagUnsupportedFraming({ structure }: RuleContext): RuleFlag[] {
  return [...structure.unsupportedById.values()].flatMap(flagComponent)
}

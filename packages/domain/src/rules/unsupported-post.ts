import type { RuleFlag } from "../project"
import type { Structure } from "../systems"
import { createSupportFlag } from "./create-flag"
import type { RuleContext } from "./types"

function flagPosts(structure: Structure): RuleFlag[] {
  return [...structure.unsupportedById.values()]
    .filter(({ kind }) => kind === "post")
    .map((post) =>
      createSupportFlag("unsupported-post", post, {
        severity: "warning",
        message: ["This post has nothing under it that can carry its load."],
        remedy: ["Stand it on a pad footing, a foundation wall, a beam or another post."],
      }),
    )
}

export function flagUnsupportedPosts({ structure, callMemoized }: RuleContext): RuleFlag[] {
  return callMemoized(flagPosts, structure)
}

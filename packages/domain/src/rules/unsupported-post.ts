import type { RuleFlag } from "../project"
import { createSupportFlag } from "./create-flag"
import type { RuleContext } from "./types"

export function flagUnsupportedPosts({ structure }: RuleContext): RuleFlag[] {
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

import { buildChallengePicture, type Challenge } from "@housewright/domain/challenges"
import type { ReactElement } from "react"

import { ScenePicture } from "@/components/scene/scene-picture"
import { mergeClassNames } from "@/lib/merge-class-names"
import { useTheme } from "@/lib/theme"

import { useIsTallWindow } from "./use-is-tall-window"

export function ChallengePicture({ challenge }: { readonly challenge: Challenge }): ReactElement {
  const theme = useTheme()
  const isTallWindow = useIsTallWindow()
  return (
    <ScenePicture
      scene={buildChallengePicture(challenge, theme.name)}
      accessibilityLabel="The house at the start of the challenge"
      className={mergeClassNames(
        "overflow-hidden rounded-2xl bg-canvas",
        isTallWindow ? "h-56" : "h-36",
      )}
    />
  )
}

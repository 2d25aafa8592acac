import { buildChallengePicture, type Challenge } from "@housewright/domain/challenges"
import type { ReactElement } from "react"

import { ScenePicture } from "@/components/scene/scene-picture"
import { useTheme } from "@/lib/theme"

export function ChallengePicture({ challenge }: { readonly challenge: Challenge }): ReactElement {
  const theme = useTheme()
  return (
    <ScenePicture
      scene={buildChallengePicture(challenge, theme.name)}
      accessibilityLabel="The house at the start of the challenge"
      className="h-52 overflow-hidden rounded-2xl bg-canvas"
    />
  )
}

import { formatMessage, type Message, type UnitSystem } from "@housewright/domain/units"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { LiveRegion } from "@/components/ui/live-region"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"

const HINT_TITLES = ["Where to look", "The idea", "The answer"]

interface HintListProps {
  readonly hints: readonly Message[]
  readonly revealedCount: number
  readonly units: UnitSystem
  readonly onReveal: () => void
}

export function HintList({ hints, revealedCount, units, onReveal }: HintListProps): ReactElement {
  const hiddenCount = hints.length - revealedCount
  return (
    <Section label="Hints" className="gap-2.5">
      {hints.slice(0, revealedCount).map((hint, index) => (
        <LiveRegion
          key={HINT_TITLES[index]}
          announcement={formatMessage(hint, units)}
          className="gap-0.5 rounded-2xl bg-muted px-3.5 py-3"
        >
          <Text className="font-semibold">{HINT_TITLES[index]}</Text>
          <Text>{formatMessage(hint, units)}</Text>
        </LiveRegion>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="help-circle"
          label={
            hiddenCount === 1
              ? "Show the answer"
              : `Show hint ${revealedCount + 1} of ${hints.length}`
          }
          className="self-start"
          onPress={onReveal}
        />
      )}
    </Section>
  )
}

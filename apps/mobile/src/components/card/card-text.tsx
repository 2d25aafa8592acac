import type { EngineeringCard } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useTextScale } from "@/lib/appearance"

const BULLET_SIZE_PT = 16

interface TextSectionProps {
  readonly label: string
  readonly text: string
}

export function TextSection({ label, text }: TextSectionProps): ReactElement {
  return <Section label={label} text={text} className="gap-1.5" />
}

/** `text` holds one point per line. */
function PointsSection({
  label,
  text,
  icon,
}: TextSectionProps & { readonly icon: IconName }): ReactElement {
  const bulletSize = BULLET_SIZE_PT * useTextScale()
  return (
    <Section label={label} className="gap-1.5">
      {text.split("\n").map((point) => (
        <View key={point} className="flex-row gap-2.5">
          <View className="pt-0.75">
            <Icon name={icon} size={bulletSize} tone="mutedForeground" />
          </View>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Section>
  )
}

/** The seven sections that follow "What it is" and "Inputs". */
export function CardText({ card }: { readonly card: EngineeringCard }): ReactElement {
  return (
    <View className="gap-5">
      <TextSection label="Purpose" text={card.purpose} />
      <TextSection label="Where it is used" text={card.whereUsed} />
      <TextSection label="Installation" text={card.installation} />
      <TextSection label="Dependencies" text={card.dependencies} />
      <TextSection label="Connected systems" text={card.connectedSystems} />
      <PointsSection label="Common mistakes" text={card.commonMistakes} icon="alert-triangle" />
      <PointsSection label="Inspection points" text={card.inspectionPoints} icon="check-square" />
    </View>
  )
}

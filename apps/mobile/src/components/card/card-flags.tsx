import { listIssues } from "@housewright/domain/commands"
import { formatMessage } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { View } from "react-native"

import { BADGES_BY_SEVERITY } from "@/components/issues/severity-badges"
import { Badge } from "@/components/ui/badge"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useDocument } from "@/hooks/use-document"

/** The component's open flags. A challenge that hides the Issues panel hides these too. */
export function CardFlags({ componentId }: { readonly componentId: string }): ReactElement | null {
  const document = useDocument()
  const { units, challenge } = document.project
  const flags = listIssues(document).flags.filter((flag) => flag.componentId === componentId)
  if (flags.length === 0 || challenge?.hidesIssues) return null

  return (
    <Section label="Open issues">
      {flags.map(({ id, severity, message, remedy }) => (
        <View key={id} className="items-start gap-1 rounded-2xl border border-border p-3">
          <Badge {...BADGES_BY_SEVERITY[severity]} />
          <Text>{formatMessage(message, units)}</Text>
          <Text variant="secondary">{formatMessage(remedy, units)}</Text>
        </View>
      ))}
    </Section>
  )
}

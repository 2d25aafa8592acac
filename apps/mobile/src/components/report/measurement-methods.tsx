import { type MeasurementMethod, QUANTITY_BASIS } from "@housewright/domain/report"
import { type ReactElement, useState } from "react"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"

interface MeasurementMethodsProps {
  readonly methods: readonly MeasurementMethod[]
}

export function MeasurementMethods({ methods }: MeasurementMethodsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <ListRow
        title="How these are measured"
        subtitle={QUANTITY_BASIS}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} tone="mutedForeground" />}
        className="mt-1"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        methods.map(({ name, assumption }) => (
          <ListRow key={name} title={name} subtitle={assumption} className="ml-3.5" />
        ))}
    </>
  )
}

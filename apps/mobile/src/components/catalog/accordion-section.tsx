import {
  Content as AccordionContent,
  Item as AccordionItem,
  Trigger as AccordionTrigger,
  useItemContext,
} from "@rn-primitives/accordion"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { allowBreakAfterSlash } from "@/lib/allow-break-after-slash"
import { useTextScale } from "@/lib/appearance"
import { mergeClassNames } from "@/lib/merge-class-names"

/** Above this scale the longest discipline name needs the width of the count. */
const MAX_TEXT_SCALE_WITH_COUNT = 1.2

interface AccordionSectionProps {
  /** The section's value in the enclosing accordion. */
  readonly id: string
  readonly title: string
  /** A top-level section has an icon tile and a count. A group inside one has neither. */
  readonly icon?: ReactElement
  readonly itemCount?: number
  /** Mounted only while the section is expanded. */
  readonly children: ReactNode
}

export function AccordionSection({
  id,
  children,
  ...headerProps
}: AccordionSectionProps): ReactElement {
  return (
    <AccordionItem value={id}>
      <SectionTrigger {...headerProps} />
      <AccordionContent role="group">{children}</AccordionContent>
    </AccordionItem>
  )
}

function SectionTrigger({
  title,
  icon,
  itemCount,
}: Omit<AccordionSectionProps, "id" | "children">): ReactElement {
  const { isExpanded } = useItemContext()
  const showsCount = useTextScale() <= MAX_TEXT_SCALE_WITH_COUNT && itemCount !== undefined
  return (
    <AccordionTrigger
      aria-label={title}
      accessibilityHint={itemCount === undefined ? undefined : `${itemCount} components`}
      className="active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "flex-row items-center gap-3",
          icon ? "py-2" : "min-h-11 py-1 pl-3",
        )}
      >
        {icon}
        <Text
          variant={icon ? "body" : "secondary"}
          tone={icon || isExpanded ? "foreground" : "mutedForeground"}
          className="flex-1 font-semibold"
        >
          {allowBreakAfterSlash(title)}
        </Text>
        {showsCount && (
          <Text variant="secondary" className="tabular-nums">
            {itemCount}
          </Text>
        )}
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          size={icon ? 20 : 18}
          tone="mutedForeground"
        />
      </View>
    </AccordionTrigger>
  )
}

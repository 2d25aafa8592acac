import { formatMessage, type Message, type UnitSystem } from "@housewright/domain/units"

import { joinUnits } from "@/components/card/join-units"

/** Formats running text so that a line never breaks between a number and its unit. */
export function formatProse(message: Message, units: UnitSystem): string {
  return joinUnits(formatMessage(message, units))
}

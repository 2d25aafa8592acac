import { getCatalogItem } from "@housewright/domain/catalog"
import { CHECK_NAMES } from "@housewright/domain/checks"
import { listCheckTypeGroups, summarizeGroup } from "@housewright/domain/tutorial"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineIcon } from "@/components/ui/discipline-icon"
import { ListRow } from "@/components/ui/list-row"
import { OutcomeBadge } from "@/components/ui/outcome-badge"
import { SectionLabel } from "@/components/ui/section-label"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useDocument } from "@/hooks/use-document"

/** One row for each kind of check. A row opens its governing result. */
export function CheckSummary(): ReactElement {
  const navigation = useAppNavigation()
  const groups = listCheckTypeGroups(useDocument())
  return (
    <View>
      <SectionLabel label="Your house's checks" />
      {groups.map((group, index) => {
        const { checkType, outcome, componentId } = group.governingResult
        return (
          <ListRow
            key={checkType}
            title={CHECK_NAMES[checkType]}
            subtitle={summarizeGroup(group)}
            leading={
              <DisciplineIcon
                disciplineId={getCatalogItem(group.governingComponent.itemId).disciplineId}
              />
            }
            trailing={<OutcomeBadge outcome={outcome} />}
            hasDivider={index < groups.length - 1}
            onPress={() => navigation.navigate("CheckResult", { componentId })}
          />
        )
      })}
    </View>
  )
}

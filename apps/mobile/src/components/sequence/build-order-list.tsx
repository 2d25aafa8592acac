import { STAGE_LABELS } from "@housewright/domain/catalog"
import type { ProjectDocument } from "@housewright/domain/commands"
import { groupByStage } from "@housewright/domain/sequence"
import { type ReactElement, useDeferredValue } from "react"
import { SectionList, View } from "react-native"

import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"

import { SequenceRow } from "./sequence-row"

function getFrameCaption(storeyCount: number): string {
  return storeyCount > 1
    ? "Frame and dry-in. Floors and walls repeat for each storey."
    : "Frame and dry-in"
}

export function BuildOrderList({ document }: { readonly document: ProjectDocument }): ReactElement {
  // The tab stays mounted under Build, where sorting must not delay the response to an edit.
  const { project, components, resultsByComponentId } = useDeferredValue(document)
  const sections = groupByStage(components).map((group) => ({
    ...group,
    key: group.stage,
    data: group.components,
  }))
  const hidesOutcomes = project.challenge?.hidesIssues ?? false

  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={sections}
      keyExtractor={(component) => component.id}
      initialNumToRender={16}
      windowSize={7}
      contentContainerClassName="px-4 pb-6"
      renderSectionHeader={({ section }) => (
        <View className="bg-background pt-4 pb-1">
          <SectionLabel
            label={STAGE_LABELS[section.stage]}
            trailing={
              <Text variant="caption" className="font-semibold tabular-nums">
                {section.data.length}
              </Text>
            }
          />
          {section.stage === "frame" && (
            <Text variant="caption">{getFrameCaption(project.storeys)}</Text>
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <SequenceRow
          sequenceNumber={section.startIndex + index + 1}
          component={item}
          outcome={hidesOutcomes ? undefined : resultsByComponentId.get(item.id)?.outcome}
          project={project}
        />
      )}
    />
  )
}

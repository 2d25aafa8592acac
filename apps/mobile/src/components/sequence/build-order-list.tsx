import { type Stage, STAGE_LABELS } from "@housewright/domain/catalog"
import type { ProjectDocument } from "@housewright/domain/commands"
import { groupByStage } from "@housewright/domain/sequence"
import { type ReactElement, useState } from "react"
import { SectionList, View } from "react-native"

import { PillRow } from "@/components/ui/pill-row"
import { SectionLabel } from "@/components/ui/section-label"
import { Text } from "@/components/ui/text"
import { findVisibleResult } from "@/lib/find-visible-result"

import { SequenceRow } from "./sequence-row"

/** A longer list gets a filter by stage. */
const MAX_UNFILTERED_ROW_COUNT = 30

function getFrameCaption(storeyCount: number): string {
  return storeyCount > 1
    ? "Frame and dry-in. Floors and walls repeat for each storey."
    : "Frame and dry-in"
}

export function BuildOrderList({ document }: { readonly document: ProjectDocument }): ReactElement {
  const { project, components } = document
  const sections = groupByStage(components).map((group) => ({
    ...group,
    key: group.stage,
    data: group.components,
  }))
  const [selectedStage, setSelectedStage] = useState<Stage | "all">("all")
  const hasFilter = components.length > MAX_UNFILTERED_ROW_COUNT
  const selectedSection = sections.find(({ stage }) => hasFilter && stage === selectedStage)

  return (
    <>
      {hasFilter && (
        <PillRow<Stage | "all">
          accessibilityLabel="Stage"
          options={[
            { value: "all", label: "All stages" },
            ...sections.map(({ stage }) => ({ value: stage, label: STAGE_LABELS[stage] })),
          ]}
          value={selectedSection?.stage ?? "all"}
          contentClassName="px-4 pt-1"
          onChange={setSelectedStage}
        />
      )}
      <SectionList
        key={selectedSection?.stage}
        stickySectionHeadersEnabled
        sections={selectedSection ? [selectedSection] : sections}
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
            outcome={findVisibleResult(document, item.id)?.outcome}
            project={project}
          />
        )}
      />
    </>
  )
}

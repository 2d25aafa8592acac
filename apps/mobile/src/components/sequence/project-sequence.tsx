import type { ProjectDocument } from "@housewright/domain/commands"
import { type ReactElement, useState } from "react"

import { QuantityList } from "@/components/report/quantity-list"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ui/screen-header"
import { SegmentedControl } from "@/components/ui/segmented-control"
import type { Option } from "@/components/ui/single-choice"
import { useAppNavigation } from "@/hooks/use-app-navigation"

import { BuildOrderList } from "./build-order-list"
import { EmptySequence } from "./empty-sequence"

type SequenceView = "buildOrder" | "quantities"

const VIEW_OPTIONS: readonly Option<SequenceView>[] = [
  { value: "buildOrder", label: "Build order" },
  { value: "quantities", label: "Quantities" },
]

interface ProjectSequenceProps extends Pick<ScreenHeaderProps, "onBack" | "menu"> {
  readonly document: ProjectDocument
}

/** The Sequence screen of the open project, as a tab or above Build. */
export function ProjectSequence({ document, ...headerProps }: ProjectSequenceProps): ReactElement {
  const navigation = useAppNavigation()
  const [view, setView] = useState<SequenceView>("buildOrder")

  return (
    <Screen
      header={
        <ScreenHeader
          title="Sequence"
          subtitle={document.project.name}
          action={
            <IconButton
              ignoresDoubleTap
              icon="share"
              accessibilityLabel="Share"
              onPress={() => navigation.navigate("Share")}
            />
          }
          {...headerProps}
        />
      }
    >
      {document.components.length === 0 ? (
        <EmptySequence>
          <Button
            label="Start building"
            onPress={() => navigation.navigate("Build", undefined, { pop: true })}
          />
        </EmptySequence>
      ) : (
        <>
          <SegmentedControl
            isCompact
            accessibilityLabel="List"
            options={VIEW_OPTIONS}
            value={view}
            className="my-1 self-center"
            onChange={setView}
          />
          {view === "buildOrder" ? (
            <BuildOrderList key={document.project.id} document={document} />
          ) : (
            <QuantityList document={document} />
          )}
        </>
      )}
    </Screen>
  )
}

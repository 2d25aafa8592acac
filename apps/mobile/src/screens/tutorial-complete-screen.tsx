import { summarizeProject } from "@housewright/domain/commands"
import { formatCompletion } from "@housewright/domain/tutorial"
import { formatNumber } from "@housewright/domain/units"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { CheckSummary } from "@/components/tutorial/check-summary"
import { FinishedHousePicture } from "@/components/tutorial/finished-house-picture"
import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { Text } from "@/components/ui/text"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import { useCanvasView, useProjects } from "@/hooks/use-stores"
import type { ScreenProps } from "@/navigation/routes"

export function TutorialCompleteScreen({
  navigation,
}: ScreenProps<"TutorialComplete">): ReactElement {
  const document = useDocument()
  const dispatch = useProjects((state) => state.dispatch)
  const resetView = useCanvasView((view) => view.resetView)
  const playTimeline = useCanvasView((view) => view.playTimeline)
  const closeRoute = useCloseRoute()
  const { project, componentCount, passCount, failCount, issueCount } = summarizeProject(document)

  function replayConstruction(): void {
    resetView(document)
    playTimeline("site")
    closeRoute()
  }

  function continueInFreeBuild(): void {
    dispatch({ type: "updateProject", changes: { mode: "free" } })
    closeRoute()
  }

  return (
    <Screen header={<ScreenHeader title={project.name} onBack={closeRoute} />}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-5 px-4 pb-4">
        <FinishedHousePicture />
        <View className="items-center gap-2">
          <Text role="heading" variant="title" className="text-center">
            {issueCount === 0 ? "Your house is complete" : formatCompletion(issueCount)}
          </Text>
          <Text tone="mutedForeground" className="text-center">
            From an empty lot to the final inspection.
          </Text>
          <View className="mt-1 flex-row flex-wrap justify-center gap-2">
            <Badge label={`${formatNumber(componentCount, 0)} components`} />
            <Badge tone="pass" icon="check" label={`${passCount} PASS`} />
            {failCount > 0 && <Badge tone="fail" icon="x" label={`${failCount} FAIL`} />}
            {issueCount === 0 && <Badge label="No open issues" />}
          </View>
          {issueCount > 0 && (
            <Button
              label="Show issues"
              variant="secondary"
              size="small"
              icon="alert-triangle"
              className="mt-1"
              onPress={() => navigation.replace("Issues")}
            />
          )}
        </View>
        <CheckSummary />
      </ScrollView>
      <View className="gap-2 border-t border-border px-4 py-3">
        <Button label="Replay construction" icon="play" onPress={replayConstruction} />
        <Button label="Continue in free build" variant="secondary" onPress={continueInFreeBuild} />
      </View>
    </Screen>
  )
}

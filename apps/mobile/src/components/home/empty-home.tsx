import type { HouseSettings } from "@housewright/domain/project"
import { type ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { ChallengesRow } from "@/components/challenge/challenges-row"
import { useCreateProject } from "@/components/project/use-create-project"
import { Button } from "@/components/ui/button"
import { DeferredMount } from "@/components/ui/deferred-mount"
import { EmptyState } from "@/components/ui/empty-state"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useSettings } from "@/hooks/use-stores"

import { FramedHousePicture } from "./framed-house-picture"

const SAMPLE_HOUSE_SETTINGS: HouseSettings = { widthM: 10, depthM: 12, storeys: 2, climateZone: 4 }

export function EmptyHome(): ReactElement {
  const navigation = useAppNavigation()
  const units = useSettings((state) => state.settings.units)
  const { isCreating, createProject } = useCreateProject(() => navigation.navigate("Build"))

  function createSampleHouse(): void {
    createProject({
      name: "Sample house",
      mode: "free",
      units,
      isCompleteHouse: true,
      ...SAMPLE_HOUSE_SETTINGS,
    })
  }

  return (
    <ScrollView contentContainerClassName="grow px-4 pb-4">
      <EmptyState
        title="No projects yet"
        message="Build a house one system at a time, and see the engineering behind every part."
        picture={
          <View className="mb-2 max-h-72 min-h-28 grow self-stretch">
            <DeferredMount>
              <FramedHousePicture />
            </DeferredMount>
          </View>
        }
      >
        <Button
          label="Start tutorial"
          onPress={() => navigation.navigate("NewProject", { mode: "tutorial" })}
        />
        <Button
          variant="secondary"
          label="New free build"
          onPress={() => navigation.navigate("NewProject", { mode: "free" })}
        />
        <Button
          variant="ghost"
          size="small"
          label={isCreating ? "Building the house…" : "Open a sample house"}
          disabled={isCreating}
          onPress={createSampleHouse}
        />
      </EmptyState>
      <View className="w-full max-w-md self-center px-2">
        <ChallengesRow />
      </View>
    </ScrollView>
  )
}

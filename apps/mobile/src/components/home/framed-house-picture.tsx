import { getCatalogItem } from "@housewright/domain/catalog"
import { generateHouse } from "@housewright/domain/generator"
import type { HouseSettings, PlacedComponent } from "@housewright/domain/project"
import { buildHousePicture } from "@housewright/domain/scene"
import { type ReactElement, useState } from "react"

import { ScenePicture } from "@/components/scene/scene-picture"
import { useServices } from "@/hooks/use-services"
import { useTheme } from "@/lib/theme"

const COTTAGE_SETTINGS: HouseSettings = { widthM: 8.4, depthM: 6.6, storeys: 1, climateZone: 4 }
/** The tutorial step after which the frame stands without sheathing. */
const FRAME_STEP = 5

function isPictured({ itemId }: PlacedComponent): boolean {
  const { disciplineId, tutorialStep } = getCatalogItem(itemId)
  return (disciplineId === "site" || disciplineId === "structural") && tutorialStep <= FRAME_STEP
}

/** A generated cottage at the Frame stage, drawn by the same code as the canvas. */
export function FramedHousePicture(): ReactElement {
  const services = useServices()
  const theme = useTheme()
  const [components] = useState(() => generateHouse(COTTAGE_SETTINGS, services).filter(isPictured))
  const scene = buildHousePicture(COTTAGE_SETTINGS, components, theme.name)
  return <ScenePicture scene={scene} className="absolute inset-0" />
}

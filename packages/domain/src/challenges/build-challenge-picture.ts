import { getCatalogItem, getStageIndex } from "../catalog"
import { expandRectangle } from "../geometry"
import type { PlacedComponent } from "../project"
import {
  buildIsometricHighlight,
  buildIsometricScene,
  type IsometricOptions,
  NO_FILTERS,
  type Scene,
  SCENE_PALETTES,
  type SceneTheme,
} from "../scene"
import { placeStartingComponents } from "./starting-components"
import type { Challenge } from "./types"

/** Screen points per metre, which set the picture's line widths and detail. */
const PICTURE_SCALE = 22
const MARGIN_M = 0.6

/** Everything before the enclosure stage is covered by later work. */
function isConcealed({ itemId }: PlacedComponent): boolean {
  return getStageIndex(getCatalogItem(itemId).stage) < getStageIndex("enclosure")
}

/** The starting house in 3D, framed on the building. A concealed fault is highlighted. */
export function buildChallengePicture(challenge: Challenge, theme: SceneTheme): Scene {
  const components = placeStartingComponents(challenge, "")
  const options: IsometricOptions = {
    settings: challenge.settings,
    components,
    theme,
    ...NO_FILTERS,
    scale: PICTURE_SCALE,
    storey: "all",
    rotation: 0,
    isXray: challenge.isXray,
  }
  const color = SCENE_PALETTES[theme].fail
  const building = components.filter(
    ({ itemId }) => getCatalogItem(itemId).disciplineId === "structural",
  )
  const faults = components.filter(
    (component) => component.id === challenge.focusId && isConcealed(component),
  )
  return {
    paths: [
      ...buildIsometricScene(options).paths,
      ...buildIsometricHighlight(options, faults, color).paths,
    ],
    labels: [],
    bounds: expandRectangle(buildIsometricHighlight(options, building, color).bounds, MARGIN_M),
  }
}

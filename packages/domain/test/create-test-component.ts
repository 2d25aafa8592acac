import type { ItemId } from "../src/catalog"
import {
  createDraft,
  fitBounds,
  type HouseSettings,
  type PlacedComponent,
  positionAt,
  withPath,
  withRectangle,
} from "../src/project"

export const TEST_SETTINGS: HouseSettings = { widthM: 10, depthM: 12, storeys: 1, climateZone: 4 }

type Coordinates = readonly [x: number, y: number]

interface TestComponentOptions extends Partial<PlacedComponent> {
  center?: Coordinates
  line?: readonly Coordinates[]
  area?: readonly [x: number, y: number, w: number, h: number]
}

let componentCount = 0

/** A component with catalog defaults, positioned by `center`, `line` or `area`. */
export function createTestComponent(
  itemId: ItemId,
  { center, line, area, ...fields }: TestComponentOptions = {},
): PlacedComponent {
  const component = fitBounds({
    ...createDraft(itemId, TEST_SETTINGS),
    id: `${itemId}-${++componentCount}`,
    placedAt: "2026-01-01T00:00:00.000Z",
    ...fields,
  })
  if (line)
    return withPath(
      component,
      line.map(([x, y]) => ({ x, y })),
    )
  if (area) return withRectangle(component, { x: area[0], y: area[1], w: area[2], h: area[3] })
  return center ? positionAt(component, { x: center[0], y: center[1] }) : component
}

import { generateHouse } from "../src/generator"
import type { Point } from "../src/geometry"
import type { HouseSettings, PlacedComponent } from "../src/project"
import type { IsometricOptions, ScenePath } from "../src/scene"
import { TEST_SETTINGS } from "./create-test-component"
import { createTestContext } from "./create-test-context"

export const ROTATIONS = [0, 1, 2, 3] as const

export function generateTestHouse(
  widthM: number,
  depthM: number,
  storeys: number,
): { settings: HouseSettings; components: PlacedComponent[] } {
  const settings = { widthM, depthM, storeys, climateZone: 5 }
  return { settings, components: generateHouse(settings, createTestContext()) }
}

/** The whole house from the south-east, at about the scale of a phone. */
export function createIsometricOptions(
  overrides: Partial<IsometricOptions> = {},
): IsometricOptions {
  return {
    settings: TEST_SETTINGS,
    components: [],
    theme: "dark",
    lastStage: "complete",
    hiddenDisciplineIds: [],
    activeDisciplineId: null,
    scale: 13,
    storey: "all",
    rotation: 0,
    isXray: false,
    ...overrides,
  }
}

function parsePolygon(pathData: string): Point[] {
  return Array.from(pathData.matchAll(/([-\d.]+) ([-\d.]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }))
}

function isInsidePolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  const crossings = polygon.filter((end, index) => {
    const start = polygon.at(index - 1)!
    return (
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
    )
  })
  return crossings.length % 2 === 1
}

/** The last opaque fill that `paths` paint at each of `points`. */
export function sampleFills(
  paths: readonly ScenePath[],
  points: readonly Point[],
): (string | undefined)[] {
  const frontToBack = paths
    .filter((path) => path.fill && path.fillOpacity === undefined)
    .flatMap(({ d, fill }) =>
      d.split("M").map((pathData) => ({ fill, polygon: parsePolygon(pathData) })),
    )
    .reverse()
  return points.map(
    (point) => frontToBack.find(({ polygon }) => isInsidePolygon(point, polygon))?.fill,
  )
}

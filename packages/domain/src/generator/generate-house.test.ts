import { createTestContext } from "../../test/create-test-context"
import { namedHouseSettings, sampleHouseSettings } from "../../test/house-settings-samples"
import { analyzeHouse } from "../analysis"
import { catalogItems, disciplines, getCatalogItem, hasTrait, type ItemId } from "../catalog"
import { findDraftError } from "../commands"
import { findConflicts } from "../conflicts"
import {
  containsPoint,
  expandRectangle,
  getCenter,
  getDistanceToRectangle,
  getFloorLevelM,
  intersectRectangles,
  UNIT_VECTORS,
  uniteRectangles,
} from "../geometry"
import {
  getComponentBoxes,
  getDistanceBetween,
  getFacing,
  type HouseSettings,
  type PlacedComponent,
  translateComponent,
} from "../project"
import { generateHouse } from "./generate-house"

const USUAL_SETTINGS = { widthM: 10, depthM: 12, storeys: 2, climateZone: 5 }
const ALTERNATIVE_ITEM_IDS = [
  "ceiling-joist",
  "rafter",
  "slab-base",
  "slab-edge-insulation",
  "slab-on-grade",
  "thickened-edge-footing",
  "under-slab-drain",
]

function createHouse(settings: HouseSettings) {
  return generateHouse(settings, createTestContext())
}

function selectItems(components: PlacedComponent[], ...itemIds: ItemId[]) {
  return components.filter(({ itemId }) => itemIds.includes(itemId))
}

function selectThroughStep(components: PlacedComponent[], step: number) {
  return components.filter(({ itemId }) => getCatalogItem(itemId).tutorialStep <= step)
}

function listKeys(components: PlacedComponent[]) {
  return components.map(({ generatorKey }) => generatorKey)
}

function listUnusedItemIds(components: PlacedComponent[]) {
  return catalogItems
    .map(({ id }) => id)
    .filter((id) => selectItems(components, id).length === 0)
    .sort()
}

/** Failed checks, conflicts, and the flags that are due once `step` is placed. */
function listDefects(settings: HouseSettings, components: PlacedComponent[], step = Infinity) {
  const { results, flags, index } = analyzeHouse(settings, components)
  const getKey = (id: string) => index.componentsById.get(id)?.generatorKey
  return [
    ...results
      .filter(({ outcome }) => outcome === "fail")
      .map(({ componentId }) => `fail: ${getKey(componentId)}`),
    ...flags
      .filter(({ dueStep }) => (dueStep ?? 0) <= step)
      .map(({ ruleId, componentId }) => `${ruleId}: ${getKey(componentId)}`),
    ...findConflicts(settings, components).map(
      ({ componentAId, componentBId }) =>
        `conflict: ${getKey(componentAId)}, ${getKey(componentBId)}`,
    ),
  ]
}

/** The rooms of one storey that no sequence of doors and open sides joins to its first room. */
function findUnreachableRooms(components: PlacedComponent[]) {
  const rooms = selectItems(components, "room")
  const doors = selectItems(components, "interior-door")
  const walls = components.filter(({ itemId }) => hasTrait(itemId, "wall"))
  const canPass = (first: PlacedComponent, second: PlacedComponent) => {
    const boundary = intersectRectangles(
      expandRectangle(first, 0.01),
      expandRectangle(second, 0.01),
    )
    if (!boundary || Math.max(boundary.w, boundary.h) < 0.3) return false
    return (
      doors.some((door) => containsPoint(boundary, getCenter(door))) ||
      !walls.some((wall) => containsPoint(wall, getCenter(boundary)))
    )
  }
  const reachedRooms = new Set(rooms.slice(0, 1))
  for (const room of reachedRooms) {
    for (const other of rooms) if (canPass(room, other)) reachedRooms.add(other)
  }
  return rooms.filter((room) => !reachedRooms.has(room))
}

function getSwingRectangle(door: PlacedComponent) {
  const { x, y } = UNIT_VECTORS[getFacing(door)]
  const widthM = Math.max(door.w, door.h)
  return uniteRectangles([door, translateComponent(door, { x: x * widthM, y: y * widthM })])
}

describe.each([...namedHouseSettings, ...sampleHouseSettings(24)])(
  "$widthM × $depthM m, $storeys storeys, zone $climateZone",
  (settings) => {
    let components: PlacedComponent[]
    beforeAll(() => {
      components = createHouse(settings)
    })

    test("has no failed check, flag or conflict", () => {
      expect(listDefects(settings, components)).toEqual([])
    })

    test("has all 11 disciplines in fewer than 2,000 components", () => {
      const disciplineIds = new Set(
        components.map(({ itemId }) => getCatalogItem(itemId).disciplineId),
      )
      expect(disciplineIds.size).toBe(disciplines.length)
      expect(components.length).toBeLessThan(2000)
    })

    test("has only components that pass validation", () => {
      expect(
        listKeys(components.filter((component) => findDraftError(component, settings))),
      ).toEqual([])
    })

    test("has a unique generatorKey on each component", () => {
      expect(new Set(listKeys(components).filter(Boolean)).size).toBe(components.length)
    })

    test("has a door or an open side into every room", () => {
      const unreachableRooms = [1, 2, 3].flatMap((storey) =>
        findUnreachableRooms(components.filter((component) => component.storey === storey)),
      )
      expect(listKeys(unreachableRooms)).toEqual([])
    })

    test("has its entrance in the south wall", () => {
      const [door] = selectItems(components, "exterior-door")
      expect(getCenter(door!).y).toBeCloseTo(settings.depthM, 2)
    })

    test("keeps fixtures, appliances and cabinets out of the door swings", () => {
      const doors = selectItems(components, "interior-door", "exterior-door").map((door) => ({
        storey: door.storey,
        swing: getSwingRectangle(door),
      }))
      const obstacles = [
        ...components.filter(({ itemId }) => hasTrait(itemId, "fixture")),
        ...selectItems(
          components,
          "cabinet",
          "air-handler",
          "water-heater",
          "clothes-dryer",
          "stair",
        ),
      ].filter((obstacle) =>
        doors.some(
          ({ storey, swing }) => storey === obstacle.storey && intersectRectangles(swing, obstacle),
        ),
      )
      expect(listKeys(obstacles)).toEqual([])
    })

    test("has runs that reach the components connected to them", () => {
      const componentsById = new Map(components.map((component) => [component.id, component]))
      const detachedComponents = components.filter((component) =>
        component.connectedTo
          .map((id) => componentsById.get(id)!)
          .some(
            (target) =>
              (component.path ?? target.path) && getDistanceBetween(component, target) > 0.01,
          ),
      )
      expect(listKeys(detachedComponents)).toEqual([])
    })
  },
)

describe("the usual house", () => {
  const components = createHouse(USUAL_SETTINGS)

  test("uses every item except the slab and rafter alternatives", () => {
    expect(listUnusedItemIds(components)).toEqual(ALTERNATIVE_ITEM_IDS)
  })

  test("also omits the stair and the duct riser on one storey", () => {
    const expectedItemIds = [...ALTERNATIVE_ITEM_IDS, "duct-riser", "stair"].sort()
    expect(listUnusedItemIds(createHouse({ ...USUAL_SETTINGS, storeys: 1 }))).toEqual(
      expectedItemIds,
    )
  })

  test("has at most 480 components", () => {
    expect(components.length).toBeLessThanOrEqual(480)
  })

  test("is deterministic", () => {
    expect(createHouse(USUAL_SETTINGS)).toEqual(components)
  })

  test("is unchanged by a JSON round trip", () => {
    expect(JSON.parse(JSON.stringify(components))).toStrictEqual(components)
  })

  test("has a host for each component whose item lists hosts", () => {
    const unhostedComponents = components.filter(
      ({ itemId, hostId }) => getCatalogItem(itemId).hosts.length > 0 && !hostId,
    )
    expect(listKeys(unhostedComponents)).toEqual([])
  })

  test("stores no demand as a typed input", () => {
    const componentsWithDemand = components.filter(({ itemId, inputs }) =>
      getCatalogItem(itemId).inputSchema.some(({ name, isDemand }) => isDemand && name in inputs),
    )
    expect(listKeys(componentsWithDemand)).toEqual([])
  })
})

describe.each([
  USUAL_SETTINGS,
  { widthM: 4, depthM: 4, storeys: 1, climateZone: 1 },
  { widthM: 15.3, depthM: 8.7, storeys: 3, climateZone: 8 },
])("$widthM × $depthM m, $storeys storeys, placed by tutorial step", (settings) => {
  const components = createHouse(settings)
  const finishedValuesById = new Map(
    analyzeHouse(settings, components).results.map(({ componentId, value }) => [
      componentId,
      value,
    ]),
  )
  const steps = Array.from({ length: 14 }, (_, index) => index + 1)

  test("has no defect that is due after any step", () => {
    expect(
      steps.flatMap((step) => listDefects(settings, selectThroughStep(components, step), step)),
    ).toEqual([])
  })

  test("shows the finished house's value in every result", () => {
    const differingResults = steps
      .flatMap((step) => analyzeHouse(settings, selectThroughStep(components, step)).results)
      .filter(
        ({ componentId, value }) => Math.abs(value - finishedValuesById.get(componentId)!) > 1e-9,
      )
    expect(differingResults).toEqual([])
  })
})

test("a house of more than 350 m² has a second service", () => {
  const components = createHouse({ ...USUAL_SETTINGS, storeys: 3 })
  expect(selectItems(components, "service-panel")).toHaveLength(2)
})

test.each([{ widthM: 3.9 }, { depthM: NaN }, { storeys: 4 }, { climateZone: 0 }])(
  "rejects the setting %o",
  (change) => {
    expect(() => createHouse({ ...USUAL_SETTINGS, ...change })).toThrow(RangeError)
  },
)

test.each([1, 2])("every cable rises through storey %d indoors and at a wall", (storey) => {
  const components = createHouse(USUAL_SETTINGS)
  const walls = components.filter((wall) => wall.storey === storey && hasTrait(wall.itemId, "wall"))
  const levelM = getFloorLevelM(storey) + 1
  const exposedRises = components
    .filter(({ itemId }) => getCatalogItem(itemId).shape === "cable")
    .flatMap((cable) => getComponentBoxes(cable))
    .filter(({ minZ, maxZ }) => minZ < levelM && maxZ > levelM)
    .map(({ minX, minY }) => ({ x: minX, y: minY }))
    .filter(
      (point) =>
        !containsPoint(uniteRectangles(walls), point) ||
        walls.every((wall) => getDistanceToRectangle(point, wall) > 0.15),
    )
  expect(exposedRises).toEqual([])
})

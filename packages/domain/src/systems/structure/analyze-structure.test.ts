import { findDerivedInput, findFlaggedIds } from "../../../test/analyze-test-house"
import { createTestComponent, TEST_SETTINGS } from "../../../test/create-test-component"
import {
  createEastWestLine,
  createPerimeter,
  createTestFloor,
} from "../../../test/create-test-frame"
import { analyzeHouse } from "../../analysis"

const FLOOR_KPA = 2.4
const ROOF_KPA = 2.2

const floor = createTestFloor()
const floorComponents = Object.values(floor)
const walls = createPerimeter("exterior-stud-wall", 6, 8)
const trusses = createTestComponent("roof-truss", { area: [0, 0, 6, 8] })

function findValue(component, inputName, otherComponents) {
  return findDerivedInput(component, inputName, otherComponents)?.value
}

describe("a member that nothing bears on", () => {
  test.each(["strip-footing", "pad-footing", "beam", "header", "floor-joist"])(
    "%s keeps its defaults",
    (itemId) => {
      const component = createTestComponent(itemId)
      expect(analyzeHouse(TEST_SETTINGS, [component]).getDerivedInputs(component.id)).toEqual({})
    },
  )

  test("30 kN/m typed on a 0.3 m footing gives exactly 100 kPa", () => {
    const footing = createTestComponent("strip-footing", {
      inputs: { wallLoadKnPerM: 30, widthM: 0.3 },
    })
    expect(analyzeHouse(TEST_SETTINGS, [footing]).results).toMatchObject([
      { outcome: "fail", value: 100 },
    ])
  })
})

describe("a floor", () => {
  test("joists span the largest gap between their supports", () => {
    expect(findValue(floor.joists, "spanM", floorComponents)).toBe(4)
  })

  test("a girder that stops short leaves the other joists their full span", () => {
    const shortGirder = createEastWestLine("beam", 4, [0, 4])
    expect(findValue(floor.joists, "spanM", [floor.foundationWall, shortGirder])).toBe(8)
  })

  test("a girder carries its tributary width", () => {
    expect(findDerivedInput(floor.girder, "loadKnPerM", floorComponents)).toEqual({
      value: 9.6,
      source: "From 1 floor",
    })
  })

  test("a pad carries its tributary area", () => {
    expect(findValue(floor.westPad, "columnLoadKn", floorComponents)).toBeCloseTo(2 * 4 * FLOOR_KPA)
  })

  test("deleting a post fails the girder above it", () => {
    const remaining = floorComponents.filter((component) => component !== floor.eastPost)
    expect(findFlaggedIds("failed-check", floorComponents)).toEqual([])
    expect(findFlaggedIds("failed-check", remaining)).toEqual([floor.girder.id])
  })

  test("a footing spreads the end of a girder over 2.4 m", () => {
    const westFooting = createTestComponent("strip-footing", {
      line: [
        [0, 0],
        [0, 8],
      ],
    })
    const others = floorComponents.filter((component) => component !== floor.footing)
    expect(findValue(westFooting, "wallLoadKnPerM", others)).toBeCloseTo(5 + 9.6 / 2.4)
  })

  test("a load typed on a beam reaches the pad", () => {
    const beam = createEastWestLine("beam", 4, [2, 4], { inputs: { loadKnPerM: 7 } })
    expect(
      findDerivedInput(floor.westPad, "columnLoadKn", [beam, floor.westPost, floor.eastPost]),
    ).toEqual({
      value: 7,
      source: "From the load typed on a beam",
    })
  })

  test("each leg of a bent beam is a span of its own", () => {
    const beam = createTestComponent("beam", {
      line: [
        [0, 0],
        [3, 0],
        [3, 2],
      ],
    })
    expect(findValue(beam, "spanM", [])).toBe(3)
  })
})

describe("a bearing wall", () => {
  test("on a girder, it passes the roof to that girder", () => {
    const wall = createEastWestLine("bearing-wall", 4, [0, 6])
    expect(
      findValue(floor.girder, "loadKnPerM", [...floorComponents, walls, wall, trusses]),
    ).toBeCloseTo(4 * FLOOR_KPA + 4 * ROOF_KPA + 1.5)
  })

  test("across the middle of the joists, it adds 2P / L to their dead load", () => {
    const wall = createEastWestLine("bearing-wall", 2, [0, 6])
    expect(findValue(floor.joists, "deadLoadKpa", [...floorComponents, wall])).toBeCloseTo(
      0.48 + (2 * 1.5) / 4,
    )
  })

  test("on a foundation wall, it adds nothing to the joists", () => {
    expect(findValue(floor.joists, "deadLoadKpa", [...floorComponents, walls])).toBeUndefined()
  })

  test("a partition in its place carries nothing", () => {
    const partition = createEastWestLine("partition-wall", 4, [0, 6])
    expect(
      findValue(floor.girder, "loadKnPerM", [...floorComponents, walls, partition, trusses]),
    ).toBe(9.6)
  })
})

describe("a roof", () => {
  const house = [...floorComponents, walls, trusses]

  test("a footing sums the roof, the floor and both walls", () => {
    expect(findDerivedInput(floor.footing, "wallLoadKnPerM", house)).toEqual({
      value: expect.closeTo(4 * ROOF_KPA + 2 * FLOOR_KPA + 1.5 + 5),
      source: "From the roof, 1 floor, the wall above and the foundation’s own weight",
    })
  })

  test("a header carries the load of its wall", () => {
    const header = createEastWestLine("header", 0, [1, 2.2])
    expect(findValue(header, "loadKnPerM", house)).toBeCloseTo(4 * ROOF_KPA + 1.5)
  })

  test("a thickened slab edge carries the wall on it", () => {
    const edge = createPerimeter("thickened-edge-footing", 6, 8)
    const slab = createTestComponent("slab-on-grade", { area: [0, 0, 6, 8] })
    expect(findValue(edge, "wallLoadKnPerM", [slab, walls, trusses])).toBeCloseTo(
      4 * ROOF_KPA + 1.5,
    )
  })

  test("rafters span to the ridge, past any interior wall", () => {
    const rafters = createTestComponent("rafter", { area: [0, 0, 6, 8] })
    const interiorWalls = [2, 6].map((y) => createEastWestLine("bearing-wall", y, [0, 6]))
    expect(findValue(rafters, "spanM", [walls, ...interiorWalls])).toBe(4)
  })

  test("two rafter areas that meet at the ridge load the walls as one gable", () => {
    const slopes = [0, 4].map((y) => createTestComponent("rafter", { area: [0, y, 6, 4] }))
    expect(findValue(floor.footing, "wallLoadKnPerM", [walls, ...slopes])).toBeCloseTo(
      4 * ROOF_KPA + 1.5,
    )
  })
})

describe("two storeys", () => {
  const upperGirder = createEastWestLine("beam", 4, [0, 6], { storey: 2 })
  const frame = [
    floor.foundationWall,
    floor.girder,
    floor.joists,
    walls,
    upperGirder,
    createTestComponent("floor-joist", { storey: 2, area: [0, 0, 6, 8] }),
  ]
  const pad = createTestComponent("pad-footing", { center: [3, 4] })

  test("one post carries both girders and the roof beam", () => {
    const roof = [
      createPerimeter("exterior-stud-wall", 6, 8, 2),
      createEastWestLine("beam", 4, [0, 6], { storey: 2, verticalZone: "ceilingCavity" }),
      createTestComponent("roof-truss", { storey: 2, area: [0, 0, 6, 8] }),
    ]
    const post = createTestComponent("post", {
      center: [3, 4],
      endStorey: 2,
      verticalZone: "ceilingCavity",
    })
    expect(findDerivedInput(pad, "columnLoadKn", [...frame, ...roof, post])).toEqual({
      value: expect.closeTo(3 * 4 * (2 * FLOOR_KPA + ROOF_KPA)),
      source: "From the roof and 2 floors",
    })
  })

  test("a post stacked on a post bypasses the girder between them", () => {
    const posts = [1, 2].map((storey) => createTestComponent("post", { storey, center: [3, 4] }))
    expect(findValue(floor.girder, "loadKnPerM", [...frame, ...posts])).toBe(9.6)
    expect(findValue(pad, "columnLoadKn", [...frame, ...posts])).toBeCloseTo(2 * 3 * 9.6)
  })

  test("a post in the middle of a span loads the girder under it", () => {
    const post = createTestComponent("post", { storey: 2, center: [3, 4] })
    expect(findValue(floor.girder, "loadKnPerM", [...frame, post])).toBeCloseTo(
      9.6 + (2 * 3 * 9.6) / 6,
    )
  })

  test("a wall under part of a girder shortens its span", () => {
    const wall = createEastWestLine("bearing-wall", 4, [0, 3.5])
    expect(findValue(upperGirder, "spanM", [...frame, wall])).toBe(2.5)
  })
})

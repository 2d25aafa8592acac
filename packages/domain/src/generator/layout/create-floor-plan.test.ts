import { namedHouseSettings, sampleHouseSettings } from "../../../test/house-settings-samples"
import { containsRectangle, getArea, intersectRectangles } from "../../geometry"
import { createFloorPlan } from "./create-floor-plan"

const plans = [...namedHouseSettings, ...sampleHouseSettings(200)].map(createFloorPlan)

function listUses(widthM: number, depthM: number, storeys: number, storey: number) {
  return createFloorPlan({ widthM, depthM, storeys, climateZone: 4 })
    .rooms.filter((room) => room.storey === storey)
    .map(({ use }) => use)
    .sort()
}

test("the rooms of each storey tile the footprint", () => {
  for (const { footprint, storeys, rooms } of plans) {
    for (const storey of storeys) {
      const storeyRooms = rooms.filter((room) => room.storey === storey)
      const misplacedRooms = storeyRooms.filter(
        (room) =>
          !containsRectangle(footprint, room) ||
          storeyRooms.some((other) => other !== room && intersectRectangles(room, other)),
      )
      const areaM2 = storeyRooms.reduce((totalM2, room) => totalM2 + getArea(room), 0)
      expect(misplacedRooms).toEqual([])
      expect(areaM2).toBeCloseTo(getArea(footprint), 6)
    }
  }
})

test("each upper bathroom is above a bathroom or utility room", () => {
  const unstackedBathrooms = plans.flatMap(({ rooms }) => {
    const wetRooms = rooms.filter(({ use }) => use === "bathroom" || use === "utility")
    return wetRooms.filter(
      ({ x, y, storey }) =>
        storey > 1 &&
        !wetRooms.some((below) => below.storey === storey - 1 && below.x === x && below.y === y),
    )
  })
  expect(unstackedBathrooms).toEqual([])
})

test("no joist bay is wider than 4.2 m", () => {
  for (const { footprint, girderLinesM } of plans) {
    const linesM = [...girderLinesM, footprint.h].sort((first, second) => first - second)
    const spansM = linesM.map((lineM, index) => lineM - (linesM[index - 1] ?? 0))
    expect(Math.max(...spansM)).toBeLessThanOrEqual(4.2)
  }
})

test("a house with more than 35 m² of floor has a bedroom", () => {
  const plansWithoutBedroom = plans
    .filter(({ footprint, topStorey }) => getArea(footprint) * topStorey > 35)
    .filter(({ rooms }) => !rooms.some(({ use }) => use === "bedroom"))
  expect(plansWithoutBedroom.map(({ footprint }) => footprint)).toEqual([])
})

test("the default house has three bedrooms and two bathrooms", () => {
  expect(listUses(10, 12, 1, 1).join(" ")).toBe(
    "bathroom bathroom bedroom bedroom bedroom hall kitchen living utility",
  )
})

test("the smallest house has one open room, a bathroom and a stairwell on each storey", () => {
  expect(listUses(4, 4, 2, 1)).toEqual(["bathroom", "hall", "living"])
  expect(listUses(4, 4, 2, 2)).toEqual(["bathroom", "bedroom", "hall"])
})

import { catalogItems } from "./catalog-items"
import { searchCatalog } from "./search-catalog"

function searchItemIds(query: string) {
  return searchCatalog(query).map((item) => item.id)
}

test.each([
  ["drywall", "gypsum-board"],
  ["outlet", "receptacle"],
  ["girder", "beam"],
  ["WC", "toilet"],
  ["breaker box", "service-panel"],
  ["vapor retarder", "ground-vapor-retarder"],
  ["wifi", "wireless-access-point"],
])("the trade word %j finds %s first", (query, expectedId) => {
  expect(searchItemIds(query)[0]).toBe(expectedId)
})

test.each([
  ["  FLOOR   joists ", "floor-joist"],
  ["dry wall", "gypsum-board"],
  ["heatpump", "heat-pump"],
  ["trusses", "roof-truss"],
  ["batteries", "battery-storage"],
  ["junction boxes", "junction-box"],
  ["anchor bolt", "anchor-bolt"],
  ["footing strip", "strip-footing"],
  ["240v", "appliance-circuit-240v"],
])("case, spacing, number and word order in %j do not matter", (query, expectedId) => {
  expect(searchItemIds(query)[0]).toBe(expectedId)
})

test("every item is the first match for its own name", () => {
  expect(catalogItems.filter((item) => searchCatalog(item.name)[0] !== item)).toEqual([])
})

test("an item stays listed while its name is typed", () => {
  const name = "Floor assembly over crawlspace"
  for (let length = 1; length <= name.length; length++) {
    expect(searchItemIds(name.slice(0, length))).toContain("floor-assembly")
  }
})

test("a match in the name comes before a synonym", () => {
  const itemIds = searchItemIds("panel")
  expect(itemIds[0]).toBe("service-panel")
  expect(itemIds).toContain("solar-array")
})

test("a whole word comes before the start of a longer one", () => {
  const itemIds = searchItemIds("AC")
  expect(itemIds[0]).toBe("heat-pump")
  expect(itemIds).toContain("wireless-access-point")
})

test("a discipline's name lists its items", () => {
  expect(searchItemIds("plumbing")).toEqual(expect.arrayContaining(["toilet", "water-heater"]))
})

test.each(["", "   ", "(*", "🏠", "helicopter"])("%j finds nothing", (query) => {
  expect(searchCatalog(query)).toEqual([])
})

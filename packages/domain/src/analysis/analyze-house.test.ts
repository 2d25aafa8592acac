import fc from "fast-check"

import { createTestComponent, TEST_SETTINGS } from "../../test/create-test-component"
import { createEastWestLine, createTestFloor } from "../../test/create-test-frame"
import { catalogItems, getCatalogItem, itemIds } from "../catalog"
import { positionAt } from "../project"
import { analyzeHouse } from "./analyze-house"
import { traceComponent } from "./trace-component"

const analyzedItemIds = catalogItems
  .filter((item) => item.traits.length + item.connections.length > 0 || item.checkType)
  .map((item) => item.id)

const changeArbitrary = fc.record({
  type: fc.constantFrom(
    "place",
    "place",
    "place",
    "connect",
    "connect",
    "move",
    "delete",
    "changeZone",
  ),
  itemId: fc.constantFrom(...analyzedItemIds),
  center: fc.tuple(fc.nat(6), fc.nat(8)),
  storey: fc.integer({ min: 1, max: 2 }),
  selector: fc.nat(1000),
})

/** Connects every component to a compatible target, if it has one. This can create loops. */
function connectComponents(components, selector) {
  return components.map((component, index) => {
    const connectedTo = getCatalogItem(component.itemId).connections.flatMap(({ targets }) => {
      const candidates = components.filter(({ itemId }) => targets.includes(itemId))
      return candidates[(selector + index) % candidates.length]?.id ?? []
    })
    return connectedTo.length > 0 ? { ...component, connectedTo } : component
  })
}

function applyChange({ settings, components }, { type, itemId, center, storey, selector }) {
  const subject = components[selector % components.length]
  const others = components.filter((component) => component !== subject)
  switch (type) {
    case "place":
      return {
        settings,
        components: [...components, createTestComponent(itemId, { center, storey })],
      }
    case "connect":
      return { settings, components: connectComponents(components, selector) }
    case "move":
      return {
        settings,
        components: [...others, positionAt(subject, { x: center[0], y: center[1] })],
      }
    case "delete":
      return { settings, components: others.length > 0 ? others : components }
    default:
      return { settings: { ...settings, climateZone: (selector % 8) + 1 }, components }
  }
}

function getValues({ results, flags, index, getDerivedInputs }) {
  return JSON.stringify({
    results,
    flags,
    derivedInputs: index.components.map(({ id }) => getDerivedInputs(id)),
  })
}

function forEachAnalysis(assertAnalysis) {
  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 60, maxLength: 90 }), (changes) => {
      let house = {
        settings: { ...TEST_SETTINGS, storeys: 2 },
        components: Object.values(createTestFloor()),
      }
      let analysis
      for (const change of changes) {
        house = applyChange(house, change)
        analysis = analyzeHouse(house.settings, house.components, analysis)
        assertAnalysis(analysis, house)
      }
    }),
    { seed: 29, numRuns: 10 },
  )
}

describe("after any sequence of changes", () => {
  test("an analysis that reuses the previous one equals a fresh one", () => {
    forEachAnalysis((analysis, { settings, components }) => {
      expect(getValues(analysis)).toBe(getValues(analyzeHouse(settings, components)))
    })
  })

  test("flag ids are unique", () => {
    forEachAnalysis(({ flags }) => {
      expect(new Set(flags.map(({ id }) => id)).size).toBe(flags.length)
    })
  })

  test("every trace starts at its component", () => {
    forEachAnalysis((analysis, { components }) => {
      const strayTraces = components.flatMap(({ id }) =>
        traceComponent(analysis, id).filter(({ steps }) => steps[0].componentId !== id),
      )
      expect(strayTraces).toEqual([])
    })
  })
})

describe("with a previous analysis", () => {
  const components = [...Object.values(createTestFloor()), createEastWestLine("beam", 11, [0, 2])]
  const previous = analyzeHouse(TEST_SETTINGS, components)

  test("a new outlet does not run the load path again", () => {
    const next = analyzeHouse(
      { ...TEST_SETTINGS },
      [...components, createTestComponent("receptacle")],
      previous,
    )
    expect(next.model.structure).toBe(previous.model.structure)
  })

  test("results and flags that a structural change leaves alone keep their identity", () => {
    const pad = createTestComponent("pad-footing", { center: [9, 9] })
    const next = analyzeHouse(TEST_SETTINGS, [...components, pad], previous)
    expect(previous.flags.length).toBeGreaterThan(0)
    expect(previous.flags.filter((flag) => !next.flags.includes(flag))).toEqual([])
    expect(previous.results.filter((result) => !next.results.includes(result))).toEqual([])
  })

  test("a new climate zone leaves no result of any item stale", () => {
    const everyItem = itemIds.map((itemId) => createTestComponent(itemId))
    const coldSettings = { ...TEST_SETTINGS, climateZone: 8 }
    const next = analyzeHouse(coldSettings, everyItem, analyzeHouse(TEST_SETTINGS, everyItem))
    expect(next.results).toEqual(analyzeHouse(coldSettings, everyItem).results)
  })

  test("a new climate zone runs the checks again", () => {
    const assemblies = [
      createTestComponent("roof-assembly", {
        layers: [{ materialId: "fiberglass-batt", thicknessM: 0.25 }],
      }),
    ]
    const warmAnalysis = analyzeHouse({ ...TEST_SETTINGS, climateZone: 1 }, assemblies)
    const coldAnalysis = analyzeHouse(
      { ...TEST_SETTINGS, climateZone: 7 },
      assemblies,
      warmAnalysis,
    )
    expect([warmAnalysis.results[0].outcome, coldAnalysis.results[0].outcome]).toEqual([
      "pass",
      "fail",
    ])
  })
})

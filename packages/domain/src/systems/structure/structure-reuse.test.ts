import fc from "fast-check"

import { createTestContext } from "../../../test/create-test-context"
import { analyzeHouse } from "../../analysis"
import { generateHouse } from "../../generator"
import { createDraft, translateComponent } from "../../project"
import { structuralItemIds } from "./create-members"

const settings = { widthM: 8, depthM: 9, storeys: 2, climateZone: 4 }
const frame = generateHouse(settings, createTestContext()).filter(({ itemId }) =>
  structuralItemIds.includes(itemId),
)
const frameAnalysis = analyzeHouse(settings, frame)

const offsetArbitrary = fc.constantFrom(-4, -1, -0.25, 0, 0.25, 1, 4)
const editArbitrary = fc.record({
  type: fc.constantFrom("place", "move", "delete"),
  itemId: fc.constantFrom(...structuralItemIds),
  instanceIndex: fc.nat(),
  offset: fc.record({ x: offsetArbitrary, y: offsetArbitrary }),
})

function applyEdit(components, { type, itemId, instanceIndex, offset }, newId) {
  const instances = components.filter((component) => component.itemId === itemId)
  const subject = instances[instanceIndex % instances.length]
  if (type === "place" || !subject) {
    const draft = createDraft(itemId, settings, 1 + (instanceIndex % settings.storeys))
    return [...components, { ...translateComponent(draft, offset), id: newId, placedAt: "" }]
  }
  if (type === "delete") return components.filter((component) => component !== subject)
  return components.map((component) =>
    component === subject ? translateComponent(subject, offset) : component,
  )
}

function serializeStructure({ model: { structure }, results }) {
  return JSON.stringify([[...structure.derivedInputsById], [...structure.unsupportedById], results])
}

test("after any structural edits, the reused load path equals a fresh one", () => {
  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 6 }), (edits) => {
      let analysis = frameAnalysis
      for (const [editIndex, edit] of edits.entries()) {
        const components = applyEdit(analysis.index.components, edit, `new-${editIndex}`)
        analysis = analyzeHouse(settings, components, analysis)
        expect(serializeStructure(analysis)).toBe(
          serializeStructure(analyzeHouse(settings, components)),
        )
      }
    }),
    { seed: 8, numRuns: 40 },
  )
})

test("deleting a pad recomputes only the post that stood on it", () => {
  const pad = frame.find(({ itemId }) => itemId === "pad-footing")
  const components = frame.filter((component) => component !== pad)
  const { loadPath } = analyzeHouse(settings, components, frameAnalysis).model.structure
  const previousMembers = new Set(frameAnalysis.model.structure.loadPath.values())
  const recomputedMembers = [...loadPath.values()].filter((loaded) => !previousMembers.has(loaded))
  expect(recomputedMembers.map(({ member }) => member.kind)).toEqual(["post"])
})

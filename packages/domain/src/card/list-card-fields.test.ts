import { createTestComponent } from "../../test/create-test-component"
import { createTestContext } from "../../test/create-test-context"
import { createTestEditor } from "../../test/create-test-editor"
import { catalogItems } from "../catalog"
import { findDraftError } from "../commands"
import { generateHouse } from "../generator"
import { createDraft, getLengthM } from "../project"
import { formatMessage } from "../units"
import { listCardFields } from "./list-card-fields"

const { project } = createTestEditor({ storeys: 3 }).document

function listFields(draft, overrides = {}) {
  return Object.values(listCardFields({ draft, derivedInputs: {}, project, ...overrides })).flat()
}

function findField(draft, label, overrides = {}) {
  return listFields(draft, overrides).find((field) => field.label === label)
}

function applyChoice(draft, label, choiceLabel) {
  const field = findField(draft, label)
  const choice = field.choices.find(
    (candidate) => formatMessage(candidate.label, "metric") === choiceLabel,
  )
  return field.applyChoice(choice.id)
}

function hasInvalidValue(field) {
  return field.type === "choice"
    ? !field.choices.some(({ id }) => id === field.selectedId)
    : field.value < field.min || field.value > field.max
}

test("every component of a generated house has a selected choice in every picker", () => {
  const fields = generateHouse(project, createTestContext()).flatMap((component) =>
    listFields(component).map((field) => ({ ...field, itemId: component.itemId })),
  )
  const invalidFields = fields.filter((field) => field.type === "choice" && hasInvalidValue(field))
  expect(invalidFields.map(({ itemId, label }) => `${itemId}: ${label}`)).toEqual([])
})

describe("the default draft of every item", () => {
  const fieldLists = catalogItems.map((item) => listFields(createDraft(item.id, project)))

  test("has distinct field labels", () => {
    for (const fields of fieldLists) {
      const labels = fields.map((field) => field.label)
      expect(labels).toEqual([...new Set(labels)])
    }
  })

  test("has a selected choice in every picker and a value in every range", () => {
    expect(fieldLists.flat().filter(hasInvalidValue)).toEqual([])
  })

  test("stays placeable after any one choice", () => {
    const errors = fieldLists
      .flat()
      .flatMap((field) => field.choices?.map(({ id }) => field.applyChoice(id)) ?? [])
      .flatMap((draft) => findDraftError(draft, project) ?? [])
    expect(errors).toEqual([])
  })
})

describe("input sources", () => {
  const derivedInputs = { wallLoadKnPerM: { value: 12, source: ["From the wall above"] } }
  const typedFooting = createTestComponent("strip-footing", { inputs: { wallLoadKnPerM: 40 } })

  test("a model value names its source", () => {
    expect(
      findField(createTestComponent("strip-footing"), "Wall load", { derivedInputs }),
    ).toMatchObject({
      value: 12,
      hint: ["From the wall above"],
      reset: undefined,
    })
  })

  test("a typed value resets to the model's", () => {
    const { reset } = findField(typedFooting, "Wall load", { derivedInputs })
    expect([reset.source, reset.draft.inputs]).toEqual(["model", {}])
  })

  test("a locked input cannot be reset", () => {
    const lockedProject = { ...project, lockedInputs: ["wallLoadKnPerM"] }
    expect(findField(typedFooting, "Wall load", { project: lockedProject })).toMatchObject({
      isLocked: true,
      reset: undefined,
    })
  })
})

describe("beam sections", () => {
  const beam = createTestComponent("beam", { selectedOptions: { section: "spf-3-2x10" } })

  test.each([
    ["Material", "Douglas fir-larch", "dfl-3-2x10"],
    ["Section", "2×12", "spf-3-2x12"],
    ["Plies", "2", "spf-2-2x10"],
  ])("%s %s keeps the other facets", (label, choiceLabel, expectedId) => {
    expect(applyChoice(beam, label, choiceLabel).selectedOptions.section).toBe(expectedId)
  })

  test("steel has no plies", () => {
    expect(findField(applyChoice(beam, "Material", "Steel"), "Plies")).toBeUndefined()
  })
})

describe("size and position", () => {
  test("a typed span keeps the start and the direction, and is not snapped", () => {
    const beam = createTestComponent("beam", {
      line: [
        [8, 2],
        [5, 2],
      ],
    })
    expect(findField(beam, "Span").applyValue(5.1).path).toEqual([
      { x: 8, y: 2 },
      { x: 2.9, y: 2 },
    ])
  })

  test("a typed length stretches the last horizontal segment of a run", () => {
    const path = [
      { x: 0, y: 0 },
      { x: 2, y: 0 },
      { x: 2, y: 3 },
      { x: 2, y: 3, elevationM: 1 },
    ]
    const draft = findField(createTestComponent("cold-water-pipe", { path }), "Length").applyValue(
      7,
    )
    expect(getLengthM(draft)).toBe(7)
    expect(draft.path.slice(2)).toEqual([
      { x: 2, y: 4 },
      { x: 2, y: 4, elevationM: 1 },
    ])
  })

  test("a beam over intermediate supports states its span beside its length", () => {
    const derivedInputs = { spanM: { value: 1.5, source: ["Between supports"] } }
    const { hint } = findField(createTestComponent("beam"), "Length", { derivedInputs })
    expect(formatMessage(hint, "metric")).toBe("Spans 1.50 m · Between supports")
  })

  test("choosing a line's current direction does not reverse it", () => {
    const beam = createTestComponent("beam", {
      line: [
        [8, 2],
        [5, 2],
      ],
    })
    expect(applyChoice(beam, "Direction", "East–west")).toBe(beam)
  })

  test("a typed position keeps the size", () => {
    const room = createTestComponent("room", { area: [1, 1, 3.1, 4] })
    expect(findField(room, "Distance east").applyValue(2.13)).toMatchObject({
      x: 2.13,
      y: 1,
      w: 3.1,
      h: 4,
    })
  })

  test("a riser's last storey follows its first upward", () => {
    const riser = createTestComponent("drain-stack", { endStorey: 2 })
    expect(applyChoice(riser, "From storey", "3")).toMatchObject({ storey: 3, endStorey: 3 })
  })

  test("a footing has no choice of storey", () => {
    expect(findField(createTestComponent("strip-footing"), "Storey")).toBeUndefined()
  })

  test("a run stores its zone only while that differs from the catalog's", () => {
    const movedDuct = applyChoice(createTestComponent("supply-trunk-duct"), "Runs in", "Ceiling")
    expect(movedDuct.verticalZone).toBe("ceilingCavity")
    expect(applyChoice(movedDuct, "Runs in", "Floor").verticalZone).toBeUndefined()
  })
})

test.each([
  [{}, "Rises from its footing to the beams under storey 1"],
  [{ storey: 2 }, "Rises from the floor of storey 1 to the beams under storey 2"],
  [
    { endStorey: 3, verticalZone: "ceilingCavity" },
    "Rises from its footing to the beams over storey 3",
  ],
])("a post with %j states its extent", (fields, expectedText) => {
  expect(findField(createTestComponent("post", fields), "Ends under").hint).toEqual([expectedText])
})

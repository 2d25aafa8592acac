import { catalogItems } from "./catalog-items"
import { disciplines } from "./disciplines"
import { getCatalogItem } from "./get-catalog-item"
import { itemIds } from "./item-ids"
import { getStageIndex } from "./stages"

const prerequisitePairs = catalogItems.flatMap((item) =>
  item.prerequisites.flat().map((itemId) => ({ item, prerequisite: getCatalogItem(itemId) })),
)

test("each of the 137 item ids has one definition", () => {
  expect(new Set(itemIds).size).toBe(137)
  expect(catalogItems.map(({ id }) => id).sort()).toEqual([...itemIds].sort())
})

test("all 11 disciplines have items", () => {
  const disciplineIds = new Set(catalogItems.map((item) => item.disciplineId))

  expect([...disciplineIds]).toEqual(disciplines.map(({ id }) => id))
  expect(disciplineIds.size).toBe(11)
})

test("no prerequisite is taught in a later step than its item", () => {
  const latePairs = prerequisitePairs.filter(
    ({ item, prerequisite }) => prerequisite.tutorialStep > item.tutorialStep,
  )

  expect(latePairs).toEqual([])
})

test("no prerequisite is installed in a later stage than its item", () => {
  const latePairs = prerequisitePairs.filter(
    ({ item, prerequisite }) => getStageIndex(prerequisite.stage) > getStageIndex(item.stage),
  )

  expect(latePairs).toEqual([])
})

test("the prerequisites have no cycle, through any alternative", () => {
  const remainingIds = new Set(itemIds)
  for (let passIndex = 0; passIndex < itemIds.length; passIndex++) {
    for (const itemId of remainingIds) {
      const prerequisiteIds = getCatalogItem(itemId).prerequisites.flat()
      if (!prerequisiteIds.some((id) => remainingIds.has(id))) remainingIds.delete(itemId)
    }
  }

  expect([...remainingIds]).toEqual([])
})

test("every numeric default is in range and, for a standard size, is listed", () => {
  const invalidInputs = catalogItems
    .flatMap((item) => item.inputSchema)
    .filter(
      (input) =>
        input.default < input.min ||
        input.default > input.max ||
        input.options?.includes(input.default) === false,
    )

  expect(invalidInputs).toEqual([])
})

test("every default option is one of its choices", () => {
  const invalidOptions = catalogItems
    .flatMap((item) => item.optionSchema)
    .filter((option) => !option.choices.some(({ id }) => id === option.default))

  expect(invalidOptions).toEqual([])
})

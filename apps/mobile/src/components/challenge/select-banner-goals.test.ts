import { selectBannerGoals } from "./select-banner-goals"

function createGoals(metCount: number) {
  return ["a", "b", "c", "d", "e"].map((id, index) => ({
    id,
    text: [id],
    status: [id],
    isMet: index < metCount,
  }))
}

test.each([
  [0, 3, ["a", "b", "c"]],
  [2, 3, ["b", "c", "d"]],
  [4, 3, ["c", "d", "e"]],
  [3, 1, ["d"]],
])("with %d goals met and room for %d, it shows %j", (metCount, maxCount, expectedIds) => {
  expect(selectBannerGoals(createGoals(metCount), maxCount).map(({ id }) => id)).toEqual(
    expectedIds,
  )
})

test("only the first unmet goal keeps its status", () => {
  expect(selectBannerGoals(createGoals(2), 3).map(({ status }) => status)).toEqual([
    null,
    ["c"],
    null,
  ])
})

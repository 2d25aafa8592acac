import { createPlanIndex } from "./plan-index"

test("a search gives the same values in the same order before and after the tree is built", () => {
  const cells = Array.from({ length: 100 }, (_, index) => ({ x: 99 - index, y: 0, w: 0.5, h: 0.5 }))
  const searchCells = createPlanIndex(cells, (cell) => cell)
  for (let searchCount = 0; searchCount < 50; searchCount++) {
    expect(searchCells({ x: 10.75, y: 0, w: 1, h: 0 }, 0.25).map(({ x }) => x)).toEqual([
      12, 11, 10,
    ])
  }
})

import { createPointInterval, intersectIntervals, subtractIntervals } from "./interval"

const createInterval = (startM, endM) => ({ startM, endM })

test("subtraction accepts unsorted, overlapping and outlying covers", () => {
  const covers = [
    createInterval(12, 14),
    createInterval(3, 6),
    createInterval(-1, 1),
    createInterval(4, 5),
  ]
  expect(subtractIntervals(createInterval(0, 10), covers)).toEqual([
    createInterval(1, 3),
    createInterval(6, 10),
  ])
})

test("a point cover splits an interval", () => {
  expect(subtractIntervals(createInterval(0, 4), [createPointInterval(1)])).toEqual([
    createInterval(0, 1),
    createInterval(1, 4),
  ])
})

test("intervals that only touch have no intersection", () => {
  expect(intersectIntervals(createInterval(0, 0.1 + 0.2), createInterval(0.3, 1))).toBeNull()
})

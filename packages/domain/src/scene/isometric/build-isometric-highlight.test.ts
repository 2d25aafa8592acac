import {
  createIsometricOptions,
  generateTestHouse,
  ROTATIONS,
} from "../../../test/isometric-fixtures"
import { containsPoint, getCenter } from "../../geometry"
import { buildIsometricHighlight } from "./build-isometric-highlight"
import { projectPoint } from "./drawing"

const house = generateTestHouse(10, 12, 2)
const COLOR = "#ff00ff"

test("every component has a visible highlight", () => {
  const options = createIsometricOptions({ ...house, scale: 6 })
  const unmarked = house.components.filter(
    (component) => buildIsometricHighlight(options, [component], COLOR).paths.length === 0,
  )
  expect(unmarked.map((component) => component.itemId)).toEqual([])
})

test("a highlight of the whole house is a few paths of one colour", () => {
  const { paths } = buildIsometricHighlight(createIsometricOptions(house), house.components, COLOR)
  expect(paths.length).toBeLessThanOrEqual(15)
  expect(new Set(paths.map((path) => path.stroke))).toEqual(new Set([COLOR]))
})

test.each(ROTATIONS)("the bounds frame the component at rotation %d", (rotation) => {
  const heatPump = house.components.find(({ itemId }) => itemId === "heat-pump")
  const { bounds } = buildIsometricHighlight(
    createIsometricOptions({ ...house, rotation }),
    [heatPump],
    COLOR,
  )
  expect(
    containsPoint(
      bounds,
      projectPoint({ ...getCenter(heatPump), z: 0.4 }, house.settings, rotation),
    ),
  ).toBe(true)
  expect(bounds.w).toBeLessThan(2)
})

test("no drafts give no paths", () => {
  expect(buildIsometricHighlight(createIsometricOptions(house), [], COLOR).paths).toEqual([])
})

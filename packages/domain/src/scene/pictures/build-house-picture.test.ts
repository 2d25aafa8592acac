import { generateTestHouse } from "../../../test/isometric-fixtures"
import { getIsometricBounds } from "../isometric"
import { buildHousePicture } from "./build-house-picture"

test("frames the house more tightly than the canvas does", () => {
  const { settings, components } = generateTestHouse(8.4, 6.6, 1)
  const canvasBounds = getIsometricBounds({ settings, components: [], rotation: 0, storey: "all" })
  expect(buildHousePicture(settings, components, "light").bounds.w).toBeLessThan(canvasBounds.w)
})

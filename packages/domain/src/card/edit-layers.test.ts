import { getDefaultLayers } from "../reference"
import { addLayer, listLayerThicknesses, moveLayer, withLayerMaterial } from "./edit-layers"

const wallLayers = getDefaultLayers("wall", 4)

test("a new wall layer goes behind the cladding", () => {
  const { layers, index } = addLayer(wallLayers, "wall")
  expect(index).toBe(layers.length - 2)
  expect(layers.at(-1)).toBe(wallLayers.at(-1))
})

test("a moved layer changes index with its neighbour", () => {
  const [first, second, ...others] = wallLayers
  expect(moveLayer(wallLayers, 0, 1)).toEqual([second, first, ...others])
})

test("a new material takes its nearest standard thickness", () => {
  const batt = { materialId: "fiberglass-batt", thicknessM: 0.1397 }
  expect(withLayerMaterial(batt, "xps-board")).toEqual({
    materialId: "xps-board",
    thicknessM: 0.1016,
  })
})

test("a thickness that is not standard stays selectable", () => {
  expect(listLayerThicknesses({ materialId: "gypsum-board", thicknessM: 0.014 })).toEqual([
    0.0127, 0.014, 0.015875,
  ])
})

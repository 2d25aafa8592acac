import { createTestComponent } from "../../../test/create-test-component"
import { createTestEditor } from "../../../test/create-test-editor"
import { createTestPlanOptions } from "../../../test/create-test-plan-options"
import { createIsometricOptions } from "../../../test/isometric-fixtures"
import { containsRectangle, intersectRectangles } from "../../geometry"
import { buildIsometricScene } from "../isometric"
import { buildPlanScene } from "../plan"
import { listSolarModules } from "./list-solar-modules"

function createArray(arrayKwDc, area = [0.5, 6.5, 9, 3.25]) {
  return createTestComponent("solar-array", { area, inputs: { arrayKwDc } })
}

function countOutlines({ paths }) {
  return Math.max(...paths.map(({ d }) => d.split("Z").length - 1))
}

test.each([
  [0.4, 1],
  [6.8, 17],
  [7.1, 18],
  [20, 50],
])("%d kW is %d separate modules inside the array's outline", (arrayKwDc, expectedCount) => {
  const array = createArray(arrayKwDc)
  const modules = listSolarModules(array)
  expect(modules.filter((module) => containsRectangle(array, module))).toHaveLength(expectedCount)
  for (const module of modules)
    expect(modules.filter((other) => intersectRectangles(module, other))).toHaveLength(1)
})

test("a module keeps its size while there is room", () => {
  expect(listSolarModules(createArray(0.8))[0].w).toBe(listSolarModules(createArray(6))[0].w)
})

test("rows follow the longer side of the array", () => {
  const [first, second] = listSolarModules(createArray(2, [5, 1, 3.25, 9]))
  expect(second.x).toBe(first.x)
})

test("a size typed on the inverter sets the modules of its array", () => {
  const inverter = createTestComponent("solar-inverter")
  const array = { ...createArray(4), connectedTo: [inverter.id] }
  const editor = createTestEditor({ components: [array, inverter] })
  const draft = { ...inverter, inputs: { arrayKwDc: 7.2 } }
  editor.runCommand({ type: "edit", edits: [{ componentId: inverter.id, draft }] })
  expect(listSolarModules(editor.getComponent(array.id))).toHaveLength(18)
})

test("both views draw each module", () => {
  const components = [createArray(6.8)]
  const roof = createTestComponent("roof-truss", {
    area: [0, 0, 10, 12],
    selectedOptions: { spanDirection: "y" },
  })
  const options = createIsometricOptions({
    components: [roof, ...components],
    hiddenDisciplineIds: ["structural"],
  })
  expect(
    countOutlines(buildPlanScene(createTestPlanOptions(components, { storey: roof.storey }))),
  ).toBe(17)
  expect(countOutlines(buildIsometricScene(options))).toBe(17)
})

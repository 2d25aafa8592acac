import { createTestComponent } from "../../../test/create-test-component"
import { getComponentIndex, withInputs } from "../../project"
import { reconcileSolarInputs } from "./reconcile-solar-inputs"

const inverter = createTestComponent("solar-inverter", { inputs: { inverterKwAc: 4 } })
const array = createTestComponent("solar-array", { connectedTo: [inverter.id] })

test("a size typed on the array's card overrules the inverter's", () => {
  const editedArray = withInputs(array, { inverterKwAc: 5 })
  expect(reconcileSolarInputs(getComponentIndex([array, inverter]), [editedArray])).toEqual([
    editedArray,
    { ...inverter, inputs: {} },
  ])
})

test("connecting an array drops the inverter size that it held", () => {
  const sizedArray = withInputs(array, { inverterKwAc: 5 })
  const previousIndex = getComponentIndex([{ ...sizedArray, connectedTo: [] }, inverter])
  expect(reconcileSolarInputs(previousIndex, [sizedArray])).toEqual([array])
})

test("two arrays keep their own sizes", () => {
  const secondArray = createTestComponent("solar-array", {
    connectedTo: [inverter.id],
    inputs: { arrayKwDc: 2 },
  })
  const previousIndex = getComponentIndex([withInputs(array, { arrayKwDc: 4 }), inverter])
  expect(reconcileSolarInputs(previousIndex, [secondArray])).toEqual([secondArray])
})

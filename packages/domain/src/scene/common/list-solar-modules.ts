import { type Axis, createCenteredRectangle, getCenter, type Rectangle } from "../../geometry"
import { type ComponentDraft, getStoredInput } from "../../project"
import { countSolarModules, SOLAR_MODULE_PLAN_SIZE_M } from "../../reference"

const MODULE_GAP_M = 0.07
/** Generated rectangles are rounded to the millimetre, so a grid this close to full size fits. */
const FULL_SIZE_RATIO = 0.99

interface ModuleGrid {
  readonly rowAxis: Axis
  readonly rowCount: number
  readonly columnCount: number
  /** Drawn size of a module relative to its real size. */
  readonly sizeRatio: number
}

/** The grid with the largest modules. A tie goes to fewer rows, along the longer side of `area`. */
function selectGrid(area: Rectangle, moduleCount: number): ModuleGrid {
  const rowAxes: Axis[] = area.w >= area.h ? ["x", "y"] : ["y", "x"]
  return rowAxes
    .flatMap((rowAxis) =>
      Array.from({ length: moduleCount }, (_, index): ModuleGrid => {
        const rowCount = index + 1
        const columnCount = Math.ceil(moduleCount / rowCount)
        const [alongM, acrossM] = rowAxis === "x" ? [area.w, area.h] : [area.h, area.w]
        const sizeRatio = Math.min(
          FULL_SIZE_RATIO,
          alongM / columnCount / SOLAR_MODULE_PLAN_SIZE_M.width,
          acrossM / rowCount / SOLAR_MODULE_PLAN_SIZE_M.length,
        )
        return { rowAxis, rowCount, columnCount, sizeRatio }
      }),
    )
    .reduce((best, grid) => (grid.sizeRatio > best.sizeRatio ? grid : best))
}

/** One plan rectangle for each module of `arrayKwDc`, centred in `array` and shrunk to fit it. */
export function listSolarModules(array: ComponentDraft): Rectangle[] {
  const moduleCount = countSolarModules(getStoredInput(array, "arrayKwDc"))
  const { rowAxis, rowCount, columnCount, sizeRatio } = selectGrid(array, moduleCount)
  const widthM = SOLAR_MODULE_PLAN_SIZE_M.width * sizeRatio
  const lengthM = SOLAR_MODULE_PLAN_SIZE_M.length * sizeRatio
  const gapM = MODULE_GAP_M * sizeRatio
  const { x, y } = getCenter(array)
  return Array.from({ length: moduleCount }, (_, index) => {
    const alongM = ((index % columnCount) - (columnCount - 1) / 2) * widthM
    const acrossM = (Math.floor(index / columnCount) - (rowCount - 1) / 2) * lengthM
    return rowAxis === "x"
      ? createCenteredRectangle({ x: x + alongM, y: y + acrossM }, widthM - gapM, lengthM - gapM)
      : createCenteredRectangle({ x: x + acrossM, y: y + alongM }, lengthM - gapM, widthM - gapM)
  })
}

import Papa from "papaparse"

import type { ProjectDocument } from "../../commands"
import { formatMessage, getDisplayAmount } from "../../units"
import { getAmountUnit } from "./amounts"
import { computeQuantities } from "./compute-quantities"

const COLUMN_NAMES = [
  "Project",
  "Discipline",
  "Item",
  "Size",
  "Quantity",
  "Unit",
  "Pieces",
  "Material",
  "How it is measured (no waste added)",
]
const QUANTITY_DECIMALS = 3
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/

/** "m³" becomes "m3" and "2×9½" becomes "2x9 1/2", which can be typed into a filter or a formula. */
function convertSymbolsToAscii(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅛-⅞])/g, "$1 $2")
    .normalize("NFKC")
    .replace(/⁄/g, "/")
    .replace(/×/g, "x")
}

/** One flat table. The byte-order mark makes Excel read the file as UTF-8. */
export function renderQuantitiesCsv({ project, analysis }: ProjectDocument): string {
  const records = computeQuantities(analysis).sections.flatMap(({ discipline, rows }) =>
    rows.map(({ name, size, amount, pieceCount, material, method }) => [
      project.name,
      discipline.name,
      name,
      convertSymbolsToAscii(formatMessage(size, project.units)),
      Number(getDisplayAmount(amount.value, amount.kind, project.units).toFixed(QUANTITY_DECIMALS)),
      convertSymbolsToAscii(getAmountUnit(amount, project.units)),
      pieceCount,
      material,
      method.assumption,
    ]),
  )
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([COLUMN_NAMES, ...records], { escapeFormulae: FORMULA_PATTERN })
  )
}

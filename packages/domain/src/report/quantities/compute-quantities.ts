import type { HouseAnalysis } from "../../analysis"
import { type CatalogItem, disciplines, getCatalogItem, itemIds } from "../../catalog"
import { memoizeByReference, sumValues } from "../../collections"
import { selectByItemIds } from "../../project"
import { formatMessage, type Message } from "../../units"
import { findMethod } from "./find-method"
import { type HouseQuantities, materialNames, type MaterialTotal, type QuantityRow } from "./types"

export const QUANTITY_BASIS = "As placed, with nothing added for waste."

const SORT_KEY_NUMBER_LENGTH = 12
const SORT_KEY_DECIMALS = 3

/** Pads each number in `size`, so that "2×8" sorts before "2×10". */
function createSortKey(size: Message): string {
  return formatMessage(size, "metric").replace(/\d[\d,.]*/g, (numberText) =>
    Number.parseFloat(numberText.replace(/,/g, ""))
      .toFixed(SORT_KEY_DECIMALS)
      .padStart(SORT_KEY_NUMBER_LENGTH, "0"),
  )
}

/** One row for each size of `item`, in ascending order. */
function listItemRows(item: CatalogItem, analysis: HouseAnalysis): QuantityRow[] {
  const method = findMethod(item)
  if (!method) return []
  const measurements = selectByItemIds(analysis.index, [item.id])
    .flatMap((component) => method.measureComponent(component, analysis))
    .filter(({ amount }) => amount.value > 0)
  const rowsByKey = new Map<string, QuantityRow>()
  for (const { amount, material, pieceCount, name = item.name, size = [] } of measurements) {
    const key = `${item.id}:${createSortKey(size)}`
    const row = rowsByKey.get(key)
    rowsByKey.set(key, {
      key,
      name,
      size,
      material,
      method,
      amount: { kind: amount.kind, value: amount.value + (row?.amount.value ?? 0) },
      pieceCount: pieceCount && pieceCount + (row?.pieceCount ?? 0),
    })
  }
  return [...rowsByKey.values()].sort((first, second) => (first.key < second.key ? -1 : 1))
}

function listTotals(rows: readonly QuantityRow[]): MaterialTotal[] {
  return materialNames.flatMap((material) => {
    const amounts = rows.filter((row) => row.material === material).map((row) => row.amount)
    const value = sumValues(amounts, (amount) => amount.value)
    return amounts[0] ? [{ material, amount: { kind: amounts[0].kind, value } }] : []
  })
}

/** The materials of a house by discipline, with each discipline's items in build order. */
export const computeQuantities = memoizeByReference((analysis: HouseAnalysis): HouseQuantities => {
  const items = itemIds.map(getCatalogItem)
  const sections = disciplines
    .map((discipline) => ({
      discipline,
      rows: items
        .filter((item) => item.disciplineId === discipline.id)
        .flatMap((item) => listItemRows(item, analysis)),
    }))
    .filter((section) => section.rows.length > 0)
  const rows = sections.flatMap((section) => section.rows)
  return {
    totals: listTotals(rows),
    sections,
    methods: [...new Set(rows.map((row) => row.method))],
  }
})

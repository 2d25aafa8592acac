/** Returns a lookup by id that throws, naming `parameterName`, when the table has no such row. */
export function indexTable<Row extends { readonly id: string }>(
  rows: readonly Row[],
  parameterName: string,
): (id: string) => Row {
  const rowsById = new Map(rows.map((row) => [row.id, row]))
  return (id) => {
    const row = rowsById.get(id)
    if (!row) throw new RangeError(`${parameterName} must be a listed id, received "${id}"`)
    return row
  }
}

export type StoreyChoice = number | "all"

export function formatStorey(storey: StoreyChoice): string {
  return storey === "all" ? "All storeys" : `Storey ${storey}`
}

export function describeStorey(storey: StoreyChoice, storeyCount: number): string {
  if (storey === "all") return "The whole house"
  if (storey === 1) return "Ground floor, site and foundation"
  return storey === storeyCount ? "Top floor" : "Middle floor"
}

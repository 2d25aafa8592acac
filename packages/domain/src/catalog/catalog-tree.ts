import { catalogItems } from "./catalog-items"
import { type Discipline, disciplines } from "./disciplines"
import type { CatalogItem } from "./types"

interface CatalogGroup {
  readonly id: string
  readonly name: string
  readonly items: readonly CatalogItem[]
}

export interface CatalogSection {
  readonly discipline: Discipline
  readonly itemCount: number
  readonly groups: readonly CatalogGroup[]
}

/** Group names repeat across disciplines, so the id holds both. */
export function getGroupId({
  disciplineId,
  parentGroup,
}: Pick<CatalogItem, "disciplineId" | "parentGroup">): string {
  return `${disciplineId}/${parentGroup}`
}

function createSection(discipline: Discipline): CatalogSection {
  const items = catalogItems.filter((item) => item.disciplineId === discipline.id)
  const groups = [...new Set(items.map((item) => item.parentGroup))].map((parentGroup) => ({
    id: getGroupId({ disciplineId: discipline.id, parentGroup }),
    name: parentGroup,
    items: items.filter((item) => item.parentGroup === parentGroup),
  }))
  return { discipline, itemCount: items.length, groups }
}

/** Disciplines, their groups and their items, in catalog order. */
export const catalogTree: readonly CatalogSection[] = disciplines.map(createSection)

import type { Discipline } from "../../catalog"
import type { CheckOutcome } from "../../checks"
import { getDisciplineColor, renderSceneSvg, type Scene } from "../../scene"
import type { UnitSystem } from "../../units"
import { type Content, createMarkup, type Markup } from "./markup"

const MAX_UNBROKEN_ROW_COUNT = 14

export type Tone = "pass" | "fail" | "warning"

export interface Column {
  readonly label: Content
  readonly widthPercent: number
  readonly isRightAligned?: boolean
}

export function renderTable(
  columns: readonly Column[],
  rows: readonly (readonly Content[])[],
): Markup {
  const getClassName = (column?: Column): string => (column?.isRightAligned ? "right" : "left")
  const headings = columns.map(
    (column) =>
      createMarkup`<th class="${getClassName(column)}" style="width:${column.widthPercent}%">${column.label}</th>`,
  )
  const renderCell = (cell: Content, index: number): Markup =>
    createMarkup`<td class="${getClassName(columns[index])}">${cell}</td>`
  return createMarkup`<table>
    <thead><tr>${headings}</tr></thead>
    <tbody>${rows.map((cells) => createMarkup`<tr>${cells.map(renderCell)}</tr>`)}</tbody>
  </table>`
}

/** A short table stays on one page with its title. A long one may break between rows. */
export function renderTitledTable(
  title: Content,
  columns: readonly Column[],
  rows: readonly (readonly Content[])[],
): Markup {
  const className = rows.length <= MAX_UNBROKEN_ROW_COUNT && "unbroken"
  return createMarkup`<div class="${className}"><h3>${title}</h3>${renderTable(columns, rows)}</div>`
}

export function renderBadge(label: string, tone: Tone): Markup {
  return createMarkup`<span class="badge ${tone}">${label}</span>`
}

export function renderOutcome(outcome: CheckOutcome): Markup {
  return renderBadge(outcome.toUpperCase(), outcome)
}

/** A secondary line under a name or a value. */
export function renderNote(text: string, tone: Tone | "muted" = "muted"): Markup {
  return createMarkup`<div class="note ${tone}">${text}</div>`
}

export function renderDiscipline({ id, name }: Discipline): Markup {
  const color = getDisciplineColor(id, "light", "line")
  return createMarkup`<span class="discipline"><span style="background:${color}"></span>${name}</span>`
}

/** Sized in pixels to the scene's proportions, because an SVG also paints beside its view box. */
export function renderScene(
  scene: Scene,
  unitSystem: UnitSystem,
  maxHeightPx: number,
  maxWidthPx = maxHeightPx,
): Markup {
  const { w, h } = scene.bounds
  const scale = Math.min(maxWidthPx / w, maxHeightPx / h)
  const style = `width:${Math.round(w * scale)}px;height:${Math.round(h * scale)}px`
  return createMarkup`<div class="scene" style="${style}">${{ source: renderSceneSvg(scene, unitSystem) }}</div>`
}

import { getShade, MATERIAL_COLORS } from "../drawing"

const FIXED_TONE_COLORS = {
  white: "#f4f4f2",
  steel: MATERIAL_COLORS.steel,
  grey: "#717880",
  dark: "#34373d",
  glass: "#8fc4e8",
  brass: "#dcb04c",
  copper: "#d9824a",
  red: "#e5484d",
  green: "#2fb86b",
  wood: "#e3954a",
  concrete: MATERIAL_COLORS.concrete,
  soil: MATERIAL_COLORS.soil,
  foliage: "#4f7a2e",
  board: MATERIAL_COLORS.strandBoard,
}

/** `body` is the item's own colour, and `tint` and `shade` are lighter and darker forms of it. */
export type Tone = "body" | "tint" | "shade" | keyof typeof FIXED_TONE_COLORS

export function getToneColor(tone: Tone, itemColor: string): string {
  switch (tone) {
    case "body":
      return itemColor
    case "tint":
      return getShade(itemColor, 0.78)
    case "shade":
      return getShade(itemColor, -0.4)
    default:
      return FIXED_TONE_COLORS[tone]
  }
}

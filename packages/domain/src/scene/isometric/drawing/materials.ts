import { getCatalogItem, getDiscipline, type ItemId, type ItemMaterial } from "../../../catalog"
import type { SceneTheme } from "../../types"

export const MATERIAL_COLORS: Readonly<Record<ItemMaterial, string>> = {
  asphalt: "#5b564f",
  coldWater: "#6aa5ff",
  concrete: "#b5aa9e",
  felt: "#7d7a76",
  gravel: "#8d857b",
  gypsum: "#cfcdc8",
  hotWater: "#8a72e8",
  houseWrap: "#fbdde5",
  oak: "#b98f62",
  paint: "#f6f1e7",
  paleLumber: "#e2bd8c",
  plywood: "#c88240",
  polyethylene: "#f3c9d5",
  sitePipe: "#a2b06a",
  returnAir: "#1a93a3",
  siding: "#dedad2",
  soil: "#77583a",
  stainedWood: "#a3501f",
  steel: "#aeb6bd",
  strandBoard: "#c08d52",
  treatedLumber: "#b88444",
  trim: "#fbfaf7",
}

export const GRASS_COLORS: Readonly<Record<SceneTheme, string>> = {
  light: "#a7b77b",
  dark: "#5c6a38",
}

export function getItemColor(itemId: ItemId): string {
  const { appearance, disciplineId } = getCatalogItem(itemId)
  return appearance.material
    ? MATERIAL_COLORS[appearance.material]
    : getDiscipline(disciplineId).colorHex
}

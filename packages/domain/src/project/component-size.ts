import { type Dimension, getCatalogItem } from "../catalog"
import { getBeamSection, getDuctSize } from "../reference"
import { MM_PER_M } from "../units"
import { getSelectedOption, getStoredInput } from "./component-inputs"
import type { ComponentDraft } from "./types"

interface CrossSection {
  readonly widthM: number
  readonly heightM: number
}

/** An item's `body` with its inputs and standard sizes applied. */
export interface BodySize extends CrossSection {
  readonly depthM: number
}

function resolveDimension(component: ComponentDraft, dimension: Dimension): number {
  return typeof dimension === "number" ? dimension : getStoredInput(component, dimension.inputName)
}

function findStandardSection(component: ComponentDraft): CrossSection | null {
  switch (getCatalogItem(component.itemId).body.sizedBy) {
    case "section": {
      const { widthM, depthM } = getBeamSection(getSelectedOption(component, "section"))
      return { widthM, heightM: depthM }
    }
    case "ductSize":
      return getDuctSize(getSelectedOption(component, "ductSize"))
    case "nominalDiameterMm": {
      const diameterM = getStoredInput(component, "nominalDiameterMm") / MM_PER_M
      return { widthM: diameterM, heightM: diameterM }
    }
    case undefined:
      return null
  }
}

export function getBodySize(component: ComponentDraft): BodySize {
  const { body, placementKind } = getCatalogItem(component.itemId)
  const widthM = resolveDimension(component, body.width)
  const depthM = resolveDimension(component, body.depth)
  const heightM = resolveDimension(component, body.height)
  const section = findStandardSection(component)
  if (!section) return { widthM, depthM, heightM }
  if (placementKind === "area") return { widthM, depthM, heightM: section.heightM }
  // A riser stands upright, so its cross-section lies in the plan.
  return placementKind === "riser"
    ? { widthM: section.widthM, depthM: section.heightM, heightM }
    : { widthM: section.widthM, depthM, heightM: section.heightM }
}

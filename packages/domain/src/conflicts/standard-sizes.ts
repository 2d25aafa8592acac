import { getCatalogItem } from "../catalog"
import {
  getSelectedOption,
  getStoredInput,
  type PlacedComponent,
  withInputs,
  withOptions,
} from "../project"
import {
  beamSections,
  DRAIN_DIAMETERS_MM,
  ductSizes,
  getBeamSection,
  getDuctSize,
} from "../reference"
import { createQuantity, type Message } from "../units"

export interface SizeReduction {
  readonly preview: PlacedComponent
  /** The size before and after, such as "14 in → 12 in". */
  readonly sizeChange: Message
}

function reduceDuctSize(duct: PlacedComponent): SizeReduction | null {
  const current = getDuctSize(getSelectedOption(duct, "ductSize"))
  const smaller = ductSizes
    .filter((size) => size.shape === current.shape && size.areaM2 < current.areaM2)
    .at(-1)
  if (!smaller) return null
  return {
    preview: withOptions(duct, { ductSize: smaller.id }),
    sizeChange: [current.label, " → ", smaller.label],
  }
}

/** The next section of the same material and ply count that is no wider and no deeper. */
function reduceSection(member: PlacedComponent): SizeReduction | null {
  const current = getBeamSection(getSelectedOption(member, "section"))
  const smaller = beamSections
    .filter(
      ({ material, plyCount }) => material === current.material && plyCount === current.plyCount,
    )
    .filter(({ widthM, depthM }) => widthM <= current.widthM && depthM < current.depthM)
    .at(-1)
  if (!smaller) return null
  return {
    preview: withOptions(member, { section: smaller.id }),
    sizeChange: [current.label, " → ", smaller.label],
  }
}

function reducePipeSize(pipe: PlacedComponent): SizeReduction | null {
  const currentMm = getStoredInput(pipe, "nominalDiameterMm")
  const smallerMm = DRAIN_DIAMETERS_MM.filter((diameterMm) => diameterMm < currentMm).at(-1)
  if (smallerMm === undefined) return null
  return {
    preview: withInputs(pipe, { nominalDiameterMm: smallerMm }),
    sizeChange: [
      createQuantity(currentMm, "pipeSize"),
      " → ",
      createQuantity(smallerMm, "pipeSize"),
    ],
  }
}

/** Null at the smallest size, and for an item without standard sizes. */
export function reduceSize(component: PlacedComponent): SizeReduction | null {
  switch (getCatalogItem(component.itemId).body.sizedBy) {
    case "ductSize":
      return reduceDuctSize(component)
    case "section":
      return reduceSection(component)
    case "nominalDiameterMm":
      return reducePipeSize(component)
    case undefined:
      return null
  }
}

import { getCatalogItem } from "../catalog"
import { findMinimum } from "../collections"
import type { ComponentDraft, ComponentIndex, PlacedComponent } from "../project"
import {
  type AssemblyKind,
  type AssemblyLayer,
  CONTINUOUS_MATERIAL_ID,
  getLayerMaterial,
  type LayerMaterial,
  layerMaterials,
} from "../reference"
import { M_PER_IN } from "../units"

type Layers = readonly AssemblyLayer[]

export const MAX_LAYER_COUNT = 12

const NEW_LAYER: AssemblyLayer = { materialId: CONTINUOUS_MATERIAL_ID, thicknessM: M_PER_IN }

/** The assembly whose layers an insulation item's card edits. */
export function findHostAssembly(
  index: ComponentIndex,
  { itemId, hostId }: ComponentDraft,
): PlacedComponent | undefined {
  const host = hostId === undefined ? undefined : index.componentsById.get(hostId)
  return getCatalogItem(itemId).assembly && host?.layers ? host : undefined
}

export function listAssemblyMaterials(assembly: AssemblyKind): LayerMaterial[] {
  return layerMaterials.filter(({ assemblies }) => assemblies.includes(assembly))
}

/** The material's standard thicknesses, and the layer's own where that is not one of them. */
export function listLayerThicknesses({ materialId, thicknessM }: AssemblyLayer): number[] {
  const thicknessesM = new Set([...getLayerMaterial(materialId).thicknessesM, thicknessM])
  return [...thicknessesM].sort((first, second) => first - second)
}

/** A layer of `materialId` in the standard thickness that is nearest to that of `layer`. */
export function withLayerMaterial(layer: AssemblyLayer, materialId: string): AssemblyLayer {
  const getGapM = (thicknessM: number): number => Math.abs(thicknessM - layer.thicknessM)
  const nearestM = findMinimum(getLayerMaterial(materialId).thicknessesM, getGapM)
  return { materialId, thicknessM: nearestM ?? layer.thicknessM }
}

function insertLayer(layers: Layers, index: number, layer: AssemblyLayer): Layers {
  return [...layers.slice(0, index), layer, ...layers.slice(index)]
}

export function removeLayer(layers: Layers, index: number): Layers {
  return layers.filter((_, layerIndex) => layerIndex !== index)
}

export function replaceLayer(layers: Layers, index: number, layer: AssemblyLayer): Layers {
  return insertLayer(removeLayer(layers, index), index, layer)
}

export function moveLayer(layers: Layers, index: number, targetIndex: number): Layers {
  const layer = layers[index]
  return layer ? insertLayer(removeLayer(layers, index), targetIndex, layer) : layers
}

/** Adds rigid foam on the outside, or in a wall behind the cladding. `index` is the new layer's. */
export function addLayer(
  layers: Layers,
  assembly: AssemblyKind,
): { readonly layers: Layers; readonly index: number } {
  const index = assembly === "wall" && layers.length > 1 ? layers.length - 1 : layers.length
  return { layers: insertLayer(layers, index, NEW_LAYER), index }
}

import type { RValueEvaluation } from "../../checks"
import type { ComponentDraft } from "../../project"
import {
  type AssemblyKind,
  type AssemblyLayer,
  CAVITY_MATERIAL_IDS,
  CONTINUOUS_MATERIAL_ID,
  getLayerMaterial,
} from "../../reference"
import { convertInchesToM, createMessage, createQuantity, type Message } from "../../units"
import { checkAssembly } from "../check-assembly"
import type { Hint } from "./types"

interface Revision {
  readonly layers: readonly AssemblyLayer[]
  /** One phrase per changed layer. */
  readonly changes: readonly Message[]
}

/** A 2×6 stud limits a wall cavity. Floors and attics take any listed thickness. */
const MAX_WALL_CAVITY_M = convertInchesToM(5.5)

function findInsulationIndex(layers: readonly AssemblyLayer[], isContinuous: boolean): number {
  return layers.findIndex(({ materialId }) => {
    const material = getLayerMaterial(materialId)
    return material.isInsulation && material.isContinuous === isContinuous
  })
}

/** Puts each thicker standard size of `layer` at `index`. A layer of zero thickness is inserted. */
function listThickerRevisions(
  base: Revision,
  index: number,
  layer: AssemblyLayer,
  maxThicknessM: number,
): Revision[] {
  const { name, thicknessesM } = getLayerMaterial(layer.materialId)
  const inlineName = name.charAt(0).toLowerCase() + name.slice(1)
  const innerLayers = base.layers.slice(0, index)
  const outerLayers = base.layers.slice(layer.thicknessM === 0 ? index : index + 1)
  return thicknessesM
    .filter((thicknessM) => thicknessM > layer.thicknessM && thicknessM <= maxThicknessM)
    .map((thicknessM) => ({
      layers: [...innerLayers, { materialId: layer.materialId, thicknessM }, ...outerLayers],
      changes: [
        ...base.changes,
        createMessage`${createQuantity(thicknessM, "thickness")} of ${inlineName}`,
      ],
    }))
}

/** An empty cavity is always filled, just behind the interior finish. */
function listCavityRevisions(base: Revision, assembly: AssemblyKind): Revision[] {
  const maxThicknessM = assembly === "wall" ? MAX_WALL_CAVITY_M : Infinity
  const index = findInsulationIndex(base.layers, false)
  const layer = base.layers[index]
  if (layer) return [base, ...listThickerRevisions(base, index, layer, maxThicknessM)]
  const newLayer = { materialId: CAVITY_MATERIAL_IDS[assembly], thicknessM: 0 }
  return listThickerRevisions(base, 1, newLayer, maxThicknessM)
}

/** New rigid foam goes behind the cladding, or outermost when there is none. */
function listContinuousRevisions(base: Revision): Revision[] {
  const index = findInsulationIndex(base.layers, true)
  const layer = base.layers[index]
  if (layer) return [base, ...listThickerRevisions(base, index, layer, Infinity)]
  const outerLayer = base.layers.at(-1)
  const hasCladding = outerLayer && !getLayerMaterial(outerLayer.materialId).isInsulation
  const newIndex = base.layers.length - (hasCladding ? 1 : 0)
  const newLayer = { materialId: CONTINUOUS_MATERIAL_ID, thicknessM: 0 }
  return [base, ...listThickerRevisions(base, newIndex, newLayer, Infinity)]
}

/** Ordered by rigid foam, which costs the most, and then by cavity insulation. */
function listRevisions(layers: readonly AssemblyLayer[], assembly: AssemblyKind): Revision[] {
  return listCavityRevisions({ layers, changes: [] }, assembly)
    .flatMap((cavityRevision, cavityRank) =>
      listContinuousRevisions(cavityRevision).map((revision, foamRank) => ({
        revision,
        cavityRank,
        foamRank,
      })),
    )
    .sort(
      (first, second) => first.foamRank - second.foamRank || first.cavityRank - second.cavityRank,
    )
    .map(({ revision }) => revision)
}

export function findAssemblyHint(draft: ComponentDraft, { inputs }: RValueEvaluation): Hint {
  const { assembly, climateZone } = inputs
  const revision = listRevisions(draft.layers ?? [], assembly).find(
    ({ layers }) => checkAssembly(assembly, climateZone, layers).outcome === "pass",
  )
  if (!revision) {
    return {
      message: [
        "These materials fall short at every listed thickness. Add another layer of insulation.",
      ],
      draft: null,
    }
  }
  const changes = revision.changes.flatMap((change) => [" and ", ...change]).slice(1)
  return { message: createMessage`Use ${changes}.`, draft: { ...draft, layers: revision.layers } }
}

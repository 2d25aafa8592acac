import { checkRValue, type RValueEvaluation } from "../checks"
import { type AssemblyKind, type AssemblyLayer, getLayerMaterial, getLayerRsi } from "../reference"

/** Runs the R-value check on layers of listed materials. */
export function checkAssembly(
  assembly: AssemblyKind,
  climateZone: number,
  layers: readonly AssemblyLayer[],
): RValueEvaluation {
  return checkRValue({
    assembly,
    climateZone,
    layers: layers.map((layer) => ({
      materialId: layer.materialId,
      thicknessM: layer.thicknessM,
      rsi: getLayerRsi(layer),
      isContinuous: getLayerMaterial(layer.materialId).isContinuous,
    })),
  })
}

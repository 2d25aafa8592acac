import { hasTrait } from "../../catalog"
import type { PlacedComponent } from "../../project"
import { listPath, type Network } from "../common/network"

/** The panel that the path of `component` reaches, if any. */
export function findPanel(
  network: Network,
  component: PlacedComponent,
): PlacedComponent | undefined {
  return listPath(network, component).find((step) => hasTrait(step.itemId, "panel"))
}

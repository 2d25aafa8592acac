import type { ShapeKind } from "../../../catalog"
import type { PlacedComponent } from "../../../project"
import type { ViewPart } from "../rendering"

/** A part in a house's view, with the component that it belongs to. */
export interface ScenePart extends ViewPart {
  readonly component: PlacedComponent
  readonly kind: ShapeKind
}

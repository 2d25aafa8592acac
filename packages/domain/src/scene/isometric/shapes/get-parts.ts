import type { ShapeKind } from "../../../catalog"
import type { ComponentDraft } from "../../../project"
import type { Part } from "../drawing"
import { getShapeKind, type HouseLayout } from "../layout"
import type { Shape } from "./define-shape"
import { edgeInsulationShape, sidingShape, wallSkinShape } from "./envelope/cladding"
import { doorShape } from "./envelope/door"
import {
  assemblyShape,
  floorBattsShape,
  looseFillShape,
  wallBattsShape,
} from "./envelope/insulation"
import { windowShape } from "./envelope/window"
import { cabinetShape } from "./interior/cabinet"
import { liningShape } from "./interior/lining"
import { roomShape } from "./interior/room"
import { stairShape } from "./interior/stair"
import { gutterShape, ridgeVentShape, roofVentShape } from "./roof/roof-fittings"
import { raftersShape, trussShape } from "./roof/roof-framing"
import { roofSkinShape, shinglesShape } from "./roof/roofing"
import { railsShape, solarArrayShape } from "./roof/solar"
import { modelShape } from "./services/model"
import { cableShape, ductShape, pipeShape, rodShape } from "./services/service-runs"
import { backfillShape, excavationShape, testPitShape, trenchShape } from "./site/earthwork"
import { groundCoverShape, pavingShape } from "./site/ground"
import { lawnShape } from "./site/lawn"
import { fenceShape, lotShape, markingShape, stakeoutShape } from "./site/survey"
import { blockShape, fastenersShape, postShape, slabShape } from "./structure/block"
import { blockingShape } from "./structure/blocking"
import { deckShape, flooringShape, joistsShape } from "./structure/floor"
import { headerShape } from "./structure/header"
import { studWallShape } from "./structure/stud-wall"

const SHAPES_BY_KIND: Readonly<Record<ShapeKind, Shape>> = {
  assembly: assemblyShape,
  backfill: backfillShape,
  bead: cableShape,
  block: blockShape,
  blocking: blockingShape,
  cabinet: cabinetShape,
  cable: cableShape,
  deck: deckShape,
  door: doorShape,
  duct: ductShape,
  edgeInsulation: edgeInsulationShape,
  excavation: excavationShape,
  fasteners: fastenersShape,
  fence: fenceShape,
  floorBatts: floorBattsShape,
  flooring: flooringShape,
  groundCover: groundCoverShape,
  gutter: gutterShape,
  header: headerShape,
  joists: joistsShape,
  lawn: lawnShape,
  lining: liningShape,
  looseFill: looseFillShape,
  lot: lotShape,
  marking: markingShape,
  model: modelShape,
  paving: pavingShape,
  pipe: pipeShape,
  post: postShape,
  rafters: raftersShape,
  rails: railsShape,
  ridgeVent: ridgeVentShape,
  rod: rodShape,
  roofSkin: roofSkinShape,
  roofVent: roofVentShape,
  room: roomShape,
  shingles: shinglesShape,
  siding: sidingShape,
  slab: slabShape,
  solarArray: solarArrayShape,
  stair: stairShape,
  stakeout: stakeoutShape,
  studWall: studWallShape,
  testPit: testPitShape,
  trench: trenchShape,
  truss: trussShape,
  wallBatts: wallBattsShape,
  wallSkin: wallSkinShape,
  window: windowShape,
}

export function getParts(draft: ComponentDraft, layout: HouseLayout): readonly Part[] {
  return SHAPES_BY_KIND[getShapeKind(draft)](draft, layout)
}

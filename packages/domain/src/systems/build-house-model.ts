import type { ConnectionKind } from "../catalog"
import type { CheckType } from "../checks"
import { type ComponentIndex, type HouseSettings, selectByItemIds, selectByTrait } from "../project"
import { type Airflow, analyzeAirflow } from "./air/analyze-airflow"
import { shareRoomAreas } from "./air/share-room-areas"
import type { CallMemoized } from "./common/call-cache"
import type { DerivedInputsById } from "./common/derived-input"
import { buildNetwork, type Network, selectNetworkComponents } from "./common/network"
import { deriveCircuitInputs } from "./electrical/derive-circuit-inputs"
import { derivePanelInputs } from "./electrical/derive-panel-inputs"
import { deriveDrainInputs } from "./plumbing/derive-drain-inputs"
import { deriveSolarInputs } from "./solar/derive-solar-inputs"
import { analyzeStructure, type Structure } from "./structure/analyze-structure"
import { createRafterMembers, listMembers, structuralItemIds } from "./structure/create-members"

/** Every system of a house. A part keeps its identity while the components that it reads are unchanged. */
export interface HouseModel {
  readonly settings: HouseSettings
  readonly index: ComponentIndex
  readonly structure: Structure
  readonly airflow: Airflow
  readonly networks: Readonly<Record<ConnectionKind, Network>>
  readonly derivedInputsByCheckType: Readonly<Record<CheckType, DerivedInputsById>>
}

const NO_DERIVED_INPUTS_BY_ID: DerivedInputsById = new Map()

function createSettings(
  widthM: number,
  depthM: number,
  storeys: number,
  climateZone: number,
): HouseSettings {
  return { widthM, depthM, storeys, climateZone }
}

function buildNetworks(index: ComponentIndex, callMemoized: CallMemoized): HouseModel["networks"] {
  const getNetwork = (kind: ConnectionKind): Network =>
    callMemoized(buildNetwork, kind, selectNetworkComponents(index, kind))
  return {
    power: getNetwork("power"),
    ground: getNetwork("ground"),
    solar: getNetwork("solar"),
    drain: getNetwork("drain"),
    vent: getNetwork("vent"),
    coldWater: getNetwork("coldWater"),
    hotWater: getNetwork("hotWater"),
    sprinkler: getNetwork("sprinkler"),
    air: getNetwork("air"),
    exhaust: getNetwork("exhaust"),
    refrigerant: getNetwork("refrigerant"),
    control: getNetwork("control"),
    data: getNetwork("data"),
  }
}

export function buildHouseModel(
  { widthM, depthM, storeys, climateZone }: HouseSettings,
  index: ComponentIndex,
  callMemoized: CallMemoized,
  previousModel: HouseModel | undefined,
): HouseModel {
  // Callers pass the whole project, whose identity changes with every command.
  const settings = callMemoized(createSettings, widthM, depthM, storeys, climateZone)
  const networks = buildNetworks(index, callMemoized)
  const members = callMemoized(
    listMembers,
    selectByItemIds(index, structuralItemIds),
    callMemoized(createRafterMembers, selectByTrait(index, "rafter")),
  )
  const structure = analyzeStructure(members, previousModel?.structure)
  const roomShares = callMemoized(
    shareRoomAreas,
    selectByTrait(index, "room"),
    selectByTrait(index, "register"),
  )
  const airflow = callMemoized(analyzeAirflow, networks.air, roomShares, settings)
  return {
    settings,
    index,
    structure,
    airflow,
    networks,
    derivedInputsByCheckType: {
      footing: structure.derivedInputsById,
      beam: structure.derivedInputsById,
      serviceLoad: callMemoized(derivePanelInputs, networks.power, settings),
      branchCircuit: callMemoized(deriveCircuitInputs, networks.power),
      duct: airflow.derivedInputsById,
      plumbing: callMemoized(deriveDrainInputs, networks.drain),
      rValue: NO_DERIVED_INPUTS_BY_ID,
      solar: callMemoized(deriveSolarInputs, networks.solar),
    },
  }
}

import { architecturalInspectionsItems } from "./architectural/inspections"
import { architecturalInteriorFinishesItems } from "./architectural/interior-finishes"
import { architecturalLayoutItems } from "./architectural/layout"
import { architecturalOpeningsItems } from "./architectural/openings"
import { architecturalRoofingAndCladdingItems } from "./architectural/roofing-and-cladding"
import { electricalCircuitsItems } from "./electrical/circuits"
import { electricalDevicesAndLoadsItems } from "./electrical/devices-and-loads"
import { electricalServiceItems } from "./electrical/service"
import { electricalTestingItems } from "./electrical/testing"
import { envelopeAirControlItems } from "./envelope/air-control"
import { envelopeInsulationItems } from "./envelope/insulation"
import { envelopeMoistureControlItems } from "./envelope/moisture-control"
import { envelopeThermalAssembliesItems } from "./envelope/thermal-assemblies"
import { fireProtectionPassiveProtectionItems } from "./fire-protection/passive-protection"
import { fireProtectionPortableEquipmentItems } from "./fire-protection/portable-equipment"
import { fireProtectionSprinklersItems } from "./fire-protection/sprinklers"
import { hvacAirDistributionItems } from "./hvac/air-distribution"
import { hvacEquipmentItems } from "./hvac/equipment"
import { hvacTestingItems } from "./hvac/testing"
import { hvacVentilationItems } from "./hvac/ventilation"
import { lifeSafetyAlarmsItems } from "./life-safety/alarms"
import { lifeSafetyEscapeAndRescueItems } from "./life-safety/escape-and-rescue"
import { lifeSafetyTestingItems } from "./life-safety/testing"
import { lowVoltageCablingItems } from "./low-voltage/cabling"
import { lowVoltageDevicesItems } from "./low-voltage/devices"
import { lowVoltageServiceItems } from "./low-voltage/service"
import { plumbingDrainWasteAndVentItems } from "./plumbing/drain-waste-and-vent"
import { plumbingFixturesItems } from "./plumbing/fixtures"
import { plumbingTestingItems } from "./plumbing/testing"
import { plumbingWaterSupplyItems } from "./plumbing/water-supply"
import { renewableEvChargingItems } from "./renewable/ev-charging"
import { renewableSolarItems } from "./renewable/solar"
import { renewableStorageItems } from "./renewable/storage"
import { siteDrainageAndPavingItems } from "./site/drainage-and-paving"
import { siteEarthworkItems } from "./site/earthwork"
import { siteSurveyItems } from "./site/survey"
import { siteUtilitiesItems } from "./site/utilities"
import { structuralFloorFramingItems } from "./structural/floor-framing"
import { structuralFoundationsItems } from "./structural/foundations"
import { structuralRoofFramingItems } from "./structural/roof-framing"
import { structuralSlabAlternativeItems } from "./structural/slab-alternative"
import { structuralWallFramingItems } from "./structural/wall-framing"
import type { CatalogItem } from "./types"

/** In the order that the catalog lists them. */
export const catalogItems: readonly CatalogItem[] = [
  ...siteSurveyItems,
  ...siteEarthworkItems,
  ...siteUtilitiesItems,
  ...siteDrainageAndPavingItems,
  ...structuralFoundationsItems,
  ...structuralSlabAlternativeItems,
  ...structuralFloorFramingItems,
  ...structuralWallFramingItems,
  ...structuralRoofFramingItems,
  ...architecturalLayoutItems,
  ...architecturalOpeningsItems,
  ...architecturalRoofingAndCladdingItems,
  ...architecturalInteriorFinishesItems,
  ...architecturalInspectionsItems,
  ...electricalServiceItems,
  ...electricalCircuitsItems,
  ...electricalDevicesAndLoadsItems,
  ...electricalTestingItems,
  ...hvacEquipmentItems,
  ...hvacAirDistributionItems,
  ...hvacVentilationItems,
  ...hvacTestingItems,
  ...plumbingDrainWasteAndVentItems,
  ...plumbingWaterSupplyItems,
  ...plumbingFixturesItems,
  ...plumbingTestingItems,
  ...fireProtectionPassiveProtectionItems,
  ...fireProtectionSprinklersItems,
  ...fireProtectionPortableEquipmentItems,
  ...lifeSafetyEscapeAndRescueItems,
  ...lifeSafetyAlarmsItems,
  ...lifeSafetyTestingItems,
  ...lowVoltageServiceItems,
  ...lowVoltageCablingItems,
  ...lowVoltageDevicesItems,
  ...envelopeMoistureControlItems,
  ...envelopeThermalAssembliesItems,
  ...envelopeInsulationItems,
  ...envelopeAirControlItems,
  ...renewableSolarItems,
  ...renewableStorageItems,
  ...renewableEvChargingItems,
]

import type { ModelName } from "../../../catalog"
import { CABLE_MODELS } from "./cable-models"
import { COMMUNICATION_MODELS } from "./communication-models"
import { DUCT_MODELS } from "./duct-models"
import { ELECTRICAL_MODELS } from "./electrical-models"
import { ENERGY_MODELS } from "./energy-models"
import { ENVELOPE_MODELS } from "./envelope-models"
import { FIXTURE_MODELS } from "./fixture-models"
import { FOUNDATION_MODELS } from "./foundation-models"
import { FRAMING_MODELS } from "./framing-models"
import { HARDWARE_MODELS } from "./hardware-models"
import { HVAC_MODELS } from "./hvac-models"
import { INSTRUMENT_MODELS } from "./instrument-models"
import { INTERIOR_MODELS } from "./interior-models"
import type { Model } from "./model-solids"
import { PIPE_MODELS } from "./pipe-models"
import { SAFETY_MODELS } from "./safety-models"

export const MODELS_BY_NAME: Readonly<Record<ModelName, Model>> = {
  ...CABLE_MODELS,
  ...COMMUNICATION_MODELS,
  ...ELECTRICAL_MODELS,
  ...ENERGY_MODELS,
  ...ENVELOPE_MODELS,
  ...FIXTURE_MODELS,
  ...FOUNDATION_MODELS,
  ...FRAMING_MODELS,
  ...DUCT_MODELS,
  ...HARDWARE_MODELS,
  ...HVAC_MODELS,
  ...INSTRUMENT_MODELS,
  ...INTERIOR_MODELS,
  ...PIPE_MODELS,
  ...SAFETY_MODELS,
}

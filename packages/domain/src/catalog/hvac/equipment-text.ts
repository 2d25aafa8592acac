import type { ItemText } from "../types"

export const airHandlerText: ItemText = {
  synonyms: [
    "AHU",
    "fan coil",
    "blower",
    "indoor unit",
    "furnace",
    "evaporator coil",
    "heat strips",
    "central air",
    "heating",
  ],
  prerequisiteReasons: ["Its motor, controls and insulation must stay out of the rain."],
  card: {
    whatItIs:
      "The air handler is the indoor half of the heat pump: a cabinet with a filter, a blower and a coil. Electric heat strips inside it help out in very cold weather.",
    purpose:
      "It pulls air from the rooms, warms or cools it, and pushes it through the ducts. It moves about 190 L/s (400 CFM) for each 3.5 kW (1 ton) of cooling.",
    whereUsed:
      "A central closet or utility room is best, because ducts stay short and leaks stay indoors. It needs a working space 762 mm (30 in) square in front.",
    inputs:
      "Choose its position and facing, and enter the electrical load of the backup heat strips. A common 4,800 VA strip draws 20 A at 240 V.",
    installation:
      "Set the cabinet level and seal it to the supply and return ducts. Run a trapped ¾ in drain for the water that condenses on the coil, falling at least 10 mm per metre (⅛ in per foot).",
    dependencies:
      "It comes in once the roof is watertight, and the ducts are built outward from it. The electrician adds its 240 V circuit later.",
    connectedSystems:
      "Refrigerant lines link it to the outdoor unit and a thin cable links it to the thermostat. With a heat pump, 65% of its strip load counts toward the service's heating load.",
    commonMistakes: [
      "Running it during drywall sanding, which clogs the coil.",
      "Piping across the filter door.",
    ].join("\n"),
    inspectionPoints: [
      "Water poured into the drain pan runs out freely.",
      "An overflow switch or second drain protects the floor or ceiling below.",
    ].join("\n"),
  },
}

export const refrigerantLineText: ItemText = {
  synonyms: [
    "lineset",
    "line set",
    "suction line",
    "liquid line",
    "copper lines",
    "freon",
    "AC pipes",
  ],
  prerequisiteReasons: ["The tubes start at the indoor coil."],
  card: {
    whatItIs:
      "A line set is a pair of soft copper tubes between the indoor and outdoor units. A typical pair is a ⅜ in liquid line and a ¾ in vapour line.",
    purpose:
      "Refrigerant flowing around this loop carries heat into or out of the house. It absorbs heat as it boils in one coil and releases it as it condenses in the other.",
    whereUsed:
      "It runs under the floor and out through a sealed sleeve in the wall. Short routes with few bends work best.",
    inputs:
      "Draw the route from the air handler to the outdoor unit's position. Many units come charged for 4.6 m (15 ft) of line and need more refrigerant for a longer run.",
    installation:
      "Unroll the tube in gentle curves and braze the joints with nitrogen flowing inside to prevent scale. Pressure-test it, then pump it down to a deep vacuum to remove air and moisture.",
    dependencies:
      "It is run from the air handler while the framing is open, with its ends capped. A certified technician releases the refrigerant after the heat pump is set.",
    connectedSystems:
      "The control cable to the outdoor unit usually follows the same path. Steel plates shield the tubes from siding nails and drywall screws.",
    commonMistakes: [
      "Kinking the larger tube, which chokes the flow for good.",
      "Leaving the ends open to dirt and damp.",
    ].join("\n"),
    inspectionPoints: [
      "The vapour line is insulated without gaps, and the outdoor part is shielded from sunlight.",
      "The nitrogen test pressure holds steady.",
    ].join("\n"),
  },
}

export const heatPumpText: ItemText = {
  synonyms: [
    "condenser",
    "compressor",
    "air conditioner",
    "AC",
    "air conditioning",
    "ASHP",
    "outdoor unit",
    "heating",
    "cooling",
  ],
  prerequisiteReasons: [
    "Without refrigerant tubes, its heat cannot reach the house.",
    "Its pad would tilt on ground that has not been filled and compacted.",
  ],
  card: {
    whatItIs:
      "The outdoor unit holds a compressor, a coil and a fan. A reversing valve lets it heat the house in winter and cool it in summer.",
    purpose:
      "It moves heat instead of making it, delivering two to four units of heat per unit of electricity. Its output falls as the outdoor air gets colder.",
    whereUsed:
      "It stands on a pad beside the house, away from bedroom windows and roof drips. In snowy regions a stand lifts it above the drifts.",
    inputs:
      "Place it outdoors and enter the compressor's electrical load, not its heating output. A unit drawing 3,600 VA delivers roughly 10.5 kW (36,000 Btu/h) in mild weather.",
    installation:
      "Level it with the maker's clearances, often 300 mm (12 in) behind and 600 mm (24 in) on the service side. Leave room underneath for the water that melts off during defrosting.",
    dependencies:
      "The line set and the compacted backfill come first. It is started only when the ducts, thermostat and power are ready.",
    connectedSystems:
      "It needs its own 240 V circuit, with a disconnect switch within sight. Better insulation and air sealing allow a smaller unit.",
    commonMistakes: [
      "Oversizing it, so that it runs in short bursts and leaves the air humid.",
      "Boxing it in with a fence or shrubs.",
    ].join("\n"),
    inspectionPoints: [
      "The model is a rated match for the indoor coil.",
      "The refrigerant charge has been checked and recorded.",
    ].join("\n"),
  },
}

export const thermostatText: ItemText = {
  synonyms: [
    "stat",
    "temperature control",
    "smart thermostat",
    "room stat",
    "heating control",
    "programmer",
  ],
  prerequisiteReasons: ["It takes its power from the air handler and sends its signals there."],
  card: {
    whatItIs:
      "A thermostat is a wall control that senses the room's temperature. It switches the equipment through 24 V wires.",
    purpose:
      "It runs heating or cooling only when the house needs it. Typical settings are 20 °C (68 °F) in winter and 26 °C (78 °F) in summer.",
    whereUsed:
      "It belongs on an inside wall in a lived-in area, about 1.5 m (5 ft) above the floor. Each separate air system has its own.",
    inputs:
      "Pick an interior wall and the side that it faces. Choose a spot away from sunshine, supply registers and cooking heat, all of which fool its sensor.",
    installation:
      "Run an 18 AWG cable with eight wires, enough for a heat pump with backup heat. Match the terminal letters at both ends and plug the hole in the wall against drafts.",
    dependencies:
      "Its cable is pulled from the air handler before the walls close. The control is mounted and programmed after painting.",
    connectedSystems:
      "It decides when the costly heat strips join the compressor. A smart model also uses the home's Wi-Fi.",
    commonMistakes: [
      "Setting the reversing valve option wrongly, so that a call for heat gives cooling.",
      "Programming a deep night setback that triggers the strips every morning.",
    ].join("\n"),
    inspectionPoints: [
      "Heat, cool, fan and emergency heat each start the right equipment.",
      "Its reading is within about 1 °C (2 °F) of a separate thermometer.",
    ].join("\n"),
  },
}

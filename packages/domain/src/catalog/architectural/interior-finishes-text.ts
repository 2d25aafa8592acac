import type { ItemText } from "../types"

export const gypsumBoardText: ItemText = {
  synonyms: [
    "drywall",
    "sheetrock",
    "plasterboard",
    "wallboard",
    "gyprock",
    "GWB",
    "taping",
    "mudding",
    "ceiling board",
  ],
  prerequisiteReasons: ["Once the board is up, the wall cavities can no longer be filled."],
  card: {
    whatItIs:
      "Gypsum board, or drywall, is a plaster core between two paper faces. Standard sheets are 1.22 m (4 ft) wide and 13 mm (½ in) thick.",
    purpose:
      "It gives rooms a smooth surface and shields the frame from fire. Water bound in the gypsum turns to steam and keeps the wood behind it cool for a time.",
    whereUsed:
      "It lines nearly every wall and ceiling. Tiled showers need a cement or glass-mat backer instead, because paper-faced board fails when wet.",
    inputs:
      "Draw the floor area whose walls and ceilings are to be lined. Under trusses 610 mm (24 in) apart, 16 mm (⅝ in) or sag-resistant board keeps the ceiling flat.",
    installation:
      "Hang ceilings before walls, with screws every 300 mm (12 in) overhead and up to 400 mm (16 in) apart on walls. Bed tape over the joints and add two wider coats of compound.",
    dependencies:
      "Boarding starts only when the rough-in and the wall insulation have both passed inspection. Paint, cabinets and blown attic insulation all wait for it.",
    connectedSystems:
      "Every electrical box and duct opening needs a close-fitting cutout. The taped ceiling is the main air barrier between the house and the attic.",
    commonMistakes: [
      "Driving screws so deep that they tear the paper.",
      "Boarding over an outlet box.",
      "Placing a joint at the corner of a doorway, where it will crack.",
    ].join("\n"),
    inspectionPoints: [
      "Gaps around electrical boxes are no more than 3 mm (⅛ in).",
      "A light held close to the surface shows no ridges or bubbles.",
    ].join("\n"),
  },
}

export const interiorPaintText: ItemText = {
  synonyms: [
    "painting",
    "decorating",
    "primer",
    "emulsion",
    "latex",
    "undercoat",
    "wall colour",
    "wall color",
  ],
  prerequisiteReasons: ["Paint needs a taped and sanded surface to go on."],
  card: {
    whatItIs:
      "Primer is a sealing first coat, and paint is the coloured film over it. Most interior products are water-based acrylics.",
    purpose:
      "Primer makes paper and joint compound absorb evenly, so that the seams do not show. The top coats make the wall washable and reflect light around the room.",
    whereUsed:
      "Flat paint hides flaws on ceilings, and eggshell suits most walls. Glossier paint stands up to scrubbing on trim and in bathrooms.",
    inputs:
      "Draw the area of the rooms to be painted. One 3.8 L (1 gal) can covers about 33 m² (350 ft²) of wall with one coat.",
    installation:
      "Remove the sanding dust, prime, and apply two finish coats. Brush the edges first and roll into them while they are still wet.",
    dependencies:
      "The joint compound must be fully dry and the house warmer than 10 °C (50 °F). Painting before cabinets and flooring saves a great deal of masking.",
    connectedSystems:
      "Sprinkler heads and smoke alarms must never be painted, since a coating can stop them working. Duct openings are covered to keep spray out of the air system.",
    commonMistakes: [
      "Skipping primer, which leaves dull stripes over the joints.",
      "Using a vapour-tight coating inside outer walls in a hot, humid climate.",
    ].join("\n"),
    inspectionPoints: [
      "Colour and sheen are even when viewed in daylight.",
      "There are no runs, roller marks or missed door edges.",
    ].join("\n"),
  },
}

export const cabinetText: ItemText = {
  synonyms: [
    "kitchen units",
    "cupboards",
    "counter",
    "worktop",
    "vanity",
    "casework",
    "millwork",
    "cabinetry",
  ],
  prerequisiteReasons: ["Cabinets are screwed on over the finished wall surface."],
  card: {
    whatItIs:
      "Cabinets are storage boxes fixed to the wall and floor, topped by a work surface. Base units are 610 mm (24 in) deep, with the countertop 914 mm (36 in) above the floor.",
    purpose:
      "They provide storage and a place to prepare food. They also hold the sink and hide its pipes.",
    whereUsed:
      "They line kitchen walls and appear in bathrooms as vanities. A kitchen work aisle should be at least 1.07 m (42 in) wide.",
    inputs:
      "Draw the run along a wall. Stock units come in width steps of 76 mm (3 in), and filler strips take up what is left.",
    installation:
      "Find the highest point of the floor and level every base unit to it with shims. Screw through the backs into studs, leaving about 450 mm (18 in) between the counter and the wall units.",
    dependencies:
      "The walls are boarded and preferably painted first. The countertop is measured from the fixed cabinets, and the sink follows it.",
    connectedSystems:
      "No point along the counter's back wall may be more than 610 mm (24 in) from an outlet. The run also fixes where the range and its hood go.",
    commonMistakes: [
      "Hanging wall units on brittle drywall screws.",
      "Leaving no filler at a corner, so that drawers hit the handles opposite.",
    ].join("\n"),
    inspectionPoints: [
      "The countertop is level and sealed to the wall.",
      "Appliance gaps match the appliances' data sheets.",
    ].join("\n"),
  },
}

export const finishFlooringText: ItemText = {
  synonyms: [
    "floor covering",
    "hardwood",
    "laminate",
    "vinyl plank",
    "LVP",
    "tile",
    "carpet",
    "baseboard",
    "skirting",
  ],
  prerequisiteReasons: ["Wet, messy wall work would ruin a finished floor."],
  card: {
    whatItIs:
      "Finish flooring is the surface that you walk on, such as wood, vinyl plank, tile or carpet. It ranges from about 3 to 19 mm (⅛ to ¾ in) thick.",
    purpose:
      "It takes daily wear and spills in place of the structural floor. The choice also affects how warm, quiet and slippery a room is.",
    whereUsed:
      "Tile and vinyl suit bathrooms, kitchens and entries. Wood and carpet are better kept to dry rooms.",
    inputs:
      "Draw the area of floor to be covered. Order about 10% more than you measure, to allow for cuts and later repairs.",
    installation:
      "Flatten the base to within about 5 mm in 3 m (3/16 in per 10 ft). Leave the maker's expansion gap at the walls and cover it with baseboard.",
    dependencies:
      "It waits until the gypsum board is finished and the house has dried out. A concrete slab is tested for moisture before anything is laid on it.",
    connectedSystems:
      "Its thickness changes door clearances, stair risers and the height of the toilet flange. Stone tile needs a stiffer floor frame than carpet does.",
    commonMistakes: [
      "Laying wood before it has adjusted to the indoor humidity.",
      "Pinning a floating floor under heavy cabinets.",
    ].join("\n"),
    inspectionPoints: [
      "There are no hollow tiles, cupped boards or open joints.",
      "Strips between different floorings leave no edge to trip on.",
    ].join("\n"),
  },
}

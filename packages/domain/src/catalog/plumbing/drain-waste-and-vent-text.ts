import type { ItemText } from "../types"

export const drainStackText: ItemText = {
  synonyms: [
    "soil stack",
    "waste stack",
    "soil pipe",
    "DWV",
    "main stack",
    "vertical drain",
    "sanitary",
    "SVP",
  ],
  prerequisiteReasons: [],
  card: {
    whatItIs:
      "A drain stack is the main vertical waste pipe, usually 3 in PVC or ABS plastic. Water clings to its wall as it falls, leaving a core of air in the middle.",
    purpose:
      "It collects wastewater from each storey and drops it to the building drain. Its open core lets air move so that pressure in the drains stays even.",
    whereUsed:
      "It stands in a thick interior wall close to the toilets. Bathrooms placed one above another can share it.",
    inputs:
      "Set its storeys and pipe size, and it totals the fixture units, a measure of likely flow, from everything upstream. A 3 in pipe passes with up to 20 and is the smallest that may serve a toilet. One horizontal-branch table stands in for every drain here, although the code allows 48 on a real 3 in stack.",
    installation:
      "Drill the plates in one plumb line and clamp the pipe at each floor. Turn its base with a long-sweep bend, because falling water hits there hardest.",
    dependencies:
      "Plumbers set it out first, since every fixture is arranged around it. It still needs a building drain below and a vent above before it can work.",
    connectedSystems:
      "A 3 in pipe is 89 mm (3½ in) across outside, so it needs a 2×6 wall. Each hole that it makes in a plate is sealed against fire.",
    commonMistakes: [
      "Locating it directly over a girder.",
      "Running plastic pipe beside a bedroom with no sound insulation.",
    ].join("\n"),
    inspectionPoints: [
      "Branch fittings curve downward in the direction of flow.",
      "The base is supported and can be reached through a cleanout.",
    ].join("\n"),
  },
}

export const buildingDrainText: ItemText = {
  synonyms: [
    "main drain",
    "house drain",
    "cleanout",
    "clean-out",
    "rodding eye",
    "sewer pipe",
    "waste pipe",
    "DWV",
  ],
  prerequisiteReasons: [
    "Its wastewater needs a pipe to the street.",
    "It hangs from the floor framing.",
  ],
  card: {
    whatItIs:
      "The building drain is the lowest horizontal drain in the house. Its cleanout is a capped opening where a cable can be fed in to clear a clog.",
    purpose:
      "It gathers the flow from every stack and branch and takes it out to the sewer lateral. A blockage here backs up the whole house.",
    whereUsed:
      "It hangs below the joists in the crawlspace. It leaves through a sleeve in the foundation on the street side.",
    inputs:
      "Draw it from the stack to the sewer lateral and choose a size for the fixture units that it collects. The check allows 20 on 3 in pipe and 160 on 4 in pipe, using the horizontal-branch table for every drain. The code's own building drain table gives 42 and 216 at the usual slope.",
    installation:
      "Slope it 21 mm per metre (¼ in per foot), or half that where 3 in or larger pipe is short of height. Hang plastic pipe every 1.2 m (4 ft) and bring branches in through Y-shaped fittings.",
    dependencies:
      "The lateral sets the height of its low end and the joists limit its high end. Work out the fall between them before cutting any pipe.",
    connectedSystems:
      "It cannot dip under an obstacle and rise again, so ducts and cables give way to it. Its route must miss posts and pad footings.",
    commonMistakes: [
      "Reducing the pipe size in the direction of flow.",
      "Pointing the cleanout at a wall.",
    ].join("\n"),
    inspectionPoints: [
      "A level shows steady fall between every pair of hangers.",
      "The cleanout has 450 mm (18 in) of clear space in front.",
    ].join("\n"),
  },
}

export const underSlabDrainText: ItemText = {
  synonyms: [
    "underground plumbing",
    "groundwork",
    "ground rough",
    "below-slab drain",
    "main drain",
    "sewer pipe",
    "DWV",
  ],
  prerequisiteReasons: [
    "Its depth is worked back from the pipe that it empties into.",
    "Its trenches are cut in the excavated ground.",
  ],
  card: {
    whatItIs:
      "This is the main drain of a slab house, buried in the soil below the floor. Short upright pipes rise from it wherever a stack or fixture will be.",
    purpose:
      "It takes wastewater out of a house that has no crawlspace to hang pipes in. It has to be right the first time, because concrete will cover it.",
    whereUsed:
      "It runs from the bathrooms and kitchen to the sewer side of the slab. Where it passes through the foundation, it lies in a sleeve two pipe sizes larger.",
    inputs:
      "Draw the buried route and pick a pipe size for its fixture units. The one horizontal-branch table used for all drains here gives 4 in pipe a capacity of 160. Any length that carries a toilet must be 3 in or larger.",
    installation:
      "Lay it on firm sand at a fall of about 2%, measuring each upright from the layout strings. Cap and stake the uprights, and box out a space for the tub's trap.",
    dependencies:
      "It follows the excavation and the sewer lateral, weeks ahead of the other plumbing. It is tested and inspected before the gravel and slab go on.",
    connectedSystems:
      "The ground vapour retarder is taped around each upright. Its trench must not undercut the soil that supports a footing.",
    commonMistakes: [
      "Missing the future wall with an upright.",
      "Leaving an end open for concrete to fall into.",
    ].join("\n"),
    inspectionPoints: [
      "The pipe is supported along its whole length, not only at the joints.",
      "Upright positions are measured against the floor plan before the pour.",
    ].join("\n"),
  },
}

export const branchDrainText: ItemText = {
  synonyms: [
    "waste pipe",
    "fixture drain",
    "trap arm",
    "horizontal branch",
    "drain pipe",
    "drain line",
    "DWV",
  ],
  prerequisiteReasons: ["It needs a larger drain to empty into."],
  card: {
    whatItIs:
      "A branch drain is a gently sloping pipe from one or more fixtures to a stack or main drain. Common sizes are 1½ in, 2 in and 3 in.",
    purpose:
      "It lets fixtures stand some distance from the stack. It is sized to run about half full, so that air can pass above the water.",
    whereUsed:
      "Branches run within or just under the floor of kitchens, bathrooms and laundries. The easiest route is parallel to the joists.",
    inputs:
      "Choose the pipe size for the fixture units that drain through it. The horizontal-branch table allows 3 on 1½ in pipe, 6 on 2 in, 20 on 3 in and 160 on 4 in. A toilet always needs at least 3 in pipe, whatever the total.",
    installation:
      "Give pipe smaller than 3 in a fall of at least 21 mm per metre (¼ in per foot). Make level turns with long-sweep bends or pairs of 45° fittings.",
    dependencies:
      "The stack or building drain is in place with a fitting waiting for it. Its fixture ends are capped until the leak test is over.",
    connectedSystems:
      "Each trap needs a vent within 1.83 m (6 ft) on 1½ in pipe or 2.44 m (8 ft) on 2 in pipe. A 3 in branch is too large to bore through a 2×10 joist.",
    commonMistakes: [
      "Laying a sanitary tee on its back or side to join level drains.",
      "Letting the pipe sag, so that grease settles in the dip.",
    ].join("\n"),
    inspectionPoints: [
      "The pipe never gets smaller on its way downstream.",
      "PVC joints show primer and are pushed fully home.",
    ].join("\n"),
  },
}

export const stackVentText: ItemText = {
  synonyms: [
    "plumbing vent",
    "vent pipe",
    "vent stack",
    "VTR",
    "stink pipe",
    "soil vent",
    "roof boot",
    "DWV",
  ],
  prerequisiteReasons: [
    "The vent is the top of the stack, carried on upward.",
    "It passes through the roof deck and is flashed there.",
  ],
  card: {
    whatItIs:
      "This is the dry upper part of the drain stack, open to the sky. It carries air and sewer gas, but no wastewater.",
    purpose:
      "It lets air in behind draining water. Otherwise suction would empty the traps, the water-filled bends that keep sewer gas out of rooms.",
    whereUsed:
      "Every house needs at least one vent to the open air. It ends at least 3 m (10 ft) from any opening window or air intake, unless it is 914 mm (3 ft) above it.",
    inputs:
      "Place it directly above the drain stack. It should rise at least 150 mm (6 in) above the roof, or that far above the expected snow.",
    installation:
      "Join other vents to it at least 150 mm (6 in) above the rim of the highest fixture that they serve. In very cold regions, use 3 in or larger pipe through the roof so that frost cannot close it.",
    dependencies:
      "The stack and roof deck come first. Ideally the pipe is through before shingling, so that the roofer can lap its boot properly.",
    connectedSystems:
      "It must pass between trusses and stay out from under the solar array. Its hole in the ceiling is sealed to keep warm air out of the attic.",
    commonMistakes: [
      "Stopping the pipe inside the attic.",
      "Leaving the test cap on, which makes every drain gurgle.",
    ].join("\n"),
    inspectionPoints: [
      "The boot lies under the shingles above it and over those below.",
      "Any sideways part slopes back to the drain.",
    ].join("\n"),
  },
}
